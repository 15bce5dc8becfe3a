import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { androidModules } from '../native/android';
import { createNetworkingModule, PhoneWebSocket } from '../native/network';
import { notificationModule } from '../native/notifications';
import { phone } from '../native/phone';

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('../native/app-state').appState,
}));
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: require('../native/modal').Modal,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The build-time setting points the app at the server that `start-server.js` runs.
jest.mock('../../app.json', () => ({ serverUrl: process.env.LOOKBOOK_TEST_SERVER }));

// React Native's own XMLHttpRequest and FormData, so that uploads take the phone's path.
Object.assign(
  NativeModules.Networking,
  createNetworkingModule((event, details) => DeviceEventEmitter.emit(event, details)),
);
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
  WebSocket: PhoneWebSocket,
});

NativeModules.NotifeeApiModule = notificationModule;
if (Platform.OS === 'android') {
  Object.assign(NativeModules, androidModules);
  // React Native's own double answers with a pair, as only iOS does.
  NativeModules.ImageLoader.getSize = async () => ({ width: 320, height: 240 });
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(phone).forEach(part => part.reset());
});
