import type { Forecast } from '@lookbook/core/api/forecast';
import { formatTemperature } from '@lookbook/core/weather/temperature';
import { weatherTags } from '@lookbook/core/weather/weather-tags';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { Text } from '#/components/design-system/Text';
import { chooseTodaysWeather } from '#/state/lookbook/filters';
import { useUser } from '#/state/session/account';
import { showToast } from '#/state/session/toasts';
import { askForLocation } from '#/state/weather/ask-for-location';
import { useForecastsOnOffer, useTodaysWeather } from '#/state/weather/useTodaysWeather';
import { grid, space } from '#/theme';
import { t } from '#/translations';

interface Props {
  ownerId: string;
  /** The weather tags that the filter has now. */
  selected: readonly string[];
}

const HINT_ICONS = {
  checking: Thermometer,
  unasked: MapPin,
  off: MapPin,
  denied: MapPinOff,
  insecure: MapPinOff,
  unavailable: MapPinOff,
  offline: CloudOff,
  noForecast: CloudOff,
  failed: CloudOff,
};

/** The shortcut, or why there is none. A server without forecasts gets no chip and no position. */
export const WeatherShortcut = memo(function WeatherShortcut(props: Props) {
  if (useForecastsOnOffer() !== 'some') return null;
  return (
    <View style={styles.slot}>
      <WeatherChip {...props} />
    </View>
  );
});

/** For the filter sheet: why the lookbook has no shortcut. */
export function NoShortcutHint() {
  const offer = useForecastsOnOffer();
  if (offer === 'some' || offer === 'checking') return null;
  return (
    <Text testID="weather-sheet-hint" variant="small" tone="muted">
      {offer === 'none' ? t('weather.noForecasts') : t(`weather.hints.${offer}.long`)}
    </Text>
  );
}

function WeatherChip(props: Props) {
  const { weather, askAgain } = useTodaysWeather();
  if (weather.status === 'ready') return <ForecastChip {...props} forecast={weather.forecast} />;

  const { status } = weather;
  const respond = async () => {
    if (status !== 'offline' && status !== 'noForecast' && status !== 'failed') {
      return askForLocation();
    }
    const lack = status === 'offline' ? status : await askAgain();
    if (lack) showToast(t(`weather.hints.${lack}.long`));
  };
  return (
    <Chip
      testID="weather-hint"
      quiet
      icon={HINT_ICONS[status]}
      label={t(`weather.hints.${status}.short`)}
      name={t(`weather.hints.${status}.long`)}
      onPress={respond}
    />
  );
}

function ForecastChip({ forecast, selected, ownerId }: Props & { forecast: Forecast }) {
  const { units } = useUser();
  const tags = weatherTags(forecast);
  const applied = tags.length === selected.length && tags.every(tag => selected.includes(tag));
  return (
    <Chip
      testID="weather-shortcut"
      icon={tags.includes('rainy') ? CloudRain : undefined}
      label={t(forecast.sample ? 'weather.sample' : 'weather.today')}
      detail={formatTemperature(forecast.tempMax, units)}
      quiet
      selected={applied}
      onPress={() => chooseTodaysWeather(ownerId, applied ? [] : tags)}
    />
  );
}

const styles = StyleSheet.create({
  slot: { maxWidth: '55%', paddingLeft: space.sm, paddingRight: grid.margin },
});
