export const STYLE_SHEET = `
.map-frame { position: relative; z-index: 0; flex: 1; overflow: hidden }
.map-surface { position: absolute; inset: 0; user-select: none; -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent; outline-offset: -3px; pointer-events: none }
.map-surface[tabindex] { pointer-events: auto; touch-action: none; cursor: grab }
.map-shapes { position: absolute; will-change: transform; pointer-events: none; stroke-linejoin: round }
.map-shapes svg { position: absolute; contain: strict }
.map-markers, .map-labels { fill: none; stroke-linejoin: round;
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
.map-pinned { position: absolute; left: 0; top: 0; pointer-events: none; contain: size layout style }
.map-pinned.selected { z-index: 1 }
.map-pinned.user { z-index: 2 }
.map-pinned svg { position: relative; display: block; pointer-events: none }
.map-pinned img { position: absolute; aspect-ratio: 1; border-radius: 50%; background: #40290f; pointer-events: none }
.map-pinned.name { cursor: pointer; pointer-events: auto }
button.map-pinned { appearance: none; padding: 0; border: 0; border-radius: 50%; background: none;
  font: inherit; color: inherit; cursor: pointer; pointer-events: auto }
.map-pinned:active { opacity: 0.65 }
.map-pinned:focus-visible { z-index: 3 }
.map-surface:focus-visible, .map-pinned:focus-visible { outline: 3px solid currentColor }
`;
