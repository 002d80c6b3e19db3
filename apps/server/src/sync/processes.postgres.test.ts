import { randomUUID } from "node:crypto";
import { foundQuinta, requestOf, when } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { startTestServer } from "../testing/test-server";

let first, second, fc;
beforeAll(async () => {
  first = await startTestServer();
  second = await startTestServer({ database: first.place, clock: first.clock });
  fc = await foundQuinta(first.backend, { players: 3 });
});
afterAll(() => second.close().then(() => first.close()));

/** Signed in on the first server, and listening on the second. */
async function listenerFor({ contact }) {
  const { token, call } = await first.signIn(contact);
  const socket = io(second.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.on("changed", (change) => heard.push(change));
  await new Promise((resolve) => socket.on("connect", resolve));
  return { socket, call, heard };
}

async function expectToHearAChange({ heard }, rating) {
  await fc.p(1).do("setRating", { rating });
  const { since: cursors } = (await fc.p(1).phone()).request();
  const { scope, version } = cursors.find((each) => each.scope === fc.groupId);
  await expect.poll(() => heard).toContainEqual({ scope, version });
}

it("carries changes and sign-outs to a socket on another server", async () => {
  const listener = await listenerFor(fc.p(3));
  await expectToHearAChange(listener, 4);
  await listener.call("POST", "/auth/sign-out");
  await expect.poll(() => listener.socket.connected).toBe(false);
});

it("puts a newcomer's socket on another server in the group's room", async () => {
  const newcomer = await fc.stranger("Newcomer");
  const listener = await listenerFor(newcomer);
  await newcomer.do("joinGroup", { code: fc.inviteCode });
  await expectToHearAChange(listener, 2);
});

it("runs each timer once when two servers sweep at the same moment", async () => {
  first.clock.set(when("11/05 09:00"));
  await Promise.all([first, second, first, second].map(({ sync }) => sync.sweep()));
  const { rows } = await fc.p(2).phone();
  expect(rows.where("notices", { kind: "reminder_list_open" })).toHaveLength(1);
});

it("decides from the list as it is, whichever server wrote to it last", async () => {
  const { call, token } = await first.signIn(fc.p(1).contact);
  async function answer(on, n, going) {
    const input = { ...fc.p(n).defaults, going };
    const op = { id: randomUUID(), command: "answer", input, actedAt: first.clock() };
    await on("POST", "/sync", { token, body: requestOf(fc.p(1).userId, [op]) });
  }
  await answer(call, 1, true);
  await answer(call, 2, true);
  await answer(second.call, 1, false);
  await answer(second.call, 1, true);
  await answer(call, 3, true);
  await answer(call, 2, false);
  await answer(call, 2, true);

  const { rows } = await fc.p(1).phone();
  const placeOf = (n) => rows.where("attendances", { membershipId: fc.p(n).id })[0].place;
  expect([1, 3, 2].map(placeOf)).toEqual([3, 4, 5]);
  expect(
    rows
      .where("logLines", {})
      .map(({ turn }) => turn)
      .sort(),
  ).toEqual([0, 1, 2, 3, 4, 5, 6]);
});
