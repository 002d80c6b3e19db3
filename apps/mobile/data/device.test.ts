import { attendanceIdOf, DAY } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import { AppState } from "react-native";
import { setOnline } from "@/testing/device";
import { startStandIn } from "@/testing/server";
import { disk } from "@/testing/sqlite";
import { Device } from "./device";

jest.mock("@/services/crash-reports");

let server, fc, devices;

beforeEach(async () => {
  server = startStandIn();
  fc = await foundQuinta(server.backend, { players: 5 });
  await fc.at("13/05 19:45");
  devices = [];
});
afterEach(async () => {
  jest.useRealTimers();
  for (const device of devices) await device.stop();
});

async function start(person, rescued) {
  const on = { changed() {}, refused: jest.fn(), saveFailed: jest.fn(), turnedAway: jest.fn() };
  const { token } = server.openSession(person.contact);
  const device = new Device(person.userId, on);
  devices.push(device);
  await device.start(token, rescued);
  await device.syncNow();
  return Object.assign(device, { events: on, token });
}

const checkIn = (device, n) => device.dispatch("checkIn", { ...fc.p(n).defaults, checkedIn: true });
const isIn = (db, n) =>
  db.get("attendances", attendanceIdOf(fc.sessionId, fc.p(n).id))?.checkedIn ?? false;
const onServer = (n) => isIn(server.backend.store.rows, n);

test("ops made offline survive a restart, and are sent on reconnecting", async () => {
  const first = await start(fc.p(1));
  setOnline(false);
  checkIn(first, 3);
  await first.stop();

  const second = await start(fc.p(1));
  expect([isIn(second.replica.rows, 3), onServer(3), second.online]).toEqual([true, false, false]);

  setOnline(true);
  await second.syncNow();
  expect([isIn(second.replica.rows, 3), onServer(3), second.replica.outbox]).toEqual([
    true,
    true,
    [],
  ]);
});

test.each([500, 429])(
  "a %i is retried after 5 s, 30 s and 2 min, then on reconnecting",
  async (status) => {
    const device = await start(fc.p(1));
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    const begun = Date.now();
    const tries = [];
    server.intercept = () => {
      tries.push((Date.now() - begun) / 1000);
      return { status, body: { error: status === 429 ? "rate_limited" : "server_error" } };
    };
    checkIn(device, 3);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(tries).toEqual([0, 5, 35, 155]);

    server.intercept = () => undefined;
    setOnline(false);
    setOnline(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(onServer(3)).toBe(true);
  },
);

test("an op whose answer was lost is applied once", async () => {
  const device = await start(fc.p(1));
  server.intercept = async (path, request) => {
    await server.call("POST", path, request);
    throw new TypeError("Network request failed");
  };
  device.dispatch("setRating", { ...fc.p(3).defaults, rating: 5 });
  await device.syncNow();
  await fc.p(2).do("setRating", { membershipId: fc.p(3).id, rating: 2 });

  server.intercept = () => undefined;
  await device.syncNow();
  expect(device.replica.rows.get("memberships", fc.p(3).id).rating).toBe(2);
});

test("a refused op blocks nothing, stays through a restart, and can be retried", async () => {
  const first = await start(fc.p(2));
  setOnline(false);
  const { id, verdict } = checkIn(first, 3);
  first.dispatch("answer", { ...fc.p(2).defaults, going: true });
  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
  setOnline(true);
  expect(await verdict).toEqual({ code: "not_allowed" });
  expect(first.events.refused).toHaveBeenCalledTimes(1);
  await first.stop();

  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "coadmin" });
  const second = await start(fc.p(2));
  expect(second.replica.outbox).toMatchObject([{ id, state: "refused" }]);
  second.retry([id]);
  await second.syncNow();
  expect([onServer(3), second.replica.outbox]).toEqual([true, []]);
});

test("what a closing tab had not saved, a discard included, holds at the next start", async () => {
  const first = await start(fc.p(2));
  setOnline(false);
  const refused = checkIn(first, 3);
  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
  setOnline(true);
  await refused.verdict;
  setOnline(false);
  await first.stop();
  first.discard([refused.id]);
  const { id } = first.dispatch("answer", { ...fc.p(2).defaults, going: true });

  const second = await start(fc.p(2), first.unsaved);
  expect(second.replica.outbox).toMatchObject([{ id, state: "waiting" }]);
  expect(second.unsaved).toBeNull();
});

test("an op that gets its whole request refused fails alone", async () => {
  const device = await start(fc.p(1));
  const { id } = checkIn(device, 3);
  checkIn(device, 4);
  server.intercept = (_, { body }) =>
    body.ops.some((op) => op.id === id) ? { status: 413, body: { error: "too_large" } } : undefined;
  await device.syncNow();
  expect([onServer(3), onServer(4)]).toEqual([false, true]);
  expect(device.replica.outbox).toMatchObject([{ id, state: "refused" }]);
});

test("a 401 keeps the queue for the same person, and never for another", async () => {
  const first = await start(fc.p(1));
  await server.call("POST", "/auth/sign-out", { token: first.token });
  checkIn(first, 3);
  await first.syncNow();
  expect(first.events.turnedAway).toHaveBeenCalledWith("signed_out");
  await first.stop();

  const again = await start(fc.p(1));
  expect(onServer(3)).toBe(true);
  setOnline(false);
  checkIn(again, 4);
  await again.stop();
  setOnline(true);

  const other = await start(fc.p(2));
  expect([onServer(4), other.replica.outbox]).toEqual([false, []]);
  expect(other.replica.rows.get("users", fc.p(1).userId)).toBeUndefined();
});

test("another device's change arrives by itself", async () => {
  const device = await start(fc.p(4));
  await fc.p(1).do("checkIn", { membershipId: fc.p(3).id, checkedIn: true });
  await new Promise((resolve) => (device.events.changed = resolve));
  expect(isIn(device.replica.rows, 3)).toBe(true);
});

test("a signal that came back unheard is used on returning to the foreground", async () => {
  const device = await start(fc.p(1));
  setOnline(false);
  checkIn(device, 3);
  await device.sync();

  setOnline(true, { unheard: true });
  const [, appStateChanged] = jest.mocked(AppState.addEventListener).mock.lastCall;
  appStateChanged("active");
  await device.sync();
  expect(onServer(3)).toBe(true);
});

test("a wrong clock is corrected, and an answer that is read late does not set it back", async () => {
  jest.useFakeTimers({ now: 0, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  const { clock } = server.backend;
  const device = await start(fc.p(1));
  expect(device.now()).toBe(clock.now());

  // The phone is locked with the answer on its way, and next opened where there is no signal.
  server.intercept = async (path, request) => {
    const answer = await server.call("POST", path, request);
    setOnline(false);
    jest.setSystemTime(Date.now() + DAY);
    clock.set(clock.now() + DAY);
    return answer;
  };
  await device.syncNow();
  expect(device.now()).toBe(clock.now());
});

test("a full disk is told of, and what it could not take arrives once there is room", async () => {
  const device = await start(fc.p(4));
  disk.full = true;
  await fc.p(1).do("checkIn", { membershipId: fc.p(3).id, checkedIn: true });
  await device.syncNow();
  expect(device.events.saveFailed).toHaveBeenCalled();

  disk.full = false;
  await device.syncNow();
  expect(isIn(device.replica.rows, 3)).toBe(true);
});
