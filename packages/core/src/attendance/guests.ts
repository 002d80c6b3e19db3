import { z } from "zod";
import type { Context } from "../engine/context";
import { line, newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { foldText } from "../input";
import { groupCommand, personIn, roster } from "../people/access";
import { editPerson } from "../people/members";
import { newMembership, POSITIONS } from "../people/rows";
import type { Membership } from "../people/rows";
import { leadTo } from "../people/twins";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import { gameAsSeen, gameSeenIn, sawGame } from "../schedule/game-record";
import type { Session } from "../schedule/rows";
import { needListOpen, needRightToBring, setAnswer } from "./answer";
import { listReads, preloadPeople } from "./places";
import { setCheckIn } from "./presence";
import { attendanceIdOf } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    list_too_long: true;
  }
}

const MAX_PEOPLE_IN_GAME = 400;

export const guestName = line(60);

type GuestFields = Pick<Membership, "id" | "name" | "hostId"> &
  Partial<Pick<Membership, "position">>;

/** For a game's list, which they are not on yet. The caller has judged who may, and when. */
export function makeGuest(ctx: Context, game: Session, fields: GuestFields): Membership {
  if (ctx.where("attendances", { sessionId: game.id }).length >= MAX_PEOPLE_IN_GAME) {
    refuse("list_too_long", { limit: MAX_PEOPLE_IN_GAME });
  }
  return ctx.insert(
    "memberships",
    newMembership({ ...fields, groupId: game.groupId, kind: "guest", joinedAt: ctx.now }),
  );
}

function bringGuest(ctx: Context, game: Session, fields: GuestFields): Membership {
  const guest = makeGuest(ctx, game, fields);
  setAnswer(ctx, game, guest, "going");
  return guest;
}

type NewGuest = { groupId: string; sessionId: string; name: string; hostId: string | null };

/** Someone on the roster, or a guest of this game, who goes by this name and could be this guest. */
function namesakeOf(db: Reader, { groupId, sessionId, name, hostId }: NewGuest) {
  const guests = db
    .where("attendances", { sessionId })
    .flatMap(({ membershipId }) => db.get("memberships", membershipId) ?? [])
    .filter(({ kind }) => kind === "guest");
  return [...guests, ...roster(db, groupId)].find(
    (person) =>
      foldText(person.name ?? "") === foldText(name) &&
      (hostId === null || person.hostId === null || person.hostId === hostId),
  );
}

function findAddedMeanwhile(ctx: Context, guest: NewGuest): Membership | undefined {
  preloadPeople(ctx, ctx.where("attendances", { sessionId: guest.sessionId }));
  return namesakeOf(ctx, guest);
}

/** An admin's guest is a record. A player has the right to bring one only while the list is open. */
export const addGuest = gameCommand(
  {
    guestId: newRowId,
    name: guestName,
    position: z.enum(POSITIONS).nullable().default(null),
    /** Left out, a player's guest is their own, and an admin's is nobody's. */
    hostId: rowId.nullable().default(null),
    /** A walk-in, added at the court. */
    checkedIn: z.boolean().default(false),
    /** The admin saw nobody by this name, so whoever has it by now is the same person. */
    unlessAdded: z.boolean().optional(),
    saw: sawGame,
  },
  {
    kind: "record",
    rank: "player",
    sees: ({ db }, input) => ({
      unlessAdded: !namesakeOf(db, input),
      // A place on the list goes with the game to its new date. Having turned up does not.
      ...(input.checkedIn && { saw: gameSeenIn(db, input.sessionId) }),
    }),
    reads: ({ sessionId, guestId }) => [
      byId("memberships", guestId),
      byId("attendances", attendanceIdOf(sessionId, guestId)),
      ...listReads(sessionId),
    ],
    run(ctx, { groupId, guestId, name, position, checkedIn, unlessAdded, ...input }, aimed) {
      const own = isAdmin(aimed.me) ? null : aimed.me;
      const host = input.hostId === null ? own : personIn(ctx, groupId, input.hostId);
      if (own && (checkedIn || host?.id !== own.id)) refuse("not_allowed");
      if (host && !host.active) ctx.object("person_left");
      const game = checkedIn ? gameAsSeen(ctx, aimed, input.saw) : aimed.game;
      const place = { ...aimed, game };
      needListOpen(ctx, place, true);
      needRightToBring(ctx, place, guestId);
      const hostId = host?.active ? host.id : null;
      const found =
        unlessAdded &&
        !own &&
        findAddedMeanwhile(ctx, { groupId, sessionId: game.id, name, hostId });
      const guest = found
        ? leadTo(ctx, guestId, found)
        : bringGuest(ctx, game, { id: guestId, name, position, hostId });
      if (checkedIn) setCheckIn(ctx, place, guest, true);
      else if (found) setAnswer(ctx, game, guest, "going");
    },
  },
);

/** Their fee for the latest game that they are in follows, unless it is paid. Older debts stay. */
export const setHost = groupCommand(
  { membershipId: rowId, hostId: rowId.nullable() },
  {
    kind: "record",
    rank: "admin",
    reads: ({ membershipId }) => [byId("memberships", membershipId)],
    run(ctx, { groupId, membershipId, hostId }) {
      const guest = personIn(ctx, groupId, membershipId);
      const host = hostId === null ? null : personIn(ctx, groupId, hostId);
      if (guest.kind !== "guest") ctx.object("not_allowed");
      else if (host && !host.active) ctx.object("person_left");
      else editPerson(ctx, guest, { hostId: host?.id ?? null });
    },
  },
);
