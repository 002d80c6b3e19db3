import { expect, it } from "vitest";
import { derivedId } from "../../engine/ids";
import { quintaWithBooks } from "../../testing/quinta-with-books";
import { upgradeOp } from "../apply";

it("makes one payment of an old outbox's Receber, Desfazer, Receber and another admin's mark", async () => {
  const fc = await quintaWithBooks();
  const { groupId, sessionId, backend } = fc;
  const edu = fc.p(13);
  await fc.checkIn(edu);
  const phone = await fc.p(2).phone();
  await fc.payCash(edu);

  const chargeId = fc.chargesOf(edu)[0]?.id ?? "";
  const daily = { sessionId, membershipId: edu.id };
  const mark = (round: number) => ({ groupId, charges: [{ chargeId, round, cents: 1250, daily }] });
  const undo = { groupId, paymentIds: [derivedId("payment", chargeId, 0)], own: true };
  for (const [command, input] of [
    ["markPaid", mark(0)],
    ["undoPayments", undo],
    ["markPaid", mark(1)],
  ] as const) {
    const old = { id: backend.newId(), command, input, actedAt: backend.clock.now() };
    const op = upgradeOp(1, old, phone.rows, phone.userId);
    expect(op && phone.dispatch(op)).toBeNull();
  }
  await phone.sync();

  expect([phone.failed, fc.month().received, fc.creditOf(edu)]).toEqual([[], 1250, 0]);
  expect(fc.db.where("secondMarks", {})).toHaveLength(1);
});
