import { Notice } from "@/components/ui/Notice";
import { Passage } from "./Passage";
import { ReadingScreen } from "./ReadingScreen";
import { DISCLAIMER } from "@/catalogue/statements";

export function DisclaimerScreen() {
  return (
    <ReadingScreen title="Disclaimer">
      <Notice text={DISCLAIMER} />
      <Passage
        heading="Names and pictures"
        body="The statues are the sculptor's work. The characters and brands that some of them
          recall belong to their owners, none of whom endorses this guide. A bronze emblem is only
          a symbol of a statue's subject: the statue itself looks different."
      />
      <Passage
        heading="Statues move"
        body="The facts and pins come from public sources, and nobody has checked them on site.
          Statues get stolen, repaired and moved, and the guide changes only when the app is
          updated. Where there is a known doubt, the statue's page says so."
      />
      <Passage
        heading="Look up from the screen"
        body="Routes follow street data, most of it from 2021, which knows nothing of closures, roadworks or
          floods. Trust the signs before the app, take care by traffic and water, and keep off
          private ground."
      />
      <Passage
        heading="Statues in Ukraine"
        body="Many of the statues are in Uzhhorod. Check your government's travel advice for Ukraine
          before you plan a visit."
      />
    </ReadingScreen>
  );
}
