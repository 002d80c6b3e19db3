import { useSyncExternalStore } from "react";

const stateOf = (online) => ({
  type: online ? "wifi" : "none",
  isConnected: online,
  isInternetReachable: online,
});
const listeners = new Set<(state: ReturnType<typeof stateOf>) => void>();
let state = stateOf(true);

export function setOnline(online) {
  if (online === state.isConnected) return;
  state = stateOf(online);
  for (const listener of listeners) listener(state);
}

/** Like the library's, it reports the present state at once. */
export function addEventListener(listener) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export const useNetInfo = () => useSyncExternalStore(addEventListener, () => state);
export const fetch = async () => state;
export const configure = () => {};

export default { addEventListener, configure, fetch, refresh: fetch };
