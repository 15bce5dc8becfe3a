import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { phone } from '../../../test/native/phone';
import { askAndLocate, locateSilently } from './location';

afterEach(() => (Platform.OS = 'ios'));

const FOUND = { status: 'found', position: { lat: 51.5, lon: -0.1 } };
const mayHavePrompted = () =>
  !Geolocation.setRNConfiguration.mock.lastCall[0].skipPermissionRequests;

test('on iOS the position is left alone until it was asked for, then read without a prompt', async () => {
  phone.location.grant(51.50735, -0.12776);
  expect(await locateSilently()).toEqual({ status: 'unasked' });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  expect(await askAndLocate()).toEqual(FOUND);
  expect(mayHavePrompted()).toBe(true);
  expect(await locateSilently()).toEqual(FOUND);
  expect(mayHavePrompted()).toBe(false);
});

test('on iOS a lapsed "Allow Once" is offered again after a short wait', async () => {
  phone.location.grant(51.50735, -0.12776);
  await askAndLocate();
  phone.location.fail(3);
  expect(await locateSilently()).toEqual({ status: 'unasked' });
  expect(Geolocation.getCurrentPosition.mock.lastCall[2].timeout).toBeLessThan(5000);
});

test('on Android a silent reading follows the permission', async () => {
  Platform.OS = 'android';
  phone.location.grant(51.50735, -0.12776);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await locateSilently()).toEqual({ status: 'unasked' });
  expect(await locateSilently()).toEqual(FOUND);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('error %i means %s', async (code, status) => {
  phone.location.fail(code);
  expect(await askAndLocate()).toEqual({ status });
});
