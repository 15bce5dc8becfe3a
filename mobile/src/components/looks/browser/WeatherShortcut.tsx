import type { Forecast } from '@lookbook/core/api/forecast';
import { formatTemperature } from '@lookbook/core/weather/temperature';
import { type WeatherTag, weatherTags } from '@lookbook/core/weather/weather-tags';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { Chip } from '#/components/design-system/Chip';
import { useUser } from '#/state/session/account';
import { showToast } from '#/state/session/toasts';
import { askForLocation } from '#/state/weather/ask-for-location';
import { refreshLocation } from '#/state/weather/location';
import { useTodaysWeather } from '#/state/weather/useTodaysWeather';

interface Props {
  /** The weather tags that the filter has now. */
  selected: readonly string[];
  /** Replaces them; a second tap passes none. */
  onSelect: (tags: WeatherTag[]) => void;
}

const HINT_ICONS = {
  checking: Thermometer,
  unasked: MapPin,
  off: MapPin,
  denied: MapPinOff,
  unavailable: MapPinOff,
  offline: CloudOff,
  noForecast: CloudOff,
};

/** Always one chip, so that nothing below it moves: the shortcut, or why there is none. */
export function WeatherShortcut(props: Props) {
  const { t } = useTranslation();
  const weather = useTodaysWeather();
  if (weather.status === 'ready') return <ForecastChip {...props} forecast={weather.forecast} />;

  const { status } = weather;
  const explanation = t(`weather.hints.${status}.long`);
  const respond = () => {
    if (status === 'checking') return;
    if (status !== 'offline' && status !== 'noForecast') return void askForLocation();
    showToast(explanation);
    refreshLocation();
  };
  return (
    <Chip
      testID="weather-hint"
      quiet
      icon={HINT_ICONS[status]}
      label={t(`weather.hints.${status}.short`)}
      name={explanation}
      onPress={respond}
    />
  );
}

function ForecastChip({ forecast, selected, onSelect }: Props & { forecast: Forecast }) {
  const { t } = useTranslation();
  const { units } = useUser();
  const tags = weatherTags(forecast);
  const applied = tags.length === selected.length && tags.every(tag => selected.includes(tag));
  return (
    <Chip
      testID="weather-shortcut"
      icon={tags.includes('rainy') ? CloudRain : Thermometer}
      label={t(forecast.sample ? 'weather.sample' : 'weather.today')}
      detail={formatTemperature(forecast.tempMax, units)}
      selected={applied}
      onPress={() => onSelect(applied ? [] : tags)}
    />
  );
}
