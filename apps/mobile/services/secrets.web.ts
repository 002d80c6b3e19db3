/** In a browser the token lives in an HttpOnly cookie, out of any script's reach. */
export const keepsToken = false;

export const recall = (key: string) => Promise.resolve(localStorage.getItem(key));

export function remember(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
  return Promise.resolve();
}

export function forget(key: string): Promise<void> {
  localStorage.removeItem(key);
  return Promise.resolve();
}
