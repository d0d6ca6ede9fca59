import { afterAll } from "bun:test";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { readDataFolder } from "../../src/output/dataFolder";
import { updateData } from "../../src/updateData";

const PACKAGE_ROOT = join(import.meta.dir, "../..");

/** Call once per test file. Each draft is a copy of the real catalogue, free to be spoiled. */
export function catalogueDrafts() {
  const scratch = mkdtempSync(join(tmpdir(), "catalogue-"));
  afterAll(() => rmSync(scratch, { recursive: true }));

  return () => {
    const root = mkdtempSync(join(scratch, "draft-"));
    for (const folder of ["content", "data"])
      cpSync(join(PACKAGE_ROOT, folder), join(root, folder), { recursive: true });
    const read = (file) => readFileSync(join(root, file), "utf8");
    const write = (file, contents) => {
      mkdirSync(dirname(join(root, file)), { recursive: true });
      writeFileSync(join(root, file), contents);
    };
    return {
      root,
      read,
      write,
      edit(file, from, to) {
        if (!read(file).includes(from)) throw new Error(`${file} does not hold "${from}"`);
        write(file, read(file).replace(from, to));
      },
      json: (name) => JSON.parse(read(`data/${name}.json`)),
      data: () => readDataFolder(join(root, "data")),
      build: () => updateData(root, false),
      check: () => updateData(root, true),
    };
  };
}
