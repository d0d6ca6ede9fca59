import iconSet from "@iconify-json/game-icons/icons.json";

const ICONS = new Map(Object.entries<{ body: string }>(iconSet.icons));

/** An icon as a bronze relief, lit from the upper left. Undefined when there is no such icon. */
export function emblemSvg(name: string): string | undefined {
  const shape = ICONS.get(name)?.body.replaceAll('fill="currentColor"', "");
  if (!shape) return undefined;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 800">
  <defs>
    <radialGradient id="field" cx=".35" cy=".28" r=".95">
      <stop offset="0" stop-color="#7a5029"/><stop offset="1" stop-color="#2e1c0d"/>
    </radialGradient>
    <linearGradient id="metal" gradientUnits="userSpaceOnUse" x1="80" y1="0" x2="420" y2="512">
      <stop offset="0" stop-color="#f6d9a0"/><stop offset="1" stop-color="#b87a38"/>
    </linearGradient>
  </defs>
  <rect width="800" height="800" fill="url(#field)"/>
  <g transform="translate(144 144)" fill="url(#metal)">${shape}</g>
</svg>`;
}
