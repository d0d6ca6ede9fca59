import { statues } from "@/catalogue/statues";
import { Copy } from "@/components/ui/Copy";
import { LinkRow } from "@/components/ui/LinkRow";
import { Section } from "@/components/ui/Section";
import { links } from "@/services/links";
import { showToast } from "@/stores/toasts";
import { CREDITS, LIBRARIES_BY_LICENCE } from "./credits";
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
            <Attribution key={id} label={title} text={photoCredit} />
          ))}
        </Section>
      )}
      <Section title="Open-source software">
        {Object.entries(LIBRARIES_BY_LICENCE).map(([licence, libraries]) => (
          <Attribution key={licence} label={licence} text={libraries} />
        ))}
      </Section>
    </ReadingScreen>
  );
}

function Attribution({ label, text }: { label: string; text: string | null }) {
  return (
    <Copy colour="inkSoft">
      <Copy kind="strong">{label}:</Copy> {text}
    </Copy>
  );
}
