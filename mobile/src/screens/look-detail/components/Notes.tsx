import { LIMITS } from '@lookbook/core/limits';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type LayoutChangeEvent, StyleSheet, type TextInputProps } from 'react-native';
import { Field } from '#/components/design-system/Field';
import { Icon } from '#/components/design-system/Icon';
import { Card, Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useNoteDrafts } from '#/state/drafts/note-drafts';
import { notesProblem, saveNotes, saveNotesOnLeaving, typeNotes } from '#/state/drafts/note-saving';
import type { LookView } from '#/state/lookbook/lookbook';

/** A pause in typing saves too, so that little is lost if the app is killed. */
const PAUSE_MS = 2000;

interface Props {
  look: LookView;
  editing: boolean;
  /** Without it the notes are read-only. */
  onEdit?: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function Notes({ look, editing, onEdit, onLayout }: Props) {
  const { t } = useTranslation();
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

function NotesField({ look }: { look: LookView }) {
  const { t } = useTranslation();
  const { id, ownerId } = look;
  const typed = useNoteDrafts(drafts => drafts[id]?.text);

  // Typing continues at the end of the notes; from then on the caret is the user's.
  const end = (typed ?? look.notes).length;
  const [caret, setCaret] = useState<TextInputProps['selection']>({ start: end, end });
  useEffect(() => setCaret(undefined), []);

  useEffect(() => {
    const timer = setTimeout(() => void saveNotes({ id, ownerId }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [id, ownerId, typed]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', () => void saveNotes({ id, ownerId }));
    return () => {
      listener.remove();
      saveNotesOnLeaving({ id, ownerId });
    };
  }, [id, ownerId]);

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
      value={typed ?? look.notes}
      error={typed === undefined ? undefined : notesProblem(look, typed)}
      onChangeText={text => typeNotes(look, text)}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
