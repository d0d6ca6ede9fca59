import * as finds from "@statue-hunt/core/storage/finds";
import { photoFiles } from "@/services/photoFiles";
import { logbook } from "@/storage/logbook";
import { commit } from "./records";

/** Also drops the draft. On failure the find, the draft and its photos stay as they were. */
export async function saveFind(input: finds.FindInput): Promise<void> {
  await commit("Couldn't save your find", () => finds.saveFind(logbook, input));
  void photoFiles.protect();
}

export const deleteFind = (statueId: string): Promise<void> =>
  commit("Couldn't delete your find", () => finds.deleteFind(logbook, statueId));
