import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { whenSaved } from "../engine/topic";
import type { Membership } from "../people/rows";
import type { InGame } from "../schedule/game";
import { log, logOf } from "./log";
import { attendanceOf } from "./rows";
import type { Attendance, LogLine } from "./rows";

export const isIn = (line: LogLine | undefined) => line?.act === "checkedIn";

/** The check-ins and check-outs that stand, oldest first: the whole game's, or one person's. */
export function doorLog(db: Reader, sessionId: string, membershipId?: string): LogLine[] {
  return logOf(db, sessionId, membershipId).filter(
    (line) => !line.undone && (isIn(line) || line.act === "checkedOut"),
  );
}

type Presence = Pick<Attendance, "checkedIn" | "checkInAt" | "checkInBy">;

const NEVER_CAME: Presence = { checkedIn: false, checkInAt: null, checkInBy: null };

/** The later act wins. At the same instant one person's acts keep their order; else "out" wins. */
function after(presence: Presence, line: Pick<LogLine, "act" | "at" | "byId">): Presence {
  const { checkInAt, checkInBy } = presence;
  const checkedIn = line.act === "checkedIn";
  const winsTie = line.at === checkInAt && (line.byId === checkInBy || !checkedIn);
  const wins = checkInAt === null || line.at > checkInAt || winsTie;
  return wins ? { checkedIn, checkInAt: line.at, checkInBy: line.byId } : presence;
}

/** The arrival is read from the log, so that it is the same in whatever order phones sync. */
function save(ctx: Context, { id, sessionId, membershipId }: Attendance, presence: Presence): void {
  const { checkedIn, checkInAt, checkInBy } = presence;
  const lines = doorLog(ctx, sessionId, membershipId);
  const first = lines[lines.findLastIndex((line) => !isIn(line)) + 1];
  const arrivedAt = checkedIn ? (first?.at ?? checkInAt) : null;
  ctx.update("attendances", id, { checkedIn, checkInAt, checkInBy, arrivedAt });
}

const presenceByLog = (db: Reader, { sessionId, membershipId }: Attendance) =>
  doorLog(db, sessionId, membershipId).reduce(after, NEVER_CAME);

export function setCheckIn(
  ctx: Context,
  { game, me }: InGame,
  person: Membership,
  checkedIn: boolean,
): void {
  const attendance = attendanceOf(ctx, game, person.id);
  const act = checkedIn ? "checkedIn" : "checkedOut";
  log(ctx, attendance, act, ctx.actedAt);
  save(ctx, attendance, after(attendance, { act, at: ctx.actedAt, byId: me.id }));
}

/** Undoes the sender's own last check-in, or check-out. What anyone else did stands. */
export function takeBack(
  ctx: Context,
  { game, me }: InGame,
  person: Membership,
  checkedIn: boolean,
): void {
  const own = doorLog(ctx, game.id, person.id).findLast(({ byId }) => byId === me.id);
  if (!own || isIn(own) !== checkedIn) return;
  ctx.update("logLines", own.id, { undone: true });
  const attendance = attendanceOf(ctx, game, person.id);
  const presence = presenceByLog(ctx, attendance);
  save(ctx, attendance, { ...presence, checkInBy: presence.checkInBy ?? me.id });
}

/** The check-ins that reached the server before a postponement belong with those that came after. */
export const checkInsStayOnTheirDate = whenSaved("sessions", (ctx, left, before) => {
  if (before || left.movedToId === null) return;
  const postponedAt = ctx.get("rollCalls", left.movedToId)?.postponedAt ?? null;
  if (postponedAt === null) return;
  const lines = doorLog(ctx, left.movedToId);
  const isUndoing = (line: LogLine) => line.at === postponedAt && !isIn(line);
  for (const { membershipId } of lines.filter(isUndoing)) {
    const attendance = attendanceOf(ctx, left, membershipId);
    for (const line of lines) {
      if (line.membershipId !== membershipId || line.at > postponedAt || isUndoing(line)) continue;
      ctx.append("logLines", { ...line, sessionId: left.id });
    }
    save(ctx, attendance, presenceByLog(ctx, attendance));
  }
});
