import { expect, test } from "vitest";
import { membersView } from "../people/views";
import { quinta, QUINTA_FC } from "../testing/quinta";
import { erasureView, invitedGroupIdView, ownGroupsView } from "./groups";

async function sightOf(fc, person) {
  return { db: (await person.phone()).rows, userId: person.userId, now: fc.backend.clock.now() };
}

test("the group that plays soonest comes first, with the user's answer", async () => {
  const fc = await quinta({ players: 3 });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(3));
  await fc
    .p(3)
    .do("createGroup", { ...QUINTA_FC, name: "Racha", weekday: 3, key: fc.backend.newId() });
  const own = ownGroupsView(await sightOf(fc, fc.p(3)));
  expect(own.map(({ group, next, answer }) => [group.name, next.date, answer])).toEqual([
    ["Racha", "2027-05-12", "none"],
    ["Quinta FC", "2027-05-13", "confirmed"],
  ]);
});

test("a game's link still opens for a member after the code is replaced, but not once they left", async () => {
  const fc = await quinta({ players: 3 });
  await fc.p(1).do("replaceInviteLink");
  const follow = async (gameId) =>
    invitedGroupIdView(await sightOf(fc, fc.p(3)), fc.inviteCode, gameId);
  expect([await follow(fc.sessionId), await follow(null)]).toEqual([fc.groupId, null]);
  await fc.p(3).do("leaveGroup");
  expect(await follow(fc.sessionId)).toBeNull();
});

test("a deletion is foretold group by group", async () => {
  const fc = await quinta({ players: 3 });
  await fc.p(3).do("createGroup", { ...QUINTA_FC, name: "Racha", key: fc.backend.newId() });
  const fates = async (n) =>
    erasureView(await sightOf(fc, fc.p(n))).map(({ fate, heir }) => [fate, heir?.name]);
  expect(await fates(1)).toEqual([["passed", "P02"]]);
  expect(await fates(3)).toEqual([
    ["left", undefined],
    ["deleted", undefined],
  ]);
});

test("members are listed admins first, apart from the removed", async () => {
  const fc = await quinta({ players: 5 });
  await fc.p(1).do("setRole", { membershipId: fc.p(5).id, role: "coadmin" });
  await fc.p(1).do("removeMember", { membershipId: fc.p(4).id });
  const { members, removed } = membersView(await sightOf(fc, fc.p(1)), fc.groupId);
  expect(members.map(({ name }) => name)).toEqual(["P01", "P02", "P05", "P03"]);
  expect(removed.map(({ name }) => name)).toEqual(["P04"]);
});
