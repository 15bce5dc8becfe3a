import { Linking } from 'react-native';
import { canOpenSystemSettings, openSystemSettings } from './system-settings';

test("the phone opens the app's page in Settings", async () => {
  await openSystemSettings();
  expect(canOpenSystemSettings).toBe(true);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
