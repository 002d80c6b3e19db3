import { HOUR, MINUTE } from "@pelada/core";
import { foundQuinta, withKeepers } from "@pelada/core/testing";
import { afterEach, describe, expect, it, vi } from "vitest";
import { Unconfirmed } from "../senders/senders";
import { startTestServer } from "../testing/test-server";
import { createTestClock } from "../testing/test-clock";
import { createTestDatabase } from "../testing/test-database";
import { createUrgentNotices } from "./urgent";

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
  const sent = [];
  let passed = 0;
  const process = () =>
    createUrgentNotices({
      database: server.database,
      clock: () => server.clock() + passed,
      dailyNoticeLimit,
      origin: () => "https://pelada.example",
      senders: {
        channels: ["email"],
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
  return { ...fc, server, sent, to, after, process, settled: one.settled };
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
      /^Pelada: Seu jogo foi cancelado\. https:\/\/pelada\.example\/notices\/\w{8}$/,
    );
    expect(fc.to(fc.p(4))[0].subject).toBe("Pelada: Your game was cancelled");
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

  it("stop at ten a day for a person, and at the server's ceiling", async () => {
    const fc = await tuesday({ dailyNoticeLimit: 22 });
    const move = async (times) => {
      for (let minute = 10; minute < 10 + times; minute++) {
        await fc.p(1).do("changeGame", { changes: { startTime: `20:${minute}` } });
      }
      await fc.after(MINUTE);
    };
    await fc.p(2).do("setUrgentByContact", { on: false });
    await move(12);
    expect([3, 4].map((n) => fc.to(fc.p(n)).length)).toEqual([10, 10]);
    await fc.p(2).do("setUrgentByContact", { on: true });
    await move(5);
    expect(fc.to(fc.p(2))).toHaveLength(2);
  });

  it("stop at five invites a day, and skip an invite that has closed", async () => {
    const fc = await tuesday();
    const { k1, k2, invite, tap } = await withKeepers(fc);
    await tap(fc.p(1), "cancelInvite", await invite(k2));
    for (let week = 1; week <= 6; week++) await invite(k1, { sessionId: fc.weekly(week) });
    await fc.after(MINUTE);
    expect(fc.to(k1).map(({ subject }) => subject)).toEqual(
      Array(5).fill("Pelada: Você tem um convite para o gol"),
    );
    expect(fc.to(k2)).toEqual([]);
  });

  it("are not held up by a slow sender, and are tried again after a failed one", async () => {
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    let fail;
    let hanging = new Promise((_, reject) => (fail = reject));
    const fc = await tuesday({
      dailyNoticeLimit: 3,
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

  const BREAK = { from: "2027-05-13", to: "2027-05-26" };
  it.each([
    ["cancelGame", "restoreGame", {}, {}],
    ["takeBreak", "endBreak", BREAK, { date: BREAK.to }],
    ["takeBreak", "restoreGame", BREAK, {}],
    ["archiveGroup", "archiveGroup", { archived: true }, { archived: false }],
  ])("do not say that a game is off after %s, once %s has undone it", async (off, on, ...input) => {
    const fc = await tuesday();
    await fc.p(1).do(off, input[0]);
    await fc.p(1).do(on, input[1]);
    await fc.after(MINUTE);
    expect(fc.to(fc.p(3)).map(({ subject }) => subject)).toEqual([
      "Pelada: Há novidade sobre o seu jogo",
    ]);
  });

  it.each([
    ["takeBreak", BREAK],
    ["archiveGroup", { archived: true }],
  ])("say that the game is off after %s", async (command, input) => {
    const fc = await tuesday();
    await fc.p(1).do(command, input);
    await fc.after(MINUTE);
    expect(fc.to(fc.p(3))).toMatchObject([{ subject: "Pelada: Seu jogo foi cancelado" }]);
  });

  it("say “you are in” only to those who still are", async () => {
    const fc = await tuesday();
    const places = (capacity) => fc.p(1).do("changeGame", { changes: { capacity } });
    await places(2);
    await fc.confirm(...fc.people);
    await places(4);
    await places(3);
    await fc.after(MINUTE);
    const promoted = fc.sent.filter(({ text }) => /está confirmado|you are in/.test(text));
    expect(promoted.map(({ address }) => address)).toEqual([fc.p(3).contact]);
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
    for (const { text } of restarted.messages) expect(text).toContain(`${restarted.url}/notices/`);
    expect(restarted.messages.map(({ text }) => text).join()).not.toMatch(/mudou|changed/);
  });
});
