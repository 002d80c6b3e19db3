import { randomUUID } from "node:crypto";
import { PROTOCOL, Replica, syncResponseSchema } from "@pelada/core";
import { createStandIn, foundQuinta, PROFILE, QUINTA_FC, when } from "@pelada/core/testing";
import { io } from "socket.io-client";
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { startTestServer } from "./testing/test-server";

async function realServer() {
  const server = await startTestServer();
  const connect = (token, listener) =>
    new Promise((resolve, reject) => {
      const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
      socket.onAny(listener).on("connect_error", reject);
      socket.on("connect", () =>
        resolve({
          send: (event, body) => socket.emitWithAck(event, body),
          close: () => socket.close(),
        }),
      );
    });
  return { ...server, connect };
}

describe.each([
  ["the real server", realServer],
  ["the in-memory stand-in", createStandIn],
])("%s", (_, start) => {
  let server, fc;
  beforeAll(async () => {
    server = await start();
    fc = await foundQuinta(server.backend, { players: 8 });
    await fc.at("11/05 09:00");
  }, 60_000);
  afterAll(() => server.close?.());

  const verify = (contact, code) =>
    server.call("POST", "/auth/verify", { body: { contact, code } });
  let made = 0;
  const op = (command, input, actedAt = server.backend.clock.now()) => ({
    id: randomUUID(),
    seq: ++made,
    command,
    input,
    actedAt,
  });

  async function signIn(contact) {
    await server.call("POST", "/auth/code", { body: { contact } });
    const { body } = await verify(contact, server.lastCode(contact));
    const { token, userId } = body;
    const replica = new Replica(userId, { rows: [], cursors: [], outbox: [] }, expect.unreachable);
    const post = (request) =>
      server.call("POST", "/sync", { token, body: { ...replica.request(), ...request } });
    async function sync(...ops) {
      let response = syncResponseSchema.parse((await post({ ops })).body);
      const refusals = response.results.map(({ refusal }) => refusal?.code ?? null);
      for (replica.receive(response); response.more; replica.receive(response))
        response = (await post({})).body;
      return refusals;
    }
    async function listen() {
      const heard = [];
      const socket = await server.connect(token, (event, { scope }) => heard.push(scope));
      onTestFinished(() => void socket.close());
      return { ...socket, heard };
    }
    return { ...body, replica, post, sync, listen };
  }

  async function newcomer(name) {
    const device = await signIn(`${name}@example.com`);
    await device.sync(op("saveProfile", { ...PROFILE, name }));
    return device;
  }

  it("signs in once by a code, and says whether it is the first time", async () => {
    await server.call("POST", "/auth/code", { body: { contact: "(11) 98765-4321" } });
    const code = server.lastCode("11987654321");
    const wrong = await verify("11987654321", code === "000000" ? "000001" : "000000");
    expect(wrong).toMatchObject({ status: 400, body: { error: "wrong_code", triesLeft: 4 } });

    const { body } = await verify("+55 11 98765-4321", code);
    expect(body.firstTime).toBe(true);
    expect((await server.call("GET", "/me", { token: body.token })).body).toEqual({
      id: body.userId,
      contact: "+5511987654321",
      contacts: { sms: "+5511987654321", email: null },
    });
    expect((await verify("11987654321", code)).body.error).toBe("expired_code");
    expect((await signIn(fc.p(1).contact)).firstTime).toBe(false);
  });

  it("adds a contact by a code, unless it is taken, and removes any but the last", async () => {
    const { token } = await signIn("21912345678");
    async function add(contact) {
      await server.call("POST", "/auth/code", { body: { contact } });
      const body = { contact, code: server.lastCode(contact) };
      return (await server.call("POST", "/me/contacts", { token, body })).body;
    }
    const remove = async (channel) =>
      (await server.call("DELETE", `/me/contacts/${channel}`, { token })).body;
    expect((await add(fc.p(1).contact)).error).toBe("contact_taken");
    expect((await add("ana@example.com")).contact).toBe("+5521912345678");
    expect((await remove("sms")).contacts).toEqual({ sms: null, email: "ana@example.com" });
    expect((await remove("email")).error).toBe("only_contact");
  });

  it("turns away a missing token, a revoked one, and another person's ops", async () => {
    const device = await signIn(fc.p(3).contact);
    expect((await server.call("POST", "/sync", { body: device.replica.request() })).status).toBe(
      401,
    );
    expect((await device.post({ userId: fc.p(1).userId })).status).toBe(401);

    await server.call("POST", "/auth/sign-out", { token: device.token });
    expect((await device.post({})).status).toBe(401);
    await expect(device.listen()).rejects.toThrow("signed_out");
  });

  it("runs ops in order, consumes refusals, and gives a repeat its first result", async () => {
    const device = await signIn(fc.p(4).contact);
    const answer = (going) => op("answer", { ...fc.p(4).defaults, going });
    const ops = [
      answer(true),
      op("constructor", {}),
      answer("yes"),
      op("replaceInviteLink", fc.p(4).defaults),
    ];
    const status = () =>
      device.replica.rows.where("attendances", { membershipId: fc.p(4).id })[0].status;

    const unheard = (await device.post({ ops })).body.results;
    await fc.p(4).do("answer", { going: false });
    expect(await device.sync(...ops)).toEqual([null, "invalid", "invalid", "not_allowed"]);
    expect(unheard.map(({ refusal }) => !refusal)).toEqual([true, false, false, false]);
    expect(status()).toBe("declined");

    // The first request turns up again, after later ones.
    await device.sync(answer(true));
    await device.sync(answer(false));
    expect((await device.post({ device: null, ops })).body.results).toEqual([]);
    await device.sync();
    expect(status()).toBe("declined");
  });

  it("refuses a malformed request, and one with too many ops", async () => {
    const device = await signIn(fc.p(4).contact);
    const ops = Array.from({ length: 101 }, () => op("leaveGroup", fc.p(4).defaults));
    expect((await device.post({ ops })).body.error).toBe("invalid_request");
    expect((await device.post({ since: "all" })).status).toBe(400);
  });

  it("runs nothing for an app of another protocol, and says which side is behind", async () => {
    const device = await signIn(fc.p(3).contact);
    const socket = await device.listen();
    const ops = [op("leaveGroup", fc.p(3).defaults)];
    const released = { userId: device.userId, ops, cursors: [] };
    const newer = { ...device.replica.request(), protocol: PROTOCOL + 1, ops };
    for (const [body, status, error] of [
      [released, 426, "app_outdated"],
      [newer, 503, "server_outdated"],
    ]) {
      const answer = await server.call("POST", "/sync", { token: device.token, body });
      expect(answer).toMatchObject({ status, body: { error, protocol: PROTOCOL } });
      expect(await socket.send("message:send", body)).toEqual(answer.body);
    }
    await device.sync();
    expect(device.replica.rows.get("memberships", fc.p(3).id).active).toBe(true);
  });

  it("shows a link's group to anyone, and lets a newcomer join as a player", async () => {
    const preview = await server.call("GET", `/invites/${fc.inviteCode}`);
    expect(preview.body).toEqual({
      name: "Quinta FC",
      gameType: "five",
      weekday: 4,
      startTime: "20:00",
      days: [{ weekday: 4, startTime: "20:00", everyWeeks: 1 }],
    });
    expect((await server.call("GET", "/invites/22222222")).status).toBe(404);

    const device = await newcomer("nina");
    const joins = [op("joinGroup", { code: "22222222" }), op("joinGroup", { code: fc.inviteCode })];
    expect(await device.sync(...joins)).toEqual(["invite_invalid", null]);
    expect(device.replica.rows.where("memberships", { userId: device.userId })).toMatchObject([
      { groupId: fc.groupId, role: "player", billing: "daily", rating: null },
    ]);
  });

  it("refuses a free user's second group", async () => {
    const device = await newcomer("olga");
    const create = () => op("createGroup", { ...QUINTA_FC, key: randomUUID() });
    expect(await device.sync(create(), create())).toEqual([null, "pro_required"]);
  });

  it("lets a stranger neither read nor change a group, by HTTP or by socket", async () => {
    const [member, stranger] = [await signIn(fc.p(5).contact), await newcomer("xis")];
    const [memberSocket, socket] = [await member.listen(), await stranger.listen()];
    await member.sync();
    const since = member.replica.request().since.map((cursor) => ({ ...cursor, version: 0 }));
    const ops = () => [op("answer", { ...fc.p(5).defaults, going: true })];

    const byHttp = (await stranger.post({ since, ops: ops() })).body;
    const bySocket = await socket.send("message:send", {
      ...stranger.replica.request(),
      since,
      ops: ops(),
    });
    for (const { results, pages, dropped } of [byHttp, bySocket]) {
      expect(results[0].refusal.code).toBe("not_a_member");
      expect(pages.map(({ cursor }) => cursor.scope)).toEqual([stranger.userId]);
      expect(dropped).toContain(fc.groupId);
    }

    await member.sync(...ops());
    await stranger.sync(op("saveProfile", { ...PROFILE, name: "Xis" }));
    await expect.poll(() => memberSocket.heard).toContain(fc.groupId);
    await expect.poll(() => socket.heard).toContain(stranger.userId);
    expect(socket.heard).not.toContain(fc.groupId);
  });

  it("reloads the group when a role changes, and takes it away on removal", async () => {
    const device = await signIn(fc.p(6).contact);
    const socket = await device.listen();
    const seen = async () => (await device.sync(), device.replica.rows);
    const ownersRating = async () => (await seen()).get("memberships", fc.p(1).id)?.rating;

    expect(await ownersRating()).toBeNull();
    await fc.p(1).do("setRole", { membershipId: fc.p(6).id, role: "coadmin" });
    expect(await ownersRating()).toBe(3);
    await fc.p(1).do("removeMember", { membershipId: fc.p(6).id });
    expect(await ownersRating()).toBeUndefined();
    expect(device.replica.rows.where("sessions", {})).toEqual([]);
    expect(device.replica.rows.get("groups", fc.groupId)).toMatchObject({
      inviteCode: "",
    });

    const echo = async (name) => {
      socket.heard.length = 0;
      await fc.p(1).do("setRating", { rating: name.length });
      await device.sync(op("saveProfile", { ...PROFILE, name: "P06", city: name }));
      await expect.poll(() => socket.heard).toContain(device.userId);
    };
    await echo("Itu");
    await echo("Poá.");
    expect(socket.heard).not.toContain(fc.groupId);
  });

  it("never takes a device's clock for the future", async () => {
    const device = await signIn(fc.p(2).contact);
    await device.sync(op("checkIn", { ...fc.p(7).defaults, checkedIn: true }, when("01/01/2030")));
    const [attendance] = device.replica.rows.where("attendances", { membershipId: fc.p(7).id });
    expect(attendance.checkInAt).toBe(when("11/05 09:00"));
  });

  it("answers 410 to a deleted account's devices, and frees its contact", async () => {
    const [device, other] = [await signIn(fc.p(8).contact), await signIn(fc.p(8).contact)];
    expect((await server.call("DELETE", "/me", { token: device.token })).status).toBe(200);

    expect((await other.post({})).status).toBe(410);
    expect((await fc.p(1).phone()).rows.get("memberships", fc.p(8).id)).toMatchObject({
      name: null,
      active: false,
    });
    expect((await signIn(fc.p(8).contact)).firstTime).toBe(true);
  });
});
