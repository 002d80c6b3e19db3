import fc from "fast-check";
import { describe, expect, it } from "vitest";
import * as core from "..";
import { Dice, memoryBackend, Phone, quinta, repeatableIds, simulate } from "../testing";

const { Boxed, DAY, pack, Replica } = core;

/** Far more is put away than ever would be: every game counts as closed, and every month as old. */
function withBoxes({ userId, rows, progress }, cursors, outbox, now) {
  const all = rows.all();
  const aged = all.map(({ table, row }) => ({
    table,
    row: { ...row, ...{ sessions: { closed: true }, channels: { count: 10_000 } }[table] },
  }));
  const packed = pack(aged, { db: rows, userId, now: now + 800 * DAY }, repeatableIds());
  const inBox = ({ box, rowIds }) =>
    all.filter(({ table, row }) => table === box.table && rowIds.includes(row.id));
  const boxed = new Set(packed.flatMap(inBox));
  const saved = { rows: all.filter((entry) => !boxed.has(entry)), cursors, outbox, progress };
  const replica = new Replica(userId, { ...saved, boxes: packed.map(({ box }) => box) }, fail);
  const read = async (boxes) => packed.filter(({ box }) => boxes.includes(box)).flatMap(inBox);
  return Object.assign(replica, { boxed, openBoxes: (boxes = []) => replica.open(boxes, read) });
}

function fail(error) {
  throw error;
}

async function seenBy(replica, now, view) {
  for (;;) {
    try {
      return replica.see({ db: replica.rows, userId: replica.userId, now }, view);
    } catch (error) {
      if (!(error instanceof Boxed)) throw error;
      await replica.openBoxes(error.boxes);
    }
  }
}

function viewsOf({ rows, userId }) {
  const ofGroup = ({ groupId }) => [
    (sight) => core.kittyView(sight, groupId),
    (sight) => core.debtorsView(sight, groupId, []),
    (sight) => core.chargeableView(sight, groupId),
    (sight) => core.conversationView(sight, groupId, 1),
    (sight) => core.unreadView(sight, groupId),
    (sight) =>
      core.rankingView(sight, groupId, { season: 2027, sessionId: null, category: "wins" }),
    ...["2027-05", "2027-06"].flatMap((month) => [
      (sight) => core.statementView(sight, groupId, month),
      (sight) => core.standingsView(sight, groupId, month),
      ...rows
        .where("memberships", { groupId })
        .map((each) => (sight) => core.accountView(sight, groupId, each.id, month)),
    ]),
    ...rows
      .where("memberships", { groupId })
      .flatMap(({ id }) => [
        (sight) => core.recordView(sight, groupId, id),
        (sight) => core.playerHistoryView(sight, groupId, id, "all"),
      ]),
    ...rows
      .where("sessions", { groupId, drawn: true })
      .map((game) => (sight) => core.entrantsView(sight, game.id)),
  ];
  return rows.where("memberships", { userId, active: true }).flatMap(ofGroup);
}

describe.each(["money", "match", "attendance", "chat"])("a phone busy with %s", (focus) => {
  it("shows, guesses and refuses the same with its history in boxes as with all in memory", async () => {
    const counts = { boxed: 0, waited: 0 };
    const property = fc.asyncProperty(
      fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat()))),
      async (numbers) => {
        const dice = new Dice(() => numbers.next().value);
        const backend = memoryBackend();
        const taps = [];
        const onTap = ({ userId }, { command, input }) => taps.push({ userId, command, input });
        const [{ userId }] = await simulate(backend, { focus, turns: 80, dice, onTap });
        const now = backend.clock.now();
        const whole = await new Phone(backend, userId).sync();
        const { since } = whole.request();
        const wholeSight = { db: whole.rows, userId, now };

        for (const view of viewsOf(whole)) {
          if (!dice.chance(50)) continue;
          expect(await seenBy(withBoxes(whole, since, [], now), now, view)).toEqual(
            view(wholeSight),
          );
        }

        // The night's taps, done again late: some are taken, and some refused.
        const lean = withBoxes(whole, since, [], now);
        counts.boxed += lean.boxed.size;
        for (const tap of taps.filter((each) => each.userId === userId && dice.chance(40))) {
          const op = { id: backend.newId(), command: tap.command, input: tap.input, actedAt: now };
          const refusal = whole.dispatch(op);
          const atOnce = lean.dispatch(op);
          if (lean.awaitsDisk) counts.waited++;
          if (lean.awaitsDisk) expect(lean.request().ops.map(({ id }) => id)).not.toContain(op.id);
          const [late] = (await lean.openBoxes()) ?? [];
          expect(atOnce ?? late?.refusal ?? null).toEqual(refusal);
          lean.discard(op.id);
        }
        expect(lean.request()).toEqual(whole.request());

        const response = await whole.send();
        await lean.openBoxes(lean.boxesChangedBy(response));
        for (const phone of [whole, lean]) phone.receive(response);
        await lean.openBoxes();
        for (const view of viewsOf(whole))
          expect(await seenBy(lean, now, view)).toEqual(view(wholeSight));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 3 });
    expect(Math.min(counts.boxed, counts.waited)).toBeGreaterThan(0);
  }, 60_000);
});

it("replays a queue from an earlier start once the boxes that it reads are open", async () => {
  const group = await quinta({ players: 3 });
  await group.at("13/05 19:50");
  await group.p(1).do("checkIn", { membershipId: group.p(3).id, checkedIn: true });
  const [whole, stored] = [await group.p(1).phone(), await group.p(1).phone()];
  whole.tap("checkIn", { membershipId: group.p(3).id, checkedIn: false });
  const now = group.backend.clock.now();
  const lean = withBoxes(stored, stored.request().since, whole.outbox, now);

  expect(lean.awaitsDisk).toBe(true);
  await lean.openBoxes();
  const list = ({ db }) => db.where("attendances", { sessionId: group.sessionId });
  expect(await seenBy(lean, now, list)).toEqual(list({ db: whole.rows }));
});
