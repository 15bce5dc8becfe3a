import { formatDay } from '#/format/dates';
import { useAppNavigation } from '#/navigation/types';
import type { useDraftActions } from '#/screens/capture/hooks/useDraftActions';
import { addToLook, wearIfKnown } from '#/state/drafts/add-to-look';
import type { DraftPhoto } from '#/state/drafts/draft';
import { lookWithPhoto } from '#/state/drafts/imports';
import type { LookDraft } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { showToast, undoWith } from '#/state/session/toasts';
import { useToday } from '#/state/session/today';
import { t } from '#/translations';
import { LikelyLooks } from './LikelyLooks';

interface Props extends Pick<ReturnType<typeof useDraftActions>, 'save' | 'saving'> {
  draft: LookDraft;
  photo: DraftPhoto;
  likelyIds: readonly string[] | null | undefined;
}

/** Offers to save a new photo with the Look that it shows, in place of making a twin. */
export function KnownOutfit({ draft, photo, likelyIds, save, saving }: Props) {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const lookbook = useLookbook();
  const today = useToday();
  const holder = lookWithPhoto(lookbook, photo);
  const isRepeat = holder !== undefined && holder !== photo.id;
  const wornOn = wearIfKnown(draft.value, photo, today);
  const logs = wornOn === today ? 'logsToday' : 'logsDay';
  const outcome = wornOn
    ? t(`capture.likely.${logs}`, { day: formatDay(wornOn, today) })
    : t('capture.likely.addsPhoto');

  async function addTo(look: LookView) {
    const undo = await addToLook(store, draft, look, wornOn);
    if (!undo) return;
    const reopen = () => navigation.navigate('LookForm', { draftId: draft.id });
    const action = undoWith(() => undo().then(reopen));
    showToast(t(wornOn ? 'capture.likely.logged' : 'capture.likely.added'), action);
  }

  return (
    <LikelyLooks
      {...{ lookbook, outcome }}
      lookIds={isRepeat ? [holder] : likelyIds}
      title={t(isRepeat ? 'capture.likely.repeat' : 'capture.likely.title')}
      disabled={saving || !!photo.picked}
      onChoose={look => void save(() => addTo(look))}
    />
  );
}
