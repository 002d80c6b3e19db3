import { DAY, MINUTE } from "../../engine/time";
import type { InviteAction } from "../../keepers/actions";
import { clash } from "../../keepers/availability";
import { inviteDetail } from "../../keepers/invite-views";
import { highestPrice, holdsSlot } from "../../keepers/lifecycle";
import { OUTSIDE_MARKS } from "../../keepers/outside";
import { standsInTheWay } from "../../keepers/outside-rows";
import { KEEPER_DEFAULTS } from "../../keepers/profile";
import { countsForKeeper, countsForOwner, ownerRecordOf } from "../../keepers/records";
import { KEEPER_SLOTS } from "../../keepers/rows";
import type { keepers } from "../../keepers/topic";
import { weeklyDetail } from "../../keepers/weekly-views";
import { localDate, localTime } from "../../schedule/local-time";
import { keeperFields, offerWeekly, OWN_CLIENT, withKeepers } from "../hiring";
import type { Hiring } from "../hiring";
import type { Person } from "../person";
import { must } from "../play";
import type { Play, Turn } from "../play";
import { QUINTA_FC, when } from "../quinta";
import type { Quinta } from "../quinta";

/** Whom the search would have listed. */
let keeperIds: string[] = [];

/** Takes the action on an invite whose screen offers it. Ways out are taken less often. */
function offered<Action extends InviteAction>(action: Action, percent = 100) {
  return (turn: Turn) => {
    const details = turn.db.where("invites", {}).flatMap(({ id }) => inviteDetail(turn, id) ?? []);
    const detail = turn.dice.pick(details.filter(({ actions }) => actions.includes(action)));
    return detail && turn.dice.chance(percent) ? detail.inputs[action] : null;
  };
}

function ownGame({ db, dice }: Turn) {
  const booking = dice.pick(db.where("outsideBookings", {}));
  return booking && dice.chance(30) ? { bookingId: booking.id, week: dice.between(0, 3) } : null;
}

const total = (figures: number[]) => figures.reduce((sum, each) => sum + each, 0);

/** Chance seldom gets this far: an extra game is under way, with one no-show contested and one to report. */
async function nobodyCame(fc: Quinta, { k1, book, tap }: Hiring, other: Person): Promise<void> {
  const startsAt = fc.backend.clock.now() + 10 * MINUTE;
  const [date, startTime] = [
    localDate(startsAt, QUINTA_FC.zone),
    localTime(startsAt, QUINTA_FC.zone),
  ];
  const sessionId = fc.backend.newId();
  const game = { date, startTime, durationMin: 60, venueName: "Quadra do Zé", capacity: 4 };
  await fc.p(1).do("addGame", { ...game, id: sessionId });
  const contested = await book(k1, { sessionId });
  await book(other, { sessionId, slot: 2 });
  await fc.at(startsAt + 20 * MINUTE);
  await tap(fc.p(1), "reportNoShow", contested);
  await tap(k1, "contestNoShow", contested);
}

export const keepersPlay: Play<typeof keepers> = {
  forget() {
    keeperIds = [];
  },
  async setUp(fc) {
    const always = {
      slots: KEEPER_DEFAULTS.slots,
      lateCancelPercent: 50,
      payBefore: true,
    } as const;
    const hiring = await withKeepers(fc, always);
    const { k1, k2, k3, book, tap } = hiring;
    const k4 = await hiring.keeper("K4", { slots: always.slots });
    keeperIds = [k1, k2, k3].map(({ userId }) => userId);
    if (fc.backend.clock.now() < when("13/05 19:00")) await nobodyCame(fc, hiring, k4);
    await book(k1);
    await book(k2, { slot: 2 });
    await tap(k3, "acceptInvite", await offerWeekly(fc, k3));
    await fc.p(1).do("editGroup", { changes: { venueName: "Quadra Pompeia" } });
    return [k1, k2, k3, k4];
  },
  moves: {
    saveKeeperProfile: ({ db, userId, dice }) =>
      db.get("keeperProfiles", userId) && dice.chance(20)
        ? keeperFields(dice.pick(["Um", "Dois"]), {
            slots: KEEPER_DEFAULTS.slots,
            priceCents: dice.pick([4030, 4591]),
            lateCancelPercent: dice.pick([0, 50, 100]),
          })
        : null,
    editKeeperProfile: ({ db, userId, dice }) =>
      db.get("keeperProfiles", userId) && dice.chance(20)
        ? { changes: { radiusKm: dice.pick([15, 30]) } }
        : null,
    favourKeeper: ({ place, dice }) => {
      const keeperId = dice.pick(keeperIds);
      if (!place || !keeperId || dice.chance(80)) return null;
      return { groupId: place.group.id, keeperId, favourite: dice.chance(60) };
    },
    inviteKeepers: ({ place, dice }) => {
      const chosen = keeperIds.filter(() => dice.chance(60));
      if (!place?.game || chosen.length === 0) return null;
      return {
        groupId: place.group.id,
        sessionId: place.game.id,
        slot: dice.pick(KEEPER_SLOTS),
        keepers: chosen.map((keeperId) => ({ keeperId, priceSeenCents: 5000 })),
      };
    },
    acceptInvite: offered("acceptInvite"),
    declineInvite: offered("declineInvite", 20),
    counterOffer: (turn) => {
      const input = offered("counterOffer", 50)(turn);
      return input && { ...input, cents: turn.dice.pick([4000, 6001]) };
    },
    acceptCounterOffer: offered("acceptCounterOffer"),
    offerWeeklyBooking: ({ place, dice }) => {
      const keeperId = dice.pick(keeperIds);
      if (!place?.game || !keeperId || dice.chance(70)) return null;
      const terms = { keeperId, priceCents: 4001, monthly: dice.chance(50) };
      return { groupId: place.group.id, sessionId: place.game.id, ...terms };
    },
    endWeeklyBooking: ({ db, dice }) => {
      const weekly = dice.pick(db.where("weeklyBookings", { active: true }));
      return weekly && dice.chance(10) ? { groupId: weekly.groupId, weeklyId: weekly.id } : null;
    },
    proposeWeeklyPrice: ({ db, dice }) => {
      const weekly = dice.pick(db.where("weeklyBookings", { active: true }));
      const cents = dice.pick([3500, 4501]);
      return weekly && dice.chance(20)
        ? { groupId: weekly.groupId, weeklyId: weekly.id, cents }
        : null;
    },
    answerWeeklyPrice: ({ db, dice }) => {
      const weekly = dice.pick(db.where("weeklyBookings", { active: true }));
      if (!weekly?.proposal) return null;
      const { groupId, id: weeklyId, proposal } = weekly;
      return { groupId, weeklyId, cents: proposal.cents, accept: dice.chance(70) };
    },
    settleKeeperMonth: (turn) => {
      const weekly = turn.dice.pick(turn.db.where("weeklyBookings", {}));
      const [month] = (weekly && weeklyDetail(turn, weekly.id)?.months) ?? [];
      return month && turn.dice.chance(50) ? turn.dice.pick(month.steps) : null;
    },
    addOutsideBooking: ({ db, userId, now, dice, newId }) => {
      if (!db.get("keeperProfiles", userId) || dice.chance(70)) return null;
      const date = localDate(now + dice.between(0, 8) * DAY, "America/Sao_Paulo");
      return { ...OWN_CLIENT, bookingId: newId(), date, weekly: dice.chance(50) };
    },
    markOutsideGame: (turn) => {
      const game = ownGame(turn);
      return game && { ...game, mark: turn.dice.pick(OUTSIDE_MARKS) };
    },
    editOutsideBooking: ({ db, dice, newId }) => {
      const booking = dice.pick(db.where("outsideBookings", {}));
      if (!booking || dice.chance(70)) return null;
      const changed = { date: booking.date, startTime: "18:00", weekly: dice.chance(50) };
      return { ...OWN_CLIENT, ...changed, bookingId: booking.id, week: 0, newId: newId() };
    },
    endOutsideBooking: ownGame,
    shareWhatsApp: (turn) => {
      const input = offered("shareWhatsApp", 30)(turn);
      return input && { ...input, phone: "+5511999990000" };
    },
    hideWhatsApp: offered("hideWhatsApp", 30),
    upholdNoShow: offered("upholdNoShow"),
    chaseKeeperPayment: offered("chaseKeeperPayment"),
    acceptChange: offered("acceptChange"),
    refuseChange: offered("refuseChange", 20),
    withdrawBooking: offered("withdrawBooking", 10),
    cancelInvite: offered("cancelInvite", 10),
    completeBooking: offered("completeBooking"),
    reportNoShow: offered("reportNoShow"),
    contestNoShow: offered("contestNoShow"),
    claimKeeperPayment: offered("claimKeeperPayment"),
    takeBackKeeperClaim: offered("takeBackKeeperClaim", 20),
    confirmKeeperPayment: offered("confirmKeeperPayment", 30),
    disputeKeeperPayment: offered("disputeKeeperPayment"),
    concedeDispute: offered("concedeDispute"),
    waiveKeeperPayment: offered("waiveKeeperPayment", 30),
    confirmKeeperRefund: offered("confirmKeeperRefund"),
    rateKeeper: (turn) => {
      const input = offered("rateKeeper")(turn);
      return input && { ...input, stars: turn.dice.between(1, 5), comment: "Pegou tudo" };
    },
    replyToRating: (turn) => {
      const input = offered("replyToRating")(turn);
      return input && { ...input, reply: "Valeu!" };
    },
    blockOtherSide: offered("blockOtherSide", 5),
    unblockOtherSide: offered("unblockOtherSide"),
  },
  check(db, now) {
    const invites = db.where("invites", {});
    for (const invite of invites) {
      const { sessionId, slot, ownerId } = invite;
      const rivals = db.where("invites", { sessionId, slot });
      const held = rivals.filter(holdsSlot).length;
      const open = rivals.filter(({ booking }) => booking === "sent").length;
      must(held <= 1, "one keeper a slot");
      must(held === 0 || open === 0, "a filled slot has no open invites");
      must(invite.acceptedAt !== null || invite.pix === null, "the key waits for acceptance");
      must(invite.paidCents <= highestPrice(invite), "never paid past the price");
      if (
        invite.booking === "accepted" &&
        !invite.change &&
        now < invite.startsAt &&
        !invite.checkedIn
      ) {
        const { keeperId } = invite;
        const others = db
          .where("invites", { keeperId, booking: "accepted" })
          .filter(
            (each) => each !== invite && !each.change && !each.checkedIn && now < each.startsAt,
          );
        must(!others.some((each) => clash(each, invite, 0)), "a keeper is in one place at a time");
        const own = db.where("outsideBookings", { keeperId });
        must(
          !own.some((each) => standsInTheWay(each, invite, 0)),
          "their own clients' hours are kept",
        );
      }
      const owed = db.where("invites", { ownerId }).map(countsForOwner);
      for (const [name, figure] of Object.entries(ownerRecordOf(db, ownerId))) {
        const counted = total(owed.map((each) => each[name as keyof typeof each]));
        must(figure === counted, "an owner's record adds up");
      }
    }
    for (const keeper of db.where("keeperProfiles", {})) {
      const counts = db.where("invites", { keeperId: keeper.id }).map(countsForKeeper);
      for (const name of [
        "ratingSum",
        "gamesPlayed",
        "lateWithdrawals",
        "noShows",
        "contestedNoShows",
      ] as const) {
        must(keeper[name] === total(counts.map((each) => each[name])), "a keeper's record adds up");
      }
    }
  },
};
