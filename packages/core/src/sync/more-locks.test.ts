import { expect, it, vi } from "vitest";
import { settingsOf } from "../notices/rows";
import { quinta } from "../testing";

/** A nudge locks the group, and then turns out to write to each silent player's scope. */
async function nudging(meanwhile) {
  const fc = await quinta({ players: 3 });
  await fc.at("11/05 09:00");
  const { store } = fc.backend;
  const transactions = vi.spyOn(store, "transaction");
  vi.spyOn(store, "tryLocks").mockImplementationOnce(() => Promise.resolve(meanwhile(fc)));
  await fc.p(1).do("nudgeSilent");
  const told = fc.db.where("notices", { kind: "reminder_nudge" }).length;
  return { told, transactions: transactions.mock.calls.length };
}

it("takes further locks in the same transaction if they are free", async () => {
  expect(await nudging(() => true)).toEqual({ told: 2, transactions: 1 });
});

it("starts again if one is not", async () => {
  expect(await nudging(() => false)).toEqual({ told: 2, transactions: 2 });
});

it("starts again if a row that it read without its lock has changed", async () => {
  function mute({ db, p }) {
    const { userId } = p(3);
    db.put("noticeSettings", userId, { ...settingsOf(db, userId), muted: ["reminder_nudge"] });
    return true;
  }
  expect(await nudging(mute)).toEqual({ told: 1, transactions: 2 });
});
