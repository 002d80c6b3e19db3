import { describe, expect, it, onTestFinished, vi } from "vitest";
import { glanceView } from "../overview";
import { quinta, when } from "../testing";
import { diaryOf } from "../testing/diary";
import { keepOpening } from "../testing/keep-opening";
import { dayView, monthView } from "./calendar";
import { gameState } from "./game";
import { holidayOn } from "./holidays";

describe("the first game", () => {
  it("is tonight, with its list open, for a group made an hour before", async () => {
    const fc = await quinta({ players: 2, founded: when("13/05 19:00"), game: 0 });
    expect(diaryOf(fc).next()).toBe("13/05 20:00");
    expect(gameState(diaryOf(fc).game(0), fc.backend.clock.now())).toBe("open");
  });

  it("is next week for a group made a minute after the start", async () => {
    const fc = await quinta({ players: 2, founded: when("13/05 20:01") });
    expect(diaryOf(fc).next()).toBe("20/05 20:00");
  });
});

describe("the next game", () => {
  it("is tonight's until it ends", async () => {
    const fc = await quinta({ players: 2 });
    await fc.at("13/05 21:29:59");
    expect(diaryOf(fc).next()).toBe("13/05 20:00");
    await fc.at("13/05 21:30");
    expect(diaryOf(fc).next()).toBe("20/05 20:00");
  });

  it("is held by a running match, until the game finishes by itself", async () => {
    const fc = await quinta({ players: 2 });
    await fc.at("13/05 21:25");
    fc.db.put("sessions", fc.sessionId, { ...diaryOf(fc).game(1), matchRunning: true });
    await fc.at("13/05 21:45");
    expect(diaryOf(fc).next()).toBe("13/05 20:00");
    await fc.at("14/05 09:30");
    expect(diaryOf(fc).next()).toBe("20/05 20:00");
    expect(diaryOf(fc).game(1).finishedAt).toBe(when("14/05 09:30"));
  });
});

describe("making games", () => {
  it("catches up after downtime, and makes none twice when two sweeps run at once", async () => {
    const fc = await quinta({ players: 2 });
    fc.backend.clock.set(when("14/06 09:00"));
    await Promise.all([fc.backend.service.sweep(), fc.backend.service.sweep()]);
    const days = "17/06 24/06 01/07 08/07 15/07 22/07 29/07 05/08".split(" ");
    expect(diaryOf(fc).games()).toEqual(days.map((day) => `${day} 20:00`));
    expect(fc.db.where("sessions", { groupId: fc.groupId })).toHaveLength(14);
  });

  it("goes by the group's zone", async () => {
    const group = { city: "Manaus", state: "AM", zone: "America/Manaus" };
    const fc = await quinta({ players: 2, group });
    const { game, endTime, opens } = glanceView(diaryOf(fc).sight(fc.p(1).userId), fc.sessionId);
    expect(new Date(game.startsAt).toISOString()).toBe("2027-05-14T00:00:00.000Z");
    expect([game.date, game.startTime, endTime]).toEqual(["2027-05-13", "20:00", "21:30"]);
    expect(opens).toEqual({ date: "2027-05-10", time: "20:00" });
  });

  it("keeps the hour on the wall when the clocks change", async () => {
    const fc = await quinta({ players: 2, group: { zone: "Europe/Lisbon" } });
    await keepOpening(fc, "27/10 09:00");
    const starts = [25, 26].map((n) => new Date(diaryOf(fc).game(n).startsAt).toISOString());
    expect(starts).toEqual(["2027-10-28T19:00:00.000Z", "2027-11-04T20:00:00.000Z"]);
  });
});

describe("the calendar", () => {
  it.each([
    ["2027-09-07", "RJ", "Independência do Brasil"],
    ["2027-07-09", "SP", "Revolução Constitucionalista"],
    ["2027-07-09", "RJ", null],
    ["2027-02-08", "BA", "Carnaval"],
    ["2027-02-09", "BA", "Carnaval"],
    ["2027-05-27", "SP", "Corpus Christi"],
    ["2028-01-01", "AM", "Ano novo"],
  ])("flags %s in %s as %s", (date, state, name) => {
    expect(holidayOn(date, state)).toBe(name);
  });

  // A year is worked out once, so each zone has its own.
  it.each([
    ["UTC", "2031-04-21", "2031-02-24"],
    ["America/Manaus", "2032-04-21", "2032-02-09"],
    ["Asia/Tokyo", "2033-04-21", "2033-02-28"],
  ])("flags the same holidays on a machine in %s", (zone, tiradentes, monday) => {
    vi.stubEnv("TZ", zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    expect(holidayOn(tiradentes, "SP")).toBe("Tiradentes");
    expect(holidayOn(monday, "SP")).toBe("Carnaval");
  });

  it("marks what each day holds", async () => {
    const fc = await quinta({ players: 2 });
    await fc.at("11/05 09:00");
    await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
    await fc.p(1).do("takeBreak", { from: "2027-05-20", to: "2027-05-21" });
    expect(monthView(diaryOf(fc).sight(fc.p(2).userId), fc.groupId, "2027-05")).toEqual([
      { date: "2027-05-01", kinds: ["holiday"] },
      { date: "2027-05-06", kinds: ["played"] },
      { date: "2027-05-13", kinds: ["changed"] },
      { date: "2027-05-20", kinds: ["cancelled", "break"] },
      { date: "2027-05-21", kinds: ["break"] },
      { date: "2027-05-27", kinds: ["game", "holiday"] },
    ]);
  });

  it("foresees the weekly games beyond the eight weeks", async () => {
    const fc = await quinta({ players: 2 });
    const day = (date) => dayView(diaryOf(fc).sight(fc.p(2).userId), fc.groupId, date);
    expect(day("2027-12-16").foreseen).toMatchObject({ startTime: "20:00" });
    expect(day("2027-12-17").foreseen).toBeNull();
  });
});
