import { expect, it } from "vitest";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { allDueView } from "./all-due";

it("asks each payer once, a host for their guest, and the owner for nothing", async () => {
  const fc = await quintaWithBooks();
  const guestId = fc.backend.newId();
  await fc.at("13/05 19:55");
  await fc.p(1).do("addGuest", { guestId, name: "Primo", hostId: fc.p(15).id });
  const membershipIds = [guestId, fc.p(14).id, fc.p(15).id];
  await fc.p(1).do("checkInMany", { membershipIds, checkedIn: true });
  const people = [{ membershipId: fc.p(1).id, cents: 900 }];
  await fc
    .p(1)
    .do("addCharges", { key: fc.backend.newId(), description: "Bola", date: "2027-05-13", people });
  expect(allDueView(fc.sight(), fc.groupId)).toMatchObject([
    { payer: { name: "P14" }, cents: 1250 },
    { payer: { name: "P15" }, cents: 2500 },
  ]);
});
