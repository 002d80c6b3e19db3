import { expect, test } from "vitest";
import { quintaWithPastes } from "../testing/pastes";

test("removing a co-admin ends the personal links that he could see, and removing a player does not", async () => {
  const club = await quintaWithPastes({ players: 3 });
  await club.apply(club.preview("1. Tadeu\n2. Nuno"));
  const [{ id: membershipId }] = club.db.where("memberships", { name: "Tadeu" });
  await club.p(1).do("makeAnswerLink", { key: club.backend.newId(), membershipId });

  await club.p(1).do("removeMember", { membershipId: club.p(3).id });
  expect(club.db.where("personLinks", { membershipId })).toHaveLength(1);
  await club.p(1).do("removeMember", { membershipId: club.p(2).id });
  expect(club.db.where("personLinks", { membershipId })).toEqual([]);
});
