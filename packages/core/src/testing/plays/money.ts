import type { Reader } from "../../engine/query";
import { DAY } from "../../engine/time";
import { asSeen } from "../../money/card-views";
import { centsOf, periodAt, stands, sumOf } from "../../money/ledger";
import { reversalIdOf } from "../../money/rows";
import type { Charge } from "../../money/rows";
import type { money } from "../../money/topic";
import { localDate } from "../../schedule/local-time";
import { must } from "../play";
import type { Play, Turn } from "../play";

function checkCharge(db: Reader, charge: Charge): void {
  const { id, state, sessionId, membershipId, paidCents, amountCents } = charge;
  const shares = db.where("shares", { chargeId: id });
  must(centsOf(shares) === paidCents, "a charge is paid by its shares");
  must(
    shares.every((share) => share.membershipId === membershipId),
    "nobody's money pays another's charge",
  );
  must(paidCents <= (stands(charge) ? amountCents : 0), "no charge holds more than it needs");
  must((state === "paid") === (paidCents === amountCents), "paid means paid in full");
  if (charge.claimId) {
    must(db.get("pixCards", charge.claimId)?.state === "claimed", "an admin can answer each claim");
  }
  const occasion = sessionId ? { sessionId } : { period: charge.period, kind: charge.kind };
  must(db.where("charges", { membershipId, ...occasion }).length === 1, "one charge an occasion");
  must(db.get("memberships", membershipId)?.kind !== "keeper", "a hired keeper is never charged");
  if (!sessionId || !stands(charge)) return;
  must(db.get("sessions", sessionId)?.cancelledAt === null, "a cancelled game charges nothing");
  const [attendance] = db.where("attendances", { sessionId, membershipId });
  must(attendance?.checkedIn === true, "only a check-in is charged");
}

function checkBooks(db: Reader): void {
  for (const charge of db.where("charges", {})) checkCharge(db, charge);
  for (const payment of db.where("payments", {}).filter(({ cents }) => cents > 0)) {
    const net = payment.cents + (db.get("payments", reversalIdOf(payment.id))?.cents ?? 0);
    must(
      centsOf(db.where("shares", { paymentId: payment.id })) === net,
      "each cent is in one place",
    );
  }
  const paid = sumOf(db.where("charges", {}), (charge) => charge.paidCents);
  const credit = centsOf(db.where("shares", { spare: true }));
  must(centsOf(db.where("payments", {})) === paid + credit, "received is paid plus credit");
}

const answerClaim = ({ db, dice }: Turn) => {
  const card = dice.pick(db.where("pixCards", { state: "claimed" }));
  return card && { groupId: card.groupId, cardId: card.id };
};

export const moneyPlay: Play<typeof money> = {
  async setUp(fc) {
    for (const { id } of fc.range(1, 2)) {
      await fc.p(1).do("chargeMonth", { membershipId: id, period: "2027-05" });
    }
    for (const { id } of fc.range(2, 7)) {
      await fc.p(1).do("setBilling", { membershipId: id, billing: "daily" });
      await fc.p(1).do("checkIn", { membershipId: id, checkedIn: true });
    }
    return [fc.p(3), fc.p(4)];
  },
  moves: {
    markPaid({ db, dice }) {
      const charge = dice.pick(db.where("charges", { owed: true }));
      return charge && { groupId: charge.groupId, charges: [asSeen(charge)] };
    },
    undoPayments({ db, dice }) {
      const payment = dice.pick(db.where("payments", {}));
      return payment && { groupId: payment.groupId, paymentIds: [payment.id] };
    },
    waiveCharge({ db, dice }) {
      const charge = dice.pick(db.where("charges", {}));
      return charge && { groupId: charge.groupId, chargeId: charge.id, waived: dice.chance(30) };
    },
    chargeMonth: ({ place, now }) =>
      place && {
        groupId: place.group.id,
        membershipId: place.person.id,
        period: periodAt(now, place.group.zone),
      },
    postPixCard({ db, place, newId }) {
      const open = place ? db.where("charges", { payerId: place.me.id, state: "open" }) : [];
      const chargeIds = open.map(({ id }) => id);
      return open[0] && { groupId: open[0].groupId, cardId: newId(), chargeIds };
    },
    claimPixCard({ db, place, dice }) {
      const card = place && dice.pick(db.where("pixCards", { payerId: place.me.id }));
      const charges = card?.chargeIds.flatMap((id) => db.get("charges", id) ?? []) ?? [];
      const seen = charges.filter(({ owed }) => owed).map(asSeen);
      return card && seen[0] && { groupId: card.groupId, cardId: card.id, charges: seen };
    },
    confirmPixCard: answerClaim,
    rejectPixCard: answerClaim,
    addExpense: ({ place, dice, now, newId }) =>
      place && {
        groupId: place.group.id,
        expenseId: newId(),
        description: "Quadra",
        amountCents: dice.between(1, 50_000),
        date: localDate(now, place.group.zone),
      },
    deleteExpense({ db, dice }) {
      const expense = dice.pick(db.where("expenses", {}));
      return (
        expense && { groupId: expense.groupId, expenseId: expense.id, deleted: dice.chance(70) }
      );
    },
    grantPro: ({ now, dice }) => (dice.chance(20) ? { until: now + DAY } : null),
  },
  check: checkBooks,
};
