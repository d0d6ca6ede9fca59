import * as finds from "@statue-hunt/core/storage/finds";
import { deleteUnheld, unclaimedPhotos } from "@statue-hunt/core/storage/looseFiles";
import { logbook } from "@/storage/logbook";
import { protectStorage, reloadPhotos } from "./photoStorage";
import { commit } from "./records";

/** Also drops the draft. On failure the find, the draft and its photos stay as they were. */
export async function saveFind(input: finds.FindInput): Promise<void> {
  await commit("Couldn't save your find", () => finds.saveFind(logbook, input));
  void protectStorage();
}

export const deleteFind = (statueId: string): Promise<void> =>
  commit("Couldn't delete your find", () => finds.deleteFind(logbook, statueId));

/** The paths of the photos whose find is damaged or gone. */
export const listRecoveredPhotos = (): Promise<string[]> =>
  logbook.transact(() => unclaimedPhotos(logbook)).catch(() => []);

export const deleteRecoveredPhoto = (path: string): Promise<void> =>
  commit("Couldn't delete the photo", () => deleteUnheld(logbook, [path])).finally(reloadPhotos);
