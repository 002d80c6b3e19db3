import { z } from "zod";
import { cents, newRowId, rowId } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import type { Context } from "../engine/context";
import { refuse } from "../engine/refusal";
import { notify } from "../notices/notify";
import { adminsOf, groupCommand, ofGroup, personIn } from "../people/access";
import { isOvertaken } from "../people/edits";
import type { Membership } from "../people/rows";
import { gameCommand } from "../schedule/game";
import { localDate } from "../schedule/local-time";
import { liftWaiver } from "./daily";
import { entryFields } from "./expenses";
import {
  chargesIn,
  creditRead,
  dropCharge,
  dueOn,
  makeCharge,
  periodOf,
  restoreCharge,
  saveCharge,
} from "./ledger";
import { moneyNotices } from "./notices";
import { canUndo } from "./payments";
import type { Charge } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    charge_settled: true;
    slip_too_old: true;
  }
}

const MAX_PEOPLE_CHARGED = 300;

/** Parts that differ by a cent at most and add up to the whole. The first ones take the odd cents. */
export function splitCents(total: number, parts: number): number[] {
  const each = Math.floor(total / parts);
  return Array.from({ length: parts }, (_, index) => each + Number(index < total - each * parts));
}

export const extraChargeIdOf = (key: string, membershipId: string) =>
  derivedId("extra charge", key, membershipId);

function tellPayer(ctx: Context, charge: Charge): void {
  if (!charge.owed) return;
  const details = { groupId: charge.groupId, cents: dueOn(charge), tab: "finance" } as const;
  notify(ctx, [ctx.need("memberships", charge.payerId)], moneyNotices.charge_added, details);
}

/** An old debt, a barbecue, a keeper's fee: it carries each person's amount as the admin saw it. */
export const addCharges = groupCommand(
  {
    key: newRowId,
    description: entryFields.shape.description,
    date: entryFields.shape.date,
    people: z
      .array(z.object({ membershipId: rowId, cents }))
      .min(1)
      .max(MAX_PEOPLE_CHARGED),
  },
  {
    kind: "record",
    rank: "admin",
    reads: ({ key, people }) =>
      people.flatMap(({ membershipId }) => [
        byId("memberships", membershipId),
        byId("charges", extraChargeIdOf(key, membershipId)),
        creditRead(membershipId),
      ]),
    run(ctx, { groupId, key, description, date, people }, { me }) {
      for (const { membershipId, cents: amountCents } of people) {
        const id = extraChargeIdOf(key, membershipId);
        const person = personIn(ctx, groupId, membershipId);
        if (person.kind === "keeper") refuse("not_allowed");
        if (ctx.get("charges", id)) continue;
        const terms = { id, description, date, amountCents, createdBy: me.id };
        tellPayer(ctx, makeCharge(ctx, person, { ...terms, kind: "extra" }));
      }
    },
  },
);

export const fineOf = (db: Reader, membershipId: string, date: string) =>
  chargesIn(db, membershipId, periodOf(date)).find((c) => c.kind === "fine" && c.date === date);

export const chargeFine = gameCommand(
  { membershipId: rowId, cents },
  {
    kind: "request",
    rank: "admin",
    run(ctx, { groupId, membershipId, cents: amountCents }, { game: { date }, me }) {
      const person = personIn(ctx, groupId, membershipId);
      if (person.kind === "keeper") refuse("not_allowed");
      const made = fineOf(ctx, person.id, date);
      const terms = { amountCents, createdBy: me.id };
      if (!made) {
        const id = derivedId("fine", date, person.id);
        tellPayer(ctx, makeCharge(ctx, person, { ...terms, id, date, kind: "fine" }));
      } else if (made.state === "void") {
        ctx.update("charges", made.id, { ...terms, chargedAt: ctx.now });
        restoreCharge(ctx, made.id);
      }
    },
  },
);

/** The money has left the kitty, so it is recorded even if the credit has been used meanwhile. */
export const payBack = groupCommand(
  { refundId: newRowId, membershipId: rowId, cents },
  {
    kind: "record",
    rank: "admin",
    whenArchived: true,
    run(ctx, { groupId, refundId: id, membershipId, cents: amountCents }, { group, me }) {
      if (ctx.get("charges", id)?.groupId === groupId) return;
      const person = personIn(ctx, groupId, membershipId);
      const terms = { id, amountCents, date: localDate(ctx.actedAt, group.zone), createdBy: me.id };
      const refund = makeCharge(ctx, person, { ...terms, kind: "refund" });
      if (!refund.owed) return;
      const details = { groupId, membershipId: person.id, cents: dueOn(refund) };
      notify(ctx, adminsOf(ctx, groupId), moneyNotices.paid_back_too_much, {
        ...details,
        tab: "finance",
      });
    },
  },
);

/** Monthly and daily charges follow from the rules, and are waived instead. */
export const canCancel = (me: Membership, { createdBy, chargedAt }: Charge, at: number) =>
  createdBy !== null && canUndo(me, { recordedBy: createdBy, createdAt: chargedAt }, at);

/** Takes back charges or refunds that were made by hand. What was paid for them is credit. */
export const cancelCharges = groupCommand(
  { chargeIds: z.array(rowId).min(1).max(MAX_PEOPLE_CHARGED) },
  {
    kind: "request",
    rank: "admin",
    whenArchived: true,
    reads: ({ chargeIds }) => chargeIds.map((id) => byId("charges", id)),
    run(ctx, { groupId, chargeIds }, { me }) {
      for (const id of chargeIds) {
        const charge = ofGroup(ctx.get("charges", id), groupId);
        if (!canCancel(me, charge, ctx.actedAt)) refuse("not_allowed");
        if (!canCancel(me, charge, ctx.now)) refuse("slip_too_old");
        dropCharge(ctx, id, "void");
      }
    },
  },
);

/** Forgives what is left of a charge. A part that was paid stays paid. */
export const waiveCharge = groupCommand(
  { chargeId: rowId, waived: z.boolean() },
  {
    kind: "request",
    rank: "owner",
    whenArchived: true,
    reads: ({ chargeId }) => [byId("charges", chargeId)],
    run(ctx, { groupId, chargeId, waived }) {
      const charge = ofGroup(ctx.get("charges", chargeId), groupId);
      if (charge.kind === "refund") refuse("not_allowed");
      if (isOvertaken(ctx, { table: "charges", id: chargeId, groupId }, "waived")) return;
      if (waived === (charge.state === "waived")) return;
      if (!waived) liftWaiver(ctx, charge);
      else if (charge.owed) saveCharge(ctx, chargeId, { state: "waived" });
      else refuse("charge_settled");
    },
  },
);
