import type { z } from "zod/v3";
import { KEY_PREFIX } from "./format";

/** A stored value that is not a valid record. Its text is null when the device can't read it. */
export interface Damage {
  key: string;
  text: string | null;
}

/** What a table needs from the logbook around it. */
export interface TableHost {
  write(key: string, text: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  setAside(damage: Damage): Promise<void>;
}

interface Cell<Row> extends Damage {
  row?: Row;
}

/**
 * One kind of record, a key each. It mirrors storage: a row changes only after its write, and keeps
 * its identity for as long as its text stays the same.
 */
export class Table<Row> {
  private cells = new Map<string, Cell<Row>>();
  private snapshot: Readonly<Record<string, Row>> | null = null;

  constructor(
    private readonly host: TableHost,
    private readonly name: string,
    private readonly schema: z.ZodType<Row, z.ZodTypeDef, unknown>,
    private readonly idOf: (row: Row) => string,
  ) {}

  keyOf(id: string): string {
    return `${KEY_PREFIX}${this.name}/${id}`;
  }

  get(id: string): Row | undefined {
    return this.cells.get(this.keyOf(id))?.row;
  }

  /** True also for a record that is damaged, or can't be read just now. */
  has(id: string): boolean {
    return this.cells.has(this.keyOf(id));
  }

  get rows(): Row[] {
    return [...this.cells.values()].flatMap(({ row }) => (row ? [row] : []));
  }

  get byId(): Readonly<Record<string, Row>> {
    return (this.snapshot ??= Object.fromEntries(this.rows.map((row) => [this.idOf(row), row])));
  }

  get damage(): Damage[] {
    return [...this.cells.values()].filter(({ row }) => !row);
  }

  /** Takes in a read of the keys `asked`, or of everything. */
  absorb(texts: ReadonlyMap<string, string | null>, asked?: readonly string[]): void {
    for (const key of asked ?? this.cells.keys()) if (!texts.has(key)) this.forget(key);
    const prefix = this.keyOf("");
    for (const [key, text] of texts) {
      if (key.startsWith(prefix) && this.cells.get(key)?.text !== text) {
        this.remember({ key, text, row: this.parse(key, text) });
      }
    }
  }

  async put(row: Row): Promise<void> {
    const key = this.keyOf(this.idOf(row));
    const text = JSON.stringify(this.schema.parse(row));
    if (this.cells.get(key)?.text === text) return;
    await this.protect(key);
    await this.host.write(key, text);
    this.remember({ key, text, row });
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.removeKeys(ids.map((id) => this.keyOf(id)).filter((key) => this.cells.has(key)));
  }

  async setDamageAside(): Promise<void> {
    await this.removeKeys(this.damage.filter(({ text }) => text !== null).map(({ key }) => key));
  }

  private async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const key of keys) await this.protect(key);
    await this.host.remove(keys);
    for (const key of keys) this.forget(key);
  }

  /** A damaged value is copied aside before anything replaces it. */
  private async protect(key: string): Promise<void> {
    const cell = this.cells.get(key);
    if (cell && !cell.row) await this.host.setAside(cell);
  }

  private parse(key: string, text: string | null): Row | undefined {
    try {
      const row = this.schema.parse(JSON.parse(text ?? ""));
      return this.keyOf(this.idOf(row)) === key ? row : undefined;
    } catch {
      return undefined;
    }
  }

  private remember(cell: Cell<Row>): void {
    this.cells.set(cell.key, cell);
    this.snapshot = null;
  }

  private forget(key: string): void {
    if (this.cells.delete(key)) this.snapshot = null;
  }
}
