import { describe, expect, test } from "vitest";
import { sharedListView } from "../lists/share";
import { toDoView } from "../overview/to-do";
import { momentOf, weekTimeOf } from "../schedule/moments";
import { QUINTA_FC, when } from "../testing";
import { quintaWithLists } from "../testing/lists";
import { checkInDoubtsView } from "./check-in-views";
import { listView, ownAnswerView } from "./list-views";
import { foreseenReminders } from "./reminders";

const MONDAY_9 = momentOf({ weekday: 1, time: "09:00" }, QUINTA_FC);
const WEDNESDAY_12 = momentOf({ weekday: 3, time: "12:00" }, QUINTA_FC);
const keepers = (n) => (n >= 26 ? { position: "GK" } : {});

/** P01 to P12 are monthly, and P26 to P28 play in goal. */
const withRules = (group) =>
  quintaWithLists({
    profile: keepers,
    group: { opensOn: MONDAY_9, deadlineOn: WEDNESDAY_12, capacity: 14, ...group },
  });

describe("when the list opens and closes", () => {
  test.each([
    [{ weekday: 1, time: "09:00" }, "10/05 09:00"],
    [{ weekday: 4, time: "08:00" }, "13/05 08:00"],
    [{ weekday: 4, time: "22:00" }, "06/05 22:00"],
    [{ weekday: 5, time: "00:00" }, "07/05 00:00"],
  ])("%o is %s", async (moment, instant) => {
    const opensOn = momentOf(moment, QUINTA_FC);
    const fc = await quintaWithLists({ players: 1, group: { opensOn } });
    expect(fc.db.get("sessions", fc.sessionId).opensAt).toBe(when(instant));
    expect(weekTimeOf(opensOn, 4)).toEqual(moment);
  });

  test("the moments stay when the hour changes, and follow a new day", async () => {
    const fc = await withRules();
    const game = () => fc.db.get("sessions", fc.sessionId);
    await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
    expect(game()).toMatchObject({ opensAt: when("10/05 09:00"), deadlineAt: when("12/05 12:00") });
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-14" } });
    expect(game()).toMatchObject({ opensAt: when("11/05 09:00"), deadlineAt: when("13/05 12:00") });
  });

  test("the silent are reminded before the deadline, and dropping out after it is late", async () => {
    const fc = await withRules();
    await fc.at("10/05 08:59");
    expect(await fc.p(3).try("answer", { going: true })).toBe("list_not_open");
    await fc.at("10/05 09:00");
    await fc.confirm(fc.p(3), fc.p(4));
    await fc.at("12/05 09:00");
    expect(fc.told("reminder_still_silent")).toHaveLength(26);
    await fc.p(3).do("answer", { going: false });
    await fc.at("12/05 12:01");
    await fc.p(4).do("answer", { going: false });
    expect([3, 4].map((n) => fc.attendance(fc.p(n).id).droppedLate)).toEqual([false, true]);
  });
});

describe("monthly members are in unless they say no", () => {
  const fixed = (group) => withRules({ placeRule: "monthlyIn", ...group });

  test("they keep their turn if the server was down from the opening until past the deadline", async () => {
    const fc = await fixed({ capacity: 12 });
    fc.backend.clock.set(when("12/05 13:00"));
    await fc.confirm(fc.p(13));
    expect(fc.names("confirmed").sort()).toEqual(fc.span(1, 12));
    expect(fc.names("waitlist")).toEqual(["P13"]);

    await fc.at("12/05 14:00");
    await fc.p(1).do("setBilling", { membershipId: fc.p(14).id, billing: "monthly" });
    expect(fc.names("waitlist")).toEqual(["P13", "P14"]);
  });

  test("they are on the list as it opens, but for an early no and away dates", async () => {
    const fc = await fixed();
    await fc.at("08/05 10:00");
    await fc.p(3).do("answer", { going: false });
    const away = { firstDate: "2027-05-12", lastDate: "2027-05-14" };
    await fc.p(4).do("markAway", { absenceId: fc.backend.newId(), ...away });
    const reminders = foreseenReminders(fc.sight(await fc.p(5).phone()));
    expect(reminders[0]).toMatchObject({ kind: "reminder_fixed_place", at: when("10/05 09:00") });
    expect(fc.names("confirmed")).toEqual([]);

    await fc.at("10/05 09:00");
    const regulars = ["P01", "P02", ...fc.span(5, 12)];
    expect(fc.names("confirmed").sort()).toEqual(regulars);
    expect(fc.told("reminder_fixed_place")).toEqual(regulars);
    expect(fc.told("reminder_list_open")).toEqual(fc.span(13, 28));
    expect(fc.told("promoted")).toEqual([]);
  });

  test("a game that moves into their away dates takes them off it", async () => {
    const fc = await fixed({ capacity: 12 });
    await fc.at("10/05 09:00");
    const away = { firstDate: "2027-05-14", lastDate: "2027-05-16" };
    for (const n of [4, 5]) {
      await fc.p(n).do("markAway", { absenceId: fc.backend.newId(), ...away });
    }
    await fc.confirm(fc.p(5), fc.p(13));
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-14" } });
    expect([fc.names("declined"), fc.told("promoted")]).toEqual([["P04"], ["P13"]]);
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-13" } });
    expect(fc.names("waitlist")).toEqual(["P04"]);
  });

  test("a game that is moved so near that it opens puts in nobody who is away", async () => {
    const fc = await fixed();
    await fc.at("08/05 10:00");
    const away = { firstDate: "2027-05-10", lastDate: "2027-05-11" };
    for (const n of [4, 5]) {
      await fc.p(n).do("markAway", { absenceId: fc.backend.newId(), ...away });
    }
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-10" } });
    expect(fc.names("declined").sort()).toEqual(["P04", "P05"]);
    expect(fc.db.where("logLines", { sessionId: fc.sessionId, act: "seated" })).toHaveLength(10);
  });

  test("a daily player who beats the sweep still takes only what is left", async () => {
    const fc = await fixed({ capacity: 12 });
    fc.backend.clock.set(when("10/05 09:00"));
    await fc.confirm(fc.p(13));
    expect(fc.names("waitlist")).toEqual(["P13"]);
  });

  test("one who changes their mind waits ahead of the daily players, until the deadline", async () => {
    const fc = await fixed();
    await fc.at("10/05 09:00");
    for (const n of [3, 4]) await fc.p(n).do("answer", { going: false });
    await fc.confirm(...fc.range(13, 18), fc.p(3));
    expect(fc.names("waitlist")).toEqual(["P03", "P17", "P18"]);
    await fc.at("12/05 12:00");
    await fc.confirm(fc.p(4));
    expect(fc.names("waitlist")).toEqual(["P03", "P17", "P18", "P04"]);
  });

  test("only admins and the person see who has not answered for themselves", async () => {
    const fc = await fixed();
    await fc.at("10/05 09:00");
    await fc.confirm(fc.p(5));
    const defaulted = async (n) =>
      listView(fc.sight(await fc.p(n).phone()), fc.groupId, fc.sessionId)
        .confirmed.filter(({ byDefault }) => byDefault)
        .map(({ person }) => person.name);
    expect(await defaulted(2)).toHaveLength(11);
    expect(await defaulted(6)).toEqual(["P06"]);
    expect(await defaulted(5)).toEqual([]);
  });

  test("the list follows who is a regular, and the rule being turned off", async () => {
    const fc = await fixed();
    await fc.at("10/05 10:00");
    await fc.confirm(fc.p(5));
    await fc.p(1).do("setBilling", { membershipId: fc.p(13).id, billing: "exempt" });
    await fc.p(1).do("setBilling", { membershipId: fc.p(12).id, billing: "daily" });
    expect(fc.names("confirmed").sort()).toEqual([...fc.span(1, 11), "P13"]);
    await fc.p(1).do("editGroup", { changes: { placeRule: "firstCome" } });
    expect(fc.names("confirmed")).toEqual(["P05"]);
  });

  test("nobody is put into an extra game, or late for a deadline that came first", async () => {
    const fc = await withRules();
    await fc.at("12/05 18:00");
    await fc.p(1).do("editGroup", { changes: { placeRule: "monthlyIn" } });
    const id = fc.backend.newId();
    await fc.p(1).do("addGame", { id, date: "2027-05-14" });
    expect(fc.names("confirmed", id)).toEqual([]);
    const own = ownAnswerView(fc.sight(await fc.p(3).phone()), fc.groupId, fc.sessionId);
    expect(own).toMatchObject({ status: "confirmed", byDefault: true, dropIsLate: false });
  });
});

test("with monthly members first, one who answers in time waits ahead of the daily players", async () => {
  const fc = await withRules({ placeRule: "monthlyFirst", capacity: 10 });
  await fc.at("10/05 09:00");
  await fc.confirm(...fc.range(13, 15), ...fc.range(1, 11));
  await fc.at("12/05 18:00");
  expect(fc.names("waitlist")).toEqual(["P11", "P13", "P14", "P15"]);
});

describe("keeper places", () => {
  test("keepers have their own places and waitlist", async () => {
    const fc = await withRules({ keeperPlaces: 2 });
    await fc.at("10/05 09:00");
    await fc.confirm(...fc.range(1, 15), ...fc.range(26, 28));
    expect(fc.names("confirmed")).toEqual([...fc.span(1, 14), "P26", "P27"]);
    expect(fc.names("waitlist")).toEqual(["P15", "P28"]);
    await fc.p(26).do("answer", { going: false });
    expect(fc.names("waitlist")).toEqual(["P15"]);
    expect(fc.told("promoted")).toEqual(["P28"]);
  });

  test("someone in goal for one game frees a place on the line", async () => {
    const fc = await withRules({ keeperPlaces: 1 });
    await fc.at("10/05 09:00");
    await fc.confirm(...fc.range(1, 15));
    await fc.p(3).do("playInGoal", { inGoal: true });
    expect(fc.names("waitlist")).toEqual([]);
    expect(fc.attendance(fc.p(3).id)).toMatchObject({ status: "confirmed", inGoal: true });
    expect(await fc.p(3).try("playInGoal", { membershipId: fc.p(4).id, inGoal: true })).toBe(
      "not_allowed",
    );

    await fc.at("17/05 09:00");
    await fc.p(3).do("answer", { sessionId: fc.weekly(2), going: true });
    expect(fc.attendance(fc.p(3).id, fc.weekly(2)).inGoal).toBe(false);
  });

  test("check-in asks about each side's own places", async () => {
    const fc = await withRules({ keeperPlaces: 2 });
    await fc.at("13/05 19:00");
    const ids = (people) => people.map(({ id }) => id);
    const phone = await fc.p(1).phone();
    const over = (arriving) => checkInDoubtsView(fc.sight(phone), fc.sessionId, arriving)?.over;
    expect(over(ids([...fc.range(1, 14), ...fc.range(26, 27)]))).toBeUndefined();
    phone.tap("checkInMany", { membershipIds: ids(fc.range(1, 14)), checkedIn: true });
    expect([over([fc.p(26).id]), over([{ inGoal: true }])]).toEqual([undefined, undefined]);
    expect([over([fc.p(15).id]), over(ids(fc.range(26, 28)))]).toEqual(["line", "goal"]);
  });

  test.each(["firstCome", "monthlyFirst"])(
    "under %s, a keeper who waits neither fills the line nor counts as coming",
    async (placeRule) => {
      const fc = await withRules({ keeperPlaces: 2, placeRule });
      await fc.at("10/05 09:00");
      await fc.confirm(...fc.range(26, 28));
      const toDo = toDoView(fc.sight(await fc.p(1).phone()), fc.groupId, fc.sessionId);
      expect(toDo.filter(({ kind }) => kind !== "debt")).toEqual([
        { kind: "short", count: 8 },
        { kind: "silent", count: 24 },
      ]);
    },
  );

  test("an older change of side does not undo a newer one", async () => {
    const fc = await withRules({ keeperPlaces: 2 });
    await fc.at("10/05 09:00");
    await fc.confirm(fc.p(26));
    const phone = await fc.p(1).phone();
    phone.tap("playInGoal", { membershipId: fc.p(26).id, inGoal: false });
    await fc.at("10/05 12:00");
    await fc.p(26).do("playInGoal", { inGoal: false });
    await fc.p(26).do("playInGoal", { inGoal: true });
    await phone.sync();
    expect(fc.attendance(fc.p(26).id).inGoal).toBe(true);
  });

  test("keepers do not wait for the monthly members' deadline", async () => {
    const fc = await withRules({ keeperPlaces: 2, placeRule: "monthlyFirst" });
    await fc.at("10/05 09:00");
    await fc.confirm(fc.p(13), fc.p(26));
    expect([fc.names("confirmed"), fc.names("waitlist")]).toEqual([["P26"], ["P13"]]);
  });
});

test("a phone that has not heard of the list's opening shares it with the fixed places", async () => {
  const fc = await withRules({ placeRule: "monthlyIn" });
  const sessionId = fc.weekly(2);
  await fc.at("17/05 08:00");
  await fc.p(2).do("answer", { sessionId, going: false });
  const { rows, userId } = await fc.p(1).phone();
  await fc.at("17/05 09:00");
  const wording = { language: "pt", when: "", origin: "" } as const;
  const shared = (db) =>
    sharedListView({ db, userId, now: when("17/05 09:00") }, sessionId, wording);
  expect(rows.where("attendances", { sessionId, status: "confirmed" })).toEqual([]);
  expect(shared(rows)).toContain("(11/14)");
  expect(shared(rows)).toBe(shared(fc.db));
});
