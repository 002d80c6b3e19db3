import type { PhoneNotification, PhoneSubject } from "@pelada/core";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";
import { z } from "zod";
import { reportCrash } from "./crash-reports";
import type { Permission, Reminder, Tap } from "./reminder";
import { HARD_VIBRATION } from "./vibration";

const CHANNEL = "reminders";
const MATCH_END = "match-end";
const WHISTLE = "whistle.wav";
const [ASKING, GOING, NOT_GOING] = ["asking", "going", "notGoing"];

const optional = z.string().optional();
/** A reminder that 0.1.0 set has no kind: it opens its game, and is replaced at the first chance. */
const subject = z
  .object({
    kind: z.string().default(""),
    ...{ noticeId: optional, groupId: optional, sessionId: optional },
    ...{ date: optional, startTime: optional },
  })
  .refine(({ noticeId, sessionId }) => noticeId ?? sessionId);

function standingOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  return granted ? "granted" : canAskAgain ? "askable" : "blocked";
}

/** Android shows neither a notification nor the permission prompt until a channel exists. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t("notices.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function readPermission(): Promise<Permission> {
  return standingOf(await Notifications.getPermissionsAsync());
}

/** Only on a tap. */
export async function askPermission(): Promise<Permission> {
  await makeChannel();
  return standingOf(await Notifications.requestPermissionsAsync());
}

/** The buttons open the app: a closed iPhone app hears of no other kind, and the answer may be "wait". */
async function prepare(): Promise<void> {
  await makeChannel();
  await Notifications.setNotificationCategoryAsync(ASKING, [
    { identifier: GOING, buttonTitle: t("attendance.going") },
    { identifier: NOT_GOING, buttonTitle: t("attendance.notGoing") },
  ]);
}

const contentOf = ({ title, body, asks, about }: PhoneNotification) => ({
  ...{ title, body, sound: true, data: { ...about } },
  ...(asks && { categoryIdentifier: ASKING }),
});

const idOf = ({ about, at }: Reminder) => [about.kind, about.sessionId, at].join("/");

async function replaceWith(reminders: readonly Reminder[]): Promise<void> {
  const missing = new Map(reminders.map((reminder) => [idOf(reminder), reminder]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier === MATCH_END) continue;
    const wanted = missing.get(identifier);
    const isSame = wanted?.title === content.title && wanted.body === content.body;
    if (isSame && subject.safeParse(content.data).data?.kind) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await prepare();
  for (const [identifier, reminder] of missing) {
    // iOS throws at a time that is past on the phone's own clock. The later ones must still be set.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at,
        channelId: CHANNEL,
      },
    }).catch(reportCrash);
  }
}

let latest: Promise<unknown> = Promise.resolve();

function inTurn(task: () => Promise<void>): Promise<void> {
  const run = latest.then(task);
  latest = run.catch(() => undefined);
  return run;
}

/**
 * Leaves exactly these on the phone, touching only what differs. They do not show while the app is
 * open, which gets the server's own notice instead.
 */
export function scheduleOnly(reminders: readonly Reminder[]): Promise<void> {
  return inTurn(() => replaceWith(reminders));
}

/** Shows these now, unless the app is open. */
export function showNow(notifications: readonly PhoneNotification[]): Promise<void> {
  return inTurn(async () => {
    if (notifications.length > 0) await prepare();
    for (const notification of notifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.about.noticeId,
        content: contentOf(notification),
        trigger: { channelId: CHANNEL },
      });
    }
  });
}

/** Takes the others off the lock screen and out of the tray. */
export function keepShownOnly(stands: (about: PhoneSubject) => boolean): Promise<void> {
  return inTurn(async () => {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const about = subject.safeParse(request.content.data).data;
      if (about && !stands(about)) await Notifications.dismissNotificationAsync(request.identifier);
    }
  });
}

/** Whistles in `msLeft` if the phone is locked or in another app by then. Null calls that off. */
export function notifyOfMatchEnd(msLeft: number | null): Promise<void> {
  const date = Date.now() + (msLeft ?? 0);
  return inTurn(async () => {
    await Notifications.cancelScheduledNotificationAsync(MATCH_END);
    // iOS throws at a time that is past.
    if (date - Date.now() < 1000) return;
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(MATCH_END, {
        name: t("night.live.clock.up"),
        importance: Notifications.AndroidImportance.HIGH,
        sound: WHISTLE,
        vibrationPattern: HARD_VIBRATION,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: MATCH_END,
      content: { title: t("night.live.clock.up"), body: t("night.live.endNotice"), sound: WHISTLE },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: MATCH_END,
      },
    });
  });
}

async function isOnShow(identifier: string): Promise<boolean> {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.some(({ request }) => request.identifier === identifier);
}

async function tapOf({ actionIdentifier, notification }: Notifications.NotificationResponse) {
  const { identifier, content } = notification.request;
  const about = subject.safeParse(content.data).data;
  if (!about || ![GOING, NOT_GOING].includes(actionIdentifier)) return about;
  // Android leaves it up after a button, and repeats the tap if it restarts the app days later.
  const isFresh = Platform.OS !== "android" || (await isOnShow(identifier));
  await Notifications.dismissNotificationAsync(identifier);
  return isFresh ? { ...about, going: actionIdentifier === GOING } : about;
}

/** Hands over the tap that started the app, and each later one. */
export function watchNotificationTaps(onTap: (tap: Tap) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null | undefined) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    inTurn(async () => {
      const tap = await tapOf(response);
      if (tap) onTap(tap);
    }).catch(reportCrash);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
