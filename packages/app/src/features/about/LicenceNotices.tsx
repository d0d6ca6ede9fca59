import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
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
            <Copy kind="caption">{libraries.join("\n")}</Copy>
            <Copy kind="caption" colour="inkQuiet">
              {terms}
            </Copy>
          </Card>
        ))}
    </>
  );
}
