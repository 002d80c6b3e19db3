import type { QueuedOp } from "@pelada/core";
import { create } from "zustand";
import type { Device } from "./device";

export interface Account {
  userId: string;
  contact: string;
  /** Null in a browser, whose token is a cookie. */
  token: string | null;
  /** The server no longer takes the token. Unsent ops wait until this person signs in again. */
  expired: boolean;
}

export interface Status {
  phase:
    "starting" | "signedOut" | "ready" | "otherTab" | "insecure" | "storeFailed" | "downloadFailed";
  account: Account | null;
  device: Device | null;
  online: boolean;
  onlineOnly: Device["onlineOnly"];
  outdated: Device["outdated"];
  /** The server was restored from a copy, and the person has yet to read that. */
  wentBack: boolean;
  /** Whether the server has ever answered, so that no rows means that there are none. */
  hasPulled: boolean;
  loadingHistory: boolean;
  loadingAdminHistory: Device["loadingAdminHistory"];
  outbox: readonly QueuedOp[];
}

export const NOBODY = {
  account: null,
  device: null,
  online: true,
  onlineOnly: false,
  outdated: null,
  wentBack: false,
  hasPulled: false,
  loadingHistory: true,
  loadingAdminHistory: true,
  outbox: [],
} satisfies Partial<Status>;

/** Select what you need: `useStatus((status) => status.online)`. */
export const useStatus = create<Status>(() => ({ phase: "starting", ...NOBODY }));

/** For code that only runs while someone is signed in. */
export function currentDevice(): Device {
  const { device } = useStatus.getState();
  if (!device) throw new Error("Nobody is signed in");
  return device;
}

/** Why the server cannot be reached, when it is not the signal that will mend it. */
export const useHeldUp = () =>
  useStatus(({ account, outdated }) =>
    account?.expired ? "expired" : outdated && (`${outdated}Outdated` as const),
  );
