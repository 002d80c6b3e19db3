import { randomUUID } from "node:crypto";
import { OP_EVENTS, secretIdFrom } from "@pelada/core";
import { callFor, foundQuinta, requestOf, withKeepers } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { afterEach, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Keeps everything that the server says to this person, by HTTP or by socket. */
async function listener(server, fc, person, keeperIds) {
  const { token, userId, call } = await server.signIn(person.contact);
  const heard = [];
  const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  cleanUps.push(() => socket.close());
  socket.onAny((...message) => heard.push(message));
  await new Promise((connected) => socket.once("connect", connected));
  const paths = [
    "/me",
    "/marketplace/calls",
    `/invites/${fc.inviteCode}`,
    `/marketplace/keepers?sessionId=${fc.sessionId}&sort=distance`,
    ...keeperIds.map((id) => `/marketplace/reviews?groupId=${fc.groupId}&keeperId=${id}`),
  ];

  async function askForAll() {
    for (const path of paths) heard.push((await call("GET", path)).body);
    for (let cursors = [], more = true; more;) {
      const { body } = await call("POST", "/sync", { body: requestOf(userId, [], cursors) });
      heard.push(body);
      const latest = [...cursors, ...body.pages.map(({ cursor }) => cursor)];
      cursors = [...new Map(latest.map((cursor) => [cursor.scope, cursor])).values()];
      more = body.more;
    }
    const cursors = [fc.groupId, ...keeperIds].map((scope) => ({
      scope,
      view: "",
      version: 0,
      history: 0,
    }));
    for (const event of OP_EVENTS)
      heard.push(await socket.emitWithAck(event, requestOf(userId, [], cursors)));
  }
  return { person, askForAll, text: () => JSON.stringify(heard) };
}

it("tells nobody a contact, an exact position, an unrevealed key or someone else's chat", async () => {
  const server = await startTestServer();
  cleanUps.push(server.close);
  const fc = await foundQuinta(server.backend, { players: 3 });
  const { k1, k2, k3, invite, tap } = await withKeepers(fc, { lat: -23.51194, lng: -46.72481 });
  const visitor = await fc.stranger("Visitor");
  const keeperIds = [k1, k2, k3].map(({ userId }) => userId);
  const listeners = [];
  for (const person of [visitor, fc.p(3), k2, fc.p(2)]) {
    listeners.push(await listener(server, fc, person, keeperIds));
  }
  const [stranger, player, declined, admin] = listeners;
  const askAll = () => Promise.all(listeners.map((each) => each.askForAll()));
  const say = (who, channelId, text) =>
    who.do("sendMessage", { id: randomUUID(), channelId, text });

  await fc.at("13/05 09:00");
  await askAll();
  const [hired, refused] = [await invite(k1), await invite(k2), await invite(k3)];
  await say(fc.p(1), refused, "só para o K2");
  await say(fc.p(1), fc.groupId, "só para o grupo");
  await tap(k2, "declineInvite", refused);
  const unlisted = await callFor(fc, { sessionId: fc.weekly(2) });
  const listed = await callFor(fc, { sessionId: fc.weekly(3), listed: true });
  await listed.offer(k3, 987_654);
  const pageKey = randomUUID();
  await k3.do("setKeeperPage", { key: pageKey });
  await askAll();
  expect(admin.text()).not.toContain("pix.k1");

  await tap(k1, "acceptInvite", hired);
  await say(k1, hired, "só entre nós");
  await askAll();
  await fc.at("14/05 10:00");
  await tap(fc.p(1), "claimKeeperPayment", hired);
  await tap(k1, "confirmKeeperPayment", hired);
  await tap(fc.p(1), "rateKeeper", hired, { stars: 5, comment: "Fechou o gol" });
  await askAll();

  // Each does hear what is theirs, so the silences below mean something.
  expect(admin.text()).toMatch(
    /pix\.k1@example\.com.*só entre nós|só entre nós.*pix\.k1@example\.com/,
  );
  expect(declined.text()).toContain("só para o K2");
  expect(declined.text()).toContain(listed.callId);
  expect(admin.text()).toContain('"cents":987654');
  expect(player.text()).toContain("só para o grupo");
  await expect.poll(() => declined.text()).toContain('["changed"');

  for (const { person, text } of listeners) {
    const others = [...fc.people, k1, k2, k3, visitor].filter((each) => each !== person);
    for (const { contact } of others) expect(text()).not.toContain(`"${contact}`);
    expect(text()).not.toContain(secretIdFrom(pageKey));
    expect(text()).not.toMatch(/23\.511|46\.724|pix\.k3/);
  }
  for (const { text } of [stranger, player, declined])
    expect(text()).not.toMatch(/pix\.k1|só entre nós/);
  for (const { text } of [stranger, player, declined])
    expect(text()).not.toMatch(new RegExp(`${unlisted.callId}|"cents":987654`));
  for (const { text } of [stranger, player]) expect(text()).not.toContain(listed.callId);
  for (const { text } of [stranger, player]) expect(text()).not.toContain("só para o K2");
  for (const { text } of [stranger, player, admin]) expect(text()).not.toContain("pix.k2");
  for (const { text } of [stranger, declined])
    expect(text()).not.toMatch(/só para o grupo|tesoureiro@/);
}, 120_000);
