import { statues } from "@/catalogue/statues";
import { Copy } from "@/components/ui/Copy";
import { LinkRow } from "@/components/ui/LinkRow";
import { Section } from "@/components/ui/Section";
import { links } from "@/services/links";
import { showToast } from "@/stores/toasts";
import { CREDITS } from "./credits";
import { LicenceNotices } from "./LicenceNotices";
import { ReadingScreen } from "./ReadingScreen";

const photographed = statues.filter((statue) => statue.photoCredit);

const visit = (url: string) => links.open(url).catch(() => showToast(`Couldn't open ${url}`));

export function CreditsScreen() {
  return (
    <ReadingScreen title="Credits and licences">
      <Section title="Statues">
        <Copy colour="inkSoft">
          The statues are by Mihály Kolodko. The facts about them come from news reports, city
          guides and fans' maps; the app's source lists them for each statue. The wording is this
          guide's own, and the categories and pin accuracies are model-labelled.
        </Copy>
      </Section>
      {Object.entries(CREDITS).map(([title, credits]) => (
        <Section key={title} title={title}>
          {credits.map(({ name, terms, url }) => (
            <LinkRow key={name} title={name} detail={terms} onPress={() => visit(url)} />
          ))}
        </Section>
      ))}
      {photographed.length > 0 && (
        <Section title="Photographs">
          {photographed.map(({ id, title, photoCredit }) => (
            <Copy key={id} colour="inkSoft">
              <Copy kind="strong">{title}:</Copy> {photoCredit}
            </Copy>
          ))}
        </Section>
      )}
      <Section title="Open-source software">
        <Copy colour="inkSoft">
          The app is built on React Native, Expo, OpenLayers and many smaller libraries.
        </Copy>
        <LicenceNotices />
      </Section>
    </ReadingScreen>
  );
}
