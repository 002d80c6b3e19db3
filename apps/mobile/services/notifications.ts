import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";
import { z } from "zod";
import { reportCrash } from "./crash-reports";
import type { GameIds, Permission, Reminder } from "./reminder";
import { HARD_VIBRATION } from "./vibration";

const CHANNEL = "reminders";
const MATCH_END = "match-end";
const WHISTLE = "whistle.wav";
const gameIds = z.object({ groupId: z.string(), sessionId: z.string() });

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

const idOf = ({ kind, sessionId, at }: Reminder) => `${kind}/${sessionId}/${at}`;

async function replaceWith(reminders: readonly Reminder[]): Promise<void> {
  const missing = new Map(reminders.map((reminder) => [idOf(reminder), reminder]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier === MATCH_END) continue;
    const wanted = missing.get(identifier);
    if (wanted?.title === content.title && wanted.body === content.body) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await makeChannel();
  for (const [identifier, { title, body, at, groupId, sessionId }] of missing) {
    // iOS throws at a time that is past on the phone's own clock. The later ones must still be set.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { groupId, sessionId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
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

/** Hands over the game of the reminder that started the app, and of each one tapped later. */
export function watchReminderTaps(onTap: (game: GameIds) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null | undefined) => {
    const game = gameIds.safeParse(response?.notification.request.content.data).data;
    if (!game) return;
    Notifications.clearLastNotificationResponse();
    onTap(game);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
