import type { CalendarDate } from '@lookbook/core/dates';
import { useTranslation } from 'react-i18next';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { PastDateSheet } from '#/components/looks/PastDateSheet';
import type { Draft, DraftLook } from '#/state/drafts/draft';
import { useDraftStore } from '#/state/drafts/useDrafts';

interface Props extends OverlayState {
  draft: Draft;
  look: DraftLook;
}

export function WornDateSheet({ draft: { looks }, look, ...overlay }: Props) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const set = (wornOn: CalendarDate | null) => {
    store.updateLook(look.id, ({ own }) => ({ own: { ...own, wornOn } }));
    overlay.onClose();
  };
  return (
    <PastDateSheet
      {...overlay}
      testID="import-worn"
      title={t('capture.import.wornOn')}
      subtitle={t('capture.import.photoTitle', {
        position: looks.indexOf(look) + 1,
        total: looks.length,
      })}
      value={look.own.wornOn ?? undefined}
      onPick={set}
      onClear={look.own.wornOn ? () => set(null) : undefined}
    />
  );
}
