import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { dirname, join, relative, sep } from "node:path";

/** File contents by path, relative to the data folder and with forward slashes. */
export type DataFiles = Map<string, Buffer>;

export function readDataFolder(folder: string): DataFiles {
  if (!existsSync(folder)) return new Map();
  return new Map(
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith("."))
      .map((entry) => join(entry.parentPath, entry.name))
      .map((path) => [relative(folder, path).replaceAll(sep, "/"), readFileSync(path)]),
  );
}

/** The files that are missing, different or left over. */
export const staleFiles = (present: DataFiles, wanted: DataFiles): string[] =>
  [...new Set([...wanted.keys(), ...present.keys()])].filter((name) => {
    const [had, wants] = [present.get(name), wanted.get(name)];
    return !had || !wants || !had.equals(wants);
  });

export function updateFiles(folder: string, names: string[], wanted: DataFiles): void {
  for (const name of names) {
    const path = join(folder, name);
    const bytes = wanted.get(name);
    mkdirSync(dirname(path), { recursive: true });
    if (bytes) writeFileSync(path, bytes);
    else rmSync(path);
  }
}
