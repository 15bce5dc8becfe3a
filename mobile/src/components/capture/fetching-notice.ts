import { hideToast, showLastingToast } from '#/state/session/toasts';
import { t } from '#/translations';

/**
 * A phone's picker closes before it has copied the photos, which for a large batch or one in the
 * cloud takes a while. This notice waits beneath the picker, and shows for just that time.
 */
export function withFetchingNotice<Result>(picking: Promise<Result>): Promise<Result> {
  showLastingToast(t('capture.picker.fetching'));
  return picking.finally(hideToast);
}
