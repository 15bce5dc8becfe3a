import type { CalendarDate } from '@lookbook/core/dates';
import { useTranslation } from 'react-i18next';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { PastDateSheet } from '#/components/looks/PastDateSheet';
import { type DraftPhoto } from '#/state/drafts/draft';
import { type LookDraft, withAdjusted } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';

interface Props extends OverlayState {
  draft: LookDraft;
  look: DraftPhoto;
}

export function WornDateSheet({ draft, look, ...overlay }: Props) {
  const looks = draft.photos;
  const day = draft.value.own[look.id]?.wornOn;
  const { t } = useTranslation();
  const store = useDraftStore();
  const set = (wornOn: CalendarDate | null) => {
    store.update(draft, ({ value }) => ({
      value: withAdjusted(value, [look], () => ({ wornOn })),
    }));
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
      value={day ?? undefined}
      onPick={set}
      onClear={day ? () => set(null) : undefined}
    />
  );
}
