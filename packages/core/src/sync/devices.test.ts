import { describe, expect, it } from "vitest";
import { attendanceIdOf } from "../attendance";
import { DAY } from "../engine";
import { foundQuinta, memoryBackend } from "../testing";
import type { Phone } from "../testing";
import { RECORDS_KEPT_FOR } from "./outbox";
import { Replica } from "./replica";

async function atTheCourt() {
  const backend = memoryBackend();
  const fc = await foundQuinta(backend, { players: 6 });
  await fc.at("13/05 19:45");
  const db = backend.store.rows;
  const isIn = (n: number, rows: Pick<typeof db, "get"> = db) =>
    rows.get("attendances", attendanceIdOf(fc.sessionId, fc.p(n).id))?.checkedIn ?? false;
  const phone = await fc.p(1).phone();
  return {
    ...fc,
    db,
    phone,
    isIn,
    backUp: () => backend.store.backUp(),
    checkIn: (n: number) => phone.tap("checkIn", { membershipId: fc.p(n).id, checkedIn: true }),
  };
}

/** The ops that the server answers until the phone has nothing left to say. */
async function sentBy(phone: Phone): Promise<string[]> {
  const sent = [];
  for (let more = true; more || phone.request().ops.length > 0;) {
    const { ops } = phone.request();
    const response = await phone.send();
    sent.push(...ops.slice(0, response.results.length).map(({ command }) => command));
    phone.receive(response);
    more = response.more;
  }
  return sent;
}

describe("after a restore", () => {
  it("a phone sends the lost records again, once, before what was waiting, and no request", async () => {
    const { phone, checkIn, isIn, backUp, p, db } = await atTheCourt();
    checkIn(2);
    await phone.sync();
    const restore = backUp();
    checkIn(3);
    phone.tap("setRating", { membershipId: p(3).id, rating: 5 });
    checkIn(4);
    await phone.sync();
    expect(phone.progress.wentBack).toBe(false);

    restore();
    phone.tap("answer", { going: true });
    expect(await sentBy(phone)).toEqual(["checkIn", "checkIn", "answer"]);
    expect([2, 3, 4].map((n) => isIn(n))).toEqual([true, true, true]);
    expect(db.get("memberships", p(3).id)?.rating).toBe(3);
    expect(phone.progress.wentBack).toBe(true);
    expect(await sentBy(phone)).toEqual([]);
  });

  it("it does so again after a restore to a still earlier copy", async () => {
    const { phone, checkIn, isIn, backUp } = await atTheCourt();
    const restores = [];
    for (const n of [2, 3]) {
      restores.unshift(backUp());
      checkIn(n);
      await phone.sync();
    }
    const sent = [];
    for (const restore of restores) {
      restore();
      sent.push((await sentBy(phone)).length);
    }
    expect([sent, isIn(2), isIn(3)]).toEqual([[1, 2], true, true]);
  });

  it("a phone that sent nothing is told too, and shows only what the server has", async () => {
    const { phone, checkIn, isIn, backUp, p } = await atTheCourt();
    const [restore, other] = [backUp(), await p(5).phone()];
    checkIn(3);
    await phone.sync();
    await other.sync();
    restore();
    await other.sync();
    expect([other.progress.wentBack, isIn(3, other.rows)]).toEqual([true, false]);
  });

  it("records are kept until the server still has them after its snapshots have gone", async () => {
    const { phone, checkIn, isIn, backUp, backend } = await atTheCourt();
    const restore = backUp();
    checkIn(3);
    await phone.sync();
    restore();
    backend.clock.set(backend.clock.now() + RECORDS_KEPT_FOR + DAY);
    await phone.sync();
    expect([isIn(3), phone.kept.length]).toEqual([true, 1]);

    backend.clock.set(backend.clock.now() + RECORDS_KEPT_FOR);
    expect((await phone.sync()).kept).toEqual([]);
  });
});

it("a copy of a phone's store, as from its backup, loses no op to numbers already used", async () => {
  const { phone, checkIn, isIn, backend, p } = await atTheCourt();
  checkIn(2);
  await phone.sync();
  const saved = { rows: [], cursors: [], outbox: [], progress: phone.progress };
  const copy = new Replica(phone.userId, saved, expect.unreachable);
  const exchange = async () => copy.receive(await backend.service.sync(copy.request()));
  checkIn(3);
  await phone.sync();

  await exchange();
  const input = { ...p(4).defaults, checkedIn: true };
  copy.dispatch({ id: backend.newId(), command: "checkIn", input, actedAt: backend.clock.now() });
  await exchange();
  await exchange();
  checkIn(5);
  await phone.sync();
  expect([isIn(4), isIn(5), copy.outbox]).toEqual([true, true, []]);
  expect([copy.progress.wentBack, phone.progress.wentBack]).toEqual([false, false]);
});
