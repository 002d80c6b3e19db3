import type { Sight } from "../engine/query";
import { PAGES_ROOT, secretOf } from "../engine/secrets";
import { MINUTE } from "../engine/time";
import { isOnTrial } from "../keepers/lifecycle";
import { localDate } from "../schedule/local-time";
import type { CallFields } from "./calling";
import { marketNotices } from "./notices";
import { stateOf } from "./rows";
import type { Call, Offer } from "./rows";
import { RELEASE_WITHIN_MIN } from "./taking";

export const CALL_PATH = "/vaga";
export const KEEPER_PATH = "/goleiro";

export const callPath = (callId: string) => `${PAGES_ROOT}${CALL_PATH}/${secretOf(callId)}`;
export const keeperPagePath = (key: string) => `${PAGES_ROOT}${KEEPER_PATH}/${secretOf(key)}`;

/** What the form offers to a group that has never hired. */
const FIRST_PRICE_CENTS = 5000;

export interface OpenCall {
  call: Call;
  /** Cheapest first. */
  offers: Offer[];
}

export function openCalls({ db, now }: Sight, sessionId: string): OpenCall[] {
  return db
    .where("calls", { sessionId })
    .filter((call) => stateOf(call, now) === "open")
    .sort((a, b) => a.slot - b.slot || a.openedAt - b.openedAt)
    .map((call) => {
      const offers = [...db.where("offers", { callId: call.id })];
      return {
        call,
        offers: offers.sort((a, b) => a.cents - b.cents || a.offeredAt - b.offeredAt),
      };
    });
}

/** Null unless the stranger who took a call can be released at no cost. */
export function trialMinutesLeft({ db, now }: Sight, inviteId: string): number | null {
  const invite = db.get("invites", inviteId);
  if (!invite?.freeUntil || !isOnTrial(invite, now) || invite.checkedIn) return null;
  return Math.min(Math.ceil((invite.freeUntil - now) / MINUTE), RELEASE_WITHIN_MIN);
}

/** A new call starts from the group's last, or else from the last price that it agreed. */
export function usualCall({ db }: Sight, groupId: string): CallFields {
  const [last] = [...db.where("calls", { groupId })].sort((a, b) => b.openedAt - a.openedAt);
  if (last) return { priceCents: last.priceCents, choosing: last.choosing, listed: last.listed };
  const [hire] = db
    .where("invites", { groupId })
    .filter(({ acceptedAt }) => acceptedAt !== null)
    .sort((a, b) => b.sentAt - a.sentAt);
  return { priceCents: hire?.priceCents ?? FIRST_PRICE_CENTS, choosing: false, listed: false };
}

/** The notices that an open board makes needless. */
export function unseenCallNotices({ db, userId }: Sight): string[] {
  return db
    .where("notices", { userId, kind: marketNotices.call_listed.name })
    .filter(({ seenAt }) => seenAt === null)
    .map(({ id }) => id);
}

export const todayIn = ({ now }: Sight, zone: string) => localDate(now, zone);

/** Soonest first. */
export function ownOffers({ db, userId, now }: Sight): Offer[] {
  return db
    .where("offers", { keeperId: userId })
    .filter(({ endsAt }) => now < endsAt)
    .sort((a, b) => a.startsAt - b.startsAt);
}
