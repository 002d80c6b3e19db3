const secrets = new Map();

export const resetSecrets = () => secrets.clear();

export const getItemAsync = async (key) => secrets.get(key) ?? null;

export async function setItemAsync(key, value) {
  secrets.set(key, value);
}

export async function deleteItemAsync(key) {
  secrets.delete(key);
}
