import { getTimeZone } from 'react-native-localize';
import { deviceDate } from './calendar';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const { DateTimeFormat } = Intl;

/** As on a phone, new formatters take the new zone and `Date` does not. */
function flyTo(timeZone) {
  getTimeZone.mockReturnValue(timeZone);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
}

afterEach(() => jest.restoreAllMocks());

test('the date follows a change of zone while the app runs', () => {
  const moment = new Date('2027-01-01T10:30:00Z');
  const dates = ['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'].map(zone => {
    flyTo(zone);
    return deviceDate(moment);
  });
  expect(dates).toEqual(['2027-01-01', '2027-01-02', '2026-12-31']);
});
