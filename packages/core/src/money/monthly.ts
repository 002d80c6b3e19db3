import { DateTime } from "luxon";
import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { DAY } from "../engine/time";
import { timer, whenSaved } from "../engine/topic";
import { groupCommand, roster } from "../people/access";
import { onRoster } from "../people/members";
import type { Group, Membership } from "../people/rows";
import { isDormant } from "../schedule/game";
import { instantOf } from "../schedule/local-time";
import { creditRead, makeCharge, periodAt } from "./ledger";

export const addMonths = (period: string, months: number) =>
  DateTime.fromISO(`${period}-01`, { zone: "utc" }).plus({ months }).toISODate()?.slice(0, 7) ??
  period;

/** For a month that is charged long after its 1st. */
const LEAST_TO_PAY = 5 * DAY;

const monthlyChargeId = (period: string, membershipId: string) =>
  derivedId("monthly charge", period, membershipId);

/** The monthly members, of these people, who have no charge for the month. */
export function unchargedAmong(
  db: Reader,
  groupId: string,
  period: string,
  people: readonly Membership[],
): Membership[] {
  const monthly = db.where("charges", { groupId, period }).filter(({ kind }) => kind === "monthly");
  const charged = new Set(monthly.map(({ membershipId }) => membershipId));
  return people.filter(({ id, billing }) => billing === "monthly" && !charged.has(id));
}

function chargeFor(
  ctx: Context,
  group: Group,
  period: string,
  people: readonly Membership[],
  onTimeUntil = 0,
) {
  if (group.monthlyFeeCents === null) return;
  const uncharged = unchargedAmong(ctx, group.id, period, people);
  ctx.preload(
    uncharged.flatMap(({ id }) => [byId("charges", monthlyChargeId(period, id)), creditRead(id)]),
  );
  for (const person of uncharged) {
    makeCharge(ctx, person, {
      id: monthlyChargeId(period, person.id),
      kind: "monthly",
      date: `${period}-01`,
      amountCents: group.monthlyFeeCents,
      lateAt: Math.max(instantOf(`${period}-11`, "00:00", group.zone), onTimeUntil),
    });
  }
}

const turnTo = (nextPeriod: string, zone: string) => ({
  nextPeriod,
  chargeAt: instantOf(`${nextPeriod}-01`, "00:00", zone),
});

export const booksFollowGroup = whenSaved("groups", (ctx, group, before) => {
  if (!before) {
    const next = turnTo(addMonths(periodAt(ctx.now, group.zone), 1), group.zone);
    ctx.insert("books", {
      id: group.id,
      keyVersion: 0,
      openingCents: 0,
      fineCents: null,
      open: false,
      ...next,
    });
  } else if (group.zone !== before.zone || group.pixKey !== before.pixKey) {
    const { nextPeriod, keyVersion } = ctx.need("books", group.id);
    ctx.update("books", group.id, {
      ...turnTo(nextPeriod, group.zone),
      keyVersion: keyVersion + Number(group.pixKey !== before.pixKey),
    });
  }
});

export const chargeOnTheFirst = timer("books", {
  dueAt: (row) => row.chargeAt,
  run(ctx, { id, nextPeriod }) {
    const group = ctx.need("groups", id);
    if (!isDormant(ctx, id)) chargeFor(ctx, group, nextPeriod, roster(ctx, id));
    ctx.update("books", id, turnTo(addMonths(nextPeriod, 1), group.zone));
  },
});

/** For someone who became monthly after the 1st. `period` is the month that the owner saw. */
export const chargeMonth = groupCommand(
  { membershipId: rowId, period: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) },
  {
    kind: "request",
    rank: "owner",
    run(ctx, { membershipId, period }, { group }) {
      if (period > periodAt(ctx.now, group.zone)) refuse("not_allowed");
      chargeFor(
        ctx,
        group,
        period,
        [onRoster(ctx, group.id, membershipId)],
        ctx.now + LEAST_TO_PAY,
      );
    },
  },
);
