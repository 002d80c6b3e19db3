import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { tables } from "../rulebook";
import { breachesOfPrivacy, Dice, memoryBackend, PLAYS, sampleGroup, simulate } from "../testing";
import type { Person } from "../testing";

async function sample() {
  const backend = memoryBackend();
  const group = await sampleGroup(backend);
  async function breaches(...people: Person[]) {
    const found = [];
    for (const person of people) {
      const { rows } = await person.phone();
      found.push(...breachesOfPrivacy(backend.store.rows, rows, person.userId));
    }
    return [...new Set(found)];
  }
  return { ...group, breaches };
}

it("gives each role what the page says: owner, co-admin, player, newcomer, debtor, leaver, keeper and stranger", async () => {
  const { p, people, k1, k2, stranger, admit, breaches, backend } = await sample();
  const outsider = await stranger("Outsider");
  backend.clock.set(backend.clock.now() + 1);
  const newcomer = await admit(await stranger("Newcomer"));
  expect(await breaches(...people, newcomer, k1, k2, outsider)).toEqual([]);

  await p(1).do("removeMember", { membershipId: p(5).id });
  await p(1).do("setRole", { membershipId: p(2).id, role: "player" });
  await newcomer.do("leaveGroup");
  expect(await breaches(...people, newcomer, k1, k2, outsider)).toEqual([]);
});

it("notices a rule that shows too much or too little", async () => {
  const { p, breaches } = await sample();
  vi.spyOn(tables.memberships, "show").mockImplementation((row) => row);
  vi.spyOn(tables.aliases, "show").mockImplementation((row) => row);
  vi.spyOn(tables.teams, "show").mockReturnValue(null);
  const found = await breaches(p(4));
  vi.restoreAllMocks();
  expect(found).toEqual(["memberships.rating leaks", "aliases leaks", "teams is missing"]);
});

it.each(Object.keys(PLAYS))(
  "holds for phones that were mostly busy with %s",
  async (focus) => {
    const backend = memoryBackend();
    const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed: 1, numRuns: 1 });
    const dice = new Dice(() => numbers?.next().value as number);
    for (const { rows, userId } of await simulate(backend, { focus, turns: 160, dice })) {
      expect(breachesOfPrivacy(backend.store.rows, rows, userId)).toEqual([]);
    }
  },
  60_000,
);
