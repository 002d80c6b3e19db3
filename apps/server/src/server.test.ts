import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { startServerProcess } from "./testing/server-process";
import { createTestDatabase } from "./testing/test-database";
import { startTestServer } from "./testing/test-server";

describe("a running server", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ env: { WEB_DIR: "no-such-folder" } });
  });
  afterAll(() => server.close());

  test("listens on loopback", () => {
    expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  });

  test("is healthy only while its database answers", async () => {
    expect(await server.call("GET", "/health")).toMatchObject({
      status: 200,
      body: { ok: true, protocol: 2 },
    });
    onTestFinished(() => void vi.restoreAllMocks());
    vi.spyOn(console, "error").mockImplementation(() => undefined);
    vi.spyOn(server.database, "query").mockRejectedValue(new Error("gone"));
    expect((await server.call("GET", "/health")).status).toBe(503);
  });

  test("describes its API", async () => {
    const { paths } = (await server.call("GET", "/openapi.json")).body;
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(["/health", "/auth/code", "/me", "/invites/{code}"]),
    );
    const { schema } = paths["/auth/verify"].post.requestBody.content["application/json"];
    expect(schema.required).toEqual(["contact", "code"]);
  });

  test("says so if the browser app has not been built", async () => {
    const { status, body } = await server.call("GET", "/");
    expect([status, body.detail]).toEqual([503, "There is no browser build in WEB_DIR."]);
  });

  test.each([
    ["broken JSON", "application/json", '{"contact":', 400, "invalid_request"],
    ["no body", "application/json", "", 400, "invalid_request"],
    ["a wrong type", "application/json", '{"contact":11}', 400, "invalid_request"],
    ["a form", "application/x-www-form-urlencoded", "contact=11", 415, "not_json"],
    ["text", "text/plain", '{"contact":"ze@example.com"}', 415, "not_json"],
    ["over 1 MB", "application/json", `"${"a".repeat(2 ** 20)}"`, 413, "too_large"],
  ])("refuses %s clearly", async (_what, type, body, status, error) => {
    const response = await fetch(`${server.url}/auth/code`, {
      method: "POST",
      headers: { "content-type": type },
      body,
    });
    expect([response.status, (await response.json()).error]).toEqual([status, error]);
  });

  test("keeps its port from a second server, which lets go of its own database", async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.remove());
    const env = { PORT: new URL(server.url).port };
    await expect(startTestServer({ database, env })).rejects.toThrow(/Port \d+ is in use/);
    await (await startTestServer({ database })).close();
  });
});

test("closing finishes the request under way", async () => {
  let deliver;
  const send = () => new Promise((resolve) => (deliver = resolve));
  const server = await startTestServer({ senders: { channels: ["email"], send } });
  const asking = server.call("POST", "/auth/code", { body: { contact: "ze@example.com" } });
  await vi.waitUntil(() => deliver, 20_000);
  const closing = server.close();
  await vi.waitFor(() => expect(server.call("GET", "/health")).rejects.toThrow(), 10_000);
  deliver();
  expect((await asking).status).toBe(200);
  await closing;
});

test("after kill -9 it starts unaided, with all that it had acknowledged", async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.remove());
  const before = await startTestServer({ database });
  const [ze, bia] = [await before.signIn("ze@example.com"), await before.signIn("bia@example.com")];
  await before.close();

  const doomed = await startServerProcess({ database, now: before.clock() });
  const signedOut = await doomed.call("POST", "/auth/sign-out", { token: ze.token });
  await doomed.kill();
  expect(signedOut.status).toBe(200);

  const after = await startTestServer({ database });
  onTestFinished(() => after.close());
  expect((await after.call("GET", "/me", { token: ze.token })).status).toBe(401);
  expect((await after.call("GET", "/me", { token: bia.token })).status).toBe(200);
});
