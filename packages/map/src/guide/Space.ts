import type { Size } from "../camera/projection";

/** Edges are rounded to this many points, so two labels may share their halos but no more. */
const CELL = 3;

/** The parts of the screen that are taken, in small cells, so that a test costs the same however many. */
export class Space {
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array[];

  constructor({ width, height }: Size) {
    this.columns = Math.floor(width / CELL);
    this.rows = Math.floor(height / CELL);
    this.cells = Array.from({ length: this.rows }, () => new Uint8Array(this.columns));
  }

  /** Takes a rectangle, given by its middle, whether or not it is free. */
  block(x: number, y: number, width: number, height: number) {
    const from = Math.max(0, Math.round((x - width / 2) / CELL));
    const to = Math.max(0, Math.round((x + width / 2) / CELL));
    const last = Math.round((y + height / 2) / CELL);
    for (let row = Math.round((y - height / 2) / CELL); row < last; row++)
      this.cells[row]?.fill(1, from, to);
  }

  /** Takes a rectangle that is turned about its middle, if all of it is free and on the screen. */
  claim(x: number, y: number, { width, height }: Size, degrees: number): boolean {
    if (degrees === 0) {
      const isFree = this.isFree(x, y, width, height);
      if (isFree) this.block(x, y, width, height);
      return isFree;
    }
    const across = Math.cos((degrees * Math.PI) / 180);
    const down = Math.sin((degrees * Math.PI) / 180);
    // A slanted name is taken as a row of overlapping upright squares, enough to hold its corners.
    const side = (height + 2) / (Math.abs(across) + Math.abs(down));
    const reach = width / 2 - side / 6;
    const step = reach / Math.ceil((3 * reach) / side) || 1;
    for (let along = -reach; along < reach + 0.5; along += step)
      if (!this.isFree(x + along * across, y + along * down, side, side)) return false;
    for (let along = -reach; along < reach + 0.5; along += step)
      this.block(x + along * across, y + along * down, side, side);
    return true;
  }

  isFree(x: number, y: number, width: number, height: number): boolean {
    const from = Math.round((x - width / 2) / CELL);
    const to = Math.round((x + width / 2) / CELL);
    const first = Math.round((y - height / 2) / CELL);
    const last = Math.round((y + height / 2) / CELL);
    if (from < 0 || to > this.columns || first < 0 || last > this.rows) return false;
    for (let row = first; row < last; row++) {
      const taken = this.cells[row]!.indexOf(1, from);
      if (taken >= 0 && taken < to) return false;
    }
    return true;
  }
}
