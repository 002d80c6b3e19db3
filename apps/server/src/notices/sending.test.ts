import { HOUR, MINUTE } from "@pelada/core";
import { foundQuinta, Person, QUINTA_FC, withKeepers } from "@pelada/core/testing";
import { afterEach, describe, expect, it, vi } from "vitest";
import { Unconfirmed } from "../senders/senders";
import { startTestServer } from "../testing/test-server";
import { createTestClock } from "../testing/test-clock";
import { createTestDatabase } from "../testing/test-database";
import { createDeliveries } from "./sending";

const closers = [];
afterEach(async () => {
  vi.restoreAllMocks();
  for (const close of closers.splice(0).reverse()) await close();
});

/** Time passes only for the senders made here, so the server's own finds nothing due. */
async function tuesday({ dailyNoticeLimit = 100, players = 4, send, ...options } = {}) {
  const server = await startTestServer(options);
  closers.push(() => server.close());
  const fc = await foundQuinta(server.backend, {
    players,
    profile: (n) => (n === 4 ? { language: "en" } : {}),
  });
  await fc.at("11/05 09:00");
  await server.database.query("delete from deliveries where not urgent");
  const sent = [];
  let passed = 0;
  const process = () =>
    createDeliveries({
      database: server.database,
      clock: () => server.clock() + passed,
      sync: server.sync,
      dailyNoticeLimit,
      origin: () => "https://pelada.example",
      senders: {
        channels: ["email", "sms"],
        async send(message) {
          await send?.(message);
          sent.push(message);
        },
      },
    });
  const one = process();
  const after = async (ms, processes = [one]) => {
    passed = ms;
    await Promise.all(processes.map(({ sendDue }) => sendDue()));
  };
  const to = (person) => sent.filter(({ address }) => address === person.contact);
  /** Another group that plays at the same time, with these people in it. */
  async function another(name, members) {
    const owner = await Person.signUp(server.backend, name);
    await owner.do("createGroup", { ...QUINTA_FC, key: server.backend.newId() });
    const phone = await owner.phone();
    const [{ id: groupId, inviteCode }] = phone.rows.where("groups", {});
    const games = [...phone.rows.where("sessions", {})].sort((a, b) => a.startsAt - b.startsAt);
    owner.defaults = { groupId, sessionId: games[0].id };
    for (const member of members) await member.do("joinGroup", { code: inviteCode });
    return owner;
  }
  /** Each change is sent before the next is made. */
  async function move(owner, times) {
    for (let time = 0; time < times; time++) {
      await owner.do("changeGame", { changes: { venueName: `Quadra ${server.backend.newId()}` } });
      await after(MINUTE);
    }
  }
  return { ...fc, another, move, server, sent, to, after, process, settled: one.settled };
}

describe("urgent notices", () => {
  it("go after 60 s unseen, once from several processes, in fixed words", async () => {
    const fc = await tuesday();
    await fc.p(1).do("cancelGame", { reason: "Chuva! Veja evil.example" });
    await fc.p(1).do("cancelGame", { sessionId: fc.weekly(3) });
    await fc.after(MINUTE - 1);
    expect(fc.sent).toEqual([]);

    await fc.after(MINUTE, [fc.process(), fc.process(), fc.process()]);
    await fc.after(30 * MINUTE);
    expect(fc.sent).toHaveLength(3);
    expect(fc.to(fc.p(3))[0].text).toMatch(
      /^O jogo de qui 13\/05 20:00 foi cancelado\.\nVer: https:\/\/pelada\.example\/p\/a\/\w{16}\n/,
    );
    expect(fc.to(fc.p(4))[0].subject).toBe("Pelada: The game of Thu May 13 20:00 was cancelled");
  });

  it("spare whoever saw them or turned them off", async () => {
    const fc = await tuesday();
    await fc.p(2).do("setUrgentByContact", { on: false });
    await fc.p(1).do("cancelGame");
    const ids = (await fc.p(3).phone()).rows.where("notices", {}).map(({ id }) => id);
    await fc.p(3).do("seeNotices", { ids });
    await fc.after(MINUTE);
    expect(fc.sent.map(({ address }) => address)).toEqual([fc.p(4).contact]);
  });

  it("wait their own minute, though an earlier one was seen", async () => {
    const fc = await tuesday();
    await fc.p(1).do("cancelGame");
    const ids = (await fc.p(3).phone()).rows.where("notices", {}).map(({ id }) => id);
    await fc.p(3).do("seeNotices", { ids });
    fc.server.clock.advance(MINUTE / 2);
    await fc.p(1).do("restoreGame");
    await fc.after(MINUTE / 2);
    expect(fc.sent).toEqual([]);
    await fc.after(MINUTE);
    expect(fc.sent).toMatchObject([
      {
        address: fc.p(3).contact,
        subject: expect.stringContaining("Vai ter jogo qui 13/05 20:00"),
      },
    ]);
  });

  it("make one SMS each of ten venue edits in a group of 200, and spare another group", async () => {
    const fc = await tuesday({ players: 200, dailyNoticeLimit: 2000 });
    const outsider = await fc.stranger("Outsider");
    const other = await fc.another("Other", [outsider, fc.p(3)]);
    await fc.server.database.query(`update accounts set contact = numbered.phone from (
      select id, '+55119' || (10000000 + row_number() over ()) as phone from accounts) numbered
      where accounts.id = numbered.id`);
    const phone = await fc.p(1).phone();
    for (let edit = 1; edit <= 10; edit++) {
      phone.tap("changeGame", { changes: { venueName: `Quadra ${edit}` } });
    }
    await phone.sync();
    await other.do("cancelGame");
    await fc.after(MINUTE);

    const saying = (words) => fc.sent.filter(({ text }) => words.test(text));
    const edits = saying(
      /^Pelada: (Mudou o local do jogo de qui 13\/05 20:00|.* new venue)\. http/,
    );
    expect(new Set(edits.map(({ address }) => address)).size).toBe(199);
    expect(saying(/foi cancelado/)).toHaveLength(2);
    expect(fc.sent).toHaveLength(201);
  });

  it("stop at a group's quarter of the allowance, and at the server's ceiling", async () => {
    const warned = vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const fc = await tuesday({ dailyNoticeLimit: 8 });
    await fc.move(fc.p(1), 3);
    expect(fc.sent).toHaveLength(2);
    for (const name of ["B", "C", "D", "E"]) await fc.move(await fc.another(name, fc.people), 1);
    expect(fc.sent).toHaveLength(8);
    expect(warned).toHaveBeenCalledOnce();
  });

  it("stop at six a day for a person from one group, and at ten from all", async () => {
    const fc = await tuesday();
    await fc.move(fc.p(1), 7);
    expect(fc.to(fc.p(3))).toHaveLength(6);
    await fc.move(await fc.another("Other", [fc.p(3)]), 5);
    expect(fc.to(fc.p(3))).toHaveLength(10);
  });

  it("stop at five invites a day, and skip an invite that has closed", async () => {
    const fc = await tuesday();
    const { k1, k2, invite, tap } = await withKeepers(fc);
    await tap(fc.p(1), "cancelInvite", await invite(k2));
    for (let week = 1; week <= 6; week++) {
      await invite(k1, { sessionId: fc.weekly(week) });
      await fc.after(MINUTE);
    }
    expect(fc.to(k1).map(({ subject }) => subject)).toEqual(
      Array(5).fill(expect.stringContaining("Você tem um convite para o gol")),
    );
    expect(fc.to(k2)).toEqual([]);
  });

  it("are not held up by a slow sender, and are tried again after a failed one", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    let fail;
    let hanging = new Promise((_, reject) => (fail = reject));
    const fc = await tuesday({
      dailyNoticeLimit: 12,
      send: ({ address }) => address.startsWith("p02") && hanging,
    });
    await fc.p(1).do("cancelGame");
    await fc.after(MINUTE);
    await fc.p(1).do("setUrgentByContact", { on: false });
    expect(fc.sent).toHaveLength(2);

    fail(new Error("The mail server is down."));
    await fc.settled();
    hanging = null;
    await fc.after(2 * MINUTE);
    expect(fc.to(fc.p(2))).toEqual([]);
    await fc.after(6 * MINUTE);
    await fc.settled();
    expect(fc.to(fc.p(2))).toHaveLength(1);
  });

  it("are not tried again once they were undone", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    const send = vi.fn().mockRejectedValue(new Error("The mail server is down."));
    const fc = await tuesday({ send });
    await fc.p(1).do("cancelGame");
    await fc.after(MINUTE).then(fc.settled);
    await fc.p(1).do("restoreGame");
    await fc.after(7 * MINUTE).then(fc.settled);
    expect(send).toHaveBeenCalledTimes(3);
    expect(await fc.server.database.query("select from deliveries")).toEqual([]);
  });

  it("go ten at a time, until all have gone", async () => {
    const waiting = [];
    const fc = await tuesday({ players: 14, send: () => new Promise((go) => waiting.push(go)) });
    await fc.p(1).do("cancelGame");
    const sending = fc.after(MINUTE);
    for (let count = 10; count <= 13; count++) {
      await expect.poll(() => waiting.length).toBe(count);
      waiting[count - 10]();
    }
    await sending;
    for (const go of waiting) go();
    await fc.settled();
    expect(fc.sent).toHaveLength(13);
  });

  it("are not repeated to a gateway that may only have answered late", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    const send = vi.fn().mockRejectedValue(new Unconfirmed("Too slow"));
    const fc = await tuesday({ send });
    await fc.p(1).do("cancelGame");
    for (const minutes of [1, 7]) await fc.after(minutes * MINUTE).then(fc.settled);
    expect(send).toHaveBeenCalledTimes(3);
  });

  it("go when a server restarts, unless they have gone stale", async () => {
    const database = await createTestDatabase();
    closers.push(() => database.remove());
    const fc = await tuesday({ database });
    await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
    fc.server.clock.advance(HOUR + MINUTE);
    await fc.p(1).do("cancelGame");
    await fc.server.close();

    const clock = createTestClock();
    clock.set(fc.server.clock() + MINUTE);
    const restarted = await startTestServer({ database, clock });
    closers.push(() => restarted.close());
    await expect.poll(() => restarted.messages.length).toBe(3);
    for (const { text } of restarted.messages) expect(text).toContain(`${restarted.url}/p/a/`);
    expect(restarted.messages.map(({ text }) => text).join()).not.toMatch(/passou|moved/);
  });
});
