import artistJson from "@statue-hunt/catalogue/data/artist.json";
import type { ArtistSection } from "@statue-hunt/core/catalogue/types";

export const artistSections: ArtistSection[] = artistJson;
