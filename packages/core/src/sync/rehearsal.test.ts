import { expect, test } from "vitest";
import { quinta } from "../testing";

test("a rehearsed op changes no row and is not sent, and the guesses before it stand", async () => {
  const fc = await quinta({ players: 3 });
  await fc.at("13/05 19:45");
  const { groupId, sessionId } = fc;
  const phone = await fc.p(1).phone();
  phone.tap("checkIn", { membershipId: fc.p(2).id, checkedIn: true });
  const held = () =>
    structuredClone([
      ...["attendances", "logLines", "charges"].map((table) => phone.rows.where(table, {})),
      phone.request(),
    ]);
  const before = held();

  const input = { groupId, sessionId, membershipId: fc.p(3).id, checkedIn: true };
  const op = { id: fc.backend.newId(), command: "checkIn", input, actedAt: fc.backend.clock.now() };
  phone.rehearse(op);
  expect(held()).toEqual(before);

  phone.dispatch(op);
  expect(phone.rows.where("attendances", { sessionId, checkedIn: true })).toHaveLength(2);
});
