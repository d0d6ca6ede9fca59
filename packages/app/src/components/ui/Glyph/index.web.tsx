import { type GlyphProps, glyphs } from "@/theme/icons";

// The browser redraws text by itself once its font arrives, so no icon has to wait for it.
document.fonts.add(
  new FontFace("icons", `url(${require("../../../../assets/icons.ttf")})`, { display: "block" }),
);

export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <span
      aria-hidden
      style={{ flex: "none", width: size, font: `${size}px/1 icons`, color, userSelect: "none" }}
    >
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
