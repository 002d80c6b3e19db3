// Stands in for expo-notifications, from its types. Nothing here has run against a phone.
const untouched = () => ({ granted: false, canAskAgain: true, willAllow: true, asked: 0, now: 0 });

export const phone = {
  ...untouched(),
  scheduled: new Map(),
  shown: new Map(),
  buttons: new Map(),
  tapListeners: new Set(),
};

afterEach(() => {
  Object.assign(phone, untouched()).scheduled.clear();
  phone.shown.clear();
});

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const getPermissionsAsync = async () => ({ ...phone });

export async function requestPermissionsAsync() {
  phone.asked++;
  return { ...Object.assign(phone, { granted: phone.willAllow, canAskAgain: false }) };
}

export const setNotificationChannelAsync = async () => null;
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date <= phone.now) throw new Error("time interval must be greater than 0");
  phone[request.trigger.type ? "scheduled" : "shown"].set(request.identifier, request);
  return request.identifier;
}

export const setNotificationCategoryAsync = async (id, buttons) => phone.buttons.set(id, buttons);
export const getPresentedNotificationsAsync = async () =>
  [...phone.shown.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => void phone.shown.delete(id);

/** The time of a scheduled one has come. */
export function ring(request) {
  phone.scheduled.delete(request.identifier);
  phone.shown.set(request.identifier, request);
}

/** Taps a notification, or its button with this title. */
export function tap(request, title) {
  const buttons = phone.buttons.get(request.content.categoryIdentifier);
  const button = title && buttons.find(({ buttonTitle }) => buttonTitle === title);
  const response = { actionIdentifier: button?.identifier ?? "default", notification: { request } };
  for (const listener of phone.tapListeners) listener(response);
}

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => undefined;

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
