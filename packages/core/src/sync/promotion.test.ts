import { expect, it } from "vitest";
import { foundQuinta, memoryBackend } from "../testing";

const sorted = ({ rows }) =>
  rows.all().sort((a, b) => (a.table + a.row.id < b.table + b.row.id ? -1 : 1));

it("lets a new co-admin work after one request, with all that they had as a player", async () => {
  const fc = await foundQuinta(memoryBackend({ pageRows: 10 }), { players: 6 });
  await fc.at("13/05 19:50");
  for (const { id } of fc.people)
    await fc.p(1).do("checkIn", { membershipId: id, checkedIn: true });
  for (let n = 0; n < 30; n++) {
    const message = { id: fc.backend.newId(), channelId: fc.groupId, text: `Oi ${n}` };
    await fc.p(2).do("sendMessage", message);
  }
  const phone = await fc.p(5).phone();
  const had = sorted(phone);
  await fc.p(1).do("setRole", { membershipId: fc.p(5).id, role: "coadmin" });

  phone.receive(await phone.send());
  expect(had.filter(({ table, row }) => !phone.rows.get(table, row.id))).toEqual([]);
  expect([phone.lacksSharedHistory, phone.lacksHistory]).toEqual([false, true]);
  expect(phone.rows.get("memberships", fc.p(3).id).rating).toBe(3);
  expect(phone.rows.where("charges", { owed: true })).toEqual(
    fc.backend.store.rows.where("charges", { owed: true }),
  );

  const { pages } = await phone.send();
  expect(pages.flatMap(({ rows }) => rows).filter(({ table }) => table === "messages")).toEqual([]);
  expect(sorted(await phone.sync())).toEqual(sorted(await fc.p(5).phone()));
});
