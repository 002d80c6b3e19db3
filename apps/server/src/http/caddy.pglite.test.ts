import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { Agent, request } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { foundQuinta } from "@pelada/core/testing";
import getPort from "get-port";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../testing/test-server";

const HOST = "pelada.example.com";
let server, fc, folder, caddy, port, ca;

/** The example as the docs print it, kept to loopback and with a certificate of Caddy's own. */
async function caddyfile() {
  const docs = await readFile(new URL("../../../../docs/hosting.md", import.meta.url), "utf8");
  const [example] = /^pelada\.example\.com \{.*?^\}/ms.exec(docs);
  return `{
    admin off
    default_bind 127.0.0.1
    https_port ${port}
    auto_https disable_redirects
    local_certs
    skip_install_trust
    storage file_system ${folder}
  }\n${example.replace("127.0.0.1:3000", new URL(server.url).host)}\n`;
}

function call(path, { body, from = "127.0.0.1", headers = {} } = {}) {
  const options = {
    ...{ host: "127.0.0.1", port, servername: HOST, ca, path, localAddress: from },
    method: body ? "POST" : "GET",
    headers: { host: HOST, "content-type": "application/json", ...headers },
  };
  const sent = request(options).end(JSON.stringify(body));
  return once(sent, "response").then(async ([answer]) => ({
    status: answer.statusCode,
    cookies: answer.headers["set-cookie"],
    body: await json(answer),
  }));
}

beforeAll(async () => {
  server = await startTestServer({
    env: { PUBLIC_URL: `https://${HOST}`, SMTP_URL: "smtp://127.0.0.1" },
  });
  fc = await foundQuinta(server.backend, { players: 2 });
  folder = await mkdtemp(join(tmpdir(), "pelada-caddy-"));
  port = await getPort({ host: "127.0.0.1" });
  await writeFile(join(folder, "Caddyfile"), await caddyfile());
  const env = { PATH: process.env.PATH, HOME: folder };
  caddy = spawn("caddy", ["run"], { cwd: folder, env, stdio: "ignore" });
  await once(caddy, "spawn");
  await vi.waitFor(async () => {
    ca = await readFile(join(folder, "pki/authorities/local/root.crt"));
    await call("/health");
  }, 30_000);
});
afterAll(async () => {
  if (caddy?.kill("SIGKILL")) await once(caddy, "exit");
  await server.close();
  await rm(folder, { recursive: true });
});

test("a browser signs in through Caddy, and hears of a change by WebSocket", async () => {
  const { contact } = fc.p(2);
  await call("/auth/code", { body: { contact } });
  const { cookies } = await call("/auth/verify", {
    body: { contact, code: server.lastCode(contact) },
  });
  const cookie = cookies.map((each) => each.split(";")[0]).join("; ");
  const socket = io(`wss://127.0.0.1:${port}`, {
    transports: ["websocket"],
    reconnection: false,
    agent: new Agent({ ca, servername: HOST }),
    extraHeaders: { host: HOST, origin: `https://${HOST}`, cookie },
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));

  const changed = new Promise((resolve) => socket.once("changed", resolve));
  await fc.p(1).do("replaceInviteLink");
  expect(await changed).toMatchObject({ scope: fc.p(1).defaults.groupId });
});

// Only Linux answers on all of 127.0.0.0/8.
test.runIf(process.platform === "linux")(
  "each visitor has their own limits, and cannot pose as another",
  async () => {
    const guess = (n, from) =>
      call(`/invites/AAAAA${222 + 100 * (n % 8) + 10 * Math.floor(n / 8)}`, {
        from,
        headers: { "x-forwarded-for": `203.0.113.${n}` },
      });
    for (let n = 0; n < 60; n++) expect((await guess(n, "127.0.0.2")).status).toBe(404);
    expect((await guess(60, "127.0.0.2")).status).toBe(429);
    expect((await guess(60, "127.0.0.3")).status).toBe(404);
  },
);
