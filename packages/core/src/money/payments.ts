import { z } from "zod";
import { isEarlyToCheckIn } from "../attendance/check-in";
import type { Context } from "../engine/context";
import { cents, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR } from "../engine/time";
import { notify } from "../notices/notify";
import { groupCommand, hasRank, ofGroup, personIn } from "../people/access";
import type { InGroup } from "../people/access";
import type { Group, Membership } from "../people/rows";
import { leftBehindId } from "../schedule/game-record";
import { answerClaim } from "./cards";
import { chargeAtTheDoor } from "./daily";
import { moneyNotices } from "./notices";
import { countApart, isReversed, markAgain, markBy, receive, reverse, sameAs } from "./receipts";
import type { Receipt } from "./receipts";
import { METHODS, paymentIdOf, reversalIdOf } from "./rows";
import type { Charge, Method, Payment, SecondMark } from "./rows";
import { MAX_CHARGES, seenCharges } from "./seen";
import type { SeenCharge } from "./seen";

/** A charge may be only a phone's guess, which the server made under another id, or not at all. */
function chargeMeant(ctx: Context, groupId: string, seen: SeenCharge): Charge | undefined {
  const charge = ctx.get("charges", seen.chargeId);
  const aimed = seen.sessionId ? ctx.get("sessions", seen.sessionId) : undefined;
  const left =
    aimed &&
    seen.date &&
    seen.date !== aimed.date &&
    ctx.get("sessions", leftBehindId(aimed.id, seen.date));
  if (charge && !left) return ofGroup(charge, groupId);
  const game = left || aimed;
  if (!game || !seen.membershipId) return undefined;
  const person = personIn(ctx, groupId, seen.membershipId);
  return chargeAtTheDoor(ctx, ofGroup(game, groupId), person, seen.cents);
}

/** A game that is moved takes its charges along, and with them what was marked on its old date. */
function takenBeforeTheMove(ctx: Context, group: Group, seen: SeenCharge, method: Method) {
  const moved = ctx.get("charges", seen.chargeId);
  if (moved?.groupId !== group.id || !seen.date || moved.date === seen.date) return undefined;
  const payment = sameAs(ctx, moved, { cents: seen.cents, method }, seen.knew);
  const game = payment && moved.sessionId !== null && ctx.get("sessions", moved.sessionId);
  // From when people could be checked in, it was taken for the new date.
  return game && isEarlyToCheckIn(game, payment.createdAt) ? payment : undefined;
}

const isRecorded = (ctx: Context, id: string) =>
  !!(ctx.get("payments", id) ?? ctx.get("secondMarks", id));

function markOne(
  ctx: Context,
  { group, me }: InGroup,
  id: string,
  seen: SeenCharge,
  method: Method,
) {
  const charge = chargeMeant(ctx, group.id, seen);
  const mark = markBy(ctx, me, id);
  const money = { cents: seen.cents, method };
  const first =
    charge &&
    (sameAs(ctx, charge, money, seen.knew) ?? takenBeforeTheMove(ctx, group, seen, method));
  if (first) {
    markAgain(ctx, first, mark);
    return;
  }
  const membershipId = charge?.membershipId ?? seen.membershipId ?? refuse("not_found");
  const receipt: Receipt = { ...mark, ...money, membershipId, chargeId: charge?.id ?? null };
  receive(ctx, group, receipt, seen.knew);
  if (charge && method === "pix") answerClaim(ctx, charge.id, seen.cents);
}

const markReads = (id: string) => [byId("payments", id), byId("secondMarks", id)];

/** The money is in hand, so it is always recorded. What its charge does not need is credit. */
export const markPaid = groupCommand(
  {
    /** Gives the payments their ids, for whoever may want to undo them. */
    markId: newRowId.optional(),
    method: z.enum(METHODS).default("cash"),
    charges: seenCharges,
  },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    reads: ({ groupId, markId, charges }) => [
      byId("books", groupId),
      ...charges.flatMap(({ chargeId, membershipId }, line) => [
        byId("charges", chargeId),
        ...(membershipId ? [byId("memberships", membershipId)] : []),
        ...(markId ? markReads(paymentIdOf(markId, line)) : []),
      ]),
    ],
    run(ctx, { markId = ctx.freshId("mark"), method, charges }, place) {
      charges.forEach((seen, line) => {
        const id = paymentIdOf(markId, line);
        if (!isRecorded(ctx, id)) markOne(ctx, place, id, seen, method);
      });
    },
  },
);

/** An admin's word on whether two marks were one payment. Of two who differ, "two" has the cash. */
export const settleSecondMark = groupCommand(
  { markId: rowId, same: z.boolean() },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    reads: ({ markId }) => [byId("secondMarks", markId)],
    run(ctx, { groupId, markId, same }, { group }) {
      const mark = ctx.get("secondMarks", markId);
      if (!mark) return;
      ofGroup(mark, groupId);
      if (same) ctx.update("secondMarks", markId, { inDoubt: false });
      else countApart(ctx, group, ctx.need("payments", mark.paymentId), mark);
    },
  },
);

/** Money from someone who owes nothing yet. */
export const takeAdvance = groupCommand(
  { paymentId: newRowId, membershipId: rowId, cents, method: z.enum(METHODS) },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    run(ctx, { paymentId: id, membershipId, cents, method }, { group, me }) {
      if (isRecorded(ctx, id)) return;
      const mark = markBy(ctx, me, id);
      receive(ctx, group, { ...mark, membershipId, cents, method, chargeId: null });
    },
  },
);

const OWN_SLIP_WINDOW = 12 * HOUR;

/** Co-admins delete nothing, but may take back a wrong tap of their own that same night. */
export function canUndo(
  me: Membership,
  { recordedBy, createdAt }: { recordedBy: string | null; createdAt: number },
  at: number,
): boolean {
  return hasRank(me, "owner") || (recordedBy === me.id && at < createdAt + OWN_SLIP_WINDOW);
}

/** Nobody can tell a phone that had no signal from one whose clock was set back, so the owner decides. */
function leaveToOwner(ctx: Context, { group, me }: InGroup, mark: Payment | SecondMark): void {
  const payment = "cents" in mark ? mark : ctx.need("payments", mark.paymentId);
  notify(ctx, [{ userId: group.ownerId }, me], moneyNotices.undo_came_late, {
    groupId: group.id,
    membershipId: personIn(ctx, group.id, payment.membershipId).id,
    cents: payment.cents,
    markId: mark.id,
    tab: "finance",
  });
}

/** Takes back the marks that it names. A payment that another admin marked too then stands on theirs. */
export const undoPayments = groupCommand(
  {
    paymentIds: z
      .array(rowId)
      .min(1)
      .max(4 * MAX_CHARGES),
    /** Leaves alone any that turns out to be another admin's. */
    own: z.boolean().default(false),
  },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    reads: ({ paymentIds }) =>
      paymentIds.flatMap((paymentId) => [
        ...markReads(paymentId),
        byId("payments", reversalIdOf(paymentId)),
        query("shares", { paymentId }),
        query("secondMarks", { paymentId }),
      ]),
    run(ctx, { groupId, paymentIds, own }, { group, me }) {
      // Second marks go first, or they would take the place of a payment that is undone with them.
      for (const table of ["secondMarks", "payments"] as const) {
        for (const id of paymentIds) {
          const mark = ctx.get(table, id);
          if (!mark || (own && mark.recordedBy !== me.id)) continue;
          if (!canUndo(me, ofGroup(mark, groupId), ctx.actedAt)) refuse("not_allowed");
          if ("cents" in mark && mark.cents < 0) refuse("not_allowed");
          if (isReversed(ctx, id)) continue;
          const inTime = canUndo(me, { ...mark, createdAt: mark.arrivedAt }, ctx.now);
          if (!inTime) leaveToOwner(ctx, { group, me }, mark);
          else if ("cents" in mark) reverse(ctx, group, mark, me);
          else ctx.remove("secondMarks", id);
        }
      }
    },
  },
);
