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
import { Person } from "@pelada/core/testing";
import { startTestServer } from "../testing/test-server";

const DAY = 24 * 3_600_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => server.clock.advance(2 * DAY));

async function signInByBrowser(contact, on = server) {
  await on.call("POST", "/auth/code", { body: { contact } });
  const body = { contact, code: on.lastCode(contact) };
  const answer = await on.call("POST", "/auth/verify", { body });
  const [setCookie] = answer.headers.getSetCookie();
  return { ...answer.body, setCookie, cookie: setCookie.split(";")[0] };
}

describe("a token", () => {
  test("is needed", async () => {
    for (const authorization of ["", "Bearer", "Bearer unknown", "Basic emU6"]) {
      const answer = await server.call("GET", "/me", { headers: { authorization } });
      expect(answer).toMatchObject({ status: 401, body: { error: "signed_out" } });
    }
  });

  test("lasts 180 days from its last use", async () => {
    const ze = await server.signIn("Ze@Example.com");
    for (let use = 0; use < 3; use++) {
      server.clock.advance(180 * DAY);
      expect((await ze.call("GET", "/me")).body).toEqual({
        id: ze.userId,
        contact: "ze@example.com",
        contacts: { sms: null, email: "ze@example.com" },
      });
    }
    server.clock.advance(181 * DAY);
    expect((await ze.call("GET", "/me")).status).toBe(401);
  });

  test("is not written on each request", async () => {
    const bia = await server.signIn("bia@example.com");
    const signedInAt = server.clock();
    server.clock.advance(60_000);
    await bia.call("GET", "/me");
    expect(
      await server.database.query(`select "lastUsedAt" from tokens where "accountId" = $1`, [
        bia.userId,
      ]),
    ).toEqual([{ lastUsedAt: signedInAt }]);
  });

  test("is revoked by signing out, which leaves other devices signed in", async () => {
    const phone = await server.signIn("ze@example.com");
    const tablet = await server.signIn("ze@example.com");
    expect((await phone.call("POST", "/auth/sign-out")).status).toBe(200);
    expect((await phone.call("POST", "/auth/sign-out")).status).toBe(200);
    expect((await phone.call("GET", "/me")).status).toBe(401);
    expect((await tablet.call("GET", "/me")).status).toBe(200);
  });

  test("opens a socket's handshake", async () => {
    const { userId, token, cookie } = await signInByBrowser("ze@example.com");
    const { host, origin } = new URL(server.url);
    const caller = await server.authenticate({ authorization: `Bearer ${token}` });
    expect(caller.userId).toBe(userId);
    expect(await server.authenticate({ cookie, host, origin })).toEqual(caller);
    await expect(server.authenticate({ host })).rejects.toThrow("signed_out");
    await expect(
      server.authenticate({ cookie, host, origin: "https://example.org" }),
    ).rejects.toThrow("cross_site");
  });
});

test("it is the first time until there is a profile", async () => {
  expect((await signInByBrowser("rui@example.com")).firstTime).toBe(true);
  expect((await signInByBrowser("rui@example.com")).firstTime).toBe(true);
  const rui = await Person.signUp(server.backend, "Rui");
  const { firstTime, userId } = await signInByBrowser("rui@example.com");
  expect(firstTime).toBe(false);
  expect(userId).toBe(rui.userId);
});

describe("the cookie", () => {
  test("is hidden from scripts, renewed by use and cleared by signing out", async () => {
    const { setCookie, cookie } = await signInByBrowser("ze@example.com");
    expect(setCookie).toMatch(/HttpOnly; SameSite=Lax$/);

    server.clock.advance(DAY);
    const me = await server.call("GET", "/me", { headers: { cookie } });
    expect(me.headers.get("set-cookie")).toBe(setCookie);
    expect(me.headers.get("cache-control")).toBe("no-store");

    const headers = { cookie, origin: server.url };
    const out = await server.call("POST", "/auth/sign-out", { headers });
    expect(out.headers.get("set-cookie")).toContain("Max-Age=0");
    expect((await server.call("GET", "/me", { headers })).status).toBe(401);
  });

  test.each([
    { "sec-fetch-site": "cross-site" },
    { "sec-fetch-site": "same-site" },
    { origin: "https://example.org" },
    { origin: "http://127.0.0.1:1" },
    { origin: "null" },
  ])("does nothing for another site's page: %o", async (foreign) => {
    const { cookie } = await signInByBrowser("ze@example.com");
    const headers = { cookie, ...foreign };
    expect((await server.call("DELETE", "/me", { headers })).body).toEqual({ error: "cross_site" });
    expect((await server.call("POST", "/auth/sign-out", { headers })).status).toBe(403);
    expect((await server.call("GET", "/me", { headers: { cookie } })).status).toBe(200);
  });

  test("needs HTTPS on a public server, and is accepted from its public address", async () => {
    const origin = "https://pelada.example.com";
    const own = await startTestServer({
      env: { PUBLIC_URL: origin, SMTP_URL: "smtp://mail.invalid" },
    });
    onTestFinished(() => own.close());
    const { setCookie, cookie } = await signInByBrowser("ze@example.com", own);
    expect(setCookie).toMatch(/^__Host-pelada=.*; Secure/);
    const me = await own.call("GET", "/me", { headers: { cookie, origin } });
    expect(me.status).toBe(200);
    expect(me.headers.get("strict-transport-security")).toContain("max-age");
  });
});

describe("deleting an account", () => {
  test("erases it, tells every device, and frees the contact", async () => {
    await Person.signUp(server.backend, "Sai");
    const phone = await server.signIn("sai@example.com");
    const tablet = await server.signIn("sai@example.com");
    const headers = { "content-type": "application/json" };
    expect((await phone.call("DELETE", "/me", { headers })).status).toBe(200);
    expect(
      await server.database.query("select name from users where id = $1", [phone.userId]),
    ).toEqual([{ name: "" }]);
    expect(JSON.stringify(await server.database.query("select * from accounts"))).not.toContain(
      "sai@",
    );

    const afresh = await server.signIn("sai@example.com");
    expect(afresh.userId).not.toBe(phone.userId);
    for (const device of [phone, tablet]) {
      expect(await device.call("GET", "/me")).toMatchObject({
        status: 410,
        body: { error: "account_deleted" },
      });
    }
  });

  test("can be asked again if the erasure fails, whose cause stays out of the answer", async () => {
    const log = vi.spyOn(console, "error").mockImplementation(() => undefined);
    onTestFinished(() => log.mockRestore());
    const ze = await server.signIn("ze@example.com");
    vi.spyOn(server.sync, "eraseAccount").mockRejectedValueOnce(new Error("disk full"));
    const failed = await ze.call("DELETE", "/me");
    expect([failed.status, failed.body]).toEqual([500, { error: "server_error" }]);
    expect(log).toHaveBeenCalledWith(expect.stringContaining("DELETE /me failed"));
    expect((await ze.call("DELETE", "/me")).status).toBe(200);
  });
});
