import { DAY } from "../engine/time";
import { answerErrand } from "../links/answering";
import { listSecretOf } from "../lists/list-link";
import { asSeen } from "../money/seen";
import type { Backend } from "./backend";
import { callFor } from "./calling";
import { offerWeekly, OWN_CLIENT, withKeepers } from "./hiring";
import type { Hiring } from "./hiring";
import type { Person } from "./person";
import { foundQuinta, when } from "./quinta";
import type { Quinta } from "./quinta";

/**
 * A small made-up group with rows in every table. It played on 31/12/2026 with K1 in goal, and it
 * is now ten minutes before its game of 07/01/2027, for which K2 is booked and teams are drawn.
 */
export async function sampleGroup(backend: Backend) {
  const fc = await foundQuinta(backend, {
    players: 8,
    founded: when("28/12/2026 09:00"),
    group: { playersPerTeam: 3, guestsAllowed: true },
  });
  const { k1, k2, k3, keeper, book, invite, tap } = await withKeepers(fc, {
    otherCities: [{ city: "Osasco", state: "SP" }],
  });
  const [owner, lastGameId] = [fc.p(1), fc.weekly(0)];
  await owner.do("setBilling", { membershipId: fc.p(3).id, billing: "daily" });
  const vava = { id: backend.newId(), name: "Vavá", keeper: false };
  await owner.do("addNameOnlyMembers", { people: [vava] });
  await fc.p(8).do("takeOverName", { membershipId: vava.id });
  await owner.do("grantPro", { until: backend.clock.now() + 90 * DAY });

  const paidInviteId = await book(k1, { sessionId: lastGameId });
  await fc.at("31/12/2026 20:00");
  await playOneMatch(fc, lastGameId);
  await fc.at("01/01 12:00");
  await tap(owner, "claimKeeperPayment", paidInviteId);
  await tap(k1, "confirmKeeperPayment", paidInviteId);
  await tap(owner, "rateKeeper", paidInviteId, { stars: 5, comment: "Fechou o gol." });
  await keepBooks(fc);

  await fc.at("05/01 09:00");
  await fc.confirm(...fc.range(1, 7));
  await tap(k3, "blockOtherSide", await invite(k3));
  const bookedInviteId = await book(k2);
  await converse(fc, fc.groupId, "Quem leva os coletes?");
  await converse(fc, bookedInviteId, "Chega às 19h45?");
  await tidyUp(fc);
  await answerByLink(fc);

  await fc.at("07/01 19:50");
  await owner.do("cancelGame", { sessionId: fc.weekly(4), reason: "Quadra em reforma" });
  const openInviteId = await invite(k2, { sessionId: fc.weekly(2) });
  await (await callFor(fc, { sessionId: fc.weekly(5) })).offer(k1, 7000);
  const weeklyId = await bookEveryWeek(fc, await keeper("K4"), tap);
  const teams = await drawTwoTeams(fc, fc.sessionId);
  return { ...fc, lastGameId, teams, k1, k2, paidInviteId, bookedInviteId, openInviteId, weeklyId };
}

/** K4 plays from the last game that is made yet, and has a client of their own on Mondays. */
async function bookEveryWeek(fc: Quinta, k4: Person, tap: Hiring["tap"]) {
  const weeklyId = await offerWeekly(fc, k4, { sessionId: fc.weekly(8) });
  await tap(k4, "acceptInvite", weeklyId);
  await k4.do("addOutsideBooking", {
    ...OWN_CLIENT,
    bookingId: fc.backend.newId(),
    date: "2027-01-11",
  });
  return weeklyId;
}

async function drawTwoTeams({ p, range }: Quinta, sessionId: string) {
  const teams = [range(1, 3), range(4, 6)].map((team) => team.map(({ id }) => id));
  for (const membershipId of teams.flat()) {
    await p(1).do("checkIn", { sessionId, membershipId, checkedIn: true });
  }
  await p(1).do("confirmDraw", { sessionId, teams });
  const [home, away] = teams.map((playerIds, shirt) => ({ shirt, playerIds }));
  return { home, away };
}

async function playOneMatch(fc: Quinta, sessionId: string): Promise<void> {
  const [owner, goalId, match] = [fc.p(1), fc.backend.newId(), { sessionId, number: 1, shirt: 0 }];
  const teams = await drawTwoTeams(fc, sessionId);
  await owner.do("startMatch", { ...match, ...teams, regulationMin: 10 });
  await fc.at("31/12/2026 20:10");
  const goal = { eventId: goalId, membershipId: fc.p(3).id, own: false, clockSec: 95 };
  await owner.do("recordGoal", { ...match, ...goal });
  await owner.do("recordAssist", { ...match, eventId: fc.backend.newId(), goalId });
  await owner.do("endMatch", { ...match, queue: [0, 1] });
  await owner.do("endNight", { sessionId });
}

async function keepBooks({ p, backend }: Quinta): Promise<void> {
  const { rows } = await p(1).phone();
  const owedBy = (n: number) => rows.where("charges", { membershipId: p(n).id, owed: true });
  for (const n of [1, 2]) await p(n).do("markPaid", { charges: owedBy(4).map(asSeen) });
  const cardId = backend.newId();
  await p(3).do("postPixCard", { cardId, chargeIds: owedBy(3).map(({ id }) => id) });
  await p(3).do("claimPixCard", { cardId, charges: owedBy(3).map(asSeen) });
  const rent = { description: "Aluguel da quadra", amountCents: 18_000, date: "2027-01-01" };
  await p(1).do("addExpense", { expenseId: backend.newId(), ...rent, monthly: true });
  const raffle = { description: "Rifa", amountCents: 5000, date: "2027-01-01" };
  await p(1).do("addIncome", { incomeId: backend.newId(), ...raffle });
  await p(1).do("editBooks", { changes: { openingCents: 64_000, open: true } });
}

async function converse({ p, backend }: Quinta, channelId: string, text: string): Promise<void> {
  await p(2).do("sendMessage", { id: backend.newId(), channelId, text });
  await p(1).do("readChat", { channelId, upTo: 1 });
}

async function tidyUp({ p, backend }: Quinta): Promise<void> {
  const careca = { kind: "known", id: p(7).id, answer: "going", alias: "Careca" };
  await p(1).do("applyPastedList", { people: [careca] });
  await p(5).do("addGuest", { guestId: backend.newId(), name: "Primo do Zé" });
  await p(1).do("setRating", { membershipId: p(6).id, rating: 4 });
  await p(1).do("setCalendarKey", { key: backend.newId() });
  const [kept, dropped] = [backend.newId(), backend.newId()];
  await p(8).do("markAway", { absenceId: kept, firstDate: "2027-01-10", lastDate: "2027-01-20" });
  await p(8).do("markAway", {
    absenceId: dropped,
    firstDate: "2027-02-01",
    lastDate: "2027-02-02",
  });
  await p(8).do("cancelAway", { absenceId: dropped });
}

async function answerByLink({ p, backend, groupId, sessionId }: Quinta): Promise<void> {
  const { service } = backend;
  const as = { id: backend.newId(), typed: "Tadeu" };
  const errand = await service.look((db, now) => {
    const group = db.get("groups", groupId);
    const secret = (group && listSecretOf(db, group, sessionId)) ?? "";
    const caller = { by: "list", secret, userId: null, browser: "a made-up browser" } as const;
    return answerErrand(db, now, caller, { going: false, revision: 0, sawPromotion: false, as });
  });
  if (errand) await service.attempt(errand);
  await p(1).do("makeAnswerLink", { key: backend.newId(), membershipId: as.id });
}
