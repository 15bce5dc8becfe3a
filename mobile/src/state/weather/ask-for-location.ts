import { canOpenSystemSettings, openSystemSettings } from '#/device/system/system-settings';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import { turnLocationOn } from './location';

/** For a tap. It says what to do next if no position comes of it. */
export async function askForLocation(): Promise<void> {
  const { status } = await turnLocationOn();
  if (status === 'unavailable') showToast(t('weather.notLocated'));
  if (status === 'insecure') showToast(t('weather.hints.insecure.long'));
  if (status !== 'denied') return;
  if (!canOpenSystemSettings) return showToast(t('weather.allowInBrowser'));
  showToast(t('weather.allowInSettings'), {
    testID: 'location-open-settings',
    label: t('weather.openSettings'),
    onPress: () => void openSystemSettings(),
  });
}
