import type { ReactNode } from "react";
import type {
  AccessibilityProps,
  ImageStyle,
  StyleProp,
  TextProps,
  ViewProps,
  ViewStyle,
} from "react-native";

/** The properties that mean the same to a phone's screen reader and a browser's. */
type Spoken = Pick<
  AccessibilityProps,
  | "accessible"
  | "role"
  | "aria-label"
  | "aria-hidden"
  | "aria-checked"
  | "aria-selected"
  | "aria-expanded"
  | "aria-valuemin"
  | "aria-valuemax"
  | "aria-valuenow"
> &
  Pick<ViewProps, "aria-live">;

/** Lays out its children. One that must be measured or dragged is a View instead. */
export interface FrameProps extends Spoken {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface WordsProps extends Spoken, Pick<TextProps, "style" | "children"> {
  numberOfLines?: number;
  selectable?: boolean;
  maxFontSizeMultiplier?: number;
  "aria-level"?: number;
  colour: string;
}

export interface TouchTargetProps extends FrameProps {
  disabled?: boolean;
  onPress(): void;
}

/** Decoration only: the text or control beside it carries the meaning. */
export interface PictureProps {
  /** A bundled picture, or a photo's address. */
  source: number | { uri: string };
  fit?: "cover" | "contain";
  style: StyleProp<ImageStyle>;
}
