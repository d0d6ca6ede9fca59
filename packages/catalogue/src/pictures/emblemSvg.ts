import iconSet from "@iconify-json/game-icons/icons.json";

const ICONS = new Map(Object.entries<{ body: string }>(iconSet.icons));

const PAINTS = `
  <radialGradient id="field" cx=".34" cy=".26" r="1">
    <stop offset="0" stop-color="#6a4524"/><stop offset=".55" stop-color="#40290f"/>
    <stop offset="1" stop-color="#241a0d"/>
  </radialGradient>
  <linearGradient id="metal" gradientUnits="userSpaceOnUse" x1="90" y1="0" x2="400" y2="512">
    <stop offset="0" stop-color="#f7d7a0"/><stop offset=".45" stop-color="#dda561"/>
    <stop offset="1" stop-color="#b87434"/>
  </linearGradient>`;

// A blurred outline serves as a height map, which is shaded, given highlights and cast a shadow.
const RELIEF = `
  <filter id="relief" filterUnits="userSpaceOnUse" x="0" y="0" width="1000" height="1000"
      color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="8" result="height"/>
    <feDiffuseLighting in="height" surfaceScale="15" diffuseConstant="1.2">
      <feDistantLight azimuth="235" elevation="52"/>
    </feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1=".58" k3=".44" result="shaded"/>
    <feSpecularLighting in="height" surfaceScale="15" specularConstant=".6" specularExponent="36"
        lighting-color="#fff0d0">
      <feDistantLight azimuth="235" elevation="32"/>
    </feSpecularLighting>
    <feComposite in2="shaded" operator="arithmetic" k2="1" k3="1"/>
    <feComposite in2="SourceAlpha" operator="in" result="lit"/>
    <feOffset in="height" dx="8" dy="12"/>
    <feComponentTransfer result="shadow"><feFuncA type="linear" slope=".7"/></feComponentTransfer>
    <feComposite in="lit" in2="shadow"/>
  </filter>`;

/** An icon of game-icons.net as a white drawing. Undefined when there is no such icon. */
export function gameIcon(name: string): string | undefined {
  const icon = ICONS.get(name);
  return icon && `<svg viewBox="0 0 512 512" color="#fff">${icon.body}</svg>`;
}

/** The white of a drawing as a bronze relief. It fills the middle 70%, so a round crop keeps it. */
export const emblemSvg = (drawing: string): string => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000">
  <defs>
    ${PAINTS}${RELIEF}
    <mask id="shape"><svg width="512" height="512">${drawing}</svg></mask>
  </defs>
  <rect width="1000" height="1000" fill="url(#field)"/>
  <g filter="url(#relief)">
    <g transform="translate(500 500) scale(1.36) translate(-256 -256)">
      <rect width="512" height="512" fill="url(#metal)" mask="url(#shape)"/>
    </g>
  </g>
</svg>`;
