import { expect, it } from "vitest";
import { quinta } from "../testing";
import { asSeen } from "./seen";

it("shows someone who left the group's Pix key only while they owe", async () => {
  const fc = await quinta({ players: 14 });
  await fc.at("13/05 19:50");
  await fc.p(1).do("checkIn", { membershipId: fc.p(13).id, checkedIn: true });
  const [debtor, other] = [await fc.p(13).phone(), await fc.p(14).phone()];
  const keyOn = async (phone) => (await phone.sync()).rows.get("groups", fc.groupId).pixKey;
  for (const n of [13, 14]) await fc.p(n).do("leaveGroup");
  await fc.p(1).do("editGroup", { changes: { pixKey: "nova@example.com" } });

  expect([await keyOn(debtor), await keyOn(other)]).toEqual(["nova@example.com", null]);
  expect((await fc.p(3).phone()).rows.get("memberships", fc.p(13).id).leftOwing).toBe(false);
  await fc.p(1).do("markPaid", { charges: fc.db.where("charges", {}).map(asSeen) });
  expect(await keyOn(debtor)).toBeNull();
});
