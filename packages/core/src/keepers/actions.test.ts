import { expect, it } from "vitest";
import { runStep, stepOf } from "../sync/step";
import { quinta } from "../testing";
import { withKeepers } from "../testing/hiring";
import { INVITE_ACTIONS } from "./actions";
import { inviteDetail } from "./invite-views";
import { BOOKINGS, hiredMembershipIdOf, PAYMENTS } from "./rows";

const WORDS = {
  accept: "acceptInvite",
  decline: "declineInvite",
  counter: "counterOffer",
  acceptCounter: "acceptCounterOffer",
  uphold: "upholdNoShow",
  chase: "chaseKeeperPayment",
  share: "shareWhatsApp",
  hide: "hideWhatsApp",
  acceptChange: "acceptChange",
  refuseChange: "refuseChange",
  withdraw: "withdrawBooking",
  cancel: "cancelInvite",
  complete: "completeBooking",
  noShow: "reportNoShow",
  contest: "contestNoShow",
  claim: "claimKeeperPayment",
  takeBack: "takeBackKeeperClaim",
  receive: "confirmKeeperPayment",
  dispute: "disputeKeeperPayment",
  concede: "concedeDispute",
  waive: "waiveKeeperPayment",
  refund: "confirmKeeperRefund",
  rate: "rateKeeper",
  reply: "replyToRating",
};

const TIMES = {
  late: "13/05 19:00",
  started: "13/05 20:15",
  ended: "13/05 21:30",
  later: "16/05 09:00",
};
const TEXTS = { stars: 5, comment: "", reply: "Valeu", phone: "+5511999990000" };

// How an invite gets there | the booking and payment | what the keeper may do | what an admin may.
// Either side may always block, and share a WhatsApp while booked. The keeper's term is 50%.
const TABLE = `
  | sent open | accept decline counter | cancel
  counter | sent open | accept decline | cancel acceptCounter
  counter acceptCounter | accepted open | withdraw receive | cancel claim
  accept share | accepted open | withdraw receive hide | cancel claim
  decline | declined open | |
  late | expired open | |
  cancel | cancelled open | |
  accept | accepted open | withdraw receive | cancel claim
  accept move | accepted open | acceptChange refuseChange receive | cancel claim
  accept started | accepted open | withdraw receive | cancel claim complete noShow
  accept ended | accepted open | complete receive | claim complete noShow
  accept late checkIn | accepted open | receive | cancel claim complete
  accept late checkIn started | accepted open | receive | claim complete
  accept claim | accepted claimed | withdraw receive dispute | cancel takeBack
  accept claim dispute | accepted disputed | withdraw receive | cancel claim
  accept receive | accepted paid | withdraw | cancel
  accept withdraw | withdrawn open | |
  accept claim withdraw | withdrawn claimed | receive dispute | takeBack
  accept claim withdraw dispute | withdrawn disputed | receive waive | concede
  accept claim withdraw dispute waive | withdrawn waived | |
  accept receive withdraw | withdrawn refundDue | | refund
  accept receive withdraw refund | withdrawn refunded | |
  accept late cancel | cancelled open | receive waive | claim
  accept late cancel claim | cancelled claimed | receive dispute | takeBack
  accept late cancel claim dispute | cancelled disputed | receive waive | claim
  accept late cancel receive | cancelled paid | |
  accept late cancel waive | cancelled waived | |
  accept receive late cancel | cancelled refundDue | | refund
  accept receive late cancel refund | cancelled refunded | |
  accept later chase | completed open | receive waive | claim rate
  accept later | completed open | receive waive chase | claim rate
  accept later claim | completed claimed | receive dispute | takeBack rate
  accept later claim dispute | completed disputed | receive waive chase | claim rate
  accept later receive | completed paid | | rate
  accept later receive rate | completed paid | reply |
  accept later receive rate reply | completed paid | |
  accept later waive | completed waived | | rate
  accept started noShow | noShow open | contest |
  accept started noShow later | noShow open | |
  accept claim started noShow | noShow claimed | contest receive dispute | takeBack
  accept started noShow contest | noShow disputed | receive waive | claim uphold
  accept started noShow contest uphold | noShow open | |
  accept started noShow postpone | cancelled open | contest |
  accept started cancel | noShow open | contest |
  accept started noShow contest receive | noShow paid | |
  accept started noShow contest waive | noShow waived | |
  accept receive started noShow | noShow refundDue | contest | refund
  accept receive started noShow contest | noShow disputed | waive | concede uphold
  accept receive started noShow contest uphold | noShow refundDue | | refund
  accept receive started noShow refund | noShow refunded | contest |`
  .trim()
  .split("\n")
  .map((line) => `${line}|`.split("|", 5).map((cell) => cell.trim()));

const words = (cell) => cell.split(" ").filter(Boolean);

it("covers every state of a booking and of a payment", () => {
  const states = new Set(TABLE.flatMap(([, state]) => words(state)));
  expect(states).toEqual(new Set([...BOOKINGS, ...PAYMENTS]));
});

it.each(TABLE)(
  "after '%s', %s allows the keeper [%s] and admins [%s]",
  async (path, state, keeperMay, adminMay) => {
    const fc = await quinta({ players: 3 });
    const { k1, k2, invite, attempt, tap } = await withKeepers(fc, { lateCancelPercent: 50 });
    await fc.at("12/05 09:00");
    const id = await invite(k1);
    for (const word of words(path)) {
      if (word in TIMES) await fc.at(TIMES[word]);
      else if (word === "checkIn")
        await fc.p(1).do("checkIn", {
          membershipId: hiredMembershipIdOf(fc.groupId, k1.userId),
          checkedIn: true,
        });
      else if (word === "move")
        await fc.p(1).do("changeGame", { changes: { venueName: "Pompeia" } });
      else if (word === "postpone")
        await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
      else if (await attempt(k1, WORDS[word], id, word === "counter" ? { cents: 4590 } : TEXTS))
        await tap(fc.p(1), WORDS[word], id, TEXTS);
    }
    const { booking, payment } = fc.db.get("invites", id);
    expect(`${booking} ${payment}`).toBe(state);

    const now = fc.backend.clock.now();
    const detail = (userId) => inviteDetail({ db: fc.db, userId, now }, id);
    const shares = (cell) => (booking === "accepted" && !cell.includes("hide") ? "share" : "");
    const may = (cell) =>
      [...words(`${cell} ${shares(cell)}`).map((word) => WORDS[word]), "blockOtherSide"].sort();
    const { inputs } = detail(k1.userId);
    function isTaken(userId, command) {
      const input = { ...inputs[command], ...TEXTS, cents: inputs[command].cents || 4590 };
      const op = { id: fc.backend.newId(), command, input, actedAt: now };
      const mark = fc.db.mark;
      const refusal = runStep(stepOf(op, userId), fc.db, () => true, {
        now,
        guessing: false,
        atTap: true,
      });
      expect(refusal?.code).not.toBe("invalid");
      expect(fc.db.changes(mark).length === 0).toBe(refusal !== null);
      fc.db.undo(mark);
      return refusal === null;
    }

    const actors = [
      [k1, may(keeperMay)],
      [fc.p(1), may(adminMay)],
      [fc.p(2), may(adminMay)],
      [fc.p(3), []],
      [k2, []],
    ];
    for (const [{ userId }, allowed] of actors) {
      expect(INVITE_ACTIONS.filter((action) => isTaken(userId, action)).sort()).toEqual(allowed);
      expect(detail(userId)?.actions.toSorted() ?? []).toEqual(allowed);
    }
  },
);
