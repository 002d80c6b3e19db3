import type { PhoneNotification, PhoneSubject } from "@pelada/core";

export interface Reminder extends PhoneNotification {
  at: number;
}

/** `going` is missing if the notification itself was tapped, and not one of its buttons. */
export interface Tap extends PhoneSubject {
  going?: boolean;
}

/** "blocked" can be undone only in the system's settings. A browser has "none". */
export type Permission = "granted" | "askable" | "blocked" | "none";
