import type { CalendarDate } from '@lookbook/core/dates';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { DateSheet } from '#/components/looks/DateSheet';
import { type DraftPhoto, sourceOf } from '#/state/drafts/draft';
import { type LookDraft, wearOf, withAdjusted } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { t } from '#/translations';

export interface DatingProps extends OverlayState {
  draft: LookDraft;
  photo: DraftPhoto;
  /** The day that was given to a photo last. The next is likely to be near it. */
  lastDay?: CalendarDate;
  onDated: (day: CalendarDate) => void;
}

export function WornDateSheet({ draft, photo, lastDay, onDated, ...overlay }: DatingProps) {
  const store = useDraftStore();
  const day = wearOf(draft.value, photo);
  const set = (wornOn: CalendarDate | null) => {
    store.update(draft, ({ value }) => ({
      value: withAdjusted(value, [photo], () => ({ wornOn })),
    }));
    if (wornOn) onDated(wornOn);
    overlay.onClose();
  };
  return (
    <DateSheet
      {...overlay}
      testID="import-worn"
      title={t('capture.import.wornOn')}
      subtitle={t('capture.import.photoTitle', {
        position: draft.photos.indexOf(photo) + 1,
        total: draft.photos.length,
      })}
      value={day}
      near={sourceOf(photo).takenOn ?? lastDay}
      onPick={set}
      onClear={day ? () => set(null) : undefined}
    />
  );
}
