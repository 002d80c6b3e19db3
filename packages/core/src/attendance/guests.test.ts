import { describe, expect, it } from "vitest";
import { quintaWithLists } from "../testing/lists";
import { listView } from "./list-views";

async function openList(group = {}) {
  const fc = await quintaWithLists({ group: { guestsAllowed: true, ...group } });
  await fc.at("11/05 09:00");
  const bring = async (host, name = "Zé", more = {}) => {
    const guestId = fc.backend.newId();
    await host.do("addGuest", { guestId, name, ...more });
    return guestId;
  };
  return { ...fc, bring };
}

describe("guests", () => {
  it("two guests called Zé: each is shown with their host, and the linked one's night follows", async () => {
    const fc = await openList();
    const guests = [await fc.bring(fc.p(13)), await fc.bring(fc.p(5))];
    await fc.at("13/05 19:55");
    await fc.p(1).do("checkInMany", { membershipIds: guests, checkedIn: true });
    const sight = { db: fc.db, userId: fc.p(9).userId, now: fc.backend.clock.now() };
    const { confirmed } = listView(sight, fc.groupId, fc.sessionId);
    expect(confirmed.map(({ person, host }) => `${person.name} ${host.name}`)).toEqual([
      "Zé P13",
      "Zé P05",
    ]);
    expect(fc.owed()).toEqual(["Zé 1250", "Zé 1250"]);

    await fc.at("15/05 09:00");
    const jose = await fc.admit(await fc.stranger("Jose"));
    await fc.p(1).do("linkPerson", { membershipId: guests[0], memberId: jose.id });
    expect(fc.present()).toEqual(["Jose", "Zé"]);
    expect(fc.record(jose.id).played).toBe(1);
    expect(fc.logAbout(jose.id).map(({ act }) => act)).toEqual(["confirmed", "checkedIn"]);
    expect(fc.owed()).toEqual(["Jose 1250", "Zé 1250"]);
  });

  it("are the admins' to add unless the group allows it", async () => {
    const fc = await openList({ guestsAllowed: false });
    await expect(fc.bring(fc.p(3))).rejects.toThrow("guests_not_allowed");
    await fc.bring(fc.p(2), "Rui");
    await fc.bring(fc.p(2), "Gil", { hostId: fc.p(3).id, checkedIn: true });
    expect(fc.names("confirmed")).toEqual(["Rui", "Gil"]);
    expect(fc.present()).toEqual(["Gil"]);
  });

  it("are one to a member, who can swap them and answers for no other", async () => {
    const fc = await openList();
    const first = await fc.bring(fc.p(3));
    await expect(fc.bring(fc.p(3), "Rui")).rejects.toThrow("one_guest_each");
    await expect(fc.bring(fc.p(4), "Rui", { checkedIn: true })).rejects.toThrow("not_allowed");
    await expect(fc.bring(fc.p(4), "Rui", { hostId: fc.p(5).id })).rejects.toThrow("not_allowed");
    expect(await fc.p(4).try("answer", { membershipId: first, going: false })).toBe("not_allowed");
    await fc.p(3).do("answer", { membershipId: first, going: false });
    await fc.bring(fc.p(3), "Rui");
    expect(await fc.p(3).try("answer", { membershipId: first, going: true })).toBe(
      "one_guest_each",
    );
    expect(fc.names("confirmed")).toEqual(["Rui"]);
  });

  it("wait like anyone, and their host hears of the promotion", async () => {
    const fc = await openList({ capacity: 2 });
    await fc.confirm(fc.p(3), fc.p(4));
    const guest = await fc.bring(fc.p(3));
    expect(fc.names("waitlist")).toEqual(["Zé"]);
    await fc.p(4).do("answer", { going: false });
    expect(fc.told("guest_promoted")).toEqual(["P03"]);
    await fc.p(3).do("seeGame", { revision: 0, promotedIds: [guest] });
    expect(fc.attendance(guest)).toMatchObject({ status: "confirmed", promotionUnseen: false });
  });
});

describe("linking someone who is on the list twice", () => {
  it("keeps the better place and the check-in, and frees the other place", async () => {
    const fc = await openList({ capacity: 3 });
    const guest = await fc.bring(fc.p(2));
    await fc.confirm(fc.p(3), fc.p(20), fc.p(4));
    await fc.p(1).do("checkIn", { membershipId: fc.p(20).id, checkedIn: true });
    const late = await fc.p(2).phone();
    await fc.p(1).do("linkPerson", { membershipId: guest, memberId: fc.p(20).id });
    expect(fc.names("confirmed")).toEqual(["P20", "P03", "P04"]);
    expect(fc.present()).toEqual(["P20"]);

    await fc.at("11/05 10:00");
    late.tap("checkIn", { membershipId: guest, checkedIn: false });
    await late.sync();
    expect(fc.present()).toEqual([]);
    expect(fc.attendance(guest)).toBeUndefined();
  });
});
