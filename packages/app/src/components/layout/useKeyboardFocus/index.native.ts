import type { RefObject } from "react";
import type { View } from "react-native";

/** A phone's navigator moves the focus by itself. */
export function useKeyboardFocus(_screen: RefObject<View | null>): void {}
