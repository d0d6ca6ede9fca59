import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { Place } from "@statue-hunt/core/catalogue/place";
import { boxAround, boxHolds } from "@statue-hunt/core/geo/box";
import { toPoint } from "@statue-hunt/core/geo/sphere";
import { readNetwork } from "@statue-hunt/core/routing/networkFile";
import { ContentFolder } from "../content/ContentFolder";
import { describeProblem } from "../content/problem";
import { loadPlaces } from "../guide/loadPlaces";
import { loadTownRoutes } from "../network/loadNetwork";
import { routeFileOf, townFileOf, writeRoutes } from "../network/routeFiles";
import { type Town, townsOf } from "../network/towns";
import { loadDistricts } from "../statues/loadDistricts";
import { loadStatues } from "../statues/loadStatues";
import { type Outcome, updateData } from "../updateData";
import { readWalkPlans } from "../walks/readWalkPlans";
import { placeWaypoint, waypointsOf } from "../walks/waypoints";
import { checkDetours } from "./checkDetours";
import { routeTown } from "./routeTown";
import { routeWalk } from "./routeWalk";
import { streetNetwork } from "./streetNetwork";
import { readStreets, type Street } from "./streets";

const refuse = (...lines: string[]): Outcome => ({
  ok: false,
  lines: [...lines, "Nothing was written."],
});

const areaOf = (streets: Street[]) => boxAround(streets.flatMap(({ line }) => line.map(toPoint)));

/** Works out a town's route files, and writes nothing. A walk out of reach is complained about. */
function planTown(
  content: ContentFolder,
  all: Street[],
  town: Town,
  places: Place[],
  redo: boolean,
) {
  const starts = places.filter((place) => place.town === town.name && place.kind !== "quarter");
  const streets = streetNetwork(all, [
    ...town.statues,
    ...starts.map(placeWaypoint),
    ...town.walks.flatMap(({ value }) => waypointsOf(value.stops)),
  ]);
  const isOutOfReach = ({ label }: { label: string }) => !streets.stops.has(label);

  const files = new Map<string, string>();
  for (const { value, complain } of town.walks) {
    const waypoints = waypointsOf(value.stops);
    for (const { reachMetres, label } of waypoints.filter(isOutOfReach))
      complain(`the street file has no way to walk within ${reachMetres} m of ${label}`, "stops");
    files.set(routeFileOf(value.id), writeRoutes(routeWalk(streets, waypoints)));
  }

  // Read apart from the rest, so that a damaged file can still be replaced.
  const present = loadTownRoutes(new ContentFolder(content.path), town);
  const unreached = town.statues.filter(isOutOfReach);
  const area = areaOf(all);
  const lost = unreached.find(
    (pin) => !boxHolds(area, pin) && present?.stops.some(([id]) => id === pin.name),
  );
  if (!redo && present?.notices.length === 0) return { files, streets, lines: [], routed: [] };
  if (lost) {
    const kept = `${town.name}: kept the routes between its statues, as the street file does not reach ${lost.name}.`;
    return { files, streets, lines: [kept], routed: [] };
  }

  files.set(townFileOf(town.name), writeRoutes(routeTown(streets, town.statues, starts)));
  const lines = [
    `${town.name}: joined ${town.statues.length - unreached.length} of ${town.statues.length} statues.`,
    ...unreached.map(
      ({ name, reachMetres }) => `  The street file has no way within ${reachMetres} m of ${name}.`,
    ),
  ];
  return { files, streets, lines, routed: town.statues };
}

/**
 * Routes every walk and town that the street file covers, then rebuilds `root`/data. Given walks,
 * it routes those, and their towns only where a pin has changed.
 */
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
  const places = loadPlaces(content);
  if (isFaulty()) return listProblems();
  const walks = readWalkPlans(content, new Map(statues.map((statue) => [statue.id, statue])));
  if (isFaulty()) return listProblems();
  const knownIds = walks.map(({ value }) => value.id);
  const unknown = walkIds.find((id) => !knownIds.includes(id));
  if (unknown) return refuse(`"${unknown}" is not one of the walks: ${knownIds.join(", ")}`);

  const streets = readStreets(streetFile);
  if ("fault" in streets) return refuse(`${streetFile} ${streets.fault}`);
  const area = areaOf(streets);
  const routesAll = walkIds.length === 0;
  const plans = townsOf(districts, statues, walks).flatMap((town) => {
    const chosen = town.walks.filter(({ value: { id, stops } }) =>
      routesAll ? stops.some(({ statue }) => boxHolds(area, statue)) : walkIds.includes(id),
    );
    const isCovered = routesAll && town.statues.filter((pin) => boxHolds(area, pin)).length > 1;
    if (chosen.length === 0 && !isCovered) return [];
    return planTown(content, streets, { ...town, walks: chosen }, places, routesAll);
  });
  if (plans.length === 0) return refuse(`${streetFile} covers none of the walks or towns`);
  if (isFaulty()) return listProblems();

  const files = plans.flatMap((plan) => [...plan.files]);
  for (const [file, text] of files) {
    mkdirSync(dirname(join(content.path, file)), { recursive: true });
    writeFileSync(join(content.path, file), text);
  }
  const rebuilt = await updateData(root, false);
  const lines = [...files.map(([file]) => `Wrote content/${file}`), "Rebuilding data/:"];
  lines.push(...rebuilt.lines);
  if (!rebuilt.ok) return { ok: false, lines };

  const shipped = readNetwork(JSON.parse(readFileSync(join(root, "data/network.json"), "utf8")));
  const checks = plans.map((plan) => {
    const check = checkDetours(shipped, plan.streets, plan.routed);
    lines.push(...plan.lines, ...check.lines);
    return check.ok;
  });
  return { ok: checks.every(Boolean), lines };
}
