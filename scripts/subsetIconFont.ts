// Cuts the Ionicons font down to the icons that the source names. `npm run icons` runs it.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { APP_FOLDER } from "./web/site";

const ICON_SET = "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCES = ["app", "map", "core"].map((name) => `packages/${name}/src`);

const everyGlyph: Record<string, number> = JSON.parse(
  readFileSync(`${ICON_SET}/glyphmaps/Ionicons.json`, "utf8"),
);

const source = SOURCES.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(`${folder}/${file}`, "utf8")),
).join();

// A string that merely spells an icon's name costs one spare glyph.
const used = Object.entries(everyGlyph).filter(([name]) => source.includes(`"${name}"`));
const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));

const font = await subsetFont(readFileSync(`${ICON_SET}/Fonts/Ionicons.ttf`), characters);
writeFileSync(`${APP_FOLDER}/assets/icons.ttf`, font);
writeFileSync(
  `${APP_FOLDER}/assets/icons.json`,
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
);
console.log(`The icon font holds ${used.length} icons in ${font.length} bytes.`);
