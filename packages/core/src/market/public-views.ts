import { z } from "zod";
import { byId, query } from "../engine/query";
import type { Reader, ServerReader } from "../engine/query";
import { zoneOfState } from "../input";
import { citiesOf } from "../keepers/availability";

import { detailOf } from "../keepers/invite-views";
import { engagementOf, holdsSlot } from "../keepers/lifecycle";
import type { Invite } from "../keepers/rows";
import { ownerRecordOf } from "../keepers/records";
import { publicKeeper } from "../keepers/search";
import { invitesOf } from "../keepers/sending";
import { nextOnWeekday } from "../keepers/weeks";
import { clientGroupIdOf, GAME_TYPES, membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { localDate } from "../schedule/local-time";
import { offerIdOf, stateOf } from "./rows";
import type { Call } from "./rows";

// What the server shows of calls and keepers to people who hold none of their rows.

export const CALLS_ON_BOARD = 30;

/** All of a call that leaves the server. Parsing drops whatever is not listed here. */
export const publicCall = z.object({
  id: z.string(),
  priceCents: z.number(),
  choosing: z.boolean(),
  groupName: z.string(),
  gameType: z.enum(GAME_TYPES),
  city: z.string(),
  date: z.string(),
  startTime: z.string(),
  zone: z.string(),
  startsAt: z.number(),
  endsAt: z.number(),
  venueName: z.string(),
  revision: z.number(),
  ownerRecord: z.object({
    hired: z.number(),
    paid: z.number(),
    overdue: z.number(),
    disputed: z.number(),
    cancelledLate: z.number(),
    contestedNoShows: z.number(),
  }),
});

export type PublicCall = z.output<typeof publicCall>;

export const callBoard = z.object({ calls: z.array(publicCall) });

export function publicCallOf(db: Reader, call: Call): PublicCall | null {
  const [group, game] = [db.get("groups", call.groupId), db.get("sessions", call.sessionId)];
  if (!group || !game) return null;
  const { name: groupName, gameType, city, ownerId } = group;
  const ownerRecord = ownerRecordOf(db, ownerId);
  return publicCall.parse({ ...game, ...call, groupName, gameType, city, ownerRecord });
}

/** A call's page for one visitor. Once it is over, only its keeper still learns of the game. */
export function callPageView(db: ServerReader, now: number, callId: string, userId: string | null) {
  const stored = db.get("calls", callId);
  if (!stored) return null;
  const { groupId, sessionId, slot } = stored;
  db.preload([
    byId("groups", groupId),
    byId("sessions", sessionId),
    query("invites", { sessionId }),
  ]);
  const call = publicCallOf(db, stored);
  if (!call) return null;
  const state = stateOf(stored, now);
  const theirs = invitesOf(db, sessionId, now).filter(
    (each) => each.keeperId === userId && each.slot === slot,
  );
  const booking = theirs.find(holdsSlot);
  const me = userId ? db.get("memberships", membershipIdOf(groupId, userId)) : undefined;
  return {
    state,
    call: state === "open" || booking ? call : null,
    today: localDate(now, call.zone),
    isAdmin: !!me && isAdmin(me),
    offerCents: (userId && db.get("offers", offerIdOf(callId, userId))?.cents) || null,
    booking: booking
      ? { id: booking.id, priceCents: booking.priceCents, hasKey: booking.pix !== null }
      : null,
    wasCalledOff:
      !booking && theirs.some((each) => each.acceptedAt !== null && each.booking === "cancelled"),
  };
}

export type CallPage = NonNullable<ReturnType<typeof callPageView>>;

const REQUESTS_SHOWN = 5;

function requestOf(stored: Invite, now: number) {
  const { invite, actions, inputs, payNow, pix, dueCents } = detailOf(stored, "group", now);
  const { id, date, startTime, venueName, booking, priceCents, payment, closed } = invite;
  const owes = payNow && actions.includes("claimKeeperPayment");
  return {
    ...{ id, date, startTime, venueName, booking, priceCents, payment, closed },
    counterCents: actions.includes("acceptCounterOffer") ? invite.counterCents : null,
    toPay:
      owes && pix ? { pix, cents: dueCents, knewCents: inputs.claimKeeperPayment.knewCents } : null,
  };
}

/** Most clients play every week, so their form starts as their last game, on its next weekday. */
function sameNextWeek(last: Invite, today: string) {
  const date = nextOnWeekday(last.date, today);
  return { ...engagementOf(last), date, gameType: last.gameType, city: last.city };
}

/** A keeper's own page, with what this visitor has asked of them. */
export function keeperPageView(
  db: ServerReader,
  now: number,
  pageKey: string,
  userId: string | null,
) {
  const [keeper] = db.where("keeperProfiles", { pageKey });
  if (!keeper) return null;
  const asked = userId
    ? db.where("invites", { keeperId: keeper.id, groupId: clientGroupIdOf(userId) })
    : [];
  const latestFirst = [...asked].sort((a, b) => b.sentAt - a.sentAt);
  const today = localDate(now, zoneOfState(keeper.state));
  return {
    keeper: publicKeeper.omit({ lat: true, lng: true }).parse(keeper),
    cities: citiesOf(keeper).map(({ city }) => city),
    paused: keeper.paused,
    today,
    requests: latestFirst
      .map((stored) => requestOf(stored, now))
      .filter(({ closed }, index) => index === 0 || !closed)
      .slice(0, REQUESTS_SHOWN),
    again: latestFirst[0] ? sameNextWeek(latestFirst[0], today) : null,
  };
}

export type OwnKeeperPage = NonNullable<ReturnType<typeof keeperPageView>>;
