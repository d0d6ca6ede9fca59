import { Logbook } from "@statue-hunt/core/storage/Logbook";
import { badges } from "@/catalogue/badges";
import { walkOutlines } from "@/catalogue/outlines";
import { statueById, statues } from "@/catalogue/statues";
import { catalogVersion } from "@/catalogue/version";
import { newId } from "@/services/ids";
import { photoFiles } from "@/services/photoFiles";
import { storageLock } from "@/services/storageLock";
import { asyncStorageRepository } from "./asyncStorageRepository";

export const logbook = new Logbook(
  {
    repository: asyncStorageRepository,
    photos: photoFiles,
    lock: storageLock,
    now: () => new Date(),
    newId,
  },
  { version: catalogVersion, statues, statueById, outlines: walkOutlines, badges },
);
