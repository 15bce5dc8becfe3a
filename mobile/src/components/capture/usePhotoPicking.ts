import { LIMITS } from '@lookbook/core/limits';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { type OverlayState, useAfterClose } from '#/components/design-system/useOverlay';
import { pickPhotos } from '#/device/photos/photo-picker';
import type { PhotoSource, PickedPhoto, PickOutcome } from '#/device/types';
import { withPicked } from '#/state/drafts/draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { hideToast, showLastingToast, showToast } from '#/state/session/toasts';
import { t } from '#/translations';

/** A browser opens its file input only within the tap, so there nothing may be awaited first. */
const PICKER_NEEDS_TAP = Platform.OS === 'web';

export interface PickProblem {
  message: string;
  /** The system's settings may mend it. */
  inSettings: boolean;
  /** The user may just have changed their mind. */
  isHint?: boolean;
}

function problemOf(outcome: PickOutcome, source: PhotoSource): PickProblem | undefined {
  const place = source === 'library' ? 'library' : 'camera';
  switch (outcome.status) {
    case 'denied':
      return { message: t(`capture.picker.${place}Denied`), inSettings: true };
    case 'unavailable':
      return { message: t('capture.picker.unavailable'), inSettings: false };
    case 'failed': {
      const message = t(`capture.picker.${place}Failed`, { cause: outcome.message });
      return { message, inSettings: false };
    }
    case 'cancelled':
      if (!outcome.mayBeDenied) return undefined;
      return { message: t('capture.picker.mayBeDenied'), inSettings: true, isHint: true };
    case 'picked':
      return undefined;
  }
}

/** Opens the camera or the library, and holds the reason when that gives no photo. */
export function usePhotoPicking() {
  const store = useDraftStore();
  const [problem, setProblem] = useState<PickProblem>();
  const isOpen = useRef(false);

  async function pick(source: PhotoSource, limit: number): Promise<PickedPhoto[]> {
    // The phone's picker forgets its first caller if a double tap opens it again.
    if (isOpen.current && !PICKER_NEEDS_TAP) return [];
    isOpen.current = true;
    setProblem(undefined);
    // Android may end the app while the picker is in front.
    if (!PICKER_NEEDS_TAP) await store.stored;
    const picking = pickPhotos({ source, limit }).finally(() => (isOpen.current = false));
    const mayTakeLong = source === 'library' && limit > 1 && !PICKER_NEEDS_TAP;
    const outcome = await (mayTakeLong ? withFetchingNotice(picking) : picking);
    setProblem(problemOf(outcome, source));
    if (outcome.status !== 'picked') return [];
    if (outcome.leftOut && limit > 1) {
      showToast(t('capture.picker.leftOut', { count: outcome.leftOut, most: LIMITS.importPhotos }));
    }
    return outcome.photos;
  }

  /** Gives one of a draft's photos a new file. False means that none was picked. */
  async function pickFor(photoId: string, source: PhotoSource): Promise<boolean> {
    if (isOpen.current && !PICKER_NEEDS_TAP) return false;
    store.updatePhoto(photoId, { atCamera: source !== 'library' });
    const [picked] = await pick(source, 1);
    store.updatePhoto(photoId, { ...(picked && withPicked(picked)), atCamera: false });
    return !!picked;
  }

  return { pick, pickFor, problem, dismissProblem: () => setProblem(undefined) };
}

/** A sheet that gives way to the picker, and comes back for as long as there is a `problem`. */
export function usePickerSheet(
  overlay: OverlayState,
  problem: PickProblem | undefined,
  dismissProblem: () => void,
) {
  const onClose = () => {
    dismissProblem();
    overlay.onClose();
  };
  const sheet = useAfterClose({ ...overlay, visible: overlay.visible || !!problem, onClose });
  function launch(picker: () => Promise<void>) {
    if (!PICKER_NEEDS_TAP) return sheet.closeThen(() => void picker());
    onClose();
    void picker();
  }
  return { ...sheet, launch };
}

/**
 * A phone's picker closes before it has copied the photos, which for a large batch or one in the
 * cloud takes a while. This notice waits beneath the picker, and shows for just that time.
 */
function withFetchingNotice<Result>(picking: Promise<Result>): Promise<Result> {
  showLastingToast(t('capture.picker.fetching'));
  return picking.finally(hideToast);
}
