import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readdirSync, realpathSync } from "node:fs";
import { chown, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { promisify } from "node:util";
import getPort from "get-port";
import { scratchFolder } from "./scratch";

const run = promisify(execFile);
const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function findBinaries(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.sort((a, b) => +b - +a).map((version) => join(DEBIAN_VERSIONS, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (!folder) throw new Error("Install PostgreSQL 15 or newer, and put its initdb on the PATH.");
  return dirname(realpathSync(join(folder, "initdb")));
}

export const postgresTool = (name: string) => join(findBinaries(), name);

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await run("id", [flag, "nobody"])).stdout);
  return { uid: await id("-u"), gid: await id("-g") };
}

/** A throwaway PostgreSQL on loopback. `url` names its `postgres` database. */
export async function startPostgresCluster(
  options: {
    durable?: boolean;
    /** The files of its key and certificate. */
    tls?: { key: string; certificate: string };
  } = {},
) {
  const { durable = false, tls } = options;
  const user = await unprivilegedUser();
  const folder = await (durable
    ? mkdtemp(join(tmpdir(), "pelada-postgres-"))
    : scratchFolder("postgres"));
  if (user) await chown(folder, user.uid, user.gid);
  const tool = (name: string, ...parameters: string[]) =>
    run(postgresTool(name), ["--pgdata=data", ...parameters], { cwd: folder, ...user });

  const password = randomUUID();
  await writeFile(join(folder, "password"), password);
  await tool(
    "initdb",
    ...["--username=postgres", "--pwfile=password", "--auth=password"],
    ...["--encoding=UTF8", "--no-locale", "--no-sync"],
  );
  const port = await getPort({ host: "127.0.0.1" });
  const configuration = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    "max_connections = 300",
    `fsync = ${durable}`,
    `ssl = ${tls !== undefined}`,
  ];
  for (const [name, source] of tls ? Object.entries({ key: tls.key, crt: tls.certificate }) : []) {
    const file = join(folder, "data", `server.${name}`);
    await writeFile(file, await readFile(source), { mode: 0o600 });
    if (user) await chown(file, user.uid, user.gid);
  }
  await writeFile(join(folder, "data", "postgresql.auto.conf"), configuration.join("\n"));
  await tool("pg_ctl", "--log=log", "--wait", "start");

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    restart: () => tool("pg_ctl", "--mode=fast", "--log=log", "--wait", "restart"),
    /** As after a power cut: no clean shutdown. */
    crashAndRestart: () => tool("pg_ctl", "--mode=immediate", "--log=log", "--wait", "restart"),
    async stop() {
      await tool("pg_ctl", "--mode=immediate", "--wait", "stop");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
