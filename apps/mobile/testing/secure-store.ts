export const secrets = new Map();

export const resetSecrets = () => secrets.clear();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key) => secrets.get(key) ?? null;

export async function setItemAsync(key, value) {
  secrets.set(key, value);
}

export async function deleteItemAsync(key) {
  secrets.delete(key);
}
