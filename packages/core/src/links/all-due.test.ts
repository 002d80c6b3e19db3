import { expect, it } from "vitest";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { allDueView } from "./all-due";

it("asks each payer once, a host for their guest, and the owner for nothing", async () => {
  const fc = await quintaWithBooks();
  const guestId = fc.backend.newId();
  await fc.at("13/05 19:55");
  await fc.p(1).do("addGuest", { guestId, name: "Primo", hostId: fc.p(3).id });
  const membershipIds = [guestId, ...fc.range(1, 3).map(({ id }) => id)];
  await fc.p(1).do("checkInMany", { membershipIds, checkedIn: true });
  expect(allDueView(fc.sight(), fc.groupId)).toMatchObject([
    { payer: { name: "P02" }, cents: 1250 },
    { payer: { name: "P03" }, cents: 2500 },
  ]);
});
