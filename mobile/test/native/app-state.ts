const listeners = new Set();

/** Stands in for React Native's AppState. */
export const appState = {
  currentState: 'active',

  addEventListener(event, listener) {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  /** 'active', 'inactive' or 'background'. */
  change(state) {
    appState.currentState = state;
    listeners.forEach(listener => listener(state));
  },
  reset: () => (appState.currentState = 'active'),
};
