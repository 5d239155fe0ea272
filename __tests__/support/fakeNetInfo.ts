type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let state = { isConnected: true };

export const fakeNetInfo = {
  configure: () => {},
  fetch: async () => state,
  refresh: async () => state,
  addEventListener(listener: Listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  setConnected(isConnected: boolean) {
    state = { isConnected };
    listeners.forEach(listener => listener(state));
  },
};
