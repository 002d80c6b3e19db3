// Stands in for expo-notifications, from its types. Nothing here has run against a phone.
const untouched = () => ({ granted: false, canAskAgain: true, willAllow: true, asked: 0, now: 0 });

export const phone = { ...untouched(), scheduled: new Map(), tapListeners: new Set() };

afterEach(() => {
  Object.assign(phone, untouched()).scheduled.clear();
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
  phone.scheduled.set(request.identifier, request);
  return request.identifier;
}

export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => undefined;

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
