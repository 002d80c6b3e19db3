import * as SecureStore from "expo-secure-store";

/** A phone keeps its token and sends it as a Bearer header. */
export const keepsToken: boolean = true;

export const recall = (key: string) => SecureStore.getItemAsync(key);
export const remember = (key: string, value: string) => SecureStore.setItemAsync(key, value);
export const forget = (key: string) => SecureStore.deleteItemAsync(key);
