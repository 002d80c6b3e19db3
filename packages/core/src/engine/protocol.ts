/**
 * Names the shapes of rows, commands and requests that an app and a server share. They sync only
 * while their numbers are equal. A release that changes any of those shapes raises it, once, and
 * adds a folder to `upgrades`. 0.1.0 sent no number, and counts as 1.
 */
export const PROTOCOL = 2;
