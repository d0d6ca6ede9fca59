import { afterAll, expect, test } from "bun:test";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import { createSiteServer, listen } from "../../scripts/web/server";
import { APP_FOLDER } from "../../scripts/web/site";
import { openTiles } from "../../scripts/web/tiles/openTiles";
import { mbtilesOf, pmtilesOf, tileWith } from "./support/tileFiles";

const root = mkdtempSync(join(tmpdir(), "statue-hunt-"));
const servers = [];
afterAll(() => {
  for (const server of servers) server.close();
  rmSync(root, { recursive: true });
});

function folderOf(files) {
  const folder = mkdtempSync(join(root, "folder "));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

const SCRIPT = `entry-${"a1".repeat(16)}.js`;
const site = folderOf({
  "index.html": "page",
  [SCRIPT]: "code",
  [`${SCRIPT}.gz`]: gzipSync("code"),
});

const fileOf = (name, content) => join(folderOf({ [name]: content }), name);

const STREETS = ["water", "transportation"];
const TILE = tileWith(STREETS);

async function serve(tilePath = null) {
  const server = createSiteServer(site, tilePath && (await openTiles(tilePath)));
  servers.push(server);
  const address = await listen(server);
  return { server, address, get: (path, headers) => fetch(new URL(path, address), { headers }) };
}

test("hashed files are compressed and kept for good; the page is checked each time", async () => {
  const { get, server } = await serve();
  expect(server.address().address).toBe("127.0.0.1");
  expect(Object.fromEntries((await get(SCRIPT)).headers)).toMatchObject({
    "cache-control": "max-age=31536000, immutable",
    "content-encoding": "gzip",
  });
  const { headers } = await get("/");
  expect(headers.get("cache-control")).toBe("no-cache");
  expect((await get("/", { "if-none-match": headers.get("etag") })).status).toBe(304);
});

test("any route gets the page, and a missing script does not", async () => {
  const { get } = await serve();
  expect(await (await get("/statue/mr.bean?from=map", { accept: "text/html" })).text()).toBe(
    "page",
  );
  expect((await get("/gone.js")).status).toBe(404);
});

test("the server says whether it has tiles, and a missing one is no error", async () => {
  for (const [files, served] of [
    [null, false],
    [folderOf({ "14/1/2.pbf": TILE }), true],
  ]) {
    const { get } = await serve(files);
    expect(await (await get("/tiles.json")).json()).toEqual({ served });
    expect((await get("/tiles/14/1/3.pbf")).status).toBe(204);
  }
});

test.each([
  ["a folder", folderOf({ "14/1/2.pbf": TILE })],
  ["a folder, gzipped", folderOf({ "14/1/2.pbf": gzipSync(TILE) })],
  ["a folder, as .mvt", folderOf({ "14/1/2.mvt": TILE })],
  ["a littered folder", folderOf({ "14/.DS_Store": "", "14/1/._2.pbf": "", "14/1/2.pbf": TILE })],
  ["an MBTiles file", fileOf("Magyarország (1).MBTiles", mbtilesOf(STREETS))],
  ["a PMTiles file", fileOf("hungary.pmtiles", pmtilesOf(STREETS))],
])("tiles arrive the same from %s", async (_kind, path) => {
  const { get } = await serve(path);
  expect(await (await get("/tiles/14/1/2.pbf")).bytes()).toEqual(TILE);
  expect((await get("/tiles/14/2/1.pbf")).status).toBe(204);
  expect((await get("/tiles/30/1/2.pbf")).status).toBe(204);
  expect((await get("/tiles/1/1/2.pbf")).status).toBe(404);
});

test("only tiles are served from the tile folder", async () => {
  const { get } = await serve(folderOf({ "14/1/2.pbf": TILE, "notes.txt": "private" }));
  expect((await get("/tiles/notes.txt")).status).toBe(404);
});

test.each([
  ["does not exist", join(root, "nowhere")],
  ["is another kind of file", fileOf("hungary-latest.osm.pbf", "")],
  ["has no tiles laid out", folderOf({ "2024 holiday/1.jpg": "" })],
  ["stops at zoom 12", folderOf({ "12/1/2.pbf": TILE })],
  ["holds png tiles", folderOf({ "14/1/2.png": "" })],
  ["holds png tiles", fileOf("a.mbtiles", mbtilesOf([], "png"))],
  ['scheme "tms"', folderOf({ "14/1/2.pbf": TILE, "metadata.json": '{"scheme": "tms"}' })],
  ["the Protomaps schema", fileOf("a.pmtiles", pmtilesOf(["earth", "water", "roads"]))],
  ["the Shortbread schema", fileOf("a.mbtiles", mbtilesOf(["water_polygons", "streets"]))],
  ["the Mapbox Streets schema", folderOf({ "14/1/2.pbf": tileWith(["water", "road"]) })],
  ["its layers: contour, peak", fileOf("a.pmtiles", pmtilesOf(["contour", "peak"]))],
  ["it is cut short", fileOf("a.pmtiles", pmtilesOf(STREETS).subarray(0, -5))],
  ["cannot be read", fileOf("a.mbtiles", mbtilesOf(STREETS).subarray(0, 5000))],
  ["cannot be read", fileOf("a.pmtiles", "<!doctype html>".repeat(20))],
])("tiles are refused with the cause: %s", async (cause, path) => {
  await expect(openTiles(path)).rejects.toThrow(cause);
});

/** Runs the start command on a port that this server holds. */
async function startBeside(server) {
  servers.push(server);
  const { port, origin } = await listen(server);
  const script = join(import.meta.dir, "../../scripts/serve.ts");
  const result = await Bun.$`${process.execPath} ${script} --build --port ${port}`
    .quiet()
    .nothrow();
  return { origin, exitCode: result.exitCode, said: `${result.stdout}${result.stderr}` };
}

test("when this app has the port already, the start command says so and builds nothing", async () => {
  const { origin, exitCode, said } = await startBeside(
    createSiteServer(`${APP_FOLDER}/public`, null),
  );
  expect(said).toStartWith(`The app is already running at ${origin}`);
  expect(exitCode).toBe(0);
});

test("when another program has the port, it stops, and says what --port means for the finds", async () => {
  const { exitCode, said } = await startBeside(
    createServer((_request, response) => response.end()),
  );
  expect(said).toMatch(/^Another program is using port .* --port .*\n.*keeps finds apart/);
  expect(exitCode).toBe(1);
});
