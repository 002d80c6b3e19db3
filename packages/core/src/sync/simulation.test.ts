import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { selfViewer } from "../engine";
import { viewerOf } from "../people";
import { Dice, memoryBackend, PLAYS, simulate, Witness } from "../testing";
import { TABLE_NAMES, visibleRow } from "./scopes";

const RUNS = 10;
const MAX_SEEDS = 8;
const TURNS = 160;

const tablesOf = (db) =>
  Object.fromEntries(TABLE_NAMES.map((table) => [table, db.where(table, {})]));

/** What the user may see, straight from the server's rows rather than through a pull. */
function visibleTo(rows, userId) {
  const viewers = rows
    .where("memberships", { userId })
    .map((membership) => [membership.groupId, viewerOf(userId, membership)])
    .concat([[userId, selfViewer(userId)]]);
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [
      table,
      rows
        .where(table, {})
        .flatMap((row) =>
          viewers.flatMap(
            ([scope, viewer]) => visibleRow({ table, row }, scope, viewer)?.row ?? [],
          ),
        ),
    ]),
  );
}

/** A server beside a twin that is sent each op exactly once, over a perfect line. */
function serverWithTwin(accepted) {
  const [real, twin] = [memoryBackend({ pageRows: 7 }), memoryBackend()];
  const answers = new Map();
  async function mirror(userId, ops, results) {
    const fresh = ops.filter(({ id }) => !answers.has(id));
    for (const result of await twin.service.push(userId, fresh)) answers.set(result.id, result);
    expect(results).toEqual(ops.map(({ id }) => answers.get(id)));
    for (const op of ops) if (!answers.get(op.id).refusal) accepted.add(op.command);
  }
  const both = (act) => Promise.all([real, twin].map(act));
  const backend = {
    ...real,
    clock: {
      now: real.clock.now,
      set: (now) => [real, twin].forEach(({ clock }) => clock.set(now)),
    },
    service: {
      ...real.service,
      sweep: () => both(({ service }) => service.sweep()),
      eraseAccount: (userId) => both(({ service }) => service.eraseAccount(userId)),
      async push(userId, ops) {
        const results = await real.service.push(userId, ops);
        await mirror(userId, ops, results);
        return results;
      },
      async sync(request) {
        const response = await real.service.sync(request);
        await mirror(request.userId, request.ops, response.results);
        return response;
      },
    },
  };
  return { backend, twin };
}

/** Checks every topic's laws, unless neither a row nor the time has changed since it last did. */
function lawsOf({ store, clock }) {
  const write = store.write.bind(store);
  let checkedAt = null;
  store.write = (commit) => {
    if (commit.changes.length > 0) checkedAt = null;
    return write(commit);
  };
  return () => {
    if (checkedAt === clock.now()) return;
    checkedAt = clock.now();
    for (const play of Object.values(PLAYS)) play.check?.(store.rows, checkedAt);
  };
}

describe.each(Object.keys(PLAYS))("phones on a bad line, mostly busy with %s", (focus) => {
  it("end equal to the server, with every op applied exactly once, no record lost and no rule broken", async () => {
    const accepted = new Set();
    const property = fc.asyncProperty(
      fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat()))),
      async (numbers) => {
        const { backend, twin } = serverWithTwin(accepted);
        const { rows } = backend.store;
        const witness = new Witness(rows);
        const phones = await simulate(witness.beside(backend), {
          focus,
          turns: TURNS,
          dice: new Dice(() => numbers.next().value),
          onTap: (phone, op) => witness.tapped(phone, op),
          afterTurn: lawsOf(backend),
        });

        witness.check();
        expect(tablesOf(rows)).toEqual(tablesOf(twin.store.rows));
        for (const phone of phones) {
          expect(phone.outbox.filter(({ state }) => state !== "refused")).toEqual([]);
          expect(tablesOf(phone.rows)).toEqual(visibleTo(rows, phone.userId));
        }
      },
    );
    const neverAccepted = () =>
      Object.keys(PLAYS[focus].moves).filter((name) => !accepted.has(name));
    // Goes on to further seeds while some command of the topic has yet to take effect.
    for (let seed = 1; seed === 1 || (seed <= MAX_SEEDS && neverAccepted().length > 0); seed++) {
      await fc.assert(property, { seed, numRuns: RUNS });
    }
    expect(neverAccepted()).toEqual([]);
  }, 120_000);
});
