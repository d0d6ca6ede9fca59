import type { ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { Page } from "@/components/ui/Page";

/** The frame of the pages under More. They hold no control, so the page itself takes the keys. */
export function ReadingScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen title={title} parent="/more">
      <Page tabIndex={0}>{children}</Page>
    </Screen>
  );
}
