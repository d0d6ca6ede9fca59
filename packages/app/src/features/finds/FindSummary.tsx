import type { Find } from "@statue-hunt/core/records/schema";
import { Text } from "@/components/ui/Text";
import { Section } from "@/components/ui/Section";
import { PhotoGrid } from "./PhotoGrid";

/** A find's note and photos; nothing when it has neither. */
export function FindSummary({ find: { note, photos } }: { find: Find }) {
  return (
    <>
      {!!note.trim() && (
        <Section title="My note">
          <Text selectable>{note}</Text>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="My photos" count={photos.length}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
    </>
  );
}
