/** Where the server's own pages are. The app and its service worker leave these addresses alone. */
export const PAGES_ROOT = "/p";

/** A random id as a link writes it: with nothing that a chat would break the link at. */
export const secretOf = (id: string) => id.replaceAll("-", "");

/** The id that a link holds, or null if it holds none. */
export function idOfSecret(secret = ""): string | null {
  const parts = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/.exec(secret);
  return parts && parts.slice(1).join("-");
}
