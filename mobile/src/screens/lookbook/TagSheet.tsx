import { faultIn } from '@lookbook/core/api/fields';
import { lookContentSchema } from '@lookbook/core/api/looks';
import { withNamesAdded } from '@lookbook/core/looks/add-names';
import { enteredNames, nameEntry } from '@lookbook/core/looks/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PiecePicker } from '../../components/PiecePicker';
import { Sheet } from '../../components/Sheet';
import { TagPicker } from '../../components/TagPicker';
import { attempt, showToast } from '../../components/toast';
import { useAfterClose, type OverlayState } from '../../components/useOverlay';
import { useUser } from '../../stores/account';
import type { LookView } from '../../stores/lookbook';
import { edits } from '../../stores/lookbook-actions';

const namesSchema = lookContentSchema.pick({ customTags: true, pieces: true });

interface Props extends OverlayState {
  looks: readonly LookView[];
  onDone: () => void;
}

/** Adds tags and pieces to many Looks: to all of them, or to none if one would pass a limit. */
export function TagSheet({ looks, onDone, visible, onClose }: Props) {
  const { t } = useTranslation();
  const ownerId = useUser().id;
  const { closeThen, onClosed } = useAfterClose(onClose);
  const [tagEntry, setTagEntry] = useState(nameEntry());
  const [pieceEntry, setPieceEntry] = useState(nameEntry());
  const [refusal, setRefusal] = useState<string>();
  const [tags, pieces] = [enteredNames(tagEntry), enteredNames(pieceEntry)];
  const count = looks.length;

  function add() {
    const planned = looks.map(look => ({
      lookId: look.id,
      changes: withNamesAdded(look, tags, pieces),
    }));
    const faults = planned.flatMap(({ changes }) => faultIn(namesSchema, changes) ?? []);
    const [reason] = faults;
    setRefusal(reason && t('lookbook.select.refused', { count: faults.length, reason }));
    if (reason) return;
    closeThen(async () => {
      if (!(await attempt(edits().editLooks(ownerId, planned)))) return;
      showToast(t('lookbook.select.tagged', { count }));
      onDone();
    });
  }

  return (
    <Sheet
      {...{ visible, onClose, onClosed }}
      testID="tag-sheet"
      title={t('lookbook.select.tagTitle')}
      subtitle={t('lookbook.select.tagHint')}
      footer={
        <>
          <Notice testID="tag-sheet-error" message={refusal} danger />
          <Button
            testID="tag-sheet-add"
            label={t('lookbook.select.addTo', { count })}
            disabled={tags.length + pieces.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <TagPicker testID="tag-sheet-tags" value={tagEntry} onChange={setTagEntry} />
      <PiecePicker testID="tag-sheet-pieces" value={pieceEntry} onChange={setPieceEntry} />
    </Sheet>
  );
}
