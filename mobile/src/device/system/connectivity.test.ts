import NetInfo from '@react-native-community/netinfo';
import { phone } from '../../../test/native/phone';
import { watchConnectivity, watchForeground } from './connectivity';

const HEALTH = 'https://lookbook.example/api/v1/health';

test('reachability is judged by our own server', () => {
  watchConnectivity(HEALTH, jest.fn());
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: HEALTH,
    useNativeReachability: false,
  });
});

test('the first state and each change are told once, until the watch ends', async () => {
  const states = [];
  const stop = watchConnectivity(HEALTH, online => states.push(online));
  await new Promise(setImmediate);
  phone.network.setOnline(false);
  phone.network.setOnline(true);
  stop();
  phone.network.setOnline(false);
  expect(states).toEqual([true, false, true]);
});

test('only a return to the foreground is told', () => {
  const listener = jest.fn();
  const stop = watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(phone.appState.change);
  stop();
  phone.appState.change('active');
  expect(listener).toHaveBeenCalledTimes(1);
});
