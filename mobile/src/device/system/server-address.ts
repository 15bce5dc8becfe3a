import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
import { serverUrl } from '../../../app.json';

const DEVELOPMENT_PORT = 4000;

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string | null };
}

/** A debug build loads its code from the development machine, which also runs the server. */
function developmentServerUrl(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  const host = scriptURL?.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

/** Empty in a release build that names no server in app.json: the user is then asked for one. */
export const defaultServerUrl: string = serverUrl || (__DEV__ ? developmentServerUrl() : '');

export const canChangeServer: boolean = true;

/** An Android release build forbids plain HTTP unless it was built with `lookbookAllowHttp`. */
export const needsHttps = (): boolean => Platform.OS === 'android' && !__DEV__;
