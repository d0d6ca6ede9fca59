import type { Region } from "@statue-hunt/core/catalogue/types";
import { prepareMapbox, MAPBOX_STYLE_URL } from "../mapbox/setup";
import { boxName, deleteBox, downloadBox, listBoxes } from "./mapboxBoxes";
import type { Pack, PackManager } from "./types";

type HeldBox = Awaited<ReturnType<typeof listBoxes>>[number];

const isCurrent = ({ name }: HeldBox, { id, boxes }: Region) =>
  boxes.some((box) => boxName(id, box) === name);

function sumUp(held: HeldBox[], region: Region): Pack {
  const current = held.filter((box) => isCurrent(box, region));
  return {
    share: current.reduce((sum, { share }) => sum + share, 0) / region.boxes.length,
    bytes: held.reduce((sum, { bytes }) => sum + bytes, 0),
    covers: held.filter(({ share }) => share === 1).map(({ box }) => box),
  };
}

/** A region as one Mapbox pack for each of its boxes, downloaded in turn. */
export function mapboxPacks(token: string): PackManager {
  async function heldBoxes(matches: (regionId: string) => boolean) {
    await prepareMapbox(token);
    return (await listBoxes()).filter(({ regionId }) => matches(regionId));
  }

  return {
    async list(regions) {
      const held = await heldBoxes(() => true);
      const packs = new Map<string, Pack>();
      for (const region of regions) {
        const own = held.filter(({ regionId }) => regionId === region.id);
        if (own.length > 0) packs.set(region.id, sumUp(own, region));
      }
      return packs;
    },

    async download(region, onProgress, signal) {
      const { id: regionId, zooms } = region;
      const before = await heldBoxes((id) => id === regionId);
      const held = new Map(before.map((box) => [box.name, box]));
      for (const box of region.boxes) {
        const name = boxName(regionId, box);
        if (held.get(name)?.share === 1) continue;
        await downloadBox(
          { regionId, box, zooms, styleUrl: MAPBOX_STYLE_URL },
          (progress) => {
            held.set(name, { name, regionId, box, ...progress });
            onProgress(sumUp([...held.values()], region));
          },
          signal,
        );
        if (signal.aborted) return;
      }
      // An older catalogue's boxes keep working until their replacements are whole.
      for (const box of before) if (!isCurrent(box, region)) await deleteBox(box.name);
    },

    async remove(matches) {
      for (const { name } of await heldBoxes(matches)) await deleteBox(name);
    },
  };
}
