import { Linking, Platform } from 'react-native';

/** A page cannot open the browser's settings. */
export const canOpenSystemSettings: boolean = Platform.OS !== 'web';

export async function openSystemSettings(): Promise<void> {
  if (canOpenSystemSettings) await Linking.openSettings();
}
