import { DAY } from "../../engine/time";
import { periodAt } from "../../money/ledger";
import { METHODS } from "../../money/rows";
import { asSeen } from "../../money/seen";
import type { money } from "../../money/topic";
import { localDate } from "../../schedule/local-time";
import type { Play, Turn } from "../play";
import { checkBooks } from "./money-laws";

const entry = ({ place, dice, now }: Turn) =>
  place && {
    groupId: place.group.id,
    description: "Quadra",
    amountCents: dice.between(1, 50_000),
    date: localDate(now - dice.pick([0, 0, 28 * DAY]), place.group.zone),
  };

const ofSomeone = ({ place, dice }: Turn) =>
  place && {
    groupId: place.group.id,
    membershipId: place.person.id,
    cents: dice.pick([500, 1250]),
  };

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
    await fc.p(1).do("editBooks", { changes: { open: true } });
    return [fc.p(3), fc.p(4)];
  },
  moves: {
    markPaid({ db, dice, newId }) {
      const charge = dice.pick(db.where("charges", { owed: true }));
      if (!charge) return null;
      const seen = { ...asSeen(charge), ...(dice.chance(25) && { cents: dice.pick([500, 2000]) }) };
      return {
        groupId: charge.groupId,
        markId: newId(),
        method: dice.pick(METHODS),
        charges: [seen],
      };
    },
    settleSecondMark({ db, dice }) {
      const mark = dice.pick(db.where("secondMarks", {}));
      return mark && { groupId: mark.groupId, markId: mark.id, same: dice.chance(50) };
    },
    takeAdvance(turn) {
      const money = ofSomeone(turn);
      return money && { ...money, paymentId: turn.newId(), method: turn.dice.pick(METHODS) };
    },
    undoPayments({ db, dice }) {
      const mark = dice.pick([...db.where("payments", {}), ...db.where("secondMarks", {})]);
      return mark && { groupId: mark.groupId, paymentIds: [mark.id] };
    },
    payBack({ db, dice, newId }) {
      const credit = dice.pick(db.where("shares", { spare: true }));
      if (!credit) return null;
      const { groupId, membershipId, cents } = credit;
      return { groupId, membershipId, cents, refundId: newId() };
    },
    addCharges(turn) {
      const [terms, who] = [entry(turn), ofSomeone(turn)];
      if (!terms || !who || turn.place?.person.kind === "keeper") return null;
      const { groupId, description, date } = terms;
      const people = [{ membershipId: who.membershipId, cents: who.cents }];
      return { groupId, description, date, people, key: turn.newId() };
    },
    chargeFine(turn) {
      const [fine, game] = [ofSomeone(turn), turn.place?.game];
      return fine && game && { ...fine, sessionId: game.id };
    },
    cancelCharges({ db, dice }) {
      const charge = dice.pick(db.where("charges", {}).filter(({ createdBy }) => createdBy));
      return charge && { groupId: charge.groupId, chargeIds: [charge.id] };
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
    addExpense(turn) {
      const expense = entry(turn);
      return expense && { ...expense, expenseId: turn.newId(), monthly: turn.dice.chance(40) };
    },
    stopRepeating({ db, dice }) {
      const fixed = dice.pick(db.where("fixedExpenses", {}));
      return fixed && { groupId: fixed.groupId, expenseId: fixed.id };
    },
    addIncome(turn) {
      const income = entry(turn);
      return income && { ...income, incomeId: turn.newId() };
    },
    deleteIncome({ db, dice }) {
      const income = dice.pick(db.where("incomes", {}));
      return income && { groupId: income.groupId, incomeId: income.id, deleted: dice.chance(70) };
    },
    editBooks: ({ place, dice }) =>
      place && {
        groupId: place.group.id,
        changes: dice.pick([
          { open: dice.chance(75) },
          { openingCents: dice.between(-5000, 64_000) },
          { fineCents: dice.pick([null, 500]) },
        ]),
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
