import { network } from './network';

const subscriptions = new Set();

export default {
  // Like the library, forgets everyone who subscribed before.
  configure: jest.fn(() => subscriptions.forEach(unsubscribe => unsubscribe())),

  addEventListener(listener) {
    const report = online => {
      // A new connection's reachability is unknown until the first check answers.
      if (online) listener({ isConnected: true, isInternetReachable: null });
      listener({ isConnected: online, isInternetReachable: online });
    };
    const unsubscribe = network.watch(report);
    subscriptions.add(unsubscribe);
    queueMicrotask(() => report(network.online));
    return unsubscribe;
  },
};
