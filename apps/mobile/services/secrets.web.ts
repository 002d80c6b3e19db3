/** In a browser the token lives in an HttpOnly cookie, out of any script's reach. */
export const keepsToken = false;

export const recall = (key: string) => Promise.resolve(localStorage.getItem(key));
export const remember = (key: string, value: string) =>
  Promise.resolve(localStorage.setItem(key, value));
export const forget = (key: string) => Promise.resolve(localStorage.removeItem(key));
