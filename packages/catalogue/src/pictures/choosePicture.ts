import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ContentFolder, Entry } from "../content/ContentFolder";
import type { StatueRecord } from "../statues/statueSchema";
import { emblemSvg } from "./emblemSvg";

export interface Picture {
  /** Where it goes, relative to the data folder. */
  asset: string;
  kind: "emblem" | "photo";
  /** The emblem's SVG, or the photograph as the editor gave it. */
  original: Buffer;
  complain(cause: string): void;
}

/** A statue's photograph where it has one, and otherwise its emblem. */
export function choosePicture(
  content: ContentFolder,
  { value, complain }: Entry<StatueRecord>,
): Picture | undefined {
  const { emblem, photo, photoCredit } = value;
  const kind = photo ? "photo" : "emblem";
  const refuse = (cause: string) => void complain(cause, kind);
  const picture = (original: Buffer): Picture => ({
    asset: `pictures/${value.id}.webp`,
    kind,
    original,
    complain: refuse,
  });

  if (photo) {
    if (!photoCredit) return refuse("a photo needs a photoCredit: who took it, and its licence");
    const folder = join(content.path, "photos");
    // Matched against the listing, so that a name in the wrong case fails on every system alike.
    const name = existsSync(folder) && readdirSync(folder).find((n) => n.normalize() === photo);
    if (!name) return refuse(`missing picture: there is no "${photo}" in content/photos`);
    return picture(readFileSync(join(folder, name)));
  }
  if (photoCredit) return refuse("has a photoCredit but no photo");
  if (!emblem) return refuse("missing picture: give it an emblem or a photo");
  const svg = emblemSvg(emblem);
  if (!svg) return refuse(`missing picture: game-icons.net has no emblem called "${emblem}"`);
  return picture(Buffer.from(svg));
}
