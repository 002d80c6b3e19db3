import type * as Phone from "./notifications";

// A page cannot schedule a notification for when it is closed, so it never asks for permission.
export const readPermission: typeof Phone.readPermission = () => Promise.resolve("none");
export const askPermission: typeof Phone.askPermission = () => Promise.resolve("none");
export const scheduleOnly: typeof Phone.scheduleOnly = () => Promise.resolve();
export const notifyOfMatchEnd: typeof Phone.notifyOfMatchEnd = () => Promise.resolve();
export const showNow: typeof Phone.showNow = () => Promise.resolve();
export const keepShownOnly: typeof Phone.keepShownOnly = () => Promise.resolve();
export const watchNotificationTaps: typeof Phone.watchNotificationTaps = () => () => undefined;
