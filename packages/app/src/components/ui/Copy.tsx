import type { Colour } from "@/theme/palettes";
import { typeScale } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";
import { Words } from "./elements";
import type { WordsProps } from "./elements/types";

interface CopyProps extends Omit<WordsProps, "colour"> {
  kind?: keyof typeof typeScale;
  colour?: Colour;
}

/** All text goes through here, so that type and colour come from the theme. */
export function Copy({ kind = "body", colour = "ink", style, ...rest }: CopyProps) {
  const type = typeScale[kind];
  return <Words {...rest} colour={usePalette()[colour]} style={style ? [type, style] : type} />;
}

/** A heading under the screen's own title. */
export function Heading({ kind = "heading", ...rest }: CopyProps) {
  return <Copy role="heading" aria-level={2} kind={kind} {...rest} />;
}
