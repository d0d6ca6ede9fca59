import { StyleSheet, View } from "react-native";
import Markdown from "react-native-markdown-display";
import { Heading } from "@/components/ui/Copy";
import { space } from "@/theme/measures";
import { typeScale } from "@/theme/typeScale";
import { usePalette } from "@/theme/usePalette";

interface PassageProps {
  heading: string;
  /** Markdown. */
  body: string;
}

/** A headed stretch of reading. */
export function Passage({ heading, body }: PassageProps) {
  const palette = usePalette();
  return (
    <View style={styles.passage}>
      <Heading>{heading}</Heading>
      <Markdown
        style={{
          ...markdownStyles,
          body: { ...typeScale.body, color: palette.inkSoft },
          strong: { ...typeScale.strong, color: palette.ink },
          blockquote: { backgroundColor: palette.well, borderColor: palette.outline },
        }}
      >
        {body}
      </Markdown>
    </View>
  );
}

const styles = StyleSheet.create({ passage: { paddingTop: space.sm } });

const markdownStyles = StyleSheet.create({
  paragraph: { marginTop: space.sm, marginBottom: space.hair },
  list_item: { marginTop: space.sm },
  bullet_list_icon: { marginLeft: space.xs, marginRight: space.sm },
});
