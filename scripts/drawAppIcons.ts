// Draws the app's icons into packages/app/assets. Run it with `npm run icons` after a change.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { lightColors } from "../packages/app/src/theme/colors";

const SIZE = 1024;
const { primary, onPrimary, bronzeText } = lightColors;

// A map pin around a faceless bust, centred on 0,0 and 400 units in radius.
const PIN = "M0 400C-70 320-290 110-290-110a290 290 0 1 1 580 0C290 110 70 320 0 400Z";
const BUST = `
  <ellipse cy="-222" rx="66" ry="78"/>
  <path d="M-30-160h60v26c0 22 40 26 84 42q30 12 20 42C116-4 70 26 26 30c0 22 8 36 30 46H-56c22-10 30-24 30-46-44-4-90-34-108-80q-10-30 20-42c44-16 84-20 84-42Z"/>
  <rect x="-92" y="90" width="184" height="42" rx="10"/>
  <path d="M140-290q6 42 48 48-42 6-48 48-6-42-48-48 42-6 48-48Z"/>`;

const mark = (pin: string, figure: string, scale: number): string =>
  `<g transform="translate(512 512) scale(${scale})">
    <path d="${PIN}" fill="${pin}"/><g fill="${figure}">${BUST}</g>
  </g>`;

const fill = (color: string, attributes = ""): string =>
  `<rect width="${SIZE}" height="${SIZE}" fill="${color}" ${attributes}/>`;

// Android shows only the middle 61% of an adaptive icon for certain.
const ADAPTIVE_SCALE = 0.7;

const DRAWINGS = {
  icon: fill(primary) + mark(onPrimary, bronzeText, 0.96),
  "adaptive-icon": mark(onPrimary, bronzeText, ADAPTIVE_SCALE),
  "monochrome-icon":
    `<mask id="cut">${mark("white", "black", ADAPTIVE_SCALE)}</mask>` +
    fill("black", 'mask="url(#cut)"'),
  "splash-icon": mark(primary, onPrimary, 1.1),
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../packages/app/assets/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}
