const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);
const atan2 = (y, x) => (Math.atan2(y, x) * 180) / Math.PI;
const mix = (a, ofA, b, ofB) => a.map((value, index) => value * ofA + b[index] * ofB);

/** East, north and up; the field dips by 64°, about as it does in central Europe. */
const GRAVITY = [0, 0, -9.81];
const MAGNETIC_FIELD = [0, 21, -44];

/**
 * The phone's x, y and z axes in the world. It starts flat with its top edge to `heading`, is
 * raised by `pitch` (90 is upright), then is rolled like a steering wheel.
 */
function axesOf({ heading, pitch, roll }) {
  const ahead = [sin(heading), cos(heading), 0];
  const right = [cos(heading), -sin(heading), 0];
  const top = mix(ahead, cos(pitch), [0, 0, 1], sin(pitch));
  return [
    mix(right, cos(roll), top, sin(roll)),
    mix(right, -sin(roll), top, cos(roll)),
    mix(ahead, -sin(pitch), [0, 0, 1], cos(pitch)),
  ];
}

/** What the gravity sensor and the magnetometer read. */
export const sensorsOf = (pose) =>
  [GRAVITY, MAGNETIC_FIELD].map(([east, north, up]) => {
    const [x, y, z] = axesOf(pose).map((axis) => axis[0] * east + axis[1] * north + axis[2] * up);
    return { x, y, z };
  });

/** What a browser's deviceorientation event holds. */
export function orientationOf(pose) {
  const [x, y, z] = axesOf(pose);
  const level = Math.hypot(y[0], y[1]);
  const beta = atan2(y[2], level);
  // With the top edge straight up or down, alpha and gamma turn about the same axis.
  if (level < 1e-9) return { alpha: atan2(x[1], x[0]), beta, gamma: 0 };
  return { alpha: atan2(-y[0], y[1]), beta, gamma: atan2(-x[2], z[2]) };
}
