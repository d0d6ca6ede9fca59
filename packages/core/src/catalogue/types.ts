import type { Box, Point } from "../geo/types";
import type {
  Access,
  BadgeIcon,
  BadgeKind,
  Bank,
  Category,
  Level,
  RegionType,
  StatueStatus,
} from "./kinds";

/** Only the detail page and search read these, so the map need not wait for them. */
export interface StatueTexts {
  description: string;
  /** Everyday words for its subject. They are searched, and never shown. */
  keywords: string | null;
}

export interface Statue extends Point {
  id: string;
  title: string;
  localTitle: string | null;
  /** Other names that the sources use. */
  aliases: string[];
  /** What it shows, in a few words. */
  subject: string;
  category: Category;
  regionType: RegionType;
  districtId: string;
  /** Its district's. */
  bank: Bank | null;
  addressHint: string;
  /** What it sits on, as a sentence. */
  spot: string | null;
  /** Its appearance, as a sentence. */
  looksLike: string | null;
  level: Level | null;
  heightCm: number | null;
  accuracyMetres: number;
  access: Access | null;
  visitorNote: string | null;
  yearInstalled: number | null;
  imageAsset: string;
  /** Set when the picture is a photograph; an emblem has none. */
  photoCredit: string | null;
  status: StatueStatus;
  /** Still ACTIVE, but in doubt. `visitorNote` says why. */
  mayBeGone: boolean;
}

export type DescribedStatue = Statue & StatueTexts;

export interface District {
  id: string;
  /** "District I · Várkerület", "Veszprém", "Uzhhorod, Ukraine". */
  name: string;
  /** "District I", "Veszprém", "Uzhhorod". */
  shortName: string;
  town: string;
  /** Null outside Budapest, and on Csepel Island. */
  bank: Bank | null;
  /** The names that visitors know its parts by, best known first: "Castle District". */
  knownAs: string[];
  regionType: RegionType;
  sortOrder: number;
}

export interface Badge {
  id: string;
  title: string;
  description: string;
  kind: BadgeKind;
  /** What it takes with this catalogue, also where the rule is "all of them". */
  threshold: number;
  category: Category | null;
  icon: BadgeIcon;
}

export interface ArtistSection {
  id: string;
  heading: string;
  body: string;
  order: number;
}

export interface Region {
  id: string;
  name: string;
  boxes: Box[];
  zooms: [min: number, max: number];
  estimatedBytes: number;
}
