import { SwitchRow } from '#/components/design-system/SwitchRow';
import { attempt } from '#/state/session/toasts';
import { askForLocation } from '#/state/weather/ask-for-location';
import { type LocationState, turnLocationOff, useLocationWatch } from '#/state/weather/location';
import { t } from '#/translations';

const IN_USE: LocationState['status'][] = ['checking', 'found', 'unavailable'];

export function LocationRow() {
  const { status } = useLocationWatch();
  const hasTrouble = status === 'denied' || status === 'unavailable';
  return (
    <SwitchRow
      testID="settings-location"
      title={t('settings.location.title')}
      subtitle={
        status === 'insecure'
          ? t('weather.hints.insecure.long')
          : t(`settings.location.${hasTrouble ? status : 'about'}`)
      }
      value={IN_USE.includes(status)}
      onChange={on => void attempt(on ? askForLocation() : turnLocationOff())}
    />
  );
}
