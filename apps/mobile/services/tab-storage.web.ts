import type * as Phone from "./tab-storage";

export const readFromTab: typeof Phone.readFromTab = (key) =>
  JSON.parse(sessionStorage.getItem(key) ?? "null") as unknown;

export const writeToTab: typeof Phone.writeToTab = (key, value) => {
  try {
    sessionStorage.setItem(key, JSON.stringify(value));
  } catch {
    // It is megabytes long. It stays in memory, and an older one must not come back instead.
    sessionStorage.removeItem(key);
  }
};

export const askBeforeClosing: typeof Phone.askBeforeClosing = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
};
