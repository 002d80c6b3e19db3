import { logOf } from "../attendance/log";
import { inOrder } from "../attendance/queues";
import { recordView } from "../attendance/record";
import { attendanceIdOf } from "../attendance/rows";
import type { AttendanceStatus } from "../attendance/rows";
import type { Phone } from "./phone";
import { quinta } from "./quinta";
import type { QuintaOptions } from "./quinta";

/** Quinta FC in memory, with its lists, notices and logs read back by name. */
export async function quintaWithLists(options?: QuintaOptions) {
  const fc = await quinta(options);
  const { db, groupId } = fc;
  const nameOf = (id: string | null) => db.get("memberships", id ?? "")?.name ?? null;
  return {
    ...fc,
    names: (status: AttendanceStatus, sessionId = fc.sessionId) =>
      inOrder(db, sessionId, status).map(({ membershipId }) => nameOf(membershipId)),
    present: (sessionId = fc.sessionId) =>
      db
        .where("attendances", { sessionId, checkedIn: true })
        .map(({ membershipId }) => nameOf(membershipId))
        .sort(),
    /** The game's unpaid charges, as "P13 1250". */
    owed: () =>
      db
        .where("charges", { sessionId: fc.sessionId, owed: true })
        .map(({ membershipId, amountCents }) => `${nameOf(membershipId) ?? ""} ${amountCents}`)
        .sort(),
    /** What a view is given on this phone. */
    sight: ({ rows, userId }: Phone) => ({ db: rows, userId, now: fc.backend.clock.now() }),
    attendance: (membershipId: string, sessionId = fc.sessionId) =>
      db.get("attendances", attendanceIdOf(sessionId, membershipId)),
    /** Who was sent this kind of notice about the game, once for each notice. */
    told: (kind: string) =>
      db
        .where("notices", { kind })
        .filter(({ details }) => "sessionId" in details && details.sessionId === fc.sessionId)
        .map(({ userId }) => db.get("users", userId)?.name)
        .sort(),
    logAbout: (membershipId: string) =>
      logOf(db, fc.sessionId)
        .filter((line) => line.membershipId === membershipId)
        .map(({ act, byId, at }) => ({ act, by: nameOf(byId), at })),
    record: (membershipId: string) =>
      recordView(
        { db, userId: fc.p(1).userId, now: fc.backend.clock.now() },
        groupId,
        membershipId,
      ),
    /** "P03", "P04", "P05". */
    span: (from: number, to: number) => fc.range(from, to).map(({ name }) => name),
  };
}
