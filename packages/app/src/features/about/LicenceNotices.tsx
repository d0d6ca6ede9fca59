import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import notices from "./notices.json";

/** The libraries' copyright lines and licence texts, which are long, so they wait for a tap. */
export function LicenceNotices() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        title={isOpen ? "Hide the licence texts" : "Show the licence texts"}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        notices.map(({ libraries, terms }) => (
          <Card key={terms}>
            <Text variant="caption">{libraries.join("\n")}</Text>
            <Text variant="caption" color="textMuted">
              {terms}
            </Text>
          </Card>
        ))}
    </>
  );
}
