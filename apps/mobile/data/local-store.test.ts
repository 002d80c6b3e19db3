import { NO_PROGRESS } from "@pelada/core";
import fast from "fast-check";
import { LocalStore } from "./local-store";

const SCOPES = ["quinta", "sabado"];
const TABLES = ["expenses", "payments"];

const scope = fast.constantFrom(...SCOPES);
/** Few, so that steps meet. Two tables share each id, as a group and its books do. */
const someRows = fast.subarray(TABLES.flatMap((table) => [1, 2, 3].map((n) => ({ table, n }))));
const step = fast.oneof(
  { weight: 4, arbitrary: fast.record({ scope, put: someRows, boxed: someRows }) },
  { weight: 2, arbitrary: fast.record({ scope, gone: someRows }) },
  { weight: 2, arbitrary: fast.record({ scope, putAway: someRows }) },
  { weight: 1, arbitrary: fast.record({ scope, put: someRows, reload: fast.constant(true) }) },
  { weight: 1, arbitrary: fast.record({ scope, dropped: fast.constant(true) }) },
);

const keyOf = ({ table, row }) => `${table}/${row.id}`;
const sorted = (entries) => [...entries].sort((a, b) => keyOf(a).localeCompare(keyOf(b)));

/** A box for each table. Its label is its rows whole, so that any stale one shows. */
const pack = (entries, turn) =>
  TABLES.flatMap((table) => {
    const label = sorted(entries.filter((entry) => entry.table === table));
    const box = { id: `${table}-${turn}`, table, label };
    return label.length > 0 ? { box, rowIds: label.map(({ row }) => row.id) } : [];
  });

test("whatever arrives or goes, every row is current or in one box, whose label is true", async () => {
  const store = await LocalStore.open("ze");
  let boxesSeen = 0;
  const property = fast.asyncProperty(fast.array(step, { minLength: 4 }), async (steps) => {
    await store.wipe();
    const held = new Map();
    for (const [turn, { scope, reload, dropped, ...lists }] of steps.entries()) {
      const entries = (name) =>
        (lists[name] ?? []).map(({ table, n }) => ({ table, row: { id: scope + n, turn } }));
      const among = (name) => (entry) => entries(name).map(keyOf).includes(keyOf(entry));
      if (lists.putAway) {
        await store.putAway(pack((await store.loadCurrent()).rows.filter(among("putAway")), turn));
      } else {
        const [rows, gone] = [entries("put"), entries("gone")];
        const ids = gone.map(({ table, row }) => ({ table, id: row.id }));
        const response = dropped
          ? { pages: [], dropped: [scope] }
          : { pages: [{ cursor: { scope }, reload, rows, gone: ids }], dropped: [] };
        const packed = pack(rows.filter(among("boxed")), turn);
        const sending = { outbox: [], kept: [], progress: NO_PROGRESS };
        await store.save(sending, { response, clockOffset: 0, packed });
        for (const [key, { row }] of held)
          if ((reload || dropped) && row.id.startsWith(scope)) held.delete(key);
        for (const entry of gone) held.delete(keyOf(entry));
        for (const entry of rows) held.set(keyOf(entry), entry);
      }
      const { rows, boxes } = await store.loadCurrent();
      for (const box of boxes) expect(sorted(await store.rowsIn([box]))).toEqual(box.label);
      expect(sorted([...rows, ...(await store.rowsIn(boxes))])).toEqual(sorted(held.values()));
      boxesSeen += boxes.length;
    }
  });
  await fast.assert(property, { seed: 1, numRuns: 60 });
  expect(boxesSeen).toBeGreaterThan(100);
});
