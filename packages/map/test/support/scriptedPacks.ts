import { PackError } from "../../src/packs/types";

const RESOURCES = 100;
const RESOURCE_BYTES = 1000;

/** A pack manager whose progress, success and failure are scripted through a line. */
export function scriptedPacks(line, device = new Map()) {
  const packOf = (region) => {
    const { count = 0, boxes = [], covers = [] } = device.get(region.id) ?? {};
    const current = String(boxes) === String(region.boxes) ? count : 0;
    return { share: current / RESOURCES, bytes: count * RESOURCE_BYTES, covers };
  };

  return {
    list: async (regions) =>
      new Map(regions.filter(({ id }) => device.has(id)).map((held) => [held.id, packOf(held)])),

    async download(region, onProgress, signal) {
      const { share, covers } = packOf(region);
      let count = Math.round(share * RESOURCES);
      while (count < RESOURCES) {
        count += await line.take(1, signal).catch(({ fault }) => {
          throw new PackError(fault);
        });
        if (signal.aborted) return;
        const { boxes } = region;
        device.set(region.id, { count, boxes, covers: count === RESOURCES ? boxes : covers });
        onProgress(packOf(region));
      }
    },

    async remove(matches) {
      for (const id of device.keys()) if (matches(id)) device.delete(id);
    },
  };
}
