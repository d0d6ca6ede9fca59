import {
  noteLength,
  noteLimit,
  noteProblem,
  pasteProblem,
} from "@statue-hunt/core/records/findRules";
import type { Find } from "@statue-hunt/core/records/schema";
import { grouped } from "@statue-hunt/core/wording";
import { useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { spacing } from "@/theme/tokens";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";
import { Field, useInputBox } from "./Field";

interface NoteFieldProps {
  note: string;
  /** The find as it was when the form opened. */
  opened: Find | null;
  onChange(note: string): void;
  /** The field's top when typing starts, and null when it ends. */
  onTypingAt(top: number | null): void;
}

/** It has no `maxLength`, which would cut a long paste without a word. */
export function NoteField({ note, opened, onChange, onTypingAt }: NoteFieldProps) {
  const { colors } = useTheme();
  const box = useInputBox();
  const top = useRef(0);
  const [refusal, setRefusal] = useState<string | null>(null);
  const problem = refusal ?? noteProblem(note, opened);

  function change(text: string) {
    const reason = pasteProblem(text, opened);
    setRefusal(reason);
    if (!reason) onChange(text);
  }

  return (
    <Field
      label="Note"
      tally={`${grouped(noteLength(note))}/${grouped(noteLimit(opened))}`}
      problem={problem}
      onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}
    >
      <TextInput
        multiline
        aria-label="Note"
        placeholder="How did you spot it? Who came along?"
        placeholderTextColor={colors.textMuted}
        value={note}
        onChangeText={change}
        onFocus={() => onTypingAt(top.current)}
        onBlur={() => onTypingAt(null)}
        style={[
          box,
          styles.input,
          { color: colors.text },
          !!problem && { borderColor: colors.dangerText },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A fixed height scrolls inside, so the line being typed never grows in under the keyboard.
  input: {
    ...typography.field,
    height: 136,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});
