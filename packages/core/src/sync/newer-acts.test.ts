import { expect, test } from "vitest";
import { quinta, withKeepers } from "../testing";

/** The first act is tapped with no signal, and arrives after the others. */
async function crossed(fc, person, older, ...newer) {
  const phone = await person.phone();
  expect(phone.tap(...older)).toBeNull();
  fc.backend.clock.set(fc.backend.clock.now() + 60_000);
  for (const act of newer) await person.do(...act);
  await phone.sync();
}

test("a late favourite, block or offer does not override a newer one", async () => {
  const fc = await quinta({ players: 3 });
  await fc.at("11/05 09:00");
  const { k1, book } = await withKeepers(fc);
  const inviteId = await book(k1);
  const [owner, keeperId] = [fc.p(1), k1.userId];

  const favour = (favourite) => ["favourKeeper", { keeperId, favourite }];
  await crossed(fc, owner, favour(true), favour(false));
  const [block, unblock] = ["blockOtherSide", "unblockOtherSide"].map((name) => [
    name,
    { inviteId },
  ]);
  await crossed(fc, owner, block, block, unblock);
  await crossed(fc, k1, block, block, unblock);
  const offer = (membershipId) => ["offerGroup", { membershipId }];
  await crossed(fc, owner, offer(fc.p(3).id), offer(fc.p(2).id));

  expect(fc.db.where("keeperTies", {})).toMatchObject([{ favourite: false, blocked: false }]);
  expect(fc.db.where("ownerBlocks", {})).toEqual([]);
  expect(fc.db.get("groups", fc.groupId).heirId).toBe(fc.p(2).id);
});
