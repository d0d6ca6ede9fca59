import { fileURLToPath } from "node:url";
import { runRouteCommand } from "./route/runRouteCommand";
import { type Outcome, updateData } from "./updateData";

const ROOT = fileURLToPath(new URL("..", import.meta.url));

const USAGE = [
  "npm run catalogue                 check content/ and regenerate data/",
  "npm run catalogue -- --check      write nothing, and fail if data/ is out of date",
  "npm run catalogue -- route <streets.geojson> [walk ids]",
  "                                  work out the walks, and the routes between statues",
];

async function run([command, ...rest]: string[]): Promise<Outcome> {
  if (command === undefined) return updateData(ROOT, false);
  if (command === "--check" && rest.length === 0) return updateData(ROOT, true);
  const [streetFile, ...walkIds] = rest;
  if (command === "route" && streetFile) return runRouteCommand(ROOT, streetFile, walkIds);
  return { ok: command === "--help", lines: USAGE };
}

const { ok, lines } = await run(process.argv.slice(2));
(ok ? console.log : console.error)(lines.join("\n"));
process.exitCode = ok ? 0 : 1;
