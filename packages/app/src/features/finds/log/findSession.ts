import type { Statue } from "@statue-hunt/core/catalogue/types";
import { calendarDay } from "@statue-hunt/core/records/findRules";
import type { FindEdit } from "@statue-hunt/core/records/merge";
import type { Draft, Find, Photo } from "@statue-hunt/core/records/schema";
import { createStore, type StoreApi } from "zustand";
import { discardDraft, forgetDraft, keepDraft } from "@/stores/drafts";
import { saveFind } from "@/stores/findActions";
import { freshFix } from "@/stores/position";
import { useRecords } from "@/stores/records";

/** One visit to the form. Nothing in it reaches the find until `save`. */
export interface FindSession {
  statue: Statue;
  /** The find as it was when the form opened. */
  opened: Find | null;
  /** Whether the form opened on what an interrupted visit left. */
  resumed: boolean;
  entries: StoreApi<FindEdit>;
  isChanged(entries: FindEdit): boolean;
  /** Shows a change at once. While the form is changed, it has a draft that survives a restart. */
  edit(change: Partial<FindEdit>): Promise<void>;
  /** Keeps a draft even of an unchanged form. */
  keep(): Promise<void>;
  save(): Promise<void>;
  discard(): Promise<void>;
}

const idsOf = (photos: Photo[]) => photos.map(({ id }) => id).join();

export function openFindSession(statue: Statue, draft: Draft | null): FindSession {
  const statueId = statue.id;
  // The form runs no GPS, and a note can take longer to write than a fix stays fresh.
  const fixAtOpening = freshFix();
  const opened = useRecords.getState().finds[statueId] ?? null;
  const untouched: FindEdit = opened ?? { foundAt: calendarDay(new Date()), note: "", photos: [] };
  const { foundAt, note, photos } = draft ?? untouched;
  const entries = createStore(() => ({ foundAt, note, photos }));
  const isChanged = (now: FindEdit) =>
    now.foundAt !== untouched.foundAt ||
    now.note !== untouched.note ||
    idsOf(now.photos) !== idsOf(untouched.photos);
  const keep = () => keepDraft({ statueId, opened, ...entries.getState() });

  return {
    statue,
    opened,
    resumed: draft !== null,
    entries,
    isChanged,
    edit(change) {
      entries.setState(change);
      return isChanged(entries.getState()) ? keep() : forgetDraft(statueId);
    },
    keep,
    save: () =>
      saveFind({ statueId, ...entries.getState(), opened, fix: freshFix() ?? fixAtOpening }),
    discard: () => discardDraft(statueId),
  };
}
