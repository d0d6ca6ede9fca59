import { statues } from "@/catalogue/statues";
import { Text } from "@/components/ui/Text";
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
        <Text color="textSecondary">
          The statues are by Mihály Kolodko. The facts about them come from news reports, city
          guides and fans' maps; the app's source lists them for each statue. The wording is this
          guide's own.
        </Text>
        <Text color="textSecondary">
          Categories, pin accuracies, what each statue looks like, how high it sits, the guide map's
          sketches and the English names of places are model-labelled: estimated by an AI model, not
          checked on site.
        </Text>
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
            <Text key={id} color="textSecondary">
              <Text variant="strong">{title}:</Text> {photoCredit}
            </Text>
          ))}
        </Section>
      )}
      <Section title="Open-source software">
        <Text color="textSecondary">
          The app is built on React Native, Expo, OpenLayers and many smaller libraries.
        </Text>
        <LicenceNotices />
      </Section>
    </ReadingScreen>
  );
}
