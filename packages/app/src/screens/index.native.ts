import * as later from "./later";
import type { ScreenLoader } from "./types";

export const screens: ScreenLoader = { screen: (name) => later[name], loadTheRest() {} };
