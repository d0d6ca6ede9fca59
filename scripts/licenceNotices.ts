import { existsSync, readdirSync, readFileSync, realpathSync } from "node:fs";
import { dirname, join } from "node:path";
import { APP_FOLDER } from "./web/site";

export const NOTICES_FILE = `${APP_FOLDER}/src/features/about/notices.json`;

/** They ship undeclared: for the service worker, and as the pins' symbols. */
const ALSO_SHIPPED = ["workbox-precaching", "workbox-routing", "workbox-strategies", "ionicons"];

/** What the libraries bring along for building, not for running. One missed here costs a spare notice. */
const BUILD_TOOLS = [
  /^@expo\/(cli|config|config-\w+|env|fingerprint|image-utils|local-build-.+|metro|metro-config|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime)|babel-|@types\/|@stencil\/)/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|commander|tinyglobby|xml2js|yargs)$/,
];

const COPYRIGHT_LINE = /^ *(copyright +(\(c\)|©|\d{4})|©).*$/gim;

interface Library {
  name: string;
  folder: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function installed(name: string, from: string): Library {
  const folder = join(from, "node_modules", name);
  if (existsSync(folder)) {
    const manifest = JSON.parse(readFileSync(join(folder, "package.json"), "utf8"));
    return { ...manifest, name, folder: realpathSync(folder) };
  }
  if (dirname(from) === from) throw new Error(`${name} is not installed.`);
  return installed(name, dirname(from));
}

function shippedLibraries(): Library[] {
  const roots = ["@statue-hunt/app", ...ALSO_SHIPPED].map((name) => installed(name, APP_FOLDER));
  const byFolder = new Map(roots.map((library) => [library.folder, library]));
  for (const { folder, dependencies = {} } of byFolder.values()) {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOLS.some((tool) => tool.test(name))) continue;
      const library = installed(name, folder);
      byFolder.set(library.folder, library);
    }
  }
  return [...byFolder.values()].filter(({ name }) => !name.startsWith("@statue-hunt/"));
}

function licenceTextOf({ folder, license }: Library): string {
  const texts = readdirSync(folder)
    .filter((file) => /^(licen[cs]e|copying|notice)/i.test(file))
    .sort()
    .map((file) => readFileSync(join(folder, file), "utf8"));
  return texts.join("\n\n") || `${license} licence. The package holds no copy of its text.`;
}

const unwrap = (text: string): string =>
  text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");

/** Each wording of a licence once, under the libraries that use it and their copyright lines. */
export function licenceNotices(): { libraries: string[]; terms: string }[] {
  const byTerms = new Map<string, Set<string>>();
  for (const library of shippedLibraries().sort((a, b) => a.name.localeCompare(b.name, "en"))) {
    const text = licenceTextOf(library);
    const terms = unwrap(text.replace(COPYRIGHT_LINE, ""));
    const holders = (text.match(COPYRIGHT_LINE) ?? []).map(unwrap);
    const line = [library.name, ...holders].join(" · ");
    byTerms.set(terms, (byTerms.get(terms) ?? new Set()).add(line));
  }
  return [...byTerms].map(([terms, libraries]) => ({ libraries: [...libraries], terms }));
}
