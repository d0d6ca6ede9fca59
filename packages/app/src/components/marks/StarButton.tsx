import type { Statue } from "@statue-hunt/core/catalogue/types";
import { IconButton } from "@/components/ui/IconButton";
import { markStarred, useStarred } from "@/stores/marks";

/** Puts a statue on "My list", or takes it off. */
export function StarButton({ statue }: { statue: Pick<Statue, "id" | "title"> }) {
  const starred = useStarred(statue.id);
  return (
    <IconButton
      icon={starred ? "star" : "star-outline"}
      color={starred ? "warningText" : "textMuted"}
      label={starred ? `Remove ${statue.title} from my list` : `Add ${statue.title} to my list`}
      onPress={() => markStarred(statue.id, !starred)}
    />
  );
}
