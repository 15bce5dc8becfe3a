import { LIMITS } from '@lookbook/core/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { AppState, type LayoutChangeEvent, StyleSheet, type TextInputProps } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { Icon } from '#/components/design-system/Icon';
import { Notice } from '#/components/design-system/Notice';
import { Card, Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { notesProblem, saveNotes, saveNotesOnLeaving } from '#/state/drafts/notes';
import { useDraft, useDraftStore } from '#/state/drafts/useDrafts';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

interface Props {
  look: LookView;
  editing: boolean;
  /** Without it the notes are read-only. */
  onEdit?: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function Notes({ look, editing, onEdit, onLayout }: Props) {
  if (!onEdit && !look.notes) return null;
  const { notes } = look;
  const card = (
    <Card style={styles.card}>
      <Text testID="look-notes" tone={notes ? 'default' : 'muted'} style={styles.text}>
        {notes || t('lookDetail.notes.add')}
      </Text>
      {onEdit && <Icon glyph={Pencil} tone="muted" small />}
    </Card>
  );
  const label = notes ? t('lookDetail.notes.edit', { notes }) : t('lookDetail.notes.add');
  const shown = onEdit ? (
    <Tappable testID="look-notes-edit" label={label} onPress={onEdit}>
      {card}
    </Tappable>
  ) : (
    card
  );
  return (
    <Section title={t('lookDetail.notes.title')} onLayout={onLayout}>
      {editing ? <NotesField key={look.id} look={look} /> : shown}
    </Section>
  );
}

/** What has been typed into a Look's notes and not yet saved. */
export const useTypedNotes = ({ id, ownerId }: LookView) =>
  useDraft('notes', { ownerId, lookId: id });

function NotesField({ look }: { look: LookView }) {
  const store = useDraftStore();
  const { value, keep } = useTypedNotes(look);
  const { text, base } = value ?? { text: look.notes, base: look.notes };

  // Typing continues at the end of the notes; from then on the caret is the user's.
  const end = text.length;
  const [caret, setCaret] = useState<TextInputProps['selection']>({ start: end, end });
  useEffect(() => setCaret(undefined), []);

  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      if (state === 'background') void saveNotes(store, look.id);
    });
    return () => {
      listener.remove();
      saveNotesOnLeaving(store, look.id);
    };
  }, [store, look.id]);

  return (
    <Field
      testID="look-notes-field"
      label={t('lookDetail.notes.title')}
      hideLabel
      placeholder={t('lookDetail.notes.placeholder')}
      multiline
      autoFocus
      selection={caret}
      limit={LIMITS.notes}
      value={text}
      onChangeText={typed => keep({ text: typed, base })}
    />
  );
}

/** For the screen's footer, where an error stays in view however long the notes grow. */
export function FinishNotes({ look, onDone }: { look: LookView; onDone: () => void }) {
  const store = useDraftStore();
  const { value } = useTypedNotes(look);
  const problem = value && notesProblem(look.ownerId, value.text);
  return (
    <>
      <Notice testID="look-notes-field-error" message={problem} danger />
      <Button
        testID="look-notes-done"
        label={t('common.done')}
        disabled={!!problem}
        onPress={async () => (await saveNotes(store, look.id)) && onDone()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
