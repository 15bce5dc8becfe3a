import { LIMITS } from '@lookbook/core/limits';
import type { WearEntry } from '@lookbook/core/records/wear';
import { characterCount } from '@lookbook/core/text';
import { useCallback, useState } from 'react';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { Sheet } from '#/components/design-system/Sheet';
import { formatFullDate } from '#/format/dates';
import { logAndDescribe } from '#/format/errors';
import { wearNoteLine } from '#/format/looks';
import { edits } from '#/state/lookbook/lookbook-actions';
import { t } from '#/translations';

interface Editing {
  /** As it was when the sheet opened. */
  wear: WearEntry;
  text: string;
  isOpen: boolean;
  failure?: string;
}

/** Render `sheet`, and call `edit` with a wear. However the sheet is left, what was typed is kept. */
export function useWearNote() {
  const [editing, setEditing] = useState<Editing>();
  const change = (part: Partial<Editing>) => setEditing(now => now && { ...now, ...part });
  return {
    edit: useCallback(
      (wear: WearEntry) => setEditing({ wear, text: wearNoteLine(wear), isOpen: true }),
      [],
    ),
    sheet: editing && <WearNoteSheet {...editing} onChange={change} />,
  };
}

function WearNoteSheet(props: Editing & { onChange: (part: Partial<Editing>) => void }) {
  const { wear, text, isOpen, failure, onChange } = props;
  const isChanged = text !== wearNoteLine(wear);
  const isTooLong = isChanged && characterCount(text.trim()) > LIMITS.wearNote;

  async function finish() {
    if (isTooLong || !isOpen) return;
    onChange({ isOpen: false });
    if (!isChanged) return;
    await edits()
      .noteWear(wear.lookId, wear.wornOn, text.trim(), wear.note)
      .catch((error: unknown) => onChange({ isOpen: true, failure: logAndDescribe(error) }));
  }

  return (
    <Sheet
      testID="wear-note"
      title={t('days.note.title')}
      subtitle={formatFullDate(wear.wornOn)}
      visible={isOpen}
      // After a failure, Done tries again, and only closing gives the note up.
      onClose={failure ? () => onChange({ isOpen: false }) : finish}
      footer={
        <Button
          testID="wear-note-done"
          label={t('common.done')}
          disabled={isTooLong}
          onPress={finish}
        />
      }
    >
      <Field
        testID="wear-note-text"
        label={t('days.note.title')}
        hideLabel
        placeholder={t('days.note.placeholder')}
        hint={t('days.note.private')}
        error={isTooLong ? t('days.note.tooLong', { most: LIMITS.wearNote }) : failure}
        limit={LIMITS.wearNote}
        autoFocus
        enterKeyHint="done"
        value={text}
        onChangeText={typed => onChange({ text: typed, failure: undefined })}
        onSubmitEditing={finish}
      />
    </Sheet>
  );
}
