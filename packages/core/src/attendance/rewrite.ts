import type { Context } from "../engine/context";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import type { Membership } from "../people/rows";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import { isLateToDrop, isLatestAnswer } from "./answer";
import { lineUp, seatingOf, withChanges } from "./line-up";
import type { Change, Order, Seat } from "./line-up";
import { log } from "./log";
import { attendanceNotices } from "./notices";
import { isHired, settlePlaces, strike, tell } from "./places";
import { freePlaces, sideOnList } from "./queues";
import { attendanceIdOf, attendanceOf, isOnList } from "./rows";
import type { Attendance } from "./rows";

export type Given = "going" | "declined" | "none";

export interface Rewriting {
  person: Membership;
  /** Null leaves their answer as it is. */
  answer: Given | null;
  inGoal?: boolean;
}

export function answerOf(attendance: Attendance | undefined): Given {
  if (isOnList(attendance) || attendance?.status === "hired") return "going";
  return attendance?.status === "declined" ? "declined" : "none";
}

function seat(ctx: Context, game: Session, { id, confirmed }: Seat, place: number, joins: boolean) {
  const before = ctx.need("attendances", attendanceIdOf(game.id, id));
  const status = confirmed ? "confirmed" : "waitlist";
  ctx.update("attendances", before.id, { status, place, ...(confirmed && { droppedLate: false }) });
  if (joins) {
    const fresh = { away: false, byDefault: false, promotionUnseen: false, confirmedAt: ctx.now };
    ctx.update("attendances", before.id, { ...fresh, seenRevision: game.revision });
    log(ctx, before, confirmed ? "confirmed" : "waitlisted");
  } else if (status !== before.status) {
    ctx.update("attendances", before.id, { promotionUnseen: confirmed });
    log(ctx, before, confirmed ? "swappedIn" : "swappedOut");
    tell(ctx, game, ctx.need("memberships", id), confirmed ? "promoted" : "swapped_out");
  }
}

/**
 * Changes many answers and the order as one act, so that nobody is promoted or told anything on
 * the way to where they end. A device shows the result too: it is an admin's word, not a race.
 */
export function rewriteList(ctx: Context, game: Session, people: Rewriting[], order?: Order) {
  const seating = seatingOf(ctx, game, ctx.now);
  const changes: Change[] = [];
  const late: Attendance[] = [];
  for (const { person, answer, ...wanted } of people) {
    if (person.kind === "keeper" || isHired(ctx, game, person)) continue;
    if (answer === null && wanted.inGoal === undefined) continue;
    const attendance = attendanceOf(ctx, game, person.id);
    const isNew = !!answer && answer !== answerOf(attendance);
    if (isNew && !isLatestAnswer(ctx, attendance)) continue;
    const { inGoal = attendance.inGoal } = wanted;
    ctx.update("attendances", attendance.id, { inGoal });
    if (inGoal !== attendance.inGoal) log(ctx, attendance, inGoal ? "toGoal" : "toLine");
    if (isNew && answer !== "going") {
      if (answer === "declined" && isLateToDrop(ctx, game, attendance, ctx.now))
        late.push(attendance);
      strike(ctx, attendance, answer === "none" ? "cleared" : "declined");
    }
    const onList = isNew ? answer === "going" : undefined;
    changes.push({ id: person.id, onList, inGoal, regular: isRegular(person, game) });
  }

  const before = new Set(seating.seats.map(({ id }) => id));
  for (const [index, each] of lineUp(withChanges(seating, changes), order).entries()) {
    const isUnsent = ctx.get("attendances", attendanceIdOf(game.id, each.id))?.status === "sending";
    if (isUnsent && !order?.ids.includes(each.id)) continue;
    seat(ctx, game, each, index + 1, !before.has(each.id));
  }
  settlePlaces(ctx, game);

  for (const attendance of late) {
    ctx.update("attendances", attendance.id, { droppedLate: true });
    if (freePlaces(ctx, game, sideOnList(game, attendance)) === 0) continue;
    const details = { ...aboutGame(game), membershipId: attendance.membershipId };
    notify(ctx, adminsOf(ctx, game.groupId), attendanceNotices.late_drop_out, details);
  }
}
