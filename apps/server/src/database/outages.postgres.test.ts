import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { expect, onTestFinished, test, vi } from "vitest";
import { treasurerIn } from "../testing/treasurer";
import { peladaCommand } from "../testing/cli-process";
import { startPostgresCluster } from "../testing/postgres-cluster";
import { createTestDatabase } from "../testing/test-database";
import { startTestServer } from "../testing/test-server";
import { openDatabase } from "./database";

/** Stands between a server and PostgreSQL. Frozen, it passes nothing on and closes nothing. */
async function freezable(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port } = url;
  const sockets = [];
  let frozen = false;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host: "127.0.0.1", port, allowHalfOpen: true });
    for (const socket of [near, far]) sockets.push(socket.on("error", () => {}));
    if (!frozen) near.pipe(far).pipe(near);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = relay.address().port;
  function freeze() {
    frozen = true;
    for (const socket of sockets) socket.unpipe();
  }
  return { url: url.href, freeze };
}

/** One request down each road to the database: a query, the ORM, a transaction and the store. */
const statuses = (call, treasurer) =>
  Promise.all([
    treasurer.send(call),
    ...[
      call("GET", "/health"),
      call("GET", "/me", { token: treasurer.token }),
      call("GET", "/invites/ABCD2345"),
      call("POST", "/auth/code", { body: { contact: "ze@example.com" } }),
    ].map(async (answer) => (await answer).status),
  ]);

test("a frozen PostgreSQL gives 503 in time, and SIGTERM still stops the server", async () => {
  const place = await createTestDatabase();
  onTestFinished(place.remove);
  const treasurer = await treasurerIn(place);
  const line = await freezable(place.env.DATABASE_URL);
  const server = await (await peladaCommand()).serve({ DATABASE_URL: line.url });
  expect(await treasurer.send(server.call)).toBe(200);

  line.freeze();
  expect(await statuses(server.call, treasurer)).toEqual(Array(5).fill(503));
  server.child.kill("SIGTERM");
  expect((await server.child).exitCode).toBe(0);
}, 60_000);

test("while PostgreSQL restarts, every request gets 503 or is served", async () => {
  vi.spyOn(console, "error").mockImplementation(() => {});
  const cluster = await startPostgresCluster();
  const database = { env: { DATABASE_URL: cluster.url } };
  const treasurer = await treasurerIn(database);
  const server = await startTestServer({ database });
  onTestFinished(() => server.close().then(cluster.stop));

  const seen = new Set();
  for (const restart of [cluster.restart, cluster.crashAndRestart]) {
    let over = false;
    const restarted = restart().finally(() => (over = true));
    while (!over) for (const status of await statuses(server.call, treasurer)) seen.add(status);
    await restarted;
  }
  expect([...seen].filter((status) => status >= 500)).toEqual([503]);
  await expect.poll(() => treasurer.send(server.call)).toBe(200);
  expect(await treasurer.missingFrom(server.database)).toEqual([]);
});

test("DATABASE_URL trusts the private CA that it names, and no other", async () => {
  const folder = await mkdtemp(join(tmpdir(), "pelada-ca-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [key, certificate] = [join(folder, "key.pem"), join(folder, "ca.pem")];
  await execa`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
    -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1
    -keyout ${key} -out ${certificate}`;
  const cluster = await startPostgresCluster({ tls: { key, certificate } });
  onTestFinished(cluster.stop);
  const open = (query) => openDatabase({ dataDir: folder, databaseUrl: `${cluster.url}?${query}` });

  await expect(open("sslmode=verify-full")).rejects.toThrow(/DATABASE_URL: self-signed/);
  await expect(open("sslmode=verify-full&sslrootcert=/no/such.pem")).rejects.toThrow(
    /^Cannot connect to DATABASE_URL: .*such\.pem/,
  );
  const database = await open(`sslmode=verify-full&sslrootcert=${certificate}`);
  const mine = "select ssl from pg_stat_ssl where pid = pg_backend_pid()";
  expect(await database.query(mine).finally(database.close)).toEqual([{ ssl: true }]);
});
