import { createContext, use } from "react";
import { type Palette, palettes } from "./palettes";

/** One subscription to the system's colour scheme serves every element. */
export const PaletteContext = createContext(palettes.light);

export const usePalette = (): Palette => use(PaletteContext);

export const useIsDark = (): boolean => usePalette() === palettes.dark;
