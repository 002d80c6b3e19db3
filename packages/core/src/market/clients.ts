import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { cents, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { secretIdFrom } from "../engine/secrets";
import { whenSaved } from "../engine/topic";
import { zoneOfState } from "../input";
import { citiesOf, isAvailable } from "../keepers/availability";
import { asOf, holdsSlot } from "../keepers/lifecycle";
import { BOOKINGS } from "../keepers/rows";
import type { City } from "../keepers/profile-rows";
import { send } from "../keepers/sending";
import { whenErased } from "../people/erasure";
import { newInviteCode } from "../people/invite";
import { profileOf, publicFace } from "../people/profile";
import {
  clientGroupIdOf,
  GAME_TYPES,
  isClientGroup,
  membershipIdOf,
  newMembership,
} from "../people/rows";
import type { GameType, Group } from "../people/rows";
import { gameFields, whyNotThen } from "../schedule/details";
import { currentGames, isLive } from "../schedule/game";
import { GROUP_DEFAULTS, groupFields } from "../schedule/group";
import { houseFields } from "../people/group";
import { patternFields, weeklyOf } from "../schedule/pattern";
import { weekdayOf } from "../schedule/local-time";
import { newGame } from "../schedule/series";

declare module "../engine/refusal" {
  interface Refusals {
    keeper_not_free: true;
    too_many_requests: true;
  }
}

const MAX_OPEN_REQUESTS = 5;

/** The device makes the key, so that the link can be shared in the same tap. Null turns it off. */
export const setKeeperPage = command({
  kind: "request",
  input: z.object({ key: newRowId.nullable() }),
  reads: ({ key }, userId) => [
    byId("keeperProfiles", userId),
    ...(key ? [query("keeperProfiles", { pageKey: secretIdFrom(key) })] : []),
  ],
  run(ctx, { key }) {
    const pageKey = key && secretIdFrom(key);
    const taken =
      pageKey && ctx.where("keeperProfiles", { pageKey }).some(({ id }) => id !== ctx.userId);
    if (taken) refuse("already_exists");
    ctx.update("keeperProfiles", ctx.userId, { pageKey });
  },
});

export const requestFields = gameFields
  .pick({ date: true, startTime: true, durationMin: true, venueName: true })
  .extend({ gameType: z.enum(GAME_TYPES), city: houseFields.shape.city });

type Request = z.output<typeof requestFields>;

/**
 * A client's games are held by a group of their own that no screen lists, so that chat, payment and
 * ratings are those of any booking. It is asleep for good, and so makes no games, charges or reminders.
 */
function clientGroup(
  ctx: Context<string>,
  place: City & { gameType: GameType },
  request: Request,
): Group {
  const user = profileOf(ctx);
  const id = clientGroupIdOf(user.id);
  const latest = { ...place, name: user.name, zone: zoneOfState(place.state), archived: false };
  if (ctx.get("groups", id)) return ctx.update("groups", id, latest);
  const fields = groupFields.parse({
    ...GROUP_DEFAULTS,
    ...request,
    ...latest,
    weekday: weekdayOf(request.date),
  });
  const group = ctx.insert("groups", {
    ...houseFields.parse(fields),
    ...{ id, ownerId: user.id, inviteCode: newInviteCode(ctx), archived: false },
    ...{ heirId: null, createdAt: ctx.now },
  });
  const me = { id: membershipIdOf(id, user.id), groupId: id, userId: user.id, joinedAt: ctx.now };
  ctx.insert(
    "memberships",
    newMembership({ ...me, kind: "member", role: "owner", ...publicFace(user) }),
  );
  ctx.insert("schedules", { id, breaks: [], openedAt: ctx.now, sleepsAt: null, asleep: true });
  ctx.insert("series", {
    ...{ id, groupId: id, pattern: patternFields.parse(fields), ended: true },
    ...{ monthlyToo: true, nextOrdinal: 0, nextDate: request.date, makeAt: null },
  });
  return group;
}

/** Asking several keepers for one game makes one game, in which the first to accept is booked. */
function gameFor(ctx: Context, group: Group, request: Request) {
  const { date, startTime, durationMin, venueName } = request;
  const weekly = weeklyOf(ctx, group.id, group.id) ?? refuse("not_found");
  const usual = { ...weekly.usual, startTime, durationMin, venueName };
  const game = newGame(ctx.freshId("client game"), date, { ...weekly, usual });
  const problem = whyNotThen(game, ctx.now);
  if (problem) refuse(problem);
  const same = currentGames(ctx, group.id).find(
    (each) =>
      isLive(each) &&
      each.startsAt === game.startsAt &&
      each.endsAt === game.endsAt &&
      each.venueName === venueName &&
      !ctx.where("invites", { sessionId: each.id }).some(holdsSlot),
  );
  return same ?? ctx.insert("sessions", game);
}

/** From a keeper's own page. It becomes an ordinary invite at their price. */
export const askKeeper = command({
  kind: "request",
  serverOnly: true,
  input: requestFields.extend({ pageKey: rowId, priceSeenCents: cents }),
  scopes: (_, userId) => [clientGroupIdOf(userId), userId],
  reads: ({ pageKey }, ownerId) => [
    query("keeperProfiles", { pageKey }),
    byId("users", ownerId),
    byId("groups", clientGroupIdOf(ownerId)),
    query("invites", { ownerId, booking: "sent" }),
  ],
  run(ctx, { pageKey, priceSeenCents, ...request }) {
    const keeper = ctx.where("keeperProfiles", { pageKey })[0] ?? refuse("not_found");
    if (keeper.priceCents > priceSeenCents) refuse("keeper_price_rose");
    const { city, state } =
      citiesOf(keeper).find((each) => each.city === request.city) ?? refuse("keeper_not_free");
    const group = clientGroup(ctx, { city, state, gameType: request.gameType }, request);
    const game = gameFor(ctx, group, request);
    const open = ctx
      .where("invites", { ownerId: ctx.userId, booking: "sent" })
      .filter((each) => each.groupId === group.id && asOf(each, ctx.now).booking === "sent");
    if (open.some((each) => each.keeperId === keeper.id && each.sessionId === game.id)) return;
    if (open.length >= MAX_OPEN_REQUESTS) refuse("too_many_requests");
    // One answer for every reason, so that a page tells nobody where its keeper plays.
    if (!isAvailable(ctx, keeper, group, game)) refuse("keeper_not_free");
    send(ctx, group, game, 1, keeper);
  },
});

/** It is on no plan, so it must never become a group that plays. */
export const clientsStayAlone = whenSaved("memberships", (ctx, person, before) => {
  if (before || person.kind === "keeper" || person.role === "owner") return;
  const group = ctx.get("groups", person.groupId);
  if (group && isClientGroup(group)) refuse("not_allowed");
});

/** Their bookings went by their own name, where others go by a group's. */
export const eraseClientName = whenErased((ctx, ownerId) => {
  const groupId = clientGroupIdOf(ownerId);
  if (!ctx.get("groups", groupId)) return;
  ctx.preload(BOOKINGS.map((booking) => query("invites", { ownerId, booking })));
  for (const invite of BOOKINGS.flatMap((booking) => ctx.where("invites", { ownerId, booking }))) {
    if (invite.groupId === groupId) ctx.update("invites", invite.id, { groupName: "—" });
  }
});
