import { idFromName } from "./ids";

/** Where the server's own pages are. The app and its service worker leave these addresses alone. */
export const PAGES_ROOT = "/p";

/** A random id as a link writes it: with nothing that a chat would break the link at. */
export const secretOf = (id: string) => id.replaceAll("-", "");

/** The id that a link holds, or null if it holds none. */
export function idOfSecret(secret = ""): string | null {
  const parts = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/.exec(secret);
  return parts && parts.slice(1).join("-");
}

/**
 * The secret that a device's random `key` stands for. The device can work it out with no signal,
 * and nobody can choose it, so an ended link cannot be made to lead to someone else.
 */
export const secretIdFrom = (key: string) => idFromName(`secret/${key}`);
