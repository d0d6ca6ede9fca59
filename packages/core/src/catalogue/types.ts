import type { Box, Point } from "../geo/types";
import type { Access, BadgeIcon, BadgeKind, Category, RegionType, StatueStatus } from "./kinds";

export interface Statue extends Point {
  id: string;
  title: string;
  localTitle: string | null;
  /** What it shows, in a few words. */
  subject: string;
  category: Category;
  regionType: RegionType;
  districtId: string;
  addressHint: string;
  /** What it sits on, as a sentence. */
  spot: string | null;
  accuracyMetres: number;
  access: Access | null;
  visitorNote: string | null;
  yearInstalled: number | null;
  description: string;
  imageAsset: string;
  /** Set when the picture is a photograph; an emblem has none. */
  photoCredit: string | null;
  status: StatueStatus;
}

export interface District {
  id: string;
  /** "District I · Várkerület", "Veszprém", "Uzhhorod, Ukraine". */
  name: string;
  /** "District I", "Veszprém", "Uzhhorod". */
  shortName: string;
  town: string;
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
