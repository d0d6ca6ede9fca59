import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { ContentFolder, Entry } from "../content/ContentFolder";
import type { StatueRecord } from "../statues/statueSchema";
import { emblemSvg, gameIcon } from "./emblemSvg";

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
    const file = readExactly(join(content.path, "photos"), photo);
    if (!file) return refuse(`missing picture: there is no "${photo}" in content/photos`);
    return picture(file);
  }
  if (photoCredit) return refuse("has a photoCredit but no photo");
  if (!emblem) return refuse("missing picture: give it an emblem or a photo");
  const own = readExactly(join(content.path, "emblems"), `${emblem}.svg`)?.toString();
  // Line endings differ between checkouts, and an XML header cannot be nested.
  const drawing = own?.replace(/\s+/g, " ").match(/<svg.*/)?.[0] ?? gameIcon(emblem);
  if (drawing) return picture(Buffer.from(emblemSvg(drawing)));
  return refuse(`missing picture: neither content/emblems nor game-icons.net has "${emblem}"`);
}

/** Goes by the folder's listing, so that a name in the wrong case fails on every system alike. */
function readExactly(folder: string, name: string): Buffer | undefined {
  const listed = existsSync(folder) && readdirSync(folder).find((n) => n.normalize() === name);
  return listed ? readFileSync(join(folder, listed)) : undefined;
}
