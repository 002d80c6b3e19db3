import { expect, it } from "vitest";
import { quinta } from "../testing";
import { displayName } from "./views";

async function groupOf(...people) {
  const profile = (n) => ({ name: people[n - 1][0], nickname: people[n - 1][1] ?? "" });
  const fc = await quinta({ players: people.length, profile });
  const names = () => fc.people.map(({ id }) => displayName(fc.db.get("memberships", id)));
  return { ...fc, names };
}

it("gives the full name to those who share a nickname, whatever its case or accents", async () => {
  const fc = await groupOf(["Beto"], ["José Silva", "Zé"], ["José Souza", "ze"]);
  expect(fc.names()).toEqual(["Beto", "Zé (José Silva)", "ze (José Souza)"]);
});

it("numbers those whom a full name does not tell apart at a glance", async () => {
  const fc = await groupOf(
    ["Beto"],
    ["Zé"],
    ["José da Silva Alves", "Zé"],
    ["José da Silva Reis", "Zé"],
  );
  expect(fc.names().slice(1).sort()).toEqual(["Zé (1)", "Zé (2)", "Zé (3)"]);
});

it("follows a change of nickname, both ways", async () => {
  const fc = await groupOf(["Beto"], ["José Silva", "Zé"], ["José Souza"]);
  const call = (nickname) =>
    fc.p(3).do("saveProfile", { ...fc.db.get("users", fc.p(3).userId), nickname });
  await call("Zé");
  expect(fc.names()).toEqual(["Beto", "Zé (José Silva)", "Zé (José Souza)"]);
  await call("Zeca");
  expect(fc.names()).toEqual(["Beto", "Zé", "Zeca"]);
});

it("leaves the mark only on the one who left, and none on a deleted account", async () => {
  const fc = await groupOf(["Beto"], ["José Silva", "Zé"], ["José Souza", "Zé"]);
  await fc.p(2).do("leaveGroup");
  expect(fc.names()).toEqual(["Beto", "Zé (José Silva)", "Zé"]);
  await fc.backend.service.eraseAccount(fc.p(3).userId);
  expect(fc.names()).toEqual(["Beto", "Zé", null]);
});

it("drops it once a name-only member turns out to be the same person", async () => {
  const fc = await groupOf(["Beto"], ["José Silva", "Zé"]);
  const id = fc.backend.newId();
  await fc.p(1).do("addNameOnlyMembers", { people: [{ id, name: "José Souza", keeper: false }] });
  await fc.p(1).do("renamePerson", { membershipId: id, name: "Zé" });
  expect(fc.names()).toEqual(["Beto", "Zé (José Silva)"]);
  await fc.p(1).do("linkPerson", { membershipId: id, memberId: fc.p(2).id });
  expect(fc.names()).toEqual(["Beto", "Zé"]);
});
