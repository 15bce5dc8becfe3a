import { LIMITS } from '@lookbook/core/limits';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#/components/design-system/Button';
import { LookPickerSheet } from '#/components/looks/LookPickerSheet';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { toggled } from '#/state/lookbook/toggled';
import { attempt, showToast } from '#/state/session/toasts';
import type { PieceSheetProps } from './sheet-props';

export function AddToLooksSheet({ scope: { looks, ownerId }, piece, overlay }: PieceSheetProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { choices, full } = useMemo(() => {
    const haveIt = new Set(piece.looks);
    const others = looks.filter(look => !look.archived && !haveIt.has(look));
    const withRoom = others.filter(look => look.pieces.length < LIMITS.piecesPerLook);
    return { choices: withRoom, full: others.length - withRoom.length };
  }, [looks, piece]);
  const chosen = choices.filter(look => selectedIds.has(look.id));

  const toggle = useCallback(
    ({ id }: LookView) => setSelectedIds(before => toggled(before, id)),
    [],
  );
  const add = async () => {
    const changes = chosen.map(look => ({
      lookId: look.id,
      changes: { add: { pieces: [piece.name] } },
    }));
    if (!(await attempt(edits().editLooks(ownerId, changes)))) return;
    setSelectedIds(new Set());
    showToast(t('insights.addToLooks.done', { count: chosen.length }));
  };

  return (
    <LookPickerSheet
      {...overlay.props}
      testID="add-to-looks"
      title={t('insights.addToLooks.title', { name: piece.name })}
      subtitle={
        full
          ? t('insights.addToLooks.full', { count: full, most: LIMITS.piecesPerLook })
          : undefined
      }
      looks={choices}
      selectedIds={selectedIds}
      onPress={toggle}
      footer={
        <Button
          testID="add-to-looks-save"
          label={t('insights.addToLooks.save', { count: chosen.length })}
          disabled={!chosen.length}
          onPress={() => overlay.closeThen(() => void add())}
        />
      }
    />
  );
}
