import type { Statue } from "@statue-hunt/core/catalogue/types";
import type { Walk } from "@statue-hunt/core/catalogue/walk";
import type { Fix } from "@statue-hunt/core/geo/types";
import { type Guidance, takeFix, trustLatestFix } from "@statue-hunt/core/guidance/guidance";
import { patienceMs } from "@statue-hunt/core/guidance/signal";
import type { Find, Records, WalkProgress } from "@statue-hunt/core/records/schema";
import { type NetworkFile, readNetwork } from "@statue-hunt/core/routing/networkFile";
import { guideOuting, progressChange } from "@statue-hunt/core/walks/outing";
import { type RoutedWalk, routeThemedWalk } from "@statue-hunt/core/walks/routedWalk";
import { settleWalks, skipStops, startWalk } from "@statue-hunt/core/walks/state";
import { walkStatus } from "@statue-hunt/core/walks/stops";
import networkData from "../../data/network.json";
import statueData from "../../data/statues.json";
import walkData from "../../data/walks.json";

export const network = readNetwork(networkData as unknown as NetworkFile);
export const statues = new Map((statueData as Statue[]).map((statue) => [statue.id, statue]));
export const walks = (walkData as Walk[]).map(routeThemedWalk);

/** Someone on a walk, whose records and guidance change each other as they do in the app. */
export class Visitor {
  records: Pick<Records, "walks" | "finds" | "missed" | "madeWalks"> = {
    walks: {},
    finds: {},
    missed: {},
    madeWalks: {},
  };
  guidance: Guidance | null = null;
  private fix: Fix | null = null;
  private minutes = 0;

  constructor(
    readonly walk: RoutedWalk,
    foundIds: readonly string[] = [],
  ) {
    for (const id of foundIds) this.log(id);
    this.records.walks = startWalk({}, walk.id, this.now(), this.status.allFound);
    this.aim();
  }

  get status() {
    return walkStatus(this.walk, this.records, statues);
  }

  private now = () => new Date(Date.UTC(2025, 4, 4, 10, ++this.minutes)).toISOString();

  private log(statueId: string) {
    const find = { statueId, createdAt: this.now() } as Find;
    this.records.finds = { ...this.records.finds, [statueId]: find };
  }

  private aim(): this {
    const { walk, records } = this;
    records.walks = settleWalks(records, [walk], statues, this.now());
    const isActive = records.walks[walk.id]?.state === "ACTIVE";
    return this.show(
      isActive ? guideOuting({ walk, records, network, statues }, this.guidance, this.fix) : null,
    );
  }

  private show(guidance: Guidance | null): this {
    const change = guidance && progressChange(this.guidance, guidance);
    this.guidance = guidance;
    return change ? this.amend(change) : this;
  }

  amend(change: (progress: WalkProgress) => WalkProgress): this {
    const ahead = this.status.aheadIds.join();
    const progress = this.records.walks[this.walk.id];
    if (progress) this.records.walks = { [this.walk.id]: change(progress) };
    return ahead === this.status.aheadIds.join() ? this : this.aim();
  }

  update(change: (guidance: Guidance) => Guidance): this {
    return this.guidance ? this.show(change(this.guidance)) : this;
  }

  /** The phone reports a fix, or that it has none. A doubted fix may have stood long enough by then. */
  see(fix: Fix | null): this {
    const patience = this.guidance && patienceMs(this.guidance.signal);
    const waited = fix && this.fix ? fix.takenAt - this.fix.takenAt : 0;
    if (patience && waited > patience) this.update(trustLatestFix);
    this.fix = fix;
    return this.update((guidance) => takeFix(guidance, fix));
  }

  find(statueId: string): this {
    this.log(statueId);
    return this.aim();
  }

  miss(statueId: string): this {
    this.records.missed = {
      ...this.records.missed,
      [statueId]: { statueId, missedAt: this.now() },
    };
    return this.aim();
  }

  skip(statueId: string): this {
    return this.amend((progress) => skipStops(progress, [statueId]));
  }

  /** Only the records survive. */
  restart(fix: Fix | null = null): this {
    [this.guidance, this.fix] = [null, fix];
    return this.aim();
  }
}
