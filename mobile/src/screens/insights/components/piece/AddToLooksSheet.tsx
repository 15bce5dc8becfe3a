import { LIMITS } from '@lookbook/core/limits';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Button } from '#/components/design-system/Button';
import { toggled } from '#/components/design-system/useSelection';
import { LookPickerSheet } from '#/components/looks/LookPickerSheet';
import type { LookView } from '#/state/lookbook/lookbook';
import { edits } from '#/state/lookbook/lookbook-actions';
import { useAlikeLooks } from '#/state/pieces/alike';
import { attempt, showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import type { PieceSheetProps } from './sheet-props';

export function AddToLooksSheet({ scope, piece, overlay }: PieceSheetProps) {
  const { looks, ownerId } = scope;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const { visible } = overlay.props;
  const alike = useAlikeLooks(piece, scope.pieces);
  // The order is fixed as the sheet opens. One that arrives later waits for a tap.
  const [order, setOrder] = useState<{ visible: boolean; lookIds?: string[] }>();
  const takeOrder = () => setOrder({ visible, lookIds: alike.lookIds });
  if (visible && !order?.visible) takeOrder();
  if (!visible && order?.visible) setOrder({ ...order, visible });
  const onOpen = useEffectEvent(alike.complete);
  useEffect(() => void (visible && onOpen()), [visible]);

  const { choices, full, hasAlike } = useMemo(() => {
    if (!order) return { choices: [], full: 0, hasAlike: false };
    const haveIt = new Set(piece.looks);
    const others = looks.filter(look => !look.archived && !haveIt.has(look));
    const withRoom = others.filter(look => look.pieces.length < LIMITS.piecesPerLook);
    const byId = new Map(withRoom.map(look => [look.id, look]));
    const first = order.lookIds?.flatMap(id => byId.get(id) ?? []) ?? [];
    const full = others.length - withRoom.length;
    return { choices: [...new Set([...first, ...withRoom])], full, hasAlike: first.length > 0 };
  }, [looks, piece, order]);
  const isOutdated = !!alike.lookIds?.length && alike.lookIds.join() !== order?.lookIds?.join();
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
          : hasAlike
            ? t('pieces.alikeFirst')
            : undefined
      }
      looks={choices}
      selectedIds={selectedIds}
      onPress={toggle}
      footer={
        <>
          {isOutdated && (
            <Button
              testID="add-to-looks-alike"
              label={t('pieces.showAlikeFirst')}
              variant="text"
              compact
              onPress={takeOrder}
            />
          )}
          <Button
            testID="add-to-looks-save"
            label={t('insights.addToLooks.save', { count: chosen.length })}
            disabled={!chosen.length}
            onPress={() => overlay.closeThen(() => void add())}
          />
        </>
      }
    />
  );
}
