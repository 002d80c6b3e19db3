import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { Person, QUINTA_FC } from "@pelada/core/testing";
import { startTestServer } from "../testing/test-server";

const INDEX = `<html><head><title>Pelada</title></head><body><div id="root"></div><script src="/app.js"></script></body></html>`;
const BUNDLE = "/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js";
const WASM = "/assets/node_modules/@scope/wa-sqlite.0123456789abcdef0123456789abcdef.wasm";
const FINGERPRINT = Array(32).fill("AB").join(":");
const GAME = "0b0e4d5c-1111-4222-8333-444455556666";

/** A real group, under a code that the tests can name. */
async function foundGroup(code, fields) {
  const owner = await Person.signUp(server.backend, code);
  await owner.do("createGroup", { ...QUINTA_FC, ...fields, key: server.backend.newId() });
  await server.database.query(`update groups set "inviteCode" = $1 where "ownerId" = $2`, [
    code,
    owner.userId,
  ]);
}

let server, folder;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), "pelada-web-"));
  for (const [path, content] of Object.entries({
    "/index.html": INDEX,
    "/sw.js": "// worker",
    "/.env": "segredo",
    "/../outside.txt": "segredo",
    [WASM]: "wasm",
    [BUNDLE]: "plain",
    [`${BUNDLE}.br`]: brotliCompressSync("from brotli"),
    [`${BUNDLE}.gz`]: gzipSync("from gzip"),
  })) {
    mkdirSync(dirname(join(folder, "dist", path)), { recursive: true });
    writeFileSync(join(folder, "dist", path), content);
  }
  server = await startTestServer({
    env: {
      WEB_DIR: join(folder, "dist"),
      APPLE_APP_ID: "ABCDE12345.app.pelada",
      ANDROID_PACKAGE: "app.pelada",
      ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    },
  });
  await foundGroup("QNTA2345", { name: "Pelada de Quinta", gameType: "futsal" });
  await foundGroup("SABAD234", { name: `"><b>R$' & cia`, weekday: 6, startTime: "09:30" });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});
beforeEach(() => server.clock.advance(3_600_000));

const get = (path, headers = {}) => server.call("GET", path, { headers });
const open = (path) => get(path, { accept: "text/html" });

describe("the browser build", () => {
  test.each([
    ["gzip, deflate, br", "from brotli"],
    ["gzip", "from gzip"],
    ["identity", "plain"],
  ])("a hashed file is kept for ever, compressed as %s allows", async (encoding, content) => {
    const { body, headers } = await get(BUNDLE, { "accept-encoding": encoding });
    expect(body).toBe(content);
    expect(headers.get("content-type")).toContain("javascript");
    expect(headers.get("cache-control")).toContain("immutable");
    expect(headers.get("vary")).toMatch(/accept-encoding/i);
  });

  test("WebAssembly has the type that browsers require", async () => {
    const { headers } = await get(WASM);
    expect(headers.get("content-type")).toBe("application/wasm");
    expect(headers.get("cache-control")).toContain("immutable");
  });

  test.each(["/", "/index.html", "/sw.js"])("%s is checked at each use", async (path) => {
    const { status, headers } = await get(path);
    expect([status, headers.get("cache-control")]).toEqual([200, "no-cache"]);
  });

  test.each(["/groups", `/groups/${GAME}/members?tab=a.b`])("%s opens the app", async (path) => {
    expect(await open(path)).toMatchObject({ status: 200, body: INDEX });
  });

  test.each([
    "/missing.js",
    BUNDLE.replace("index", "older"),
    "/auth/nothing",
    "/assets",
    "/assets/",
    "/.env",
    "/..%2foutside.txt",
    "/.well-known/other",
  ])("%s is not found, and that is not cached", async (path) => {
    const { status, body, headers } = await open(path);
    expect([status, body]).toEqual([404, { error: "not_found" }]);
    expect(headers.get("cache-control")).toBe("no-store");
  });

  test.each([
    "/%E0%A4%A",
    "/a%00.js",
    `/${"a".repeat(5000)}.js`,
    "/sw.js/x",
    `/invites/${"A".repeat(500)}`,
  ])("a broken address is the caller's error (%#)", async (path) => {
    expect(["invalid_request", "not_found"]).toContain((await get(path)).body.error);
  });

  test("pages run only the app's own scripts, also over plain HTTP", async () => {
    const { headers } = await open("/");
    expect(headers.get("content-security-policy")).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
    expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
    expect(headers.get("strict-transport-security")).toBeNull();
  });
});

describe("an invite link", () => {
  test.each(["/j/QNTA2345", "/j/qnta2345/", `/j/QNTA2345/${GAME}`])(
    "%s shows the group before any script, and to WhatsApp",
    async (path) => {
      const { status, body } = await get(`${path}?utm=zap`);
      expect(status).toBe(200);
      expect(body).toMatch(/id="root">.*Pelada de Quinta.*Toda quinta-feira, às 20:00.*<script/s);
      expect(body).toContain('<meta property="og:title" content="Pelada de Quinta">');
      expect(body).toContain(`<meta property="og:url" content="${server.url}${path}">`);
      expect(body).toContain(`<meta property="og:image" content="${server.url}/og.png">`);
    },
  );

  test("keeps the group's name as text", async () => {
    const { body } = await get("/j/SABAD234");
    expect(body.split("&quot;&gt;&lt;b&gt;R$&#39; &amp; cia")).toHaveLength(4);
    expect(body).not.toContain("<b>");
    expect(body).toContain("Todo sábado, às 09:30");
  });

  test("tells the app the name, type, day and time, and no more", async () => {
    expect((await get("/invites/QNTA2345")).body).toEqual({
      name: "Pelada de Quinta",
      gameType: "futsal",
      weekday: 4,
      startTime: "20:00",
      days: [{ weekday: 4, startTime: "20:00", everyWeeks: 1 }],
    });
  });

  test.each(["ZZZZZZZZ", "short"])(
    "%s still opens the app, to say that it is invalid",
    async (code) => {
      expect(await get(`/j/${code}`)).toMatchObject({ status: 404, body: INDEX });
      expect(await get(`/invites/${code}`)).toMatchObject({
        status: 404,
        body: { error: "not_found" },
      });
    },
  );

  test("can be tapped by a crowd on one Wi-Fi, as can an old one", async () => {
    const taps = ["/j/ZZZZZZZZ", "/invites/ZZZZZZZZ", "/j/QNTA2345", "/invites/QNTA2345"];
    for (let round = 0; round < 2; round++) {
      const people = Array.from({ length: 30 }, () => Promise.all(taps.map((path) => get(path))));
      for (const answers of await Promise.all(people)) {
        expect(answers.map(({ status }) => status)).toEqual([404, 404, 200, 200]);
      }
    }
  });

  test("cannot be guessed: sixty unknown codes stop that address for the hour", async () => {
    for (let guess = 0; guess < 60; guess++) {
      const digits = [...guess.toString(8).padStart(2, "0")].map((digit) => +digit + 2).join("");
      expect((await get(`/invites/ZZZZZZ${digits}`)).status).toBe(404);
    }
    expect((await get("/invites/QNTA2345")).body).toEqual({
      error: "rate_limited",
      retryAfterSeconds: 3600,
    });
    expect(await get("/j/QNTA2345")).toMatchObject({ status: 429, body: INDEX });
    expect((await get("/j/QNTA2345", { "x-forwarded-for": "203.0.113.7" })).status).toBe(200);
    server.clock.advance(3_600_000);
    expect((await get("/j/QNTA2345")).status).toBe(200);
  });

  test("may open the installed app", async () => {
    expect((await get("/.well-known/apple-app-site-association")).body.applinks.details).toEqual([
      { appIDs: ["ABCDE12345.app.pelada"], components: [{ "/": "/j/*" }, { "/": "/notices/*" }] },
    ]);
    expect((await get("/.well-known/assetlinks.json")).body).toMatchObject([
      { target: { package_name: "app.pelada", sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});
