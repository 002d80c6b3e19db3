import fastCheck from "fast-check";
import { describe, expect, it } from "vitest";
import { displayName } from "../people/views";
import { HOUR } from "../engine/time";
import { quintaWithLists } from "../testing/lists";
import { when } from "../testing/quinta";
import { doorView } from "./check-in-views";
import {
  displacedBy,
  listView,
  ownAnswerView,
  wouldLoseTurnView,
  wouldWaitView,
} from "./list-views";

const ownAnswer = (fc, phone) => ownAnswerView(fc.sight(phone), fc.groupId, fc.sessionId);

describe("answering", () => {
  it("window edges: players confirm from 72 h before until the start, and decline any time before", async () => {
    const fc = await quintaWithLists({ founded: when("01/05 09:00") });
    expect(await fc.p(3).try("answer", { going: false })).toBeNull();
    const tries = [];
    for (const time of ["10/05 19:59:59", "10/05 20:00:00", "13/05 19:59:59", "13/05 20:00:00"]) {
      await fc.at(time);
      tries.push(await fc.p(4 + tries.length).try("answer", { going: true }));
    }
    expect(tries).toEqual(["list_not_open", null, null, "list_closed"]);
    expect(await fc.p(5).try("answer", { going: false })).toBe("list_closed");

    await fc.at("13/05 20:25");
    await fc.p(2).do("checkIn", { membershipId: fc.p(7).id, checkedIn: true });
    expect(fc.attendance(fc.p(7).id).arrivedAt).toBe(when("13/05 20:25"));
  });

  it("lets admins answer for anyone at any time, and players for nobody else", async () => {
    const fc = await quintaWithLists();
    const forP05 = { membershipId: fc.p(5).id, going: true };
    await fc.p(2).do("answer", forP05);
    expect(fc.logAbout(fc.p(5).id)).toMatchObject([{ act: "confirmed", by: "P02" }]);
    await fc.at("11/05 09:00");
    expect(await fc.p(3).try("answer", forP05)).toBe("not_allowed");
  });

  it("no jumping the line: places go by arrival at the server, not by a phone's clock", async () => {
    const fc = await quintaWithLists();
    await fc.at("11/05 09:00");
    await fc.confirm(...fc.range(1, 14));
    const phone = await fc.p(20).phone();
    phone.skew = -5 * HOUR;
    phone.tap("answer", { going: true });
    expect(ownAnswer(fc, phone).status).toBe("sending");

    await fc.confirm(fc.p(15), fc.p(16));
    await phone.sync();
    expect(fc.names("confirmed")).toEqual(fc.span(1, 15));
    expect(fc.names("waitlist")).toEqual(["P16", "P20"]);
    expect(ownAnswer(fc, phone)).toMatchObject({ status: "waitlist", position: 2 });
  });

  it("churn: confirming again keeps a place, and capacity moves the last one out and back", async () => {
    const fc = await quintaWithLists();
    await fc.fullList();
    await fc.confirm(fc.p(16));
    await fc.p(3).do("answer", { going: false });
    await fc.confirm(fc.p(3));
    await fc.p(1).do("changeGame", { changes: { capacity: 16 } });
    const preview = displacedBy(fc.sight(await fc.p(1).phone()), {
      ...fc.db.get("sessions", fc.sessionId),
      capacity: 15,
    });
    await fc.p(1).do("changeGame", { changes: { capacity: 15 } });

    expect(preview.map(({ name }) => name)).toEqual(["P17"]);
    expect(fc.told("promoted")).toEqual(["P16", "P17"]);
    expect(fc.told("demoted")).toEqual(["P17"]);
    expect(fc.db.where("notices", { kind: "promoted" }).every(({ urgent }) => urgent)).toBe(true);
    expect(fc.names("waitlist")).toEqual(["P17", "P03"]);
  });

  it("gives a leaver's place, and their guest's, to those who wait", async () => {
    const fc = await quintaWithLists({ group: { capacity: 2, guestsAllowed: true } });
    await fc.at("11/05 09:00");
    await fc.confirm(fc.p(3));
    await fc.p(3).do("addGuest", { guestId: fc.backend.newId(), name: "Zé" });
    await fc.confirm(fc.p(4), fc.p(5), fc.p(6));
    await fc.p(3).do("leaveGroup");
    expect(fc.names("confirmed")).toEqual(["P04", "P05"]);
    expect(fc.told("promoted")).toEqual(["P04", "P05"]);
  });

  it("marks those who share a nickname, whose full names then tell them apart", async () => {
    const fc = await quintaWithLists({
      players: 3,
      profile: (n) => ({ nickname: n === 1 ? "Beto" : "Zé" }),
    });
    const game = [fc.sight(await fc.p(1).phone()), fc.groupId, fc.sessionId];
    for (const people of [listView(...game).silent, doorView(...game).rows]) {
      expect(people.map(({ person }) => displayName(person))).toEqual([
        "Beto",
        "Zé (P02)",
        "Zé (P03)",
      ]);
    }
  });

  it("shows with the players those who came with no place, whatever they answered", async () => {
    const fc = await quintaWithLists({ players: 4 });
    await fc.at("13/05 19:50");
    await fc.confirm(fc.p(1));
    await fc.p(2).do("answer", { going: false });
    const membershipIds = fc.range(1, 3).map(({ id }) => id);
    await fc.p(1).do("checkInMany", { membershipIds, checkedIn: true });
    const { walkIns } = listView(fc.sight(await fc.p(1).phone()), fc.groupId, fc.sessionId);
    expect(walkIns.map(({ person }) => person.name)).toEqual(["P02", "P03"]);
  });

  it("counts the confirmed keepers, and lists everyone once", async () => {
    const fc = await quintaWithLists({
      profile: (n) => ([3, 17].includes(n) ? { position: "GK" } : {}),
    });
    await fc.fullList();
    await fc.p(20).do("answer", { going: false });
    const list = listView(fc.sight(await fc.p(9).phone()), fc.groupId, fc.sessionId);
    const counts = ["confirmed", "waitlist", "declined", "silent"].map((part) => list[part].length);
    expect(counts).toEqual([15, 2, 1, 10]);
    expect(list).toMatchObject({ keepers: 1, shortOfKeepers: true });
  });
});

describe("monthly members first", () => {
  async function heldList() {
    const fc = await quintaWithLists({ group: { placeRule: "monthlyFirst", firmDeadline: false } });
    await fc.at("10/05 21:00");
    await fc.confirm(...fc.range(13, 20));
    await fc.at("11/05 09:00");
    await fc.confirm(...fc.range(1, 10));
    return fc;
  }

  it("holds daily players until 24 h before, then lets them in, in order", async () => {
    const fc = await heldList();
    await fc.at("12/05 19:59");
    expect(fc.names("confirmed")).toEqual(fc.span(1, 10));
    expect(fc.names("waitlist")).toEqual(fc.span(13, 20));
    await fc.at("12/05 20:00");
    expect(fc.names("confirmed").slice(10)).toEqual(fc.span(13, 17));
    expect(fc.told("promoted")).toEqual(fc.span(13, 17));
    await fc.at("12/05 20:01");
    await fc.confirm(fc.p(11));
    expect(fc.names("waitlist")).toEqual(["P18", "P19", "P20", "P11"]);
  });

  it("lets in someone made monthly, and everyone when it is turned off; turning it on bumps nobody", async () => {
    const fc = await heldList();
    await fc.p(1).do("setBilling", { membershipId: fc.p(20).id, billing: "monthly" });
    expect(fc.names("confirmed").at(-1)).toBe("P20");
    await fc.p(1).do("editGroup", { changes: { placeRule: "firstCome" } });
    await fc.p(1).do("editGroup", { changes: { placeRule: "monthlyFirst" } });
    await fc.confirm(fc.p(11));
    expect(fc.names("waitlist")).toEqual(["P17", "P18", "P19", "P11"]);
  });
});

describe("under any order of answers and changes of capacity", () => {
  const act = fastCheck.oneof(
    {
      weight: 4,
      arbitrary: fastCheck.record({
        n: fastCheck.integer({ min: 1, max: 8 }),
        going: fastCheck.boolean(),
      }),
    },
    fastCheck.record({ capacity: fastCheck.integer({ min: 2, max: 7 }) }),
  );

  it("the list is one queue in order of arrival, cut at the capacity", async () => {
    const property = fastCheck.asyncProperty(
      fastCheck.array(act, { maxLength: 50, size: "max" }),
      async (acts) => {
        const fc = await quintaWithLists({ players: 8, group: { capacity: 3 } });
        await fc.at("11/05 09:00");
        let [queue, capacity] = [[], 3];
        for (const each of acts) {
          if ("capacity" in each) {
            capacity = each.capacity;
            await fc.p(1).do("changeGame", { changes: { capacity } });
          } else {
            const person = fc.p(each.n);
            await person.do("answer", { going: each.going });
            if (!each.going) queue = queue.filter((name) => name !== person.name);
            else if (!queue.includes(person.name)) queue.push(person.name);
          }
          expect(fc.names("confirmed")).toEqual(queue.slice(0, capacity));
          expect(fc.names("waitlist")).toEqual(queue.slice(capacity));
        }
      },
    );
    await fastCheck.assert(property, { seed: 4, numRuns: 40 });
  });
});

it("foresees who would wait: daily players while they are held, and anyone once it is full", async () => {
  const fc = await quintaWithLists({
    players: 2,
    group: { capacity: 2, placeRule: "monthlyFirst" },
  });
  await fc.at("11/05 09:00");
  const waits = async () => {
    const sight = fc.sight(await fc.p(1).phone());
    return ["monthly", "daily"].map((billing) =>
      wouldWaitView(sight, fc.sessionId, { billing, days: null }),
    );
  };
  expect(await waits()).toEqual([false, true]);
  await fc.confirm(...fc.people);
  expect(await waits()).toEqual([true, true]);
});

it("foresees what dropping out would lose for good: a place or a turn that another wants", async () => {
  const fc = await quintaWithLists({ players: 5, group: { capacity: 2 } });
  await fc.at("11/05 09:00");
  const losses = async () => {
    const sight = fc.sight(await fc.p(1).phone());
    return fc.people.map(({ id }) => wouldLoseTurnView(sight, fc.sessionId, id));
  };
  await fc.confirm(...fc.range(1, 2));
  expect(await losses()).toEqual([null, null, null, null, null]);
  await fc.confirm(...fc.range(3, 4));
  expect(await losses()).toEqual(["place", "place", "turn", null, null]);
});
