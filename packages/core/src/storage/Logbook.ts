import { madeWalkSchema } from "../planner/madeWalkSchema";
import {
  DEFAULT_SETTINGS,
  draftId,
  draftSchema,
  earnedBadgeSchema,
  findSchema,
  lastExportSchema,
  missSchema,
  type Records,
  type Settings,
  settingsSchema,
  starSchema,
} from "../records/schema";
import { walkProgressSchema } from "../walks/progressSchema";
import {
  ERASING_KEY,
  KEY_PREFIX,
  LOG_ID_KEY,
  looseFileSchema,
  SCHEMA_VERSION,
  setAsideSchema,
  VERSION_KEY,
} from "./format";
import type { Catalogue, Device } from "./ports";
import { UserError } from "./UserError";
import { type Damage, Table, type TableHost } from "./Table";

export const SETTINGS_ID = "user";
const LAST_EXPORT_ID = "last";

const NEWER_DATA =
  "Your finds were saved by a newer version of this app. They have been left untouched. Update the app to open them.";

/** Damaged settings must not bring onboarding back. */
const RECOVERED_SETTINGS = { ...DEFAULT_SETTINGS, onboardingDone: true };

/** Everything a user has stored. It is read and written inside `transact` only. */
export class Logbook implements TableHost {
  readonly finds = new Table(this, "find", findSchema, (find) => find.statueId);
  readonly drafts = new Table(this, "draft", draftSchema, draftId);
  readonly walks = new Table(this, "walk", walkProgressSchema, (walk) => walk.walkId);
  readonly badges = new Table(this, "badge", earnedBadgeSchema, (badge) => badge.badgeId);
  readonly starred = new Table(this, "star", starSchema, (star) => star.statueId);
  readonly missed = new Table(this, "miss", missSchema, (miss) => miss.statueId);
  readonly madeWalks = new Table(this, "madeWalk", madeWalkSchema, (walk) => walk.id);
  readonly settings = new Table(this, "settings", settingsSchema, () => SETTINGS_ID);
  readonly lastExport = new Table(this, "export", lastExportSchema, () => LAST_EXPORT_ID);
  readonly looseFiles = new Table(this, "loose", looseFileSchema, (file) => file.fileUri);
  readonly setAsides = new Table(this, "aside", setAsideSchema, (aside) => aside.id);
  readonly userTables = [
    this.finds,
    this.drafts,
    this.walks,
    this.badges,
    this.starred,
    this.missed,
    this.madeWalks,
    this.settings,
  ];

  /** Whether a "Delete all my data" is still to be finished. */
  isErasing = false;
  /** Whether storage holds no key of ours at all. */
  isBlank = true;
  private isStamped = false;
  /** Null until storage holds a log, and empty for one begun in format 1. */
  private logId: string | null = null;
  /** Whether the tables hold all that storage does, but for what another tab has written. */
  private isInStep = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    readonly device: Device,
    readonly catalogue: Catalogue,
  ) {}

  get records(): Records {
    const fallback = this.settings.damage.length > 0 ? RECOVERED_SETTINGS : DEFAULT_SETTINGS;
    const settings: Settings = this.settings.get(SETTINGS_ID) ?? fallback;
    return {
      finds: this.finds.byId,
      walks: this.walks.byId,
      badges: this.badges.byId,
      starred: this.starred.byId,
      missed: this.missed.byId,
      madeWalks: this.madeWalks.byId,
      lastExport: this.lastExport.get(LAST_EXPORT_ID) ?? null,
      settings,
    };
  }

  /** Damaged records that have not been set aside yet. */
  get damage(): Damage[] {
    return this.userTables.flatMap((table) => table.damage);
  }

  nowIso(): string {
    return this.device.now().toISOString();
  }

  /**
   * Runs one task at a time, across tabs too, on up-to-date tables. Where other tabs can write, that
   * takes a read, so a task that is run often names the `keys` it touches.
   */
  transact<Result>(task: () => Promise<Result> | Result, keys?: string[]): Promise<Result> {
    const result = this.queue.then(() =>
      this.device.lock.exclusively(async () => {
        if (!(this.isInStep && this.device.lock.isOnlyCopy)) await this.refresh(keys);
        return task();
      }),
    );
    this.queue = result.catch(() => {});
    return result;
  }

  /** Makes the next task read storage, even where nobody else writes to it. */
  markStale(): void {
    this.isInStep = false;
  }

  /** Call it before deleting everything, or it would look like another tab's doing. */
  forgetLog(): void {
    this.logId = null;
    this.markStale();
  }

  async storedKeys(): Promise<string[]> {
    return (await this.device.repository.keys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async refresh(only?: readonly string[]): Promise<void> {
    const keys = only ? [VERSION_KEY, LOG_ID_KEY, ERASING_KEY, ...only] : await this.storedKeys();
    const texts = await this.device.repository.read(keys);
    const version = texts.get(VERSION_KEY);
    if (version === null) throw new Error("The schema version could not be read");
    if (Number(version) > SCHEMA_VERSION) throw new UserError(NEWER_DATA);
    this.followLog(version === undefined ? null : (texts.get(LOG_ID_KEY) ?? ""));
    this.isStamped = Number(version) === SCHEMA_VERSION;
    this.isErasing = texts.has(ERASING_KEY);
    this.isBlank = texts.size === 0;
    for (const table of [...this.userTables, this.lastExport, this.looseFiles, this.setAsides]) {
      table.absorb(texts, only);
    }
    // A value that the device could not read may come through next time.
    if (!only) this.isInStep = ![...texts.values()].includes(null);
  }

  /** A tab that still holds deleted data in memory runs no further task, so none can return. */
  private followLog(storedId: string | null): void {
    const { lock } = this.device;
    if (!lock.isOnlyCopy && this.logId !== null && this.logId !== storedId) {
      lock.startOver?.();
      throw new UserError("Your data was deleted in another tab. Reload this page.");
    }
    this.logId = storedId;
  }

  private async stamp(): Promise<void> {
    const { repository, newId } = this.device;
    const logId = this.logId ?? newId();
    if (this.logId === null) await repository.write(LOG_ID_KEY, logId);
    await repository.write(VERSION_KEY, String(SCHEMA_VERSION));
    this.logId = logId;
    this.isStamped = true;
  }

  async write(key: string, text: string): Promise<void> {
    if (this.isErasing) {
      throw new UserError("Deleting your data was interrupted. Restart the app to finish it.");
    }
    if (!this.isStamped) await this.stamp();
    await this.device.repository.write(key, text).catch(this.fail);
  }

  async remove(keys: readonly string[]): Promise<void> {
    await this.device.repository.remove(keys).catch(this.fail);
  }

  /** A change that failed may be half done. */
  private fail = (error: unknown): never => {
    this.markStale();
    throw error;
  };

  async setAside({ key, text }: Damage): Promise<void> {
    if (text === null) {
      throw new UserError("The earlier record can't be read just now, so it was left as it is.");
    }
    if (!key.startsWith(this.looseFiles.keyOf(""))) {
      // Nobody can tell which photos a damaged record held, so none may be swept away after it.
      await this.looseFiles.remove(Object.keys(this.looseFiles.byId));
    }
    if (this.setAsides.rows.some((aside) => aside.key === key && aside.text === text)) return;
    await this.setAsides.put({ id: this.device.newId(), key, text, setAsideAt: this.nowIso() });
  }
}
