import { afterAll, expect, test } from "bun:test";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import { createSiteServer, listen } from "../../scripts/web/server";
import { openTileFolder } from "../../scripts/web/tileFolder";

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

async function serve(tileFiles = null, ports = [0]) {
  const server = createSiteServer(site, tileFiles && openTileFolder(folderOf(tileFiles)));
  servers.push(server);
  const address = await listen(server, ports);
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
    [{ "14/1/2.pbf": "tile" }, true],
  ]) {
    const { get } = await serve(files);
    expect(await (await get("/tiles.json")).json()).toEqual({ served });
    expect((await get("/tiles/14/1/3.pbf")).status).toBe(204);
  }
});

test.each([
  ["plain", { "14/1/2.pbf": "tile" }],
  ["gzipped", { "14/1/2.pbf": gzipSync("tile") }],
  [".mvt", { "14/1/2.mvt": "tile" }],
  ["littered", { "14/.DS_Store": "", "14/1/._2.pbf": "", "14/1/2.pbf": "tile" }],
])("%s tiles arrive the same", async (_kind, files) => {
  const { get } = await serve(files);
  expect(await (await get("/tiles/14/1/2.pbf")).text()).toBe("tile");
});

test("only tiles are served from the tile folder", async () => {
  const { get } = await serve({ "14/1/2.pbf": "tile", "notes.txt": "private" });
  expect((await get("/tiles/notes.txt")).status).toBe(404);
});

test.each([
  ["does not exist", join(root, "nowhere")],
  ["is a file", join(folderOf({ "city.mbtiles": "" }), "city.mbtiles")],
  ["has no tiles under 14/", folderOf({ "12/1/2.pbf": "" })],
  ["holds files such as 2.png", folderOf({ "14/1/2.png": "" })],
  ['scheme "tms"', folderOf({ "14/1/2.pbf": "", "metadata.json": '{"scheme": "tms"}' })],
])("a tile folder is refused with its cause: %s", (cause, folder) => {
  expect(() => openTileFolder(folder)).toThrow(cause);
});

test("a busy port is passed over", async () => {
  const busy = Number((await serve()).address.port);
  expect((await serve(null, [busy])).address).toBeNull();
  const { address, get } = await serve(null, [busy, 0]);
  expect(Number(address.port)).not.toBe(busy);
  expect(await (await get("/")).text()).toBe("page");
});
