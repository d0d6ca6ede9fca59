import { countOf } from "@statue-hunt/core/wording";
import { join } from "node:path";
import { buildCatalogue } from "./buildCatalogue";
import { ContentFolder } from "./content/ContentFolder";
import { describeProblem } from "./content/problem";
import { readDataFolder, staleFiles, updateFiles } from "./output/dataFolder";

export interface Outcome {
  ok: boolean;
  lines: string[];
}

/** Brings `root`/data in line with `root`/content or, with `checkOnly`, says whether it is. */
export async function updateData(root: string, checkOnly: boolean): Promise<Outcome> {
  const content = new ContentFolder(join(root, "content"));
  const folder = join(root, "data");
  const present = readDataFolder(folder);
  const built = await buildCatalogue(content, present);
  if (!built) {
    const summary = `${countOf(content.problems.length, "mistake")} found. Nothing was written.`;
    return { ok: false, lines: [...content.problems.map(describeProblem), summary] };
  }

  const stale = staleFiles(present, built.files);
  const succeed = (summary: string) => ({ ok: true, lines: [summary, ...built.notices] });
  if (stale.length === 0) return succeed("The catalogue is sound and up to date.");
  if (checkOnly) {
    const advice = "Run `npm run catalogue` and commit the result.";
    return { ok: false, lines: [...stale.map((name) => `data/${name} is out of date`), advice] };
  }
  updateFiles(folder, stale, built.files);
  return succeed(`The catalogue is sound. Updated ${countOf(stale.length, "file")}.`);
}
