import { expect, it } from "vitest";
import { selfViewer } from "../engine";
import { viewerOf } from "../people";
import { memoryBackend, sampleGroup } from "../testing";
import { encodeAnswer, EncodedRow } from "./encoded";
import { scopesOf, visibleRow } from "./scopes";

const encoded = ({ table, row }) => new EncodedRow(table, 1, JSON.stringify({ table, row }));

it("shows and sends an encoded row exactly as it does a plain one", async () => {
  const backend = memoryBackend();
  await sampleGroup(backend);
  const { rows } = backend.store;
  const viewers = rows
    .where("memberships", {})
    .filter(({ userId }) => userId)
    .flatMap((person) => [
      [person.groupId, viewerOf(person.userId, person)],
      [person.groupId, viewerOf(person.userId, { ...person, active: false })],
      [person.userId, selfViewer(person.userId)],
    ]);

  for (const [scope, viewer] of viewers) {
    const carried = rows.all().filter(({ table, row }) => scopesOf(table, row).includes(scope));
    const answerOf = (entries) => {
      const page = {
        gone: [],
        rows: entries.flatMap((each) => visibleRow(each, scope, viewer) ?? []),
      };
      return { more: false, pages: [page, { gone: [], rows: [] }] };
    };
    expect(JSON.parse(encodeAnswer(answerOf(carried.map(encoded))).join(""))).toEqual(
      answerOf(carried),
    );
  }
});

it("does not decode a row that the viewer sees whatever it holds", () => {
  const admin = { ...selfViewer("someone"), access: "admin" };
  for (const table of ["attendances", "logLines", "charges", "sessions"]) {
    const entry = new EncodedRow(table, 1, "not JSON");
    expect(visibleRow(entry, "group", admin) === entry).toBe(true);
  }
});

it("does not decode another member's row to hide it from a player", () => {
  const player = { ...selfViewer("someone"), access: "player", membershipId: "mine" };
  for (const table of ["logLines", "charges"]) {
    expect(visibleRow(new EncodedRow(table, 1, "not JSON"), "group", player)).toBeNull();
  }
});
