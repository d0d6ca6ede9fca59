import artistSections from "@statue-hunt/catalogue/data/artist.json";
import { StyleSheet, View } from "react-native";
import { statues } from "@/catalogue/statues";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Text, Heading } from "@/components/ui/Text";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/theme/tokens";
import { Passage } from "./Passage";
import { ReadingScreen } from "./ReadingScreen";
import { DISCLAIMER } from "@/catalogue/statements";

const FRIEZE = statues.slice(0, 4);
const FRIEZE_PICTURE_SIZE = 64;

export function SculptorScreen() {
  return (
    <ReadingScreen title="About the Sculptor">
      <Row>
        {FRIEZE.map((statue) => (
          <StatuePicture key={statue.id} statue={statue} size={FRIEZE_PICTURE_SIZE} />
        ))}
      </Row>
      <View style={styles.name}>
        <Heading variant="title">Mihály Kolodko</Heading>
        <Text color="textMuted">Guerrilla sculptor of very small monuments</Text>
      </View>
      {artistSections.map(({ id, heading, body }) => (
        <Passage key={id} heading={heading} body={body} />
      ))}
      <Notice text={DISCLAIMER} />
    </ReadingScreen>
  );
}

const styles = StyleSheet.create({ name: { gap: spacing.xxs } });
