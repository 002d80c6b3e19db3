import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer } from "./testing/test-server";

test("smoke", async () => {
  const s = await startTestServer();
  const z = await s.signIn("ze@example.com");
  expect((await z.call("GET", "/me")).body).toEqual({ id: z.userId, contact: "ze@example.com" });
  expect((await s.call("GET", "/openapi.json")).status).toBe(200);
  await s.close();
});
