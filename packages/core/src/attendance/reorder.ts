import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { gameCommand } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { log } from "./log";
import { listReads, tell } from "./places";
import { queueOf, sideOnList } from "./queues";
import { attendanceIdOf } from "./rows";
import type { Attendance } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    list_has_changed: true;
  }
}

const TWO_PEOPLE = { membershipId: rowId, otherId: rowId };

type TwoPeople = { sessionId: string; membershipId: string; otherId: string };

const reads = ({ sessionId, membershipId, otherId }: TwoPeople) => [
  ...listReads(sessionId),
  ...[membershipId, otherId].flatMap((id) => [
    byId("memberships", id),
    byId("attendances", attendanceIdOf(sessionId, id)),
  ]),
];

/** The two, if they still stand as the admin saw: the first waiting, and both on one side. */
function pairOf(ctx: Context, game: Session, input: TwoPeople, otherIs: Attendance["status"]) {
  if (game.cancelledAt !== null) refuse("game_cancelled");
  const [waiting, other] = [input.membershipId, input.otherId].map((id) =>
    ctx.get("attendances", attendanceIdOf(game.id, personIn(ctx, game.groupId, id).id)),
  );
  if (waiting?.status !== "waitlist" || other?.status !== otherIs) refuse("list_has_changed");
  if (sideOnList(game, waiting) !== sideOnList(game, other)) refuse("list_has_changed");
  return [waiting, other] as const;
}

/** Puts someone who is waiting just ahead of another who is. */
export const moveUpWaitlist = gameCommand(TWO_PEOPLE, {
  kind: "request",
  rank: "admin",
  reads,
  run(ctx, input, { game }) {
    const [mover, other] = pairOf(ctx, game, input, "waitlist");
    const queue = queueOf(ctx, game, "waitlist", sideOnList(game, mover));
    const passed = queue.slice(queue.indexOf(other), queue.indexOf(mover));
    if (passed.length === 0) return;
    const places = [...passed, mover].map(({ place }) => place);
    [mover, ...passed].forEach(({ id }, at) =>
      ctx.update("attendances", id, { place: places[at] }),
    );
    log(ctx, mover, "movedUp");
  },
});

/** Someone who is waiting takes a confirmed person's place, who takes their turn in the waitlist. */
export const swapPlaces = gameCommand(TWO_PEOPLE, {
  kind: "request",
  rank: "admin",
  reads,
  run(ctx, input, { game }) {
    const [entering, leaving] = pairOf(ctx, game, input, "confirmed");
    const entered = { place: leaving.place, promotionUnseen: true, droppedLate: false };
    ctx.update("attendances", entering.id, { status: "confirmed", ...entered });
    const left = { place: entering.place, promotionUnseen: false };
    ctx.update("attendances", leaving.id, { status: "waitlist", ...left });
    log(ctx, entering, "swappedIn");
    log(ctx, leaving, "swappedOut");
    tell(ctx, game, ctx.need("memberships", entering.membershipId), "promoted");
    tell(ctx, game, ctx.need("memberships", leaving.membershipId), "swapped_out");
  },
});
