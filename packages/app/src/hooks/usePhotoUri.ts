import type { Photo } from "@statue-hunt/core/records/schema";
import { useEffect, useState } from "react";
import { photoFiles } from "@/services/photoFiles";

/** An address that an Image can show, or null until there is one. */
export function usePhotoUri(photo: Pick<Photo, "fileUri"> | undefined): string | null {
  const path = photo?.fileUri;
  const [shown, setShown] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    if (path) return photoFiles.show(path, (uri) => setShown({ path, uri }));
  }, [path]);
  return shown && shown.path === path ? shown.uri : null;
}
