import { expect, it } from "vitest";
import { quinta } from "../testing";

it("keeps every guess on show while a long queue drains, and takes the answers once", async () => {
  const fc = await quinta({ players: 3 });
  const phone = await fc.p(1).phone();
  const expense = { description: "Água", amountCents: 500, date: "2027-05-03" };
  for (let n = 0; n < 350; n++)
    phone.tap("addExpense", { ...expense, expenseId: fc.backend.newId() });
  await fc.p(2).do("setRating", { membershipId: fc.p(3).id, rating: 5 });
  const expenses = () => phone.rows.where("expenses", { groupId: fc.groupId });
  const guessed = expenses();

  phone.receive(await phone.send());
  phone.receive(await phone.send());
  expect(phone.outbox).toHaveLength(150);
  expect(expenses()).toBe(guessed);

  // The line drops.
  expect(phone.takeAnswers()).toBe(true);
  expect(expenses()).toHaveLength(350);
  expect(phone.rows.get("memberships", fc.p(3).id).rating).toBe(5);

  await phone.sync();
  expect(expenses()).toEqual(fc.db.where("expenses", { groupId: fc.groupId }));
});
