import { randomUUID } from "node:crypto";
import { DAY, DEVICE_KEY_HEADER, HOUR, parseSignInCode } from "@pelada/core";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { Unconfirmed } from "../senders/senders";
import { startTestServer } from "../testing/test-server";

const sent = [];
/** What the sender does after it has the message. */
let outcome;
let server;
beforeAll(async () => {
  const send = (message) => {
    sent.push(message);
    return outcome();
  };
  const senders = { channels: ["sms", "email"], send };
  server = await startTestServer({ senders, env: { DAILY_CODE_LIMIT: "80" } });
});
afterAll(() => server.close());
beforeEach(() => {
  server.clock.advance(2 * DAY);
  sent.length = 0;
  outcome = () => Promise.resolve();
  vi.spyOn(console, "error").mockImplementation(() => undefined);
});

const ZE = "+5511987654321";
const lastCode = () => parseSignInCode(sent.at(-1).text);
const wrongCode = () =>
  ["111111", "222222", "333333"].find((code) => sent.every(({ text }) => !text.includes(code)));

/** Keeps its cookies, as a browser does. */
function visitor(headers = {}) {
  const jar = new Map();
  async function post(path, body) {
    const cookie = [...jar].map((pair) => pair.join("=")).join("; ");
    const answer = await server.call("POST", path, { body, headers: { cookie, ...headers } });
    for (const line of answer.headers.getSetCookie()) jar.set(...line.split(";")[0].split("="));
    return answer;
  }
  const ask = (contact = ZE) => post("/auth/code", { contact });
  const verify = (code, contact = ZE) => post("/auth/verify", { contact, code });
  return {
    ask,
    verify,
    signOut: () => post("/auth/sign-out"),
    async signIn(contact = ZE) {
      const asked = await ask(contact);
      return asked.status === 200 ? verify(lastCode(), contact) : asked;
    },
    /** How many guesses were judged before it was stopped. */
    async guess() {
      let judged = 0;
      while ((await ask()).status !== 429) {
        for (let turn = 0; turn < 5; turn++) {
          if ((await verify(wrongCode())).status === 400) judged++;
        }
      }
      return judged;
    },
  };
}
const phone = () => {
  const headers = { [DEVICE_KEY_HEADER]: randomUUID() };
  // Each call starts with an empty jar, since a phone keeps no cookies.
  return { signIn: (contact) => visitor(headers).signIn(contact), headers };
};

describe("when a stranger has used up a number's limits", () => {
  test("its owner signs in on a browser or phone that they have used, and nobody else does", async () => {
    const [browser, own, other] = [visitor(), phone(), phone()];
    await browser.signIn();
    await browser.signOut();
    await own.signIn();
    await other.signIn("bia@example.com");

    expect(await visitor().guess()).toBe(20);
    expect((await visitor().signIn()).status).toBe(429);
    expect((await other.signIn()).status).toBe(429);
    expect((await own.signIn()).status).toBe(200);

    await browser.ask();
    expect((await visitor().verify(lastCode())).status).toBe(429);
    expect((await browser.verify(wrongCode())).body.error).toBe("wrong_code");
    expect((await browser.verify(lastCode())).status).toBe(200);
  });

  test("by asking for codes, the owner still gets one", async () => {
    const own = phone();
    await own.signIn();
    for (let hour = 0; hour < 3; hour++) {
      server.clock.advance(HOUR);
      while ((await visitor().ask()).status === 200);
    }
    expect(sent).toHaveLength(20);
    expect((await own.signIn()).status).toBe(200);
  });

  test("a device counts as used from its sign-out too, and not after the account is deleted", async () => {
    const [{ token }, own] = [await server.signIn(ZE), phone()];
    await server.call("POST", "/auth/sign-out", { token, headers: own.headers });
    await visitor().guess();
    const { status, body } = await own.signIn();
    expect(status).toBe(200);
    await server.call("DELETE", "/me", { token: body.token });
    expect((await own.signIn()).status).toBe(429);
  });
});

test("a device that was used gets twenty guesses a day, or five once strangers have had theirs", async () => {
  const browser = visitor();
  await browser.signIn();
  expect(await browser.guess()).toBe(20);
  server.clock.advance(DAY);
  expect([await visitor().guess(), await browser.guess()]).toEqual([20, 5]);
});

describe("a resend", () => {
  async function resend(failure?) {
    await visitor().ask();
    const first = lastCode();
    if (failure) outcome = () => Promise.reject(failure);
    expect((await visitor().ask()).status).toBe(failure ? 502 : 200);
    return [first, lastCode()];
  }
  const statusOf = async (code) => (await visitor().verify(code)).status;

  test("that left replaces the first code", async () => {
    const [first, second] = await resend();
    expect([await statusOf(first), await statusOf(second)]).toEqual([400, 200]);
  });

  test("that the gateway refused leaves the first code as it was", async () => {
    const [first, second] = await resend(new Error("Refused"));
    expect([await statusOf(second), await statusOf(first)]).toEqual([400, 200]);
  });

  test.each([0, 1])("that may have left leaves both good, for one use: code %i", async (which) => {
    const both = await resend(new Unconfirmed("Too slow"));
    expect([await statusOf(both[which]), await statusOf(both[1 - which])]).toEqual([200, 400]);
  });

  test("that may have left makes each wrong try count twice", async () => {
    let judged = 0;
    for (let round = 0; round < 2; round++) {
      outcome = () => Promise.resolve();
      await resend(new Unconfirmed("Too slow"));
      for (let turn = 0; turn < 5; turn++) if ((await statusOf(wrongCode())) === 400) judged++;
    }
    expect([judged, (await visitor().ask()).status]).toEqual([10, 429]);
  });
});

describe("when ten addresses ask for all of the day's codes by SMS", () => {
  const madeUp = (n) => `+55219${76540000 + n}`;
  const flood = (count, contactOf) =>
    Promise.all(
      Array.from({ length: count }, (_, n) =>
        visitor({ "x-forwarded-for": `203.0.113.${n % 10}` }).ask(contactOf(n)),
      ),
    );

  test("e-mail and existing accounts go on, and the log says so once", async () => {
    const warned = vi.spyOn(console, "warn").mockImplementation(() => undefined);
    await server.signIn(ZE);
    server.clock.advance(2 * DAY);
    await flood(80, madeUp);
    expect(sent).toHaveLength(60);
    expect((await visitor().signIn("novo@example.com")).status).toBe(200);
    expect((await visitor().signIn(ZE)).status).toBe(200);
    expect(warned.mock.calls).toEqual([[expect.stringMatching(/by sms to contacts with no/)]]);

    // Nothing in the answers tells who has an account.
    const answersFor = async (contact) => {
      const { status, body } = await visitor().ask(contact);
      return [status, body.accountsOnly, (await visitor().verify(wrongCode(), contact)).body];
    };
    expect(await answersFor(madeUp(99))).toEqual([
      200,
      true,
      { error: "wrong_code", triesLeft: 4 },
    ]);
    expect(await answersFor(ZE)).toEqual([200, true, { error: "wrong_code", triesLeft: 4 }]);
  });

  test("for real accounts too, a device that was used goes on", async () => {
    vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const own = phone();
    await own.signIn();
    for (let n = 0; n < 10; n++) await server.backend.account(madeUp(n));
    server.clock.advance(2 * DAY);
    sent.length = 0;
    await flood(90, (n) => madeUp(n % 10));
    expect(sent).toHaveLength(72);
    expect((await visitor().signIn()).status).toBe(429);
    expect((await own.signIn()).status).toBe(200);
  });
});
