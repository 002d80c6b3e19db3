import { z } from "zod";
import type { Context } from "../engine/context";
import { line, newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { newMembership, POSITIONS } from "../people/rows";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { needListOpen, needRightToBring, setAnswer } from "./answer";
import { setCheckIn } from "./check-in";
import { listReads } from "./places";
import { attendanceIdOf } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    list_too_long: true;
  }
}

const MAX_PEOPLE_IN_GAME = 400;

export const guestName = line(60);

/** Makes a guest and puts them on the list. The caller has judged who may, and when. */
export function bringGuest(
  ctx: Context,
  game: Session,
  fields: Pick<Membership, "id" | "name" | "hostId"> & Partial<Pick<Membership, "position">>,
): Membership {
  if (ctx.where("attendances", { sessionId: game.id }).length >= MAX_PEOPLE_IN_GAME) {
    refuse("list_too_long", { limit: MAX_PEOPLE_IN_GAME });
  }
  const guest = ctx.insert(
    "memberships",
    newMembership({ ...fields, groupId: game.groupId, kind: "guest", joinedAt: ctx.now }),
  );
  setAnswer(ctx, game, guest, "going");
  return guest;
}

export const addGuest = gameCommand(
  {
    guestId: newRowId,
    name: guestName,
    position: z.enum(POSITIONS).nullable().default(null),
    /** Left out, a player's guest is their own, and an admin's is nobody's. */
    hostId: rowId.nullable().default(null),
    /** A walk-in, added at the court. */
    checkedIn: z.boolean().default(false),
  },
  {
    kind: "record",
    rank: "player",
    reads: ({ sessionId, guestId }) => [
      byId("memberships", guestId),
      byId("attendances", attendanceIdOf(sessionId, guestId)),
      ...listReads(sessionId),
    ],
    run(ctx, { groupId, guestId, name, position, hostId, checkedIn }, place) {
      const { game, me } = place;
      const own = isAdmin(me) ? null : me;
      const host = hostId === null ? own : personIn(ctx, groupId, hostId);
      if (own && (checkedIn || host?.id !== own.id)) refuse("not_allowed");
      if (host && !host.active) refuse("person_left");
      needListOpen(ctx, place, true);
      needRightToBring(ctx, place, guestId);
      const guest = bringGuest(ctx, game, {
        id: guestId,
        name,
        position,
        hostId: host?.id ?? null,
      });
      if (checkedIn) setCheckIn(ctx, place, guest, true);
    },
  },
);
