import { describe, expect, it } from "vitest";
import { quintaWithLists } from "../testing/lists";
import { when } from "../testing/quinta";
import { foreseenReminders } from "./reminders";

describe("reminders", () => {
  it("go once each, to the silent twice and then to the confirmed", async () => {
    const fc = await quintaWithLists({ players: 5 });
    await fc.p(5).do("answer", { going: false });
    for (const time of ["10/05 20:00", "10/05 20:01"]) await fc.at(time);
    await fc.confirm(fc.p(1), fc.p(3));
    for (const time of ["12/05 20:00", "13/05 17:00", "13/05 17:01"]) await fc.at(time);
    await fc.p(1).do("changeGame", { changes: { startTime: "22:00" } });
    await fc.at("13/05 19:00");

    expect(fc.told("reminder_list_open")).toEqual(fc.span(1, 4));
    expect(fc.told("reminder_still_silent")).toEqual(["P02", "P04"]);
    expect(fc.told("reminder_game_soon")).toEqual(["P01", "P03"]);
    expect(fc.told("reminder_few_players")).toEqual(["P01", "P01", "P02", "P02"]);
  });

  it("go again for a new date, without opening the list twice", async () => {
    const fc = await quintaWithLists({ players: 3 });
    await fc.at("10/05 20:00");
    await fc.confirm(fc.p(1), fc.p(3));
    await fc.at("13/05 18:00");
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-16" } });
    for (const time of ["13/05 20:01", "15/05 20:01", "16/05 17:01"]) await fc.at(time);
    expect(fc.told("reminder_list_open")).toEqual(fc.span(1, 3));
    expect(fc.told("reminder_still_silent")).toEqual(["P02"]);
    expect(fc.told("reminder_game_soon")).toEqual(["P01", "P01", "P03", "P03"]);
  });

  it("alert the admins only to what is short", async () => {
    const fc = await quintaWithLists({
      profile: (n) => ([3, 20].includes(n) ? { position: "GK" } : {}),
    });
    await fc.at("11/05 09:00");
    await fc.confirm(...fc.range(1, 10));
    await fc.at("12/05 20:00");
    await fc.confirm(fc.p(20));
    await fc.at("13/05 17:00");
    expect(fc.told("reminder_few_players")).toEqual([]);
    expect(fc.told("reminder_few_keepers")).toEqual(["P01", "P02"]);
  });

  it("are dropped once overtaken, by the next or by the start", async () => {
    const fc = await quintaWithLists({ players: 3 });
    await fc.at("12/05 21:00");
    await fc.confirm(fc.p(3));
    await fc.at("13/05 20:00");
    expect(fc.told("reminder_list_open")).toEqual([]);
    expect(fc.told("reminder_still_silent")).toHaveLength(3);
    expect(fc.told("reminder_game_soon")).toEqual([]);
  });

  it("stop while the game is cancelled, and resume with it", async () => {
    const fc = await quintaWithLists({ players: 3 });
    await fc.p(1).do("cancelGame");
    await fc.at("12/05 21:00");
    expect(fc.told("reminder_still_silent")).toEqual([]);
    await fc.p(1).do("restoreGame");
    await fc.at("12/05 21:01");
    expect(fc.told("reminder_still_silent")).toHaveLength(3);
  });

  it("stop while the group sleeps", async () => {
    const fc = await quintaWithLists({ players: 3, game: 9 });
    for (const time of ["01/06 09:00", "29/06 09:00", "06/07 09:00"]) await fc.at(time);
    expect(fc.db.get("sessions", fc.sessionId).date).toBe("2027-07-08");
    expect(fc.told("reminder_list_open")).toEqual([]);
  });

  it("do not greet a group that was made an hour before its game", async () => {
    const fc = await quintaWithLists({ players: 3, founded: when("13/05 19:00"), game: 0 });
    await fc.at("13/05 19:01");
    expect(fc.told("reminder_few_players")).toEqual([]);
  });

  it("are foreseen by a phone according to its user's answer", async () => {
    const fc = await quintaWithLists({ players: 3 });
    await fc.at("11/05 09:00");
    const foreseen = async () =>
      foreseenReminders({
        db: (await fc.p(3).phone()).rows,
        userId: fc.p(3).userId,
        now: when("11/05 09:00"),
      })
        .filter(({ details }) => details.sessionId === fc.sessionId)
        .map(({ kind, at }) => [kind, at]);
    expect(await foreseen()).toEqual([["reminder_still_silent", when("12/05 20:00")]]);
    await fc.confirm(fc.p(3));
    expect(await foreseen()).toEqual([["reminder_game_soon", when("13/05 17:00")]]);
    await fc.p(1).do("cancelGame");
    expect(await foreseen()).toEqual([]);
  });
});

it("lets admins nudge the silent once in 3 h, while the list is open", async () => {
  const fc = await quintaWithLists({ players: 4 });
  expect(await fc.p(1).try("nudgeSilent")).toBe("list_not_open");
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(2), fc.p(3));
  expect(await fc.p(3).try("nudgeSilent")).toBe("not_allowed");
  await fc.p(1).do("nudgeSilent");
  await fc.at("11/05 11:59");
  expect(await fc.p(2).try("nudgeSilent")).toBe("nudged_recently");
  await fc.at("11/05 12:00");
  await fc.p(1).do("nudgeSilent");
  expect(fc.told("reminder_nudge")).toEqual(["P04", "P04"]);
});
