import { foundQuinta, requestOf, withKeepers } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "../testing/test-server";

async function serve(players) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  return { server, fc: await foundQuinta(server.backend, { players }) };
}

it("Chat on a bad line: a resent message is kept once, and only its two sides hear", async () => {
  const { server, fc } = await serve(3);
  const { k1, invite } = await withKeepers(fc);
  const channelId = await invite(k1);
  async function connect({ contact }) {
    const { token } = await server.signIn(contact);
    const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
    onTestFinished(() => void socket.close());
    const heard = [];
    socket.on("message:new", (event) => heard.push(event));
    await new Promise((resolve) => socket.on("connect", resolve));
    return { socket, heard };
  }
  const [admin, player] = [await connect(fc.p(2)), await connect(fc.p(3))];
  const [first, second] = ["Tem colete?", "Chego 19:45"].map((text) => ({
    id: server.backend.newId(),
    command: "sendMessage",
    input: { groupId: fc.groupId, channelId, id: server.backend.newId(), text },
    actedAt: server.backend.clock.now(),
  }));

  for (const op of [first, first, second]) {
    const { socket } = await connect(k1);
    const request = requestOf(k1.userId, [op]);
    const { results } = await socket.emitWithAck("message:send", request);
    expect(results).toEqual([{ id: op.id, refusal: null }]);
    socket.close();
  }

  await expect.poll(() => admin.heard).toHaveLength(2);
  const stored = (await fc.p(1).phone()).rows.where("messages", {});
  expect(stored.map(({ number, text }) => `${number} ${text}`).sort()).toEqual([
    "1 Tem colete?",
    "2 Chego 19:45",
  ]);
  expect(player.heard).toEqual([]);
  expect((await fc.p(3).phone()).rows.where("messages", {})).toEqual([]);
});

it("deletes a group's chat with the group, and leaves the keeper their side of an invite's", async () => {
  const { server, fc } = await serve(1);
  const { k1, invite } = await withKeepers(fc);
  const say = (who, channelId, text) =>
    who.do("sendMessage", { channelId, text, id: server.backend.newId() });
  const inviteId = await invite(k1);
  await say(fc.p(1), fc.groupId, "Alguém aí?");
  await say(fc.p(1), inviteId, "Topa?");
  await say(k1, inviteId, "Topo");

  await server.backend.service.eraseAccount(fc.p(1).userId);

  const left = await server.database.query(`select text from messages order by number`);
  expect(left).toEqual([{ text: null }, { text: "Topo" }]);
});
