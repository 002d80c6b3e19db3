import { expect, test } from "vitest";
import { quinta } from "../testing";

async function atTheDoor() {
  const fc = await quinta({ players: 3 });
  await fc.at("13/05 19:45");
  const { groupId, sessionId, backend } = fc;
  const checkIn = (n, later = 0) => ({
    id: backend.newId(),
    command: "checkIn",
    input: { groupId, sessionId, membershipId: fc.p(n).id, checkedIn: true },
    actedAt: backend.clock.now() + later,
  });
  return { fc, checkIn, phone: await fc.p(1).phone() };
}

const held = (phone) =>
  structuredClone([
    ...["attendances", "logLines", "charges"].map((table) => phone.rows.where(table, {})),
    phone.outbox,
  ]);

test("a rehearsed op changes no row and is not sent, and the guesses before it stand", async () => {
  const { phone, checkIn } = await atTheDoor();
  phone.dispatch(checkIn(2));
  const before = held(phone);
  phone.rehearse(checkIn(3));
  expect(held(phone)).toEqual(before);
});

test("a tap that was rehearsed does what it would have done, once", async () => {
  const { fc, phone, checkIn } = await atTheDoor();
  const [rehearsed, twin] = [checkIn(2), await fc.p(1).phone()];
  phone.rehearse(rehearsed);
  expect(phone.opFor(checkIn(2, 80))).toBe(rehearsed);
  for (const each of [phone, twin]) expect(each.dispatch(rehearsed)).toBeNull();
  expect(held(phone)).toEqual(held(twin));
  expect(phone.rows.where("attendances", { checkedIn: true })).toHaveLength(1);
  expect(phone.opFor(checkIn(2, 160))).not.toBe(rehearsed);
});

test("a rehearsal counts for no other tap, no later one, and none after news", async () => {
  const { phone, checkIn } = await atTheDoor();
  const rehearsed = checkIn(2);
  phone.rehearse(rehearsed);
  for (const tap of [checkIn(3), checkIn(2, 500), checkIn(2, -1)])
    expect(phone.opFor(tap)).toBe(tap);
  await phone.sync();
  expect(phone.opFor(checkIn(2))).not.toBe(rehearsed);
});
