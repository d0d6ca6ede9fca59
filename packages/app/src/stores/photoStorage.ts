import { create } from "zustand";
import { photoFiles } from "@/services/photoFiles";

interface PhotoStorage {
  /** A browser has refused persistent storage, so it may clear the user's data unasked. */
  mayBeCleared: boolean;
  /** Rises when photo files come or go while the finds stay the same. */
  revision: number;
}

export const usePhotoStorage = create<PhotoStorage>(() => ({ mayBeCleared: false, revision: 0 }));

export async function protectStorage(): Promise<void> {
  usePhotoStorage.setState({ mayBeCleared: !(await photoFiles.protect()) });
}

export const reloadPhotos = (): void =>
  usePhotoStorage.setState(({ revision }) => ({ revision: revision + 1 }));
