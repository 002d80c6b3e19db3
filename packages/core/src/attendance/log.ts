import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { membershipIdOf } from "../people/rows";
import type { Attendance, LogAct, LogLine } from "./rows";

const BY_THE_RULES: readonly LogAct[] = [
  "promoted",
  "demoted",
  "seated",
  "unseated",
  "away",
  "left",
];

export function log(ctx: Context, attendance: Attendance, act: LogAct, at = ctx.now): void {
  const { groupId, sessionId, membershipId } = attendance;
  const actor = BY_THE_RULES.includes(act) ? null : ctx.userId;
  const byId = actor === null ? null : membershipIdOf(groupId, actor);
  const turn = ctx.where("logLines", { sessionId }).length;
  ctx.append("logLines", { groupId, sessionId, membershipId, act, byId, at, turn, undone: false });
}

/** An offline check-in stands where it was made, not where it arrived. */
const oldestFirst = (a: LogLine, b: LogLine) => a.at - b.at || a.turn - b.turn;

/** Oldest first: the whole game's log, or one person's part of it. */
export function logOf(db: Reader, sessionId: string, membershipId?: string): LogLine[] {
  return db
    .where("logLines", { sessionId })
    .filter((line) => membershipId === undefined || line.membershipId === membershipId)
    .sort(oldestFirst);
}
