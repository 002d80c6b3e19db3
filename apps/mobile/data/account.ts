import { ApiError, meAnswerSchema, verifyAnswerSchema } from "@pelada/core/signed-out";
import { z } from "zod";
import { reportCrash } from "@/services/crash-reports";
import { canStore, isHidden, watchTurns } from "@/services/database";
import { forget, keepsToken, recall, remember } from "@/services/secrets";
import { forgetSharedFiles } from "@/services/shared-files";
import { callApi } from "./api";
import type { Call } from "./api";
import type { createDevice } from "./create-device";
import type { Device, DeviceEvents } from "./device";
import type { Unsaved } from "./unsaved";
import { forgetDrafts } from "./drafts";
import { prefer, usePreferences } from "./preferences";
import { NOBODY, useStatus } from "./status";
import type { Account } from "./status";
import { queryClient } from "./query-client";

const ACCOUNT = "account";
/** A token whose sign-out has yet to reach the server. */
const TO_REVOKE = "to-revoke";

/** Who signed out in a tab that could not get at the disk. */
const TO_WIPE = "to-wipe";

const unsavedKey = ({ userId }: Device) => `unsaved-${userId}`;

const status = useStatus.getState;
const setStatus = useStatus.setState;

let loadDevice: () => Promise<typeof createDevice>;
/** Counts the times that this tab set out to take or leave the database. The latest holds. */
let turn = 0;

/** `load` gives the device's code, which holds every rule and so is not in sign-in's download. */
export async function startApp(load: typeof loadDevice): Promise<void> {
  loadDevice = load;
  await usePreferences.persist.rehydrate();
  await resume();
}

/** Opens the stored account. In a browser, another tab may have changed who that is. */
export async function resume(): Promise<void> {
  try {
    if (canStore) await openAccount();
    else setStatus({ phase: "insecure" });
  } catch (error) {
    reportCrash(error);
    setStatus({ phase: "storeFailed" });
  }
}

async function openAccount(): Promise<void> {
  const account = JSON.parse((await recall(ACCOUNT)) ?? "null") as Account | null;
  if (account?.userId !== status().account?.userId) await closeAccount();
  if (!account) {
    setStatus({ phase: "signedOut" });
    wipeLeftovers().catch(reportCrash);
    return (await recall(TO_REVOKE)) === null ? resumeByCookie() : revoke();
  }
  const create = await loadDevice().catch(reportCrash);
  if (!create) {
    setStatus({ phase: "downloadFailed" });
    return;
  }
  // It would take the database from the tab in use, and might be frozen while holding it.
  if (isHidden()) return;
  const mine = ++turn;
  const device = status().device ?? create(account.userId, turnedAway);
  setStatus({ account, device });
  const rescued = await recall(unsavedKey(device));
  await device.start(account.token, JSON.parse(rescued ?? "null") as Unsaved | null);
  if (rescued && !device.onlineOnly) await forget(unsavedKey(device));
  if (turn === mine) setStatus({ phase: "ready" });
}

/** At each start until someone signs in, since the tab that held the disk may hold it still. */
async function wipeLeftovers(): Promise<void> {
  const userId = await recall(TO_WIPE);
  if (userId !== null) await (await loadDevice())(userId, turnedAway).stop({ wipe: true });
}

/** Safari clears the storage of a site that is not visited for a week, and keeps its cookie. */
async function resumeByCookie(): Promise<void> {
  const me = keepsToken ? null : await callApi("GET", "/me", meAnswerSchema).catch(() => null);
  // Someone may have signed in, or out, while the answer was on its way.
  if (!me || (await recall(ACCOUNT)) !== null || (await recall(TO_REVOKE)) !== null) return;
  const account: Account = { userId: me.id, contact: me.contact, token: null, expired: false };
  await remember(ACCOUNT, JSON.stringify(account));
  setStatus({ phase: "starting" });
  prefer({ introSeen: true });
  await openAccount();
}

const turnedAway: DeviceEvents["turnedAway"] = (why) =>
  void (why === "account_deleted" ? clearDevice() : expire()).catch(reportCrash);

async function expire(): Promise<void> {
  const { account } = status();
  if (!account || account.expired) return;
  setStatus({ account: { ...account, expired: true } });
  await remember(ACCOUNT, JSON.stringify(status().account));
}

/** It is where a code goes if the sign-in expires. */
export async function keepContact(userId: string, contact: string): Promise<void> {
  const { account } = status();
  if (account?.userId !== userId || account.contact === contact) return;
  setStatus({ account: { ...account, contact } });
  await remember(ACCOUNT, JSON.stringify(status().account));
}

/** The screens go first, so that none of them reads a device that is gone. */
async function closeAccount({ wipe = false } = {}): Promise<void> {
  const { device } = status();
  if (!device) return;
  setStatus({ phase: "starting" });
  await device.stop({ wipe }).catch(reportCrash);
  setStatus(NOBODY);
  queryClient.clear();
}

async function clearDevice(): Promise<void> {
  // A request under way may yet get a 401, which must find no account to store as expired.
  setStatus({ phase: "starting", account: null });
  await forget(ACCOUNT);
  const { device } = status();
  if (device?.onlineOnly) await remember(TO_WIPE, device.userId);
  await closeAccount({ wipe: true });
  prefer({ mode: "player" });
  forgetDrafts();
  try {
    forgetSharedFiles();
  } catch (error) {
    reportCrash(error);
  }
  setStatus({ phase: "signedOut" });
}

/** `contact` is in its canonical form. Unsent ops carry on only if it is the same person. */
export async function signIn(contact: string, code: string): Promise<void> {
  await revoke();
  const { userId, token } = await callApi("POST", "/auth/verify", verifyAnswerSchema, {
    body: { contact, code },
  });
  const account: Account = { userId, contact, token: keepsToken ? token : null, expired: false };
  await forget(TO_REVOKE);
  await forget(TO_WIPE);
  await remember(ACCOUNT, JSON.stringify(account));
  await status().device?.stop().catch(reportCrash);
  await resume();
}

/** Works offline: the token is then revoked at the next start that has a signal. */
export async function signOut(): Promise<void> {
  await remember(TO_REVOKE, status().account?.token ?? "");
  await clearDevice();
  await revoke();
}

async function revoke(): Promise<void> {
  const token = await recall(TO_REVOKE);
  if (token === null) return;
  await callApi("POST", "/auth/sign-out", z.unknown(), { token }).then(
    () => forget(TO_REVOKE),
    () => undefined,
  );
}

/** Needs the server, and throws as `callApi` does. */
export async function deleteAccount(): Promise<void> {
  await callAsUser("DELETE", "/me", z.unknown());
  await clearDevice();
}

export function callAsUser<Answer>(
  method: Parameters<typeof callApi>[0],
  path: string,
  schema: z.ZodType<Answer>,
  body?: Call["body"],
): Promise<Answer> {
  return callApi(method, path, schema, { body, token: status().account?.token }).catch(
    (error: unknown) => {
      const code = error instanceof ApiError && error.body.error;
      if (code === "signed_out" || code === "account_deleted") turnedAway(code);
      throw error;
    },
  );
}

/**
 * A person taps "Vou" and goes straight back to WhatsApp. The tab cannot hold the disk for the
 * answer, since it may be frozen first: the ops stay in the outbox, and are answered when repeated.
 */
function sendLastWords({ replica, hasSignal }: Device): void {
  const request = replica.request();
  if (hasSignal && request.ops.length > 0)
    callApi("POST", "/sync", z.unknown(), { body: request }).catch(() => null);
}

async function leave(why: "hidden" | "taken"): Promise<void> {
  const { device, phase } = status();
  if (device?.onlineOnly && phase === "ready") return;
  const mine = ++turn;
  if (!device) return;
  // The page may be unloading, and only this write is done before it has gone.
  if (device.unsaved) await remember(unsavedKey(device), JSON.stringify(device.unsaved));
  if (why === "taken") setStatus({ phase: "otherTab" });
  else if (phase === "ready") sendLastWords(device);
  if (turn === mine) await device.stop();
}

watchTurns({
  leave: (why) => void leave(why).catch(reportCrash),
  comeBack() {
    turn++;
    void resume();
  },
});
