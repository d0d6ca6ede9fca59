import type { Size } from "../camera/projection";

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
    const from = Math.max(0, Math.floor((x - width / 2) / CELL));
    const to = Math.max(0, Math.ceil((x + width / 2) / CELL));
    const last = (y + height / 2) / CELL;
    for (let row = Math.floor((y - height / 2) / CELL); row < last; row++)
      this.cells[row]?.fill(1, from, to);
  }

  /** Takes a rectangle that is turned about its middle, if all of it is free and on the screen. */
  claim(x: number, y: number, { width, height }: Size, degrees: number): boolean {
    // A slanted name is taken as a row of short upright boxes.
    const pieces = degrees === 0 ? 1 : Math.ceil(width / height);
    const across = Math.cos((degrees * Math.PI) / 180);
    const down = Math.sin((degrees * Math.PI) / 180);
    const length = width / pieces;
    const wide = length * Math.abs(across) + height * Math.abs(down);
    const high = length * Math.abs(down) + height * Math.abs(across);
    const first = (length - width) / 2;
    for (let along = first; along < width / 2; along += length)
      if (!this.isFree(x + along * across, y + along * down, wide, high)) return false;
    for (let along = first; along < width / 2; along += length)
      this.block(x + along * across, y + along * down, wide, high);
    return true;
  }

  isFree(x: number, y: number, width: number, height: number): boolean {
    const from = Math.floor((x - width / 2) / CELL);
    const to = Math.ceil((x + width / 2) / CELL);
    const first = Math.floor((y - height / 2) / CELL);
    const last = Math.ceil((y + height / 2) / CELL);
    if (from < 0 || to > this.columns || first < 0 || last > this.rows) return false;
    for (let row = first; row < last; row++) {
      const taken = this.cells[row]!.indexOf(1, from);
      if (taken >= 0 && taken < to) return false;
    }
    return true;
  }
}
