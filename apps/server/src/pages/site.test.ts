import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer } from "../testing/test-server";
import { PAGE_LIMITS } from "./site";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it("answers an unknown address with a page that runs, sends and indexes nothing", async () => {
  const { status, headers, body } = await server.call("GET", "/p/nada");
  expect(status).toBe(404);
  expect(body).toContain("Este link não vale mais");
  expect(headers.get("content-security-policy")).toMatch(/^default-src 'none'/);
  expect(headers.get("referrer-policy")).toBe("no-referrer");
  expect(headers.get("x-robots-tag")).toContain("noindex");
  expect(headers.get("cache-control")).toBe("no-store");
});

it("speaks English to a browser that asks for it", async () => {
  const headers = { "accept-language": "en-US,en;q=0.9" };
  expect((await server.call("GET", "/p/nada", { headers })).body).toContain("no longer works");
});

it("takes forms on pages only", async () => {
  const body = new URLSearchParams({ contact: "ana@example.com" });
  expect((await fetch(`${server.url}/auth/code`, { method: "POST", body })).status).toBe(415);
});

it("says how long to wait after too many forms", async () => {
  const post = () => fetch(`${server.url}/p/nada`, { method: "POST", body: new URLSearchParams() });
  for (let count = 0; count < PAGE_LIMITS.posted.max; count++) await (await post()).text();
  const refused = await post();
  expect(refused.status).toBe(429);
  expect(await refused.text()).toContain("Tente de novo em 1 min.");
});

it("counts one-click unsubscribing among the forms", async () => {
  server.clock.advance(PAGE_LIMITS.posted.windowMs);
  const post = async (path) => {
    const reply = await fetch(server.url + path, { method: "POST", body: new URLSearchParams() });
    return reply.text().then(() => reply.status);
  };
  for (let count = 0; count < PAGE_LIMITS.posted.max; count++) await post("/p/parar-ja/nada");
  expect([await post("/p/parar-ja/nada"), await post("/p/nada")]).toEqual([429, 429]);
});
