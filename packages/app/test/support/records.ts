import { recordsIn, SETTINGS_KEY, storedEntries } from "../../../core/test/support/records";
import { stored } from "./fakes/asyncStorage";
import { documentUri, putFile } from "./fakes/fileSystem";

export { photoOf } from "../../../core/test/support/records";

/** Stores `{ finds, walks, badges, settings }` before a launch, with a file for each photo. */
export function seedRecords(records) {
  for (const [key, text] of storedEntries(records)) stored.set(key, text);
  for (const photo of Object.values(records.finds ?? []).flatMap((find) => find.photos ?? [])) {
    putFile(documentUri(photo.fileUri), [0xff, 0xd8, 0xff, ...Buffer.from(photo.id)]);
  }
}

export const storedRecords = () => recordsIn(stored);

export function skipOnboarding() {
  const settings = JSON.parse(stored.get(SETTINGS_KEY) ?? "{}");
  stored.set(SETTINGS_KEY, JSON.stringify({ ...settings, onboardingDone: true }));
}
