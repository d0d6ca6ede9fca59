import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { ContentFolder } from "../content/ContentFolder";
import { describeProblem } from "../content/problem";
import { loadDistricts } from "../statues/loadDistricts";
import { loadStatues } from "../statues/loadStatues";
import { type Outcome, updateData } from "../updateData";
import { readWalkPlans } from "../walks/readWalkPlans";
import { routeFileOf, writeRoute } from "../walks/routeFile";
import { routeWalks, walksWithin } from "./routeWalks";
import { readStreets } from "./streets";

const refuse = (...lines: string[]): Outcome => ({
  ok: false,
  lines: [...lines, "Nothing was written."],
});

/** Routes the named walks, or else all that the street file covers, then rebuilds `root`/data. */
export async function runRouteCommand(
  root: string,
  streetFile: string,
  walkIds: string[],
): Promise<Outcome> {
  const content = new ContentFolder(join(root, "content"));
  const isFaulty = () => content.problems.length > 0;
  const listProblems = () => refuse(...content.problems.map(describeProblem));

  const districts = loadDistricts(content);
  if (isFaulty()) return listProblems();
  const { statues } = loadStatues(content, districts);
  if (isFaulty()) return listProblems();
  const walks = readWalkPlans(content, new Map(statues.map((statue) => [statue.id, statue])));
  if (isFaulty()) return listProblems();
  const knownIds = walks.map(({ value }) => value.id);
  const unknown = walkIds.find((id) => !knownIds.includes(id));
  if (unknown) return refuse(`"${unknown}" is not one of the walks: ${knownIds.join(", ")}`);

  const ways = readStreets(streetFile);
  if ("fault" in ways) return refuse(`${streetFile} ${ways.fault}`);
  const named = walks.filter(({ value }) => walkIds.includes(value.id));
  const chosen = named.length > 0 ? named : walksWithin(ways, walks);
  if (chosen.length === 0) return refuse(`${streetFile} covers none of the walks`);
  const routes = routeWalks(ways, chosen);
  if (isFaulty()) return listProblems();

  for (const [walkId, route] of routes) {
    const path = join(content.path, routeFileOf(walkId));
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, writeRoute(route));
  }
  const { ok, lines } = await updateData(root, false);
  const written = [...routes.keys()].map((walkId) => `Wrote content/${routeFileOf(walkId)}`);
  return { ok, lines: [...written, "Rebuilding data/:", ...lines] };
}
