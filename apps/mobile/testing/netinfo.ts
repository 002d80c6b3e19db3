const listeners = new Set<(state: { isConnected: boolean }) => void>();
let online = true;
let heard = { isConnected: true };

/** iOS tells an app in the background of no change, which then stays `unheard`. */
export function setOnline(isConnected, { unheard = false } = {}) {
  online = isConnected;
  if (unheard || isConnected === heard.isConnected) return;
  heard = { isConnected };
  for (const listener of listeners) listener(heard);
}

/** Fails as a request with no signal does. */
export function needSignal() {
  if (!online) throw new TypeError("Network request failed");
}

/** Like the library's, it reports the state that it last heard of at once. */
export function addEventListener(listener) {
  listeners.add(listener);
  listener(heard);
  return () => listeners.delete(listener);
}

export const configure = () => {};
