import type { Find } from "@statue-hunt/core/records/schema";
import { countOf } from "@statue-hunt/core/wording";
import { dialogs } from "@/services/dialogs";

export function confirmDelete({ statueTitle, photos }: Find): Promise<boolean> {
  const withPhotos = photos.length > 0 ? ` and its ${countOf(photos.length, "photo")}` : "";
  return dialogs.confirm({
    title: "Delete this find?",
    message: `Your entry for ${statueTitle}${withPhotos} will be gone for good. Earned badges stay.`,
    yes: "Delete",
    destructive: true,
  });
}
