import fc from "fast-check";
import { expect, test } from "vitest";
import { RowSet } from "./row-set";

const act = fc.record({
  kind: fc.constantFrom("write", "write", "remove", "undo", "read"),
  id: fc.constantFrom("a", "b", "c", "d", "e"),
  groupId: fc.constantFrom("g", "h"),
  active: fc.boolean(),
});

test("indexes agree with a scan, and an array that was given out never changes", () => {
  fc.assert(
    fc.property(fc.array(act, { maxLength: 60, size: "max" }), (acts) => {
      const rows = new RowSet();
      const given = [];
      for (const { kind, id, ...columns } of acts) {
        if (kind === "write") rows.write("memberships", id, { id, ...columns });
        if (kind === "remove") rows.write("memberships", id, undefined);
        if (kind === "undo") rows.undo(Math.floor(rows.mark / 2));
        if (kind !== "read") continue;
        for (const match of [columns, { groupId: columns.groupId }]) {
          const found = rows.where("memberships", match);
          const scanned = rows
            .all()
            .map(({ row }) => row)
            .filter((row) => Object.entries(match).every(([name, value]) => row[name] === value))
            .sort((a, b) => a.id.localeCompare(b.id));
          expect(rows.where("memberships", match)).toBe(found);
          given.push({ found, scanned });
        }
      }
      for (const { found, scanned } of given) expect(found).toEqual(scanned);
    }),
    { seed: 8, numRuns: 200 },
  );
});
