import { calendarDay, dayProblem } from "@statue-hunt/core/records/findRules";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { goBack } from "@/services/navigation";
import { watchAppState } from "@/services/useInFront";
import { StatuePicture } from "@/components/statue/StatuePicture";
import { Button } from "@/components/ui/Button";
import { Text, Heading } from "@/components/ui/Text";
import { Notice } from "@/components/ui/Notice";
import { Grow, Row } from "@/components/ui/Row";
import { deleteFind } from "@/stores/findActions";
import { spacing } from "@/theme/tokens";
import { confirmDelete } from "../confirmDelete";
import { useWrite } from "../useWrite";
import { DateInput } from "./DateInput";
import { Field } from "./Field";
import type { FindSession } from "./findSession";
import { FormFrame, type FormFrameHandle } from "./FormFrame";
import { NoteField } from "./NoteField";
import { PhotosField } from "./PhotosField";
import { useLeaveGuard } from "./useLeaveGuard";
import { usePhotoImport } from "./usePhotoImport";

export function FindForm({ session }: { session: FindSession }) {
  const { statue, opened, edit } = session;
  const entries = useStore(session.entries);
  const photoImport = usePhotoImport(session);
  const { phase, failure, write, forgetFailure } = useWrite();
  const frame = useRef<FormFrameHandle>(null);

  const changed = session.isChanged(entries);
  useLeaveGuard(phase !== "written" && (changed || photoImport.busy), session.discard);
  useEffect(() => session.entries.subscribe(forgetFailure), [session, forgetFailure]);
  useEffect(() => {
    if (phase === "written") goBack(`/statue/${statue.id}`);
  }, [phase, statue]);

  const today = useSyncExternalStore(watchAppState, () => calendarDay(new Date()));
  const busy = phase !== "ready" || photoImport.busy;

  async function remove() {
    if (opened && (await confirmDelete(opened))) write(() => deleteFind(statue.id));
  }

  const footer = (
    <>
      {!!failure && <Notice tone="danger" icon="alert-circle-outline" text={failure} />}
      <Button title="Save" variant="primary" disabled={busy} onPress={() => write(session.save)} />
    </>
  );
  return (
    <FormFrame ref={frame} footer={footer}>
      <Row gap="md">
        <StatuePicture statue={statue} size={56} />
        <Grow>
          <Heading>{statue.title}</Heading>
          <Text variant="caption" color="textMuted">
            {statue.addressHint}
          </Text>
        </Grow>
      </Row>
      {session.resumed && changed && <Notice text="Your unsaved changes are back." />}
      <Field label="Date found" problem={dayProblem(entries.foundAt, today, opened)}>
        <DateInput
          label="Date found"
          day={entries.foundAt}
          latest={today}
          onChange={(foundAt) => edit({ foundAt })}
        />
      </Field>
      <NoteField
        note={entries.note}
        opened={opened}
        onChange={(note) => edit({ note })}
        onTypingAt={(top) => frame.current?.keepInView(top)}
      />

      <PhotosField
        photos={entries.photos}
        photoImport={photoImport}
        onChange={(photos) => edit({ photos })}
        onOutcomeAt={(top) => frame.current?.scrollTo(top)}
      />
      {opened && (
        <Button
          title="Delete find"
          variant="danger"
          icon="trash-outline"
          disabled={busy}
          onPress={remove}
          style={styles.apart}
        />
      )}
    </FormFrame>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: spacing.xl } });
