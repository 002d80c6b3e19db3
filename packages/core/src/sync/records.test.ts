import { describe, expect, it } from "vitest";
import { DAY, HOUR } from "../engine/time";
import { groupIdOf } from "../people/rows";
import { leftBehindId } from "../schedule/game-record";
import { weeklyGameId } from "../schedule/series";
import { QUINTA_FC, withKeepers } from "../testing";
import { atTheCourt, takeCash } from "../testing/court";
import { quintaWithLists } from "../testing/lists";
import { when } from "../testing/quinta";

const SKEWS = [0, 3 * DAY, -3 * DAY];

/** P01 and P02 run the group, and P13–P15 pay by the game. Ten of them play tonight. */
async function tonight(group = {}) {
  const fc = await quintaWithLists({ players: 15, group });
  const { db, groupId } = fc;
  await fc.fullList();
  await fc.at("13/05 15:00");
  const ten = fc.range(6, 15).map(({ id }) => id);
  return {
    ...fc,
    ten,
    async court(n, sessionId = fc.sessionId, skew = 0) {
      const phone = await fc.p(n).phone();
      phone.skew = skew;
      return atTheCourt(fc.backend, phone, { groupId, sessionId });
    },
    /** Checks ten in, takes P13's cash, and plays so many matches. */
    play(court, matches) {
      court.checkIn(ten);
      takeCash(court, fc.p(13).id);
      court.draw(ten);
      for (let count = 0; count < matches; count++) court.playMatch(ten[0]);
    },
    async sync(...courts) {
      for (const { phone } of courts) expect((await phone.sync()).outbox).toEqual([]);
      await fc.backend.service.sweep();
    },
    /** All that a night leaves behind. */
    night(sessionId = fc.sessionId) {
      const { date, cancelledAt } = db.get("sessions", sessionId);
      const charges = db.where("charges", { sessionId }).filter(({ state }) => state !== "void");
      return {
        date,
        stands: cancelledAt === null,
        present: fc.present(sessionId).length,
        matches: db.where("matches", { sessionId, state: "ended" }).length,
        goals: db.where("matchEvents", { sessionId, deleted: false }).length,
        charges: charges.map(({ state }) => state).sort(),
        cash: db.where("payments", {}).reduce((sum, { cents }) => sum + cents, 0),
      };
    },
    adminsTold: (kind) =>
      db
        .where("notices", { kind })
        .map(({ userId }) => db.get("users", userId).name)
        .sort(),
  };
}

const PLAYED = {
  date: "2027-05-13",
  stands: true,
  present: 10,
  matches: 3,
  goals: 3,
  charges: ["open", "open", "paid"],
  cash: 1250,
};
const RAINED_OFF = { ...PLAYED, stands: false, matches: 0, goals: 0, charges: [] };
const ARRIVALS = ["13/05 22:00", "14/05 12:00", "10/06 09:00"];
const WHENEVER = ARRIVALS.flatMap((arrival) => SKEWS.map((skew) => [arrival, skew]));

describe("a night played with no signal", () => {
  it.each(["13/05 18:00", "20/05 09:00"])(
    "keeps the game added for it, synced on %s",
    async (arrival) => {
      const fc = await tonight();
      const id = fc.backend.newId();
      const court = await fc.court(1, id);
      await fc.at("13/05 15:30");
      court.tap("addGame", { id, date: "2027-05-13", startTime: "16:00" });
      await fc.at("13/05 16:00");
      fc.play(court, 3);
      await fc.at(arrival);
      await fc.sync(court);
      expect(fc.night(id)).toEqual(PLAYED);
      expect(fc.adminsTold("game_added")).toEqual([]);
    },
  );

  it.each([
    [3, PLAYED],
    [0, RAINED_OFF],
  ])("keeps an added game whose time was taken meanwhile: %i matches", async (matches, night) => {
    const fc = await tonight();
    const extra = { date: "2027-05-13", startTime: "16:00" };
    const id = fc.backend.newId();
    const court = await fc.court(1, id);
    court.tap("addGame", { id, ...extra });
    fc.play(court, matches);
    await fc.p(2).do("addGame", { id: fc.backend.newId(), ...extra });
    await fc.at("13/05 18:00");
    await fc.sync(court);
    expect(fc.night(id)).toEqual(night);
    expect(fc.adminsTold("extra_game_overlaps")).toEqual(["P01", "P02"]);
  });

  it("is the first game of the group that was made for it", async () => {
    const fc = await tonight();
    const founder = await fc.stranger("Founder");
    const phone = await founder.phone();
    const key = fc.backend.newId();
    const groupId = groupIdOf(founder.userId, key);
    const sessionId = weeklyGameId(groupId, 0);
    const court = atTheCourt(fc.backend, phone, { groupId, sessionId });
    await fc.at("13/05 19:30");
    court.tap("createGroup", { ...QUINTA_FC, playersPerTeam: 3, key });
    const people = [..."ABCDEF"].map((name) => ({ id: fc.backend.newId(), name, keeper: false }));
    const ids = people.map(({ id }) => id);
    court.tap("addNameOnlyMembers", { people });
    court.checkIn(ids);
    court.draw(ids);
    court.playMatch(ids[0]);
    court.tap("endNight");
    await fc.at("13/05 22:00");
    await fc.sync({ phone });
    expect(fc.night(sessionId)).toMatchObject({ date: "2027-05-13", present: 6, matches: 1 });
    expect(fc.db.get("sessions", weeklyGameId(groupId, 1))).toMatchObject({
      date: "2027-05-20",
      finishedAt: null,
    });
  });

  it.each(WHENEVER)(
    "stands though it was cancelled: synced on %s, clock off by %i",
    async (arrival, skew) => {
      const fc = await tonight();
      const court = await fc.court(1, fc.sessionId, skew);
      await fc.at("13/05 19:00");
      await fc.p(2).do("cancelGame", { reason: "Chuva" });
      await fc.at("13/05 20:00");
      fc.play(court, 3);
      await fc.at(arrival);
      await fc.sync(court);
      expect(fc.night()).toEqual(PLAYED);
      expect(fc.adminsTold("night_stands")).toEqual(["P01", "P02"]);
    },
  );

  it("stands though the group was archived", async () => {
    const fc = await tonight();
    const court = await fc.court(2);
    await fc.p(1).do("archiveGroup", { archived: true });
    await fc.at("13/05 20:00");
    fc.play(court, 3);
    await fc.sync(court);
    expect(fc.night()).toEqual(PLAYED);
  });

  it("with no match, keeps its check-ins and cash as any cancelled game does", async () => {
    const fc = await tonight();
    const court = await fc.court(1);
    await fc.p(2).do("cancelGame");
    await fc.at("13/05 20:00");
    fc.play(court, 0);
    await fc.sync(court);
    expect(fc.night()).toEqual(RAINED_OFF);
    expect(court.phone.tap("checkIn", { checkedIn: true })).toEqual({ code: "game_cancelled" });
    await fc.p(2).do("restoreGame");
    expect(fc.night()).toEqual({ ...PLAYED, matches: 0, goals: 0 });
  });

  it.each(WHENEVER)(
    "keeps its date though it was postponed: synced on %s, clock off by %i",
    async (arrival, skew) => {
      const fc = await tonight();
      const court = await fc.court(1, fc.sessionId, skew);
      await fc.at("13/05 19:00");
      await fc.p(2).do("changeGame", { changes: { date: "2027-05-15" } });
      await fc.at("13/05 20:00");
      fc.play(court, 3);
      await fc.at(arrival);
      await fc.sync(court);
      expect(fc.night(leftBehindId(fc.sessionId, "2027-05-13"))).toEqual(PLAYED);
      expect(fc.night()).toMatchObject({ date: "2027-05-15", present: 0, matches: 0, charges: [] });
      expect(fc.names("confirmed")).toHaveLength(15);
      expect(fc.adminsTold("night_stands_on_its_date")).toEqual(["P01", "P02"]);
    },
  );

  it("gets back the check-ins and teams that the postponement undid", async () => {
    const fc = await tonight();
    const court = await fc.court(1);
    await fc.at("13/05 19:45");
    fc.play(court, 0);
    await fc.sync(court);
    await fc.at("13/05 19:55");
    await fc.p(2).do("changeGame", { changes: { date: "2027-05-15" } });
    for (let count = 0; count < 3; count++) court.playMatch(fc.ten[0]);
    await fc.sync(court);
    const sessionId = leftBehindId(fc.sessionId, "2027-05-13");
    expect(fc.night(sessionId)).toEqual(PLAYED);
    expect(
      fc.db
        .where("teams", { sessionId })
        .flatMap((team) => team.playerIds)
        .sort(),
    ).toEqual(fc.ten.toSorted());
    expect(fc.attendance(fc.p(13).id, sessionId).arrivedAt).toBe(when("13/05 19:45"));
  });

  it("does not mix with the night of the new date, played before it arrived", async () => {
    const fc = await tonight();
    const late = await fc.court(1);
    await fc.p(2).do("changeGame", { changes: { date: "2027-05-15" } });
    await fc.at("13/05 20:00");
    fc.play(late, 3);
    await fc.at("15/05 20:00");
    const saturday = await fc.court(2);
    fc.play(saturday, 1);
    await fc.sync(saturday, late);
    expect(fc.night(leftBehindId(fc.sessionId, "2027-05-13"))).toEqual({ ...PLAYED, cash: 2500 });
    expect(fc.night()).toEqual({ ...PLAYED, date: "2027-05-15", matches: 1, goals: 1, cash: 2500 });
  });

  it("goes on if the signal returns with the news in the middle of its first match", async () => {
    const fc = await tonight();
    const court = await fc.court(1);
    await fc.p(2).do("cancelGame");
    await fc.at("13/05 20:00");
    fc.play(court, 0);
    court.kickOff();
    await fc.sync(court);
    court.goal(fc.ten[0]);
    court.end();
    await fc.sync(court);
    expect(fc.night()).toEqual({ ...PLAYED, matches: 1, goals: 1 });
  });

  it("is refused to an admin who has lost the right, and stays on their phone", async () => {
    const fc = await tonight();
    const court = await fc.court(2);
    court.checkIn(fc.ten);
    await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
    await court.phone.sync();
    expect(court.phone.failed.map(({ refusal }) => refusal.code)).toEqual(
      fc.ten.map(() => "not_allowed"),
    );
  });
});

describe("one person added on two phones", () => {
  const zeca = (id) => ({ id, name: "Zeca", keeper: false, unlessAdded: true });
  const WAYS = {
    typed: (id) => ["addNameOnlyMembers", { people: [zeca(id)] }],
    pasted: (id) => [
      "applyPastedList",
      { people: [{ ...zeca(id), kind: "nameOnly", answer: "going" }] },
    ],
    "pasted as a guest": (id) => ["applyPastedList", { people: [{ ...zeca(id), kind: "guest" }] }],
    "as a walk-in": (guestId) => ["addGuest", { guestId, name: "zéca", checkedIn: true }],
  };

  it.each(Object.keys(WAYS))("is one, with all of his night, when %s", async (way) => {
    const fc = await tonight();
    const [first, second] = [await fc.court(1), await fc.court(2)];
    const [id, twinId] = [fc.backend.newId(), fc.backend.newId()];
    await fc.at("13/05 20:00");
    first.tap(...WAYS[way](id));
    second.tap(...WAYS[way](twinId));
    const players = [twinId, ...fc.range(1, 9).map((person) => person.id)];
    second.checkIn(players);
    takeCash(second, twinId);
    second.draw(players);
    second.playMatch(twinId);
    await fc.sync(first, second);

    expect(fc.db.get("memberships", twinId).linkedTo).toBe(id);
    expect(fc.night()).toEqual({ ...PLAYED, matches: 1, goals: 1, charges: ["paid"] });
    expect(fc.db.where("matchEvents", {})).toMatchObject([{ playerId: id }]);
  });

  it("is two if the admin saw the first, or they have different hosts", async () => {
    const fc = await tonight();
    const [first, second] = [await fc.court(1), await fc.court(2)];
    const walkIn = (court, name, hostId = null) =>
      court.tap("addGuest", { guestId: fc.backend.newId(), name, hostId, checkedIn: true });
    walkIn(first, "Zeca");
    walkIn(first, "Zeca");
    walkIn(first, "Ivo", fc.p(3).id);
    walkIn(second, "Ivo", fc.p(4).id);
    await fc.sync(first, second);
    expect(fc.present()).toEqual(["Ivo", "Ivo", "Zeca", "Zeca"]);
  });
});

describe("an undo takes back only its author's own act", () => {
  const UNDOS = {
    "Marcar todos": (court, id, checkedIn) =>
      court.tap("checkInMany", { membershipIds: [id], checkedIn }),
    "a second tap": (court, id, checkedIn) => court.tap("checkIn", { membershipId: id, checkedIn }),
  };
  const cases = Object.keys(UNDOS).flatMap((undo) => [0, 1].map((first) => [undo, first]));

  it.each(cases)("%s, with phone %i first to sync", async (undo, first) => {
    const fc = await tonight();
    const courts = [await fc.court(1), await fc.court(2)];
    const [henrique, other] = [fc.p(13).id, fc.p(14).id];
    await fc.at("13/05 19:50");
    courts[1].checkIn([henrique]);
    takeCash(courts[1], henrique);
    await fc.at("13/05 19:55");
    for (const id of [henrique, other]) {
      for (const checkedIn of [true, false]) UNDOS[undo](courts[0], id, checkedIn);
    }
    await fc.sync(courts[first], courts[1 - first]);
    expect(fc.night()).toMatchObject({ present: 1, charges: ["paid"], cash: 1250 });
    expect(fc.attendance(henrique).arrivedAt).toBe(when("13/05 19:50"));
  });

  it("gives back the arrival time when a check-out is undone", async () => {
    const fc = await tonight();
    const court = await fc.court(1);
    await fc.at("13/05 19:40");
    court.checkIn([fc.p(13).id]);
    await fc.at("13/05 20:10");
    for (const checkedIn of [false, true])
      court.tap("checkIn", { membershipId: fc.p(13).id, checkedIn });
    await fc.sync(court);
    expect(fc.attendance(fc.p(13).id).arrivedAt).toBe(when("13/05 19:40"));
  });
});

describe("an older act never overrides a newer one", () => {
  const DECLINES = {
    answer: (id) => ({ membershipId: id, going: false }),
    applyPastedList: (id) => ({ people: [{ kind: "known", id, answer: "declined" }] }),
    markAway: (id, absenceId) => ({
      membershipId: id,
      absenceId,
      firstDate: "2027-05-13",
      lastDate: "2027-05-13",
    }),
  };

  it.each(Object.keys(DECLINES))(
    "an admin's %s at 09:00, and the player's yes at 12:00",
    async (command) => {
      const fc = await quintaWithLists({ players: 3 });
      await fc.at("12/05 09:00");
      const phone = await fc.p(1).phone();
      expect(phone.tap(command, DECLINES[command](fc.p(3).id, fc.backend.newId()))).toBeNull();
      await fc.at("12/05 12:00");
      await fc.confirm(fc.p(3));
      expect((await phone.sync()).outbox).toEqual([]);
      expect(fc.names("confirmed")).toEqual(["P03"]);
    },
  );

  const game = ({ db, sessionId }) => db.get("sessions", sessionId);
  const edit = (changes) => ({ changes });
  it.each([
    [
      "editProfile",
      edit({ nickname: "Old" }),
      edit({ nickname: "New" }),
      (fc) => fc.db.get("users", fc.p(1).userId).nickname,
      "New",
    ],
    [
      "editGroup",
      edit({ name: "Old" }),
      edit({ name: "New" }),
      (fc) => fc.db.get("groups", fc.groupId).name,
      "New",
    ],
    [
      "editGroup",
      edit({ startTime: "19:00" }),
      edit({ startTime: "21:00" }),
      (fc) => game(fc).startTime,
      "21:00",
    ],
    [
      "changeGame",
      edit({ venueName: "Old", lat: 1, lng: 1 }),
      edit({ venueName: "New" }),
      (fc) => [game(fc).venueName, game(fc).lat],
      ["New", null],
    ],
    ["changeFollowing", edit({ capacity: 8 }), edit({ capacity: 9 }), (fc) => game(fc).capacity, 9],
    [
      "setRating",
      { rating: 2 },
      { rating: 5 },
      (fc) => fc.db.get("memberships", fc.p(1).id).rating,
      5,
    ],
  ])("%s", async (command, older, newer, read, expected) => {
    const fc = await quintaWithLists({ players: 2 });
    await fc.at("12/05 09:00");
    const phone = await fc.p(1).phone();
    expect(phone.tap(command, older)).toBeNull();
    await fc.at("12/05 12:00");
    await fc.p(1).do(command, newer);
    expect((await phone.sync()).outbox).toEqual([]);
    expect(read(fc)).toEqual(expected);
  });

  it("a cancellation that was made and undone elsewhere since", async () => {
    const fc = await tonight();
    const court = await fc.court(1);
    court.tap("cancelGame");
    await fc.at("13/05 16:00");
    for (const command of ["cancelGame", "restoreGame"]) await fc.p(2).do(command);
    await fc.sync(court);
    expect(fc.night().stands).toBe(true);
  });

  it("a removal that was made and lifted elsewhere since", async () => {
    const fc = await tonight();
    const [court, who] = [await fc.court(2), { membershipId: fc.p(5).id }];
    court.tap("removeMember", who);
    await fc.at("13/05 16:00");
    for (const command of ["removeMember", "allowBack"]) await fc.p(1).do(command, who);
    await fc.p(5).do("joinGroup", { code: fc.inviteCode });
    await fc.sync(court);
    expect(fc.db.get("memberships", fc.p(5).id).active).toBe(true);
  });

  it("a calendar address that was revoked since", async () => {
    const fc = await quintaWithLists({ players: 1 });
    const offline = await fc.p(1).phone();
    offline.tap("setCalendarKey", { key: fc.backend.newId() });
    await fc.at("03/05 10:00");
    await fc.p(1).do("setCalendarKey", { key: null });
    await offline.sync();
    expect(fc.db.get("noticeSettings", offline.userId).calendarKey).toBeNull();
  });

  it("a nickname on one device, and the language on another", async () => {
    const fc = await quintaWithLists({ players: 1 });
    const offline = await fc.p(1).phone();
    await fc.p(1).do("editProfile", edit({ nickname: "Tiquinho" }));
    await fc.at("03/05 10:00");
    offline.tap("editProfile", edit({ language: "en" }));
    await offline.sync();
    expect(fc.db.get("users", offline.userId)).toMatchObject({
      nickname: "Tiquinho",
      language: "en",
    });
  });

  it("a keeper's price on one device, and a pause on another", async () => {
    const fc = await quintaWithLists({ players: 1 });
    const { k1 } = await withKeepers(fc);
    const offline = await k1.phone();
    await k1.do("editKeeperProfile", edit({ priceCents: 7000 }));
    offline.tap("editKeeperProfile", edit({ paused: true }));
    await offline.sync();
    expect(fc.db.get("keeperProfiles", k1.userId)).toMatchObject({
      priceCents: 7000,
      paused: true,
    });
  });

  it("but a phone with a slow clock still changes what it has seen", async () => {
    const fc = await tonight();
    await fc.at("13/05 19:50");
    await fc.p(2).do("checkIn", { membershipId: fc.p(13).id, checkedIn: true });
    await fc.p(2).do("setRating", { membershipId: fc.p(13).id, rating: 5 });
    await fc.at("13/05 19:55");
    const court = await fc.court(1, fc.sessionId, -400 * DAY);
    court.tap("checkIn", { membershipId: fc.p(13).id, checkedIn: false });
    court.tap("setRating", { membershipId: fc.p(13).id, rating: 2 });
    await fc.sync(court);
    expect([fc.present(), fc.db.get("memberships", fc.p(13).id).rating]).toEqual([[], 2]);
  });
});

describe('"Cheguei" with no signal', () => {
  it.each(ARRIVALS)(
    "checks in and charges after the night was ended, synced on %s",
    async (arrival) => {
      const fc = await tonight({ selfCheckIn: true });
      const player = await fc.court(13);
      await fc.at("13/05 19:50");
      player.checkIn([fc.p(13).id]);
      await fc.at("13/05 21:30");
      await fc.p(1).do("endNight");
      await fc.at(arrival);
      await fc.sync(player);
      expect([fc.present(), fc.owed()]).toEqual([["P13"], ["P13 1250"]]);
    },
  );

  it("goes by the start that the player saw", async () => {
    const fc = await tonight({ selfCheckIn: true });
    const player = await fc.court(13);
    await fc.p(1).do("changeGame", { changes: { startTime: "22:00" } });
    await fc.at("13/05 19:50");
    player.checkIn([fc.p(13).id]);
    await fc.sync(player);
    expect(fc.present()).toEqual(["P13"]);
  });
});

it("keeps the link of a group that was refused for the plan, and retried with Pro", async () => {
  const fc = await tonight();
  const [phone, other] = [await fc.p(3).phone(), await fc.p(3).phone()];
  const key = fc.backend.newId();
  phone.tap("createGroup", { ...QUINTA_FC, key });
  const groupId = groupIdOf(phone.userId, key);
  const code = phone.rows.get("groups", groupId).inviteCode;
  other.tap("createGroup", { ...QUINTA_FC, key: fc.backend.newId() });
  await other.sync();
  const [refused] = (await phone.sync()).failed;
  expect(refused.refusal.code).toBe("pro_required");

  await fc.p(3).do("grantPro", { until: fc.backend.clock.now() + 30 * DAY });
  phone.retry(refused.id, fc.backend.newId());
  await fc.sync({ phone });
  await fc.p(4).do("joinGroup", { code });
  expect(fc.db.where("memberships", { groupId })).toHaveLength(2);
});

it("sends 200 chat messages that were written over a month", async () => {
  const fc = await quintaWithLists({ players: 1 });
  const phone = await fc.p(1).phone();
  for (let count = 1; count <= 200; count++) {
    fc.backend.clock.set(fc.backend.clock.now() + 3.6 * HOUR);
    phone.tap("sendMessage", { id: fc.backend.newId(), channelId: fc.groupId, text: `${count}` });
  }
  expect((await phone.sync()).outbox).toEqual([]);
  expect(fc.db.where("messages", {})).toHaveLength(200);
});
