import { pointsApart, type Viewport, widened } from "../camera/projection";

/** Shapes are drawn on a sheet that overhangs the map by this many points, and slides with a pan. */
export const SHEET_OVERSCAN = 160;
/** Room to keep sliding while the next sheet is drawn. */
const RESERVE = 50;

export const sheetFor = (viewport: Viewport): Viewport => widened(viewport, SHEET_OVERSCAN);

export function sheetServes(sheet: Viewport, viewport: Viewport): boolean {
  const { camera, width, height } = sheetFor(viewport);
  return (
    sheet.width === width &&
    sheet.height === height &&
    sheet.camera.zoom === camera.zoom &&
    pointsApart(sheet.camera, camera, camera.zoom) < SHEET_OVERSCAN - RESERVE
  );
}
