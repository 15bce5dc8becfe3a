import { getCurrencies } from 'react-native-localize';
import { getWeekStartByLocale } from 'weekstart';

/** 0 is Sunday. It is CLDR's, for the locale that dates are written in. */
export const firstWeekday = (): number =>
  getWeekStartByLocale(new Intl.DateTimeFormat().resolvedOptions().locale);

export const localCurrency = (): string => getCurrencies()[0] ?? 'USD';
