import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { MINUTE } from "../engine/time";
import { Replica } from "../sync/replica";
import { quintaWithLists } from "../testing/lists";
import { when } from "../testing/quinta";
import { answersTo, checkInDoubtsView, doorView } from "./check-in-views";
import { logView } from "./list-views";

const arrive = (person, checkedIn = true) => ({ membershipId: person.id, checkedIn });

describe("check-in by admins", () => {
  it.each([0, 1])(
    "two admins, no signal: the same people whoever syncs first (%i)",
    async (first) => {
      const fc = await quintaWithLists();
      await fc.fullList();
      await fc.at("13/05 19:50");
      const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
      for (const person of [...fc.range(1, 8), fc.p(13)]) phones[0].tap("checkIn", arrive(person));
      await fc.at("13/05 19:55");
      for (const person of fc.range(7, 15)) phones[1].tap("checkIn", arrive(person));

      await phones[first].send();
      await phones[first].sync();
      await phones[1 - first].sync();
      expect(fc.present()).toEqual(fc.span(1, 15));
      expect(fc.attendance(fc.p(13).id).arrivedAt).toBe(when("13/05 19:50"));
      expect(fc.owed()).toEqual(["P13 1250", "P14 1250", "P15 1250"]);
    },
  );

  it.each(["before", "after"])(
    "a postponement undoes an offline check-in for the old date that syncs %s it",
    async (order) => {
      const fc = await quintaWithLists();
      await fc.fullList();
      await fc.at("13/05 19:50");
      const phone = await fc.p(2).phone();
      phone.tap("checkIn", arrive(fc.p(13)));
      phone.tap("checkInMany", { membershipIds: [fc.p(3).id, fc.p(14).id], checkedIn: true });
      await fc.at("13/05 19:55");
      if (order === "before") await phone.sync();
      await fc.p(1).do("changeGame", { changes: { date: "2027-05-15" } });
      await fc.at("13/05 22:00");
      await phone.sync();
      expect([fc.present(), fc.owed(), phone.outbox]).toEqual([[], [], []]);

      await fc.at("15/05 19:45");
      await fc.p(2).do("checkIn", arrive(fc.p(13)));
      expect([fc.present(), fc.owed()]).toEqual([["P13"], ["P13 1250"]]);
      expect(fc.attendance(fc.p(13).id).arrivedAt).toBe(when("15/05 19:45"));
    },
  );

  it("wrong check-in: an undoing beats an earlier check-in that arrives after it", async () => {
    const fc = await quintaWithLists();
    await fc.fullList();
    await fc.at("13/05 19:50");
    const phone = await fc.p(1).phone();
    await fc.p(2).do("checkIn", arrive(fc.p(13)));
    await fc.at("13/05 19:55");
    phone.tap("checkIn", arrive(fc.p(13)));
    await fc.at("13/05 20:05");
    await fc.p(2).do("checkIn", arrive(fc.p(13), false));
    await fc.at("13/05 20:06");
    await phone.sync();

    expect(fc.present()).toEqual([]);
    expect(fc.logAbout(fc.p(13).id).slice(1)).toEqual([
      { act: "checkedIn", by: "P02", at: when("13/05 19:50") },
      { act: "checkedIn", by: "P01", at: when("13/05 19:55") },
      { act: "checkedOut", by: "P02", at: when("13/05 20:05") },
    ]);
    expect(fc.owed()).toEqual([]);
  });

  it("check-in meets a cancellation: it is kept, and charged after the undoing", async () => {
    const fc = await quintaWithLists();
    await fc.fullList();
    await fc.at("13/05 19:30");
    const phone = await fc.p(2).phone();
    await fc.p(1).do("cancelGame", { reason: "Chuva" });
    phone.tap("checkIn", arrive(fc.p(13)));
    phone.tap("checkIn", arrive(fc.p(14)));
    phone.tap("changeGame", { sessionId: fc.weekly(2), changes: { startTime: "21:00" } });
    const saved = JSON.parse(JSON.stringify({ rows: [], cursors: [], outbox: phone.outbox }));
    const restarted = new Replica(phone.userId, saved, (error) => expect.unreachable(error));
    const sync = async () => restarted.receive(await fc.backend.service.sync(restarted.request()));
    await sync();

    expect([restarted.outbox, fc.owed()]).toEqual([[], []]);
    expect(fc.db.get("sessions", fc.weekly(2)).startTime).toBe("21:00");

    await fc.p(1).do("restoreGame");
    expect(fc.present()).toEqual(["P13", "P14"]);
    expect(fc.owed()).toEqual(["P13 1250", "P14 1250"]);
  });

  it("ends the same in any order of arrival, with the first arrival since the last undoing", async () => {
    const taps = fastCheck.array(fastCheck.boolean(), { minLength: 1, maxLength: 6 });
    const order = fastCheck.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });
    const property = fastCheck.asyncProperty(taps, order, async (made, arrivals) => {
      const fc = await quintaWithLists({ players: 13 });
      const timeOf = (index) => when("13/05 19:50") + index * MINUTE;
      const phones = [];
      for (const [index, checkedIn] of made.entries()) {
        await fc.at(timeOf(index));
        phones.push(await fc.p(1 + (index % 2)).phone());
        phones[index].tap("checkIn", arrive(fc.p(13), checkedIn));
      }
      for (const index of arrivals) await phones[index]?.sync();
      const arrivedAt = made.at(-1) ? timeOf(made.lastIndexOf(false) + 1) : null;
      expect(fc.attendance(fc.p(13).id)).toMatchObject({ checkedIn: made.at(-1), arrivedAt });
      expect(fc.owed()).toEqual(made.at(-1) ? ["P13 1250"] : []);
    });
    await fastCheck.assert(property, { seed: 4, numRuns: 40 });
  });

  it("checks in many at once without moving a row, and asks when early or over capacity", async () => {
    const fc = await quintaWithLists();
    await fc.fullList();
    const phone = await fc.p(1).phone();
    const doubts = (more) =>
      checkInDoubtsView(fc.sight(phone), fc.sessionId, Array(more).fill({ inGoal: false }));
    const door = () => doorView(fc.sight(phone), fc.groupId, fc.sessionId);
    await fc.at("13/05 16:59");
    expect(doubts(1)).toMatchObject({ early: true, over: null });
    await fc.at("13/05 17:00");
    expect(doubts(15)).toBeNull();

    const before = door();
    const membershipIds = fc.range(1, 15).map(({ id }) => id);
    phone.tap("checkInMany", { membershipIds, checkedIn: true });
    expect(door()).toEqual(before);
    expect(doubts(1)).toMatchObject({ early: false, over: "line" });
    await phone.sync();
    expect(fc.present()).toEqual(fc.span(1, 15));
  });

  it("finds a name whatever its accents, case and order", () => {
    const person = { name: "João Conceição", nickname: "Cação" };
    const typed = ["joao", " CONCEICAO  jo ", "cacao", "", "jose"];
    expect(typed.map((text) => answersTo(person, text))).toEqual([true, true, true, true, false]);
  });

  it("shows a player only their own lines of the log", async () => {
    const fc = await quintaWithLists();
    await fc.fullList();
    const linesOf = async (n) => logView(fc.sight(await fc.p(n).phone()), fc.sessionId);
    expect(await linesOf(16)).toMatchObject([{ act: "waitlisted", person: { name: "P16" } }]);
    expect(await linesOf(2)).toHaveLength(17);
  });
});

describe("checking oneself in", () => {
  it("is off by default", async () => {
    const fc = await quintaWithLists();
    await fc.at("13/05 19:50");
    expect(await fc.p(3).try("checkIn", { checkedIn: true })).toBe("not_allowed");
  });

  it("runs from 30 min before the start until the end, for nobody else", async () => {
    const fc = await quintaWithLists({ group: { selfCheckIn: true } });
    const tries = [];
    for (const time of ["13/05 19:29:59", "13/05 19:30", "13/05 21:30", "13/05 21:30:01"]) {
      await fc.at(time);
      tries.push(await fc.p(3 + tries.length).try("checkIn", { checkedIn: true }));
    }
    expect(tries).toEqual(["self_check_in_closed", null, null, "self_check_in_closed"]);
    expect(await fc.p(3).try("checkIn", arrive(fc.p(9)))).toBe("not_allowed");
  });

  it("cannot be taken back next day by a clock set back, but can with its offline slip", async () => {
    const fc = await quintaWithLists({ group: { selfCheckIn: true } });
    await fc.at("13/05 19:50");
    const [dodger, slipped] = [await fc.p(13).phone(), await fc.p(14).phone()];
    dodger.tap("checkIn", { checkedIn: true });
    await dodger.sync();
    for (const checkedIn of [true, false]) slipped.tap("checkIn", { checkedIn });
    await fc.at("13/05 19:52");
    dodger.tap("checkIn", { checkedIn: false });
    await fc.at("14/05 08:00");
    for (const phone of [dodger, slipped]) await phone.sync();
    expect([dodger.failed.length, slipped.failed.length]).toEqual([1, 0]);
    expect(fc.present()).toEqual(["P13"]);
  });

  it("can be taken back at once, but not after playing", async () => {
    const fc = await quintaWithLists({ group: { selfCheckIn: true } });
    await fc.at("13/05 19:50");
    for (const person of fc.range(13, 14)) await person.do("checkIn", { checkedIn: true });
    await fc.p(13).do("checkIn", { checkedIn: false });
    await fc.at("13/05 21:20");
    await fc.p(14).do("checkIn", { checkedIn: true });
    expect(await fc.p(14).try("checkIn", { checkedIn: false })).toBe("not_allowed");
    expect(fc.present()).toEqual(["P14"]);
  });
});
