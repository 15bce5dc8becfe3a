import { faultIn } from '@lookbook/core/api/fields';
import { withChanges } from '@lookbook/core/looks/changes';
import { enteredNames, nameEntry } from '@lookbook/core/looks/names';
import { lookContentSchema } from '@lookbook/core/records/look';
import { useState } from 'react';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { Sheet } from '#/components/design-system/Sheet';
import { type OverlayState, useAfterClose } from '#/components/design-system/useOverlay';
import { PiecePicker } from '#/components/looks/PiecePicker';
import { TagPicker } from '#/components/looks/TagPicker';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { NO_NAMES, planRemoval, removeNames } from '#/state/lookbook/remove-names';
import { useUser } from '#/state/session/account';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { NamesInUse } from './NamesInUse';

const MODES = ['add', 'remove'] as const;

const namesSchema = lookContentSchema.pick({ customTags: true, pieces: true });

interface Props extends OverlayState {
  looks: readonly LookView[];
  onDone: () => void;
}

/** Adds tags and pieces to all of the Looks, or to none if one would pass a limit; or removes some. */
export function TagSheet({ looks, onDone, ...overlay }: Props) {
  const ownerId = useUser().id;
  const { closeThen, props } = useAfterClose(overlay);
  const [tagEntry, setTagEntry] = useState(nameEntry());
  const [pieceEntry, setPieceEntry] = useState(nameEntry());
  const [refusal, setRefusal] = useState<string>();
  const [tags, pieces] = [enteredNames(tagEntry), enteredNames(pieceEntry)];
  const count = looks.length;
  const [mode, setMode] = useState<(typeof MODES)[number]>('add');
  const [unwanted, setUnwanted] = useState(NO_NAMES);
  const removal = planRemoval(looks, unwanted);
  const remove = () => closeThen(async () => (await removeNames(ownerId, removal)) && onDone());

  function add() {
    const planned = looks.map(look => ({
      lookId: look.id,
      changes: withChanges(look, { add: { customTags: tags, pieces } }),
      from: look,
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

  const adding = (
    <>
      <Notice testID="tag-sheet-error" message={refusal} danger />
      <Button
        testID="tag-sheet-add"
        label={t('lookbook.select.addTo', { count })}
        disabled={tags.length + pieces.length === 0}
        onPress={add}
      />
    </>
  );
  const { changed, spared } = removal;
  const removing = (
    <>
      <Notice
        testID="tag-sheet-spared"
        message={spared > 0 ? t('lookbook.select.spared', { count: spared }) : undefined}
      />
      <Button
        testID="tag-sheet-remove"
        label={t('lookbook.select.removeFrom', { count: changed.length })}
        disabled={changed.length === 0}
        onPress={remove}
      />
    </>
  );

  return (
    <Sheet
      {...props}
      testID="tag-sheet"
      title={t('lookbook.select.tagTitle')}
      subtitle={t('lookbook.select.tagHint')}
      footer={mode === 'add' ? adding : removing}
    >
      <SegmentedControl
        testID="tag-sheet-mode"
        label={t('lookbook.select.tagTitle')}
        options={MODES.map(value => ({ value, label: t(`lookbook.select.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'add' ? (
        <>
          <TagPicker testID="tag-sheet-tags" value={tagEntry} onChange={setTagEntry} />
          <PiecePicker testID="tag-sheet-pieces" value={pieceEntry} onChange={setPieceEntry} />
        </>
      ) : (
        <NamesInUse looks={looks} value={unwanted} onChange={setUnwanted} />
      )}
    </Sheet>
  );
}
