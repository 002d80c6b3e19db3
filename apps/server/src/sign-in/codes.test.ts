import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { startTestServer } from "../testing/test-server";
import { forgetExpired } from "./accounts";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
// Every limit has run out by then.
beforeEach(() => server.clock.advance(2 * DAY));

const from = (address) => (address ? { "x-forwarded-for": address } : {});
const ask = (contact, address?, on = server) =>
  on.call("POST", "/auth/code", { body: { contact }, headers: from(address) });
const verify = (contact, code, address?) =>
  server.call("POST", "/auth/verify", { body: { contact, code }, headers: from(address) });
const wrongCode = (contact) => (server.lastCode(contact) === "111111" ? "222222" : "111111");
const times = (count, each) => Promise.all(Array.from({ length: count }, (_, n) => each(n)));
const statuses = (answers) => answers.map(({ status }) => status).sort();

async function ownServer(options) {
  const own = await startTestServer(options);
  onTestFinished(() => own.close());
  return own;
}

describe("a code", () => {
  test("signs one person in however the contact and the code are typed", async () => {
    const asked = await ask("(11) 98765-4321");
    expect(asked.body).toEqual({ contact: "+5511987654321", expiresInSeconds: 600 });
    const code = server.lastCode("+5511987654321");
    const first = await verify("+55 11 987654321", ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.body).toMatchObject({ firstTime: true });

    await ask("11987654321");
    const second = await verify("11 98765 4321", server.messages.at(-1).text);
    expect(second.body.userId).toBe(first.body.userId);
    expect(second.body.token).not.toBe(first.body.token);
  });

  test("comes in Portuguese unless English is asked for, and fits one SMS", async () => {
    for (const language of [undefined, "es", "en-US"]) {
      await server.call("POST", "/auth/code", { body: { contact: "11987654321", language } });
    }
    const texts = server.messages.slice(-3).map(({ text }) => text);
    expect(texts.map((text) => text.includes("código"))).toEqual([true, true, false]);
    for (const text of texts) expect(text.length).toBeLessThanOrEqual(70);
  });

  test("works once, even when sent five times at once", async () => {
    await ask("ze@example.com");
    const answers = await times(5, () =>
      verify("ze@example.com", server.lastCode("ze@example.com")),
    );
    expect(statuses(answers)).toEqual([200, 400, 400, 400, 400]);
  });

  test("lasts ten minutes", async () => {
    await ask("ze@example.com");
    await ask("bia@example.com");
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify("ze@example.com", server.lastCode("ze@example.com"))).status).toBe(200);
    server.clock.advance(1);
    expect((await verify("bia@example.com", server.lastCode("bia@example.com"))).body).toEqual({
      error: "expired_code",
    });
  });

  test("allows five tries, of which a half-typed code is not one", async () => {
    await ask("ze@example.com");
    const bodies = [(await verify("ze@example.com", "123")).body];
    for (let turn = 0; turn < 5; turn++) {
      bodies.push((await verify("ze@example.com", wrongCode("ze@example.com"))).body);
    }
    bodies.push((await verify("ze@example.com", server.lastCode("ze@example.com"))).body);
    expect(bodies).toEqual([
      { error: "invalid_code" },
      ...[4, 3, 2, 1].map((triesLeft) => ({ error: "wrong_code", triesLeft })),
      { error: "too_many_tries" },
      { error: "too_many_tries" },
    ]);

    await ask("ze@example.com");
    expect((await verify("ze@example.com", server.lastCode("ze@example.com"))).status).toBe(200);
  });

  test("is not sent to what is no contact", async () => {
    const before = server.messages.length;
    for (const contact of ["", "ze@", "(11) 3333-4444", "a@example.com\nbcc: b@example.com"]) {
      expect(await ask(contact)).toMatchObject({ status: 400, body: { error: "invalid_contact" } });
    }
    expect(server.messages).toHaveLength(before);
  });

  test("is stored only hashed, as are tokens and the contacts that only asked", async () => {
    const { token } = await server.signIn("ze@example.com");
    await ask("curioso@example.com", "203.0.113.7");
    const tables = await Promise.all(
      ["accounts", "codes", "tokens", "counters"].map((name) =>
        server.database.query(`select * from ${name}`),
      ),
    );
    const texts = tables
      .flat()
      .flatMap(Object.values)
      .filter((value) => typeof value === "string");
    expect(texts).not.toContain(server.lastCode("curioso@example.com"));
    for (const secret of [token, "curioso", "203.0.113.7"]) {
      expect(texts.join()).not.toContain(secret);
    }
  });
});

describe("limits", () => {
  test("a contact gets twenty wrong tries a day, across resends and addresses", async () => {
    for (let resend = 0; resend < 5; resend++) {
      await ask("ze@example.com");
      const guess = () =>
        verify("ze@example.com", wrongCode("ze@example.com"), `203.0.113.${resend}`);
      expect(statuses(await times(4, guess))).toEqual([400, 400, 400, 400]);
    }
    const locked = await verify("ze@example.com", server.lastCode("ze@example.com"));
    expect(locked.body).toEqual({ error: "rate_limited", retryAfterSeconds: 86_400 });
    expect(locked.headers.get("retry-after")).toBe("86400");
    expect((await ask("ze@example.com")).status).toBe(429);

    server.clock.advance(DAY);
    await ask("ze@example.com");
    expect((await verify("ze@example.com", server.lastCode("ze@example.com"))).status).toBe(200);
  });

  test("a contact gets ten codes an hour and twenty a day", async () => {
    const sentThisHour = async () => {
      const answers = await times(12, (n) => ask("ze@example.com", `203.0.113.${n}`));
      server.clock.advance(60 * MINUTE);
      return answers.filter(({ status }) => status === 200).length;
    };
    expect([await sentThisHour(), await sentThisHour(), await sentThisHour()]).toEqual([10, 10, 0]);
  });

  test("thirty people on one Wi-Fi sign in at once, each with a resend and a slip", async () => {
    const answers = await times(30, async (n) => {
      const contact = `jogador${n}@example.com`;
      await ask(contact);
      await ask(contact);
      await verify(contact, wrongCode(contact));
      return verify(contact, server.lastCode(contact));
    });
    expect(statuses(answers)).toEqual(Array(30).fill(200));
  });

  test("one network gets two hundred codes an hour, and holds up no other", async () => {
    const answers = await times(202, (n) => ask(`p${n}@example.com`, `2001:db8::${n + 1}`));
    expect(statuses(answers)).toEqual([...Array(200).fill(200), 429, 429]);
    expect((await ask("ze@example.com", "2001:db8:1::1")).status).toBe(200);
  });

  test.each(["none", "10.0.0.0/8"])(
    "a forwarded address is ignored with TRUST_PROXY=%s",
    async (TRUST_PROXY) => {
      const own = await ownServer({ env: { TRUST_PROXY } });
      await times(3, (n) => ask(`p${n}@example.com`, `203.0.113.${n}`, own));
      expect(
        await own.database.query(
          "select count from counters where key like 'codesPerAddressHourly%'",
        ),
      ).toEqual([{ count: 3 }]);
    },
  );

  test("the server's daily ceiling counts only the codes that left", async () => {
    const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
    onTestFinished(() => log.mockRestore());
    const warned = vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const send = vi.fn().mockRejectedValue(new Error("550 no mailbox ze@example.com"));
    const own = await ownServer({
      env: { DAILY_CODE_LIMIT: "2" },
      senders: { channels: ["email"], send },
    });
    for (let retry = 0; retry < 12; retry++) {
      const failed = await ask("ze@example.com", undefined, own);
      expect(failed).toMatchObject({ status: 502, body: { error: "sender_failed" } });
    }
    expect(log).toHaveBeenCalled();
    expect(log.mock.calls.join()).not.toContain("ze@example.com");

    send.mockResolvedValue(undefined);
    expect((await ask("ze@example.com", undefined, own)).status).toBe(200);
    expect((await ask("bia@example.com", undefined, own)).status).toBe(200);
    expect((await ask("rui@example.com", undefined, own)).status).toBe(429);
    expect(warned.mock.calls.filter(([line]) => line.includes("to everyone"))).toHaveLength(1);
  });
});

test("a channel with no sender is not offered", async () => {
  const own = await ownServer({ senders: { channels: ["email"], send: vi.fn() } });
  expect((await own.call("GET", "/auth/channels")).body).toEqual({ channels: ["email"] });
  expect((await ask("11987654321", undefined, own)).body).toEqual({ error: "channel_unavailable" });
});

test("what has expired is forgotten, and nothing else", async () => {
  await server.signIn("ze@example.com");
  await ask("ze@example.com");
  server.clock.advance(181 * DAY);
  const bia = await server.signIn("bia@example.com");
  await ask("bia@example.com");
  await forgetExpired(server.database, server.clock());

  const left = await server.database.query(
    `select (select count(*) from tokens) as tokens, (select count(*) from codes) as codes,
       (select count(*) from counters where "resetsAt" < $1) as stale`,
    [server.clock()],
  );
  expect(left).toEqual([{ tokens: 1, codes: 1, stale: 0 }]);
  expect((await bia.call("GET", "/me")).status).toBe(200);
});
