import { getCountry, getCurrencies, getNumberFormatSettings } from 'react-native-localize';

const SUNDAY_FIRST = 'BR CA CO HK ID IL IN JP KE KR MX PE PH PK PT SA SG TH TW US VE ZA'.split(' ');

/** 0 is Sunday. */
export const firstWeekday = (): number => (SUNDAY_FIRST.includes(getCountry()) ? 0 : 1);

export const localCurrency = (): string => getCurrencies()[0] ?? 'USD';

export const decimalMark = (): string => getNumberFormatSettings().decimalSeparator;
