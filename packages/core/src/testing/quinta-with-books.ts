import { asSeen } from "../money/seen";
import { centsOf, creditOf, oldestFirst } from "../money/ledger";
import { monthSummaryView } from "../money/month-views";
import type { Person } from "./person";
import { quinta, when } from "./quinta";
import type { QuintaOptions } from "./quinta";

type Someone = { id: string };

/** For tests: Quinta FC just before its game, with shortcuts to its books. */
export async function quintaWithBooks(options?: QuintaOptions) {
  const fc = await quinta({ players: 15, ...options });
  const { db, groupId, backend } = fc;
  await fc.at(when("13/05 19:30"));
  const chargesOf = ({ id }: Someone) =>
    [...db.where("charges", { membershipId: id })].sort(oldestFirst);
  const owedBy = (who: Someone) => chargesOf(who).filter(({ owed }) => owed);
  const sight = () => ({ db, userId: fc.p(1).userId, now: backend.clock.now() });
  return {
    ...fc,
    sight,
    chargesOf,
    statesOf: (who: Someone) => chargesOf(who).map(({ state }) => state),
    creditOf: ({ id }: Someone) => centsOf(creditOf(db, id)),
    month: (period = "2027-05") => monthSummaryView(sight(), groupId, period),
    checkIn: ({ id }: Someone, input: object = {}) =>
      fc.p(1).do("checkIn", { membershipId: id, checkedIn: true, ...input }),
    payCash: (who: Someone, admin = fc.p(1)) =>
      admin.do("markPaid", { charges: owedBy(who).map(asSeen) }),
    /** Posts a card for all that they are asked to pay, and gives the input that claims it. */
    async postCard(payer: Person) {
      const open = db.where("charges", { payerId: payer.id, state: "open" });
      const cardId = backend.newId();
      await payer.do("postPixCard", { cardId, chargeIds: open.map(({ id }) => id) });
      return { cardId, charges: open.map(asSeen) };
    },
  };
}
