import { metresPerPoint } from "../camera/projection";
import type { Camera } from "../types";

const LONGEST = 96;

/** The longest round distance (1, 2 or 5 times a power of ten) that fits the bar. */
export function scaleBar(camera: Camera): { width: number; text: string } {
  const most = LONGEST * metresPerPoint(camera);
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((digit) => digit * power <= most) ?? 1);
  return {
    width: metres / metresPerPoint(camera),
    text: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
  };
}
