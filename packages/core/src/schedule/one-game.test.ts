import { describe, expect, it } from "vitest";
import { inOrder } from "../attendance/queues";
import { glanceView } from "../overview";
import { changePreview } from "../overview/previews";
import { quinta, when } from "../testing";
import { diaryOf } from "../testing/diary";
import { withKeepers } from "../testing/hiring";

const listOf = (fc, sessionId = fc.sessionId) =>
  ["confirmed", "waitlist"].map((status) =>
    inOrder(fc.db, sessionId, status).map(({ membershipId }) => membershipId),
  );

describe("cancelling", () => {
  it("a holiday, with a make-up game, leaves eight live games; undo brings back the answers", async () => {
    const fc = await quinta({ players: 4 });
    const diary = diaryOf(fc);
    const [sessionId, id] = [fc.weekly(3), fc.backend.newId()];
    await fc.at("24/05 21:00");
    await fc.p(3).do("answer", { sessionId, going: true });
    expect(glanceView(diary.sight(fc.p(1).userId), sessionId).holiday).toBe("Corpus Christi");

    await fc.p(1).do("cancelGame", { sessionId, reason: "  Feriado " });
    await fc.p(1).do("addGame", { id, date: "2027-05-29", startTime: "10:00" });
    await fc.at("24/05 21:01");
    await fc.at("24/05 21:02");
    const thursdays = "03/06 10/06 17/06 24/06 01/07 08/07 15/07".split(" ");
    expect(diary.games()).toEqual([
      "x 27/05 20:00",
      "29/05 10:00",
      ...thursdays.map((day) => `${day} 20:00`),
    ]);
    expect(diary.next()).toBe("29/05 10:00");
    expect(fc.db.get("sessions", id).opensAt).toBe(when("26/05 10:00"));
    expect(diary.game(3).cancelReason).toBe("Feriado");

    await fc.p(1).do("restoreGame", { sessionId });
    expect(diary.next()).toBe("27/05 20:00");
    expect(diary.game(3).cancelReason).toBeNull();
    expect(listOf(fc, sessionId)).toEqual([[fc.p(3).id], []]);
  });

  it("tells the others once, even when two admins do it, and leaves the reason out", async () => {
    const fc = await quinta({ players: 4 });
    await fc.at("13/05 19:40");
    await fc.p(1).do("cancelGame", { reason: "Chuva" });
    await fc.p(2).do("cancelGame", { reason: "Raio" });
    const notices = diaryOf(fc).notices("game_cancelled");
    const others = fc.range(2, 4).map(({ userId }) => userId);
    expect(notices.map(({ userId }) => userId).sort()).toEqual(others.sort());
    expect(JSON.stringify(notices)).not.toContain("Chuva");
    expect(diaryOf(fc).game(1).cancelReason).toBe("Chuva");
  });

  it.each([
    ["10/05 19:59:59", false],
    ["10/05 20:00", true],
  ])("at %s is urgent: %s", async (time, urgent) => {
    const fc = await quinta({ players: 2 });
    await fc.at(time);
    await fc.p(1).do("cancelGame");
    expect(diaryOf(fc).notices("game_cancelled")).toMatchObject([{ urgent }]);
  });

  it("is refused to a player, after a finished match and for a past game", async () => {
    const fc = await quinta({ players: 3 });
    await fc.at("13/05 20:30");
    expect(await fc.p(3).try("cancelGame")).toBe("not_allowed");
    expect(await fc.p(1).try("cancelGame", { sessionId: fc.weekly(0) })).toBe("game_over");
    fc.db.put("sessions", fc.sessionId, { ...diaryOf(fc).game(1), hasResult: true });
    expect(await fc.p(1).try("cancelGame")).toBe("game_has_result");
  });

  it.each([
    ["cancelGame", {}],
    ["takeBreak", { from: "2027-05-13", to: "2027-05-20" }],
    ["archiveGroup", { archived: true }],
  ])("by %s asks again if the keeper's fee rose on the way", async (command, input) => {
    const fc = await quinta({ players: 2 });
    await fc.at("12/05 09:00");
    const { k1, book } = await withKeepers(fc, { lateCancelPercent: 50 });
    await book(k1);
    await fc.at("13/05 16:59");
    const phone = await fc.p(1).phone();
    expect(phone.tap(command, input)).toBeNull();
    await fc.at("13/05 19:40");
    await phone.sync();
    expect(phone.failed[0].refusal).toEqual({ code: "fee_has_risen", figures: { cents: 2295 } });
    expect(diaryOf(fc).next()).toBe("13/05 20:00");
    await fc.p(1).do(command, { ...input, feeSeenCents: 2295 });
    expect(diaryOf(fc).games()[0]).toBe("x 13/05 20:00");
  });

  it.each([
    ["changeFollowing", { date: "2027-05-14" }],
    ["editGroup", { weekday: 5 }],
  ])("by %s into a break is refused once it would owe a keeper's fee", async (command, changes) => {
    const fc = await quinta({ players: 2 });
    await fc.at("12/05 09:00");
    const { k1, book } = await withKeepers(fc, { lateCancelPercent: 50 });
    await book(k1);
    await fc.p(1).do("takeBreak", { from: "2027-05-14", to: "2027-05-15" });
    await fc.at("13/05 16:59");
    const phone = await fc.p(1).phone();
    expect(phone.tap(command, { changes })).toBeNull();
    await fc.at("13/05 19:40");
    await phone.sync();
    expect(phone.failed[0].refusal.code).toBe("cancels_booked_game");
    expect(diaryOf(fc).next()).toBe("13/05 20:00");
    await fc.p(1).do("cancelGame", { feeSeenCents: 2295 });
    expect(await fc.p(1).try(command, { changes })).toBeNull();
  });

  it("cannot be undone once another game has the time", async () => {
    const fc = await quinta({ players: 2 });
    await fc.p(1).do("cancelGame");
    await fc.p(1).do("addGame", { id: fc.backend.newId(), date: "2027-05-13", startTime: "21:00" });
    expect(await fc.p(1).try("restoreGame")).toBe("games_overlap");
  });
});

describe("changing one game", () => {
  it("to another venue keeps the list, clears the pin and tells the 27 others once", async () => {
    const fc = await quinta();
    const diary = diaryOf(fc);
    await fc.fullList();
    const list = listOf(fc);
    await fc.at("12/05 09:00");
    await fc.p(2).do("changeGame", { changes: { venueName: "Quadra Pompeia" } });
    await fc.p(1).do("changeGame", { changes: { venueName: "Quadra Pompeia" } });
    expect(listOf(fc)).toEqual(list);
    expect(diary.game(1)).toMatchObject({ lat: null, lng: null, revision: 1 });
    expect(diary.game(1).was).toEqual({ venueName: "Arena Lapa" });
    const told = diary.notices("game_changed").map(({ userId }) => userId);
    expect([told.length, new Set(told).size]).toEqual([27, 27]);
    expect(diary.game(2)).toMatchObject({ venueName: "Arena Lapa", lat: -23.5226 });
  });

  it("back to the usual makes it a usual game again, pin and all", async () => {
    const fc = await quinta({ players: 2 });
    const before = diaryOf(fc).game(1);
    await fc.p(1).do("changeGame", { changes: { venueName: "Pompeia", date: "2027-05-15" } });
    await fc.p(1).do("changeGame", { changes: { venueName: "Arena Lapa", date: "2027-05-13" } });
    expect(diaryOf(fc).game(1)).toEqual({ ...before, revision: 2 });
  });

  it("to a later day leaves an open list open, and moves one that is not", async () => {
    const fc = await quinta({ players: 3 });
    await fc.at("11/05 09:00");
    await fc.p(1).do("changeGame", { changes: { date: "2027-05-18" } });
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(2), changes: { date: "2027-05-22" } });
    expect(await fc.p(3).try("answer", { going: true })).toBeNull();
    expect(diaryOf(fc).game(2).opensAt).toBe(when("19/05 20:00"));
  });

  it("to fewer places previews who will wait, and puts nobody behind on the change", async () => {
    const fc = await quinta();
    await fc.fullList();
    const changes = { capacity: 13 };
    const { moves } = changePreview(
      diaryOf(fc).sight(fc.p(1).userId),
      fc.sessionId,
      changes,
      false,
    );
    await fc.p(1).do("changeGame", { changes });
    expect(moves[0].displaced.map(({ name }) => name)).toEqual(["P14", "P15"]);
    expect(listOf(fc)[1]).toEqual(fc.range(14, 17).map(({ id }) => id));
    expect(diaryOf(fc).game(1).revision).toBe(0);
  });

  it.each([
    [{ date: "2027-05-10" }, "in_the_past"],
    [{ date: "2029-05-10" }, "too_far_ahead"],
    [{ date: "2027-05-20", startTime: "21:29" }, "games_overlap"],
    [{ date: "2027-05-20", startTime: "21:30" }, null],
    [{ date: "2027-12-16" }, "games_overlap"],
    [{ date: "2027-02-30" }, "invalid"],
    [{ startTime: "25:00" }, "invalid"],
    [{ durationMin: 0 }, "invalid"],
    [{ venueName: "  " }, "invalid"],
  ])("with %o gives %s", async (changes, refusal) => {
    const fc = await quinta({ players: 2 });
    await fc.at("11/05 09:00");
    expect(await fc.p(2).try("changeGame", { changes })).toBe(refusal);
  });

  it("can put off a game that should have started, but not one that has ended", async () => {
    const fc = await quinta({ players: 2 });
    await fc.at("13/05 20:10");
    await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
    await fc.at("13/05 22:30");
    expect(await fc.p(1).try("changeGame", { changes: { capacity: 20 } })).toBe("game_over");
  });
});
