import { normaliseAngle, RADIANS_PER_DEGREE } from "../geo/sphere";

/** In the phone's own axes: x to the screen's right, y to its top, z out of it. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

function unitCross(a: Vector, b: Vector): Vector {
  const [x, y, z] = [a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x];
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/**
 * The way the user faces. Platforms follow the phone's top edge, which swings wildly near upright
 * and reverses beyond it. This follows the camera then, and the screen's right edge when flatter.
 */
function facing(east: Vector, north: Vector): number {
  const upright = Math.hypot(east.z, north.z) > Math.SQRT1_2;
  const radians = upright ? Math.atan2(-east.z, -north.z) : Math.atan2(-north.x, east.x);
  return normaliseAngle(radians / RADIANS_PER_DEGREE);
}

/** The magnetic heading, with gravity pointing down. Null until both sensors have a reading. */
export function headingFromSensors(gravity: Vector, magneticField: Vector): number | null {
  const east = unitCross(gravity, magneticField);
  const heading = facing(east, unitCross(east, gravity));
  return Number.isNaN(heading) ? null : heading;
}

/** The heading from a browser's orientation angles, which turn about z, then x, then y. */
export function headingFromOrientation(
  angles: { alpha: number; beta: number; gamma: number },
  screenAngle: number,
): number {
  const onScreen = (world: Vector): Vector => {
    const [x1, y1] = rotate(world.x, world.y, -angles.alpha);
    const [y2, z2] = rotate(y1, world.z, -angles.beta);
    const [z, x3] = rotate(z2, x1, -angles.gamma);
    const [x, y] = rotate(x3, y2, screenAngle);
    return { x, y, z };
  };
  return facing(onScreen({ x: 1, y: 0, z: 0 }), onScreen({ x: 0, y: 1, z: 0 }));
}

function rotate(a: number, b: number, degrees: number): [number, number] {
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [a * cos - b * sin, a * sin + b * cos];
}
