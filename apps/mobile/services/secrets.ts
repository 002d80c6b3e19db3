import * as SecureStore from "expo-secure-store";

/** A phone keeps its token and sends it as a Bearer header. */
export const keepsToken: boolean = true;

/** By default iOS refuses these while the phone is locked, and copies them to a restored phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const recall = (key: string) => SecureStore.getItemAsync(key);
export const remember = (key: string, value: string) =>
  SecureStore.setItemAsync(key, value, OPTIONS);
export const forget = (key: string) => SecureStore.deleteItemAsync(key);
