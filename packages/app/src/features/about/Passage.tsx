import { StyleSheet, View } from "react-native";
import Markdown from "react-native-markdown-display";
import { Heading } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

interface PassageProps {
  heading: string;
  /** Markdown. */
  body: string;
}

// The library would break the line wherever the source does.
const RULES = { softbreak: () => " " };

/** A headed stretch of reading. */
export function Passage({ heading, body }: PassageProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.passage}>
      <Heading>{heading}</Heading>
      <Markdown
        rules={RULES}
        style={{
          ...markdownStyles,
          body: { ...typography.body, color: colors.textSecondary },
          strong: { ...typography.strong, color: colors.text },
          blockquote: { backgroundColor: colors.surfaceMuted, borderColor: colors.borderStrong },
        }}
      >
        {body}
      </Markdown>
    </View>
  );
}

const styles = StyleSheet.create({ passage: { paddingTop: spacing.sm } });

const markdownStyles = StyleSheet.create({
  paragraph: { marginTop: spacing.sm, marginBottom: spacing.xxs },
  list_item: { marginTop: spacing.sm },
  bullet_list_icon: { marginLeft: spacing.xs, marginRight: spacing.sm },
});
