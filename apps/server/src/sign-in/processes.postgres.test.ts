import { afterAll, beforeAll, expect, test } from "vitest";
import { startServerProcess } from "../testing/server-process";
import { startTestServer } from "../testing/test-server";

let first, second;
beforeAll(async () => {
  first = await startTestServer();
  second = await startServerProcess({ database: first.place, now: first.clock() });
});
afterAll(async () => {
  await second.close();
  await first.close();
});

const onBoth = (count, path, body) =>
  Promise.all(
    Array.from({ length: count }, (_, n) => (n % 2 ? first : second).call("POST", path, { body })),
  );

test("two processes allow five tries between them", async () => {
  const contact = "ze@example.com";
  await first.call("POST", "/auth/code", { body: { contact } });
  const code = first.lastCode(contact) === "111111" ? "222222" : "111111";
  const answers = await onBoth(20, "/auth/verify", { contact, code });
  expect(answers.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
});

test("two processes redeem a code once, and send ten an hour", async () => {
  const contact = "bia@example.com";
  await first.call("POST", "/auth/code", { body: { contact } });
  const verified = await onBoth(10, "/auth/verify", { contact, code: first.lastCode(contact) });
  expect(verified.filter(({ status }) => status === 200)).toHaveLength(1);
  const asked = await onBoth(20, "/auth/code", { contact });
  expect(asked.filter(({ status }) => status === 200)).toHaveLength(9);
});

test("a token from one process works on the other, by that one's clock", async () => {
  const { token } = await first.signIn("rui@example.com");
  expect((await second.call("GET", "/me", { token })).status).toBe(200);
  await second.setClock(first.clock() + 181 * 24 * 3_600_000);
  expect((await second.call("GET", "/me", { token })).status).toBe(401);
});
