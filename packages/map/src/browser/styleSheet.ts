/** States that inline styles cannot express. */
export const STYLE_SHEET = `
.map-surface { position: absolute; inset: 0; user-select: none; -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent; outline-offset: -3px; pointer-events: none;
  font-family: system-ui, -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
.map-surface[tabindex] { pointer-events: auto; touch-action: none; cursor: grab }
.map-pinned { position: absolute; pointer-events: none }
.map-pinned svg { display: block; pointer-events: none }
.map-pinned button { display: block; padding: 0; border: 0; border-radius: 50%; background: none;
  font: inherit; color: inherit; cursor: pointer; pointer-events: auto }
.map-pinned button:active { opacity: 0.65 }
.map-pinned:has(:focus-visible) { z-index: 3 !important }
.map-surface:focus-visible, .map-pinned button:focus-visible { outline: 3px solid currentColor }
`;
