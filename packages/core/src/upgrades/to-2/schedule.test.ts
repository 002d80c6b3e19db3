import { expect, it } from "vitest";
import { quintaWithLists } from "../../testing/lists";
import { upgradeOp } from "../apply";

it("makes an unsent 'monthly members first until 30 h before' behave as it did", async () => {
  const fc = await quintaWithLists({ players: 14, group: { capacity: 2 } });
  const phone = await fc.p(1).phone();
  const input = { groupId: fc.groupId, changes: { monthlyFirstHours: 30 } };
  const actedAt = fc.backend.clock.now();
  const old = { id: fc.backend.newId(), command: "editGroup", input, actedAt };
  const op = upgradeOp(1, old, phone.rows, phone.userId);
  expect(op && phone.dispatch(op)).toBeNull();
  await phone.sync();

  await fc.at("12/05 13:59");
  await fc.confirm(fc.p(13), ...fc.range(3, 5));
  expect(fc.names("waitlist")).toEqual(["P13", "P05"]);
  await fc.at("12/05 14:01");
  await fc.p(3).do("answer", { going: false });
  expect(fc.names("confirmed")).toEqual(["P04", "P13"]);
  expect(fc.attendance(fc.p(3).id).droppedLate).toBe(false);
});
