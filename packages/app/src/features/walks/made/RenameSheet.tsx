import { titleProblem } from "@statue-hunt/core/planner/madeWalks";
import type { MadeWalk } from "@statue-hunt/core/planner/madeWalkSchema";
import { useState } from "react";
import { TextInput } from "react-native";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Field, useInputBox } from "@/features/finds/log/Field";
import { dialogs } from "@/services/dialogs";
import { keepWalk } from "@/stores/madeWalks";
import { typography } from "@/theme/typography";
import { useTheme } from "@/theme/useTheme";

const agreesToDiscard = () =>
  dialogs.confirm({
    title: "Discard the new name?",
    message: "It has not been saved.",
    yes: "Discard",
    no: "Keep editing",
    destructive: true,
  });

/** Naming a walk also keeps it, or the name would go with the next walk made. */
export function RenameSheet({ walk, onClose }: { walk: MadeWalk; onClose(): void }) {
  const { colors } = useTheme();
  const box = useInputBox();
  const [title, setTitle] = useState(walk.title);
  const [problem, setProblem] = useState<string | null>(null);

  function save() {
    const refusal = titleProblem(title);
    if (refusal) setProblem(refusal);
    else keepWalk(walk.id, title).then(onClose, (error: Error) => setProblem(error.message));
  }

  async function close() {
    if (title === walk.title || (await agreesToDiscard())) onClose();
  }

  return (
    <ModalSheet
      title="Rename walk"
      footer={<Button variant="primary" title="Save name" onPress={save} />}
      onClose={close}
    >
      <Field label="Name" problem={problem}>
        <TextInput
          autoFocus
          selectTextOnFocus
          aria-label="Name"
          enterKeyHint="done"
          value={title}
          onChangeText={(text) => {
            setTitle(text);
            setProblem(null);
          }}
          onSubmitEditing={save}
          style={[box, typography.field, { color: colors.text }]}
        />
      </Field>
    </ModalSheet>
  );
}
