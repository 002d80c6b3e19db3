import { expect, it } from "vitest";
import { opSubjectView } from "../overview";
import { quinta, withKeepers } from "../testing";

const codes = (phone) => phone.failed.map(({ command, refusal }) => `${command} ${refusal.code}`);

it("names the person, the game and the group, and clears when the request is made again", async () => {
  const fc = await quinta({ players: 3 });
  await fc.at("12/05 09:00");
  const phone = await fc.p(3).phone();
  phone.tap("answer", { going: true });
  await fc.p(1).do("cancelGame");
  await phone.sync();
  const sight = { db: phone.rows, userId: phone.userId, now: 0 };
  expect(opSubjectView(sight, phone.failed[0].input)).toEqual({
    names: ["P03"],
    date: "2027-05-13",
    group: "Quinta FC",
  });

  await fc.p(1).do("restoreGame");
  (await phone.sync()).tap("answer", { sessionId: fc.weekly(2), going: false });
  expect(codes(await phone.sync())).toEqual(["answer game_cancelled"]);
  phone.tap("answer", { going: true });
  expect(codes(await phone.sync())).toEqual([]);
});

it("keeps a refused record until the very same is accepted", async () => {
  const fc = await quinta({ players: 4 });
  await fc.at("13/05 19:50");
  const phone = await fc.p(2).phone();
  const arrive = (n) => phone.tap("checkIn", { membershipId: fc.p(n).id, checkedIn: true });
  const makeP02 = (role) => fc.p(1).do("setRole", { membershipId: fc.p(2).id, role });
  for (const n of [3, 4]) arrive(n);
  await makeP02("player");
  await phone.sync();
  await makeP02("coadmin");
  await phone.sync();
  arrive(3);
  expect((await phone.sync()).failed).toMatchObject([{ input: { membershipId: fc.p(4).id } }]);
});

it("tells a keeper that the slot was taken, and leaves nothing failed", async () => {
  const fc = await quinta({ players: 2 });
  const { k1, k2, invite, tap } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const [first, second] = [await invite(k1), await invite(k2)];
  const phone = await k2.phone();
  phone.tap("acceptInvite", { inviteId: second, revision: 0 });
  await tap(k1, "acceptInvite", first);
  const response = await phone.send();
  expect(response.results).toMatchObject([{ refusal: { code: "slot_filled" } }]);
  phone.receive(response);
  expect(phone.outbox).toEqual([]);
});
