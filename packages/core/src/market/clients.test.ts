import { expect, it } from "vitest";
import { secretIdFrom } from "../engine/secrets";
import { hiringOverview } from "../keepers/group-views";
import { ownGroupsView } from "../overview/groups";
import { clientGroupIdOf } from "../people/rows";
import { quinta, QUINTA_FC, withKeepers } from "../testing";

async function withPage() {
  const fc = await quinta({ players: 1 });
  const hiring = await withKeepers(fc, { otherCities: [{ city: "Osasco", state: "SP" }] });
  const key = fc.backend.newId();
  const pageKey = secretIdFrom(key);
  await hiring.k1.do("setKeeperPage", { key });
  const client = await fc.stranger("Cliente");
  const game = {
    date: "2027-05-13",
    startTime: "20:00",
    durationMin: 60,
    venueName: "Quadra do Zé",
  };
  const ask = (own = {}, who = client) =>
    who.try("askKeeper", {
      ...game,
      pageKey,
      priceSeenCents: 4590,
      gameType: "futsal",
      city: "Osasco",
      ...own,
    });
  const sight = async () => ({
    db: (await client.phone()).rows,
    userId: client.userId,
    now: fc.backend.clock.now(),
  });
  return { fc, ...hiring, pageKey, client, ask, sight };
}

it("takes a client from a request to a rating, with no group in sight and none on their plan", async () => {
  const { fc, k1, client, ask, tap, sight } = await withPage();
  expect([await ask(), await ask()]).toEqual([null, null]);
  const [invite, ...others] = fc.db.where("invites", {});
  expect(others).toEqual([]);
  expect(invite).toMatchObject({
    groupName: "Cliente",
    venueName: "Quadra do Zé",
    gameType: "futsal",
  });

  await tap(k1, "acceptInvite", invite.id);
  await fc.at("14/05 10:00");
  expect(hiringOverview(await sight()).debtCents).toBe(4590);
  await tap(client, "claimKeeperPayment", invite.id);
  await tap(k1, "confirmKeeperPayment", invite.id);
  await tap(client, "rateKeeper", invite.id, { stars: 5, comment: "" });
  expect(fc.db.get("keeperProfiles", k1.userId)).toMatchObject({ gamesPlayed: 1, ratingSum: 5 });

  await fc.at("20/07 10:00");
  const kinds = fc.db.where("notices", { userId: client.userId }).map(({ kind }) => kind);
  expect(kinds.sort()).toEqual(["keeper_accepted", "keeper_payment_received"]);
  expect(fc.db.where("sessions", { groupId: invite.groupId })).toHaveLength(1);
  expect(ownGroupsView(await sight())).toEqual([]);
  await client.do("createGroup", { ...QUINTA_FC, key: fc.backend.newId() });
});

it("lets an owner on the free plan ask too, but nobody join their requests", async () => {
  const { fc, k2, ask } = await withPage();
  expect(await ask({}, fc.p(1))).toBeNull();
  const { inviteCode: code, id: groupId } = fc.db.get("groups", clientGroupIdOf(fc.p(1).userId));
  expect(await k2.try("joinGroup", { code, groupId })).toBe("not_allowed");
});

it("gives one answer whyever the keeper cannot come, and keeps nothing of a refused request", async () => {
  const { fc, k1, client, ask, book } = await withPage();
  await book(k1);
  await k1.do("editKeeperProfile", { changes: { blockedDates: ["2027-05-20"] } });
  for (const own of [
    {},
    { date: "2027-05-20" },
    { date: "2027-05-21" },
    { date: "2027-05-27", city: "Santos" },
  ])
    expect(await ask(own)).toBe("keeper_not_free");
  expect(await ask({ date: "2027-04-29" })).toBe("in_the_past");
  expect(await ask({ date: "2027-05-27", priceSeenCents: 4000 })).toBe("keeper_price_rose");
  expect(fc.db.get("groups", clientGroupIdOf(client.userId))).toBeUndefined();
});

it("stops at five unanswered requests, and when the page is turned off", async () => {
  const { k1, ask } = await withPage();
  for (const n of [1, 2, 3, 4, 5]) expect(await ask({ venueName: `Quadra ${n}` })).toBeNull();
  expect(await ask()).toBe("too_many_requests");
  await k1.do("setKeeperPage", { key: null });
  expect(await ask()).toBe("not_found");
});

it("lets no other keeper take the address of a page that was turned off", async () => {
  const { k1, k2, ask, pageKey } = await withPage();
  await k1.do("setKeeperPage", { key: null });
  await k2.try("setKeeperPage", { key: pageKey });
  expect(await ask()).toBe("not_found");
});

it("calls off and unnames the bookings of a client who deletes their account", async () => {
  const { fc, k1, client, ask, tap } = await withPage();
  await ask();
  await tap(k1, "acceptInvite", fc.db.where("invites", {})[0].id);
  await fc.backend.service.eraseAccount(client.userId);
  const invites = (await k1.phone()).rows.where("invites", {});
  expect(invites).toMatchObject([{ booking: "cancelled" }]);
  expect(JSON.stringify(invites)).not.toContain("Cliente");
});
