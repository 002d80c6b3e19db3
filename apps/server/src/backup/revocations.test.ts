import { randomUUID } from "node:crypto";
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { groupIdOf, keeperPagePath, secretIdFrom } from "@pelada/core";
import { foundQuinta, keeperFields, Person, QUINTA_FC } from "@pelada/core/testing";
import { execa } from "execa";
import { describe, expect, inject, onTestFinished, test, vi } from "vitest";
import { Browser } from "../testing/browser";
import { linkedGroup } from "../testing/linked-group";
import { postgresTool, startPostgresCluster } from "../testing/postgres-cluster";
import { createTestDatabase } from "../testing/test-database";
import { startTestServer } from "../testing/test-server";
import { backUp } from "./backup";
import { restore } from "./restore";
import { revokingInEachEpoch } from "./revoke-again";

const ENDED = {
  account: 410,
  token: 401,
  link: 404,
  calendar: 404,
  pages: [404, 404, 404],
  message: false,
};
const KEPT = { token: 200, link: 200, calendar: 200, page: 200 };
const NOT_KEPT = { token: 401, link: 404, calendar: 404, page: 404 };

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "pelada-revocations-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A server with one of each thing that will be revoked, and one of each that will not. */
async function story() {
  const database = await createTestDatabase();
  let server = await startTestServer({ database });
  onTestFinished(() => server.close().then(database.remove));
  const fc = await foundQuinta(server.backend, { players: 3 });
  const other = await linkedGroup(server.apart(), ["Zé", "Tadeu"], { players: 1 });
  const list = await other.listPath();
  const [ended, kept] = [
    await other.personalPath(other.ids["Zé"]),
    await other.personalPath(other.ids.Tadeu),
  ];
  await (await new Browser(server.url).open(ended)).press("Vou");
  const [stays, signsOut, leaves] = [
    await server.signIn(fc.p(1).contact),
    await server.signIn(fc.p(2).contact),
    await server.signIn(fc.p(3).contact),
  ];
  const [keptKey, oldKey, pageKey] = [randomUUID(), randomUUID(), randomUUID()];
  await fc.p(2).do("saveKeeperProfile", keeperFields("P02"));
  await fc.p(2).do("setKeeperPage", { key: pageKey });
  await fc.p(1).do("setCalendarKey", { key: keptKey });
  await fc.p(2).do("setCalendarKey", { key: oldKey });
  await fc
    .p(3)
    .do("sendMessage", { id: randomUUID(), channelId: fc.groupId, text: "Moro na Rua Azul" });
  const status = async (path, token) => (await server.call("GET", path, { token })).status;

  return {
    database,
    secrets: [signsOut.token, fc.inviteCode, oldKey, fc.p(3).contact, ended.slice(-12)],
    server: () => server,
    start: async (env) => (server = await startTestServer({ database, clock: server.clock, env })),
    async revoke() {
      await fc.p(1).do("replaceInviteLink");
      await fc.p(2).do("setCalendarKey", { key: randomUUID() });
      await fc.p(2).do("setKeeperPage", { key: null });
      await other.owner.do("replaceListLink", { key: randomUUID() });
      await other.owner.do("freeName", { membershipId: other.ids["Zé"] });
      await signsOut.call("POST", "/auth/sign-out");
      await leaves.call("DELETE", "/me");
    },
    revoked: async () => ({
      account: await status("/me", leaves.token),
      token: await status("/me", signsOut.token),
      link: await status(`/invites/${fc.inviteCode}`),
      calendar: await status(`/calendar/${signsOut.userId}/${oldKey}.ics`),
      pages: [
        await status(list),
        await status(ended),
        await status(keeperPagePath(secretIdFrom(pageKey))),
        ...(await server.database.query('table "heldNames"')),
      ],
      message: JSON.stringify(await server.database.query("table messages")).includes("Azul"),
    }),
    others: async () => ({
      token: await status("/me", stays.token),
      link: await status(`/invites/${other.inviteCode}`),
      calendar: await status(`/calendar/${stays.userId}/${keptKey}.ics`),
      page: await status(kept),
    }),
  };
}

describe.runIf(inject("template").driver === "pglite")("pelada restore", () => {
  /** Backs up, revokes, lets `mishap` at the data folder, and restores. */
  async function restoredAfter(mishap) {
    const told = await story();
    const { dataDir } = told.server().settings;
    const file = join(scratchFolder(), "backup.tar.gz");
    await backUp({ dataDir }, file, told.server().clock());
    await told.revoke();
    await told.server().close();
    const record = readFileSync(join(dataDir, "revoked"), "utf8");
    for (const secret of told.secrets) expect(record).not.toContain(secret);

    mishap((...path) => join(dataDir, ...path));
    const warnings = [];
    const confirm = async (warning) => warnings.push(warning) > 0;
    await restore({ dataDir }, file, confirm, told.server().clock);
    await told.start();
    return { ...told, warning: warnings.join() };
  }

  test("brings back nothing that was revoked, though the database is unreadable", async () => {
    const told = await restoredAfter((path) => {
      writeFileSync(path("database", "global", "pg_control"), "rubbish");
      appendFileSync(path("revoked"), "\naccount 1f0c");
    });
    expect(await told.revoked()).toEqual(ENDED);
    expect(await told.others()).toEqual(KEPT);
    expect(told.warning).not.toContain("no record");
  });

  test("with no record, as after 0.1.0, goes by the database that it replaces", async () => {
    const told = await restoredAfter((path) => rmSync(path("revoked")));
    expect(await told.revoked()).toEqual(ENDED);
    expect(await told.others()).toEqual(KEPT);
  });

  test("with neither, says so and ends every sign-in, link and calendar", async () => {
    const told = await restoredAfter((path) => rmSync(path(), { recursive: true }));
    expect(told.warning).toContain("no record");
    expect(await told.revoked()).toMatchObject({ ...ENDED, account: 401, message: true });
    expect(await told.others()).toEqual(NOT_KEPT);
  });
});

describe.runIf(inject("template").driver === "postgres")("a dump that psql loads", () => {
  async function dumpedAndRevoked() {
    vi.spyOn(console, "warn").mockImplementation(() => {});
    const told = await story();
    const url = told.database.env.DATABASE_URL;
    const { stdout: input } = await execa(postgresTool("pg_dump"), ["--clean", url]);
    await told.revoke();
    await told.server().close();
    await execa(postgresTool("psql"), ["--single-transaction", url], { input });
    return told;
  }

  test("brings back nothing that was revoked, and ends every sign-in and calendar", async () => {
    const told = await dumpedAndRevoked();
    await told.start();
    expect(await told.revoked()).toEqual(ENDED);
    expect(await told.others()).toEqual({ ...NOT_KEPT, link: 200, page: 200 });
  });

  test("gets the revocations of a host other than the one that noticed", async () => {
    const told = await dumpedAndRevoked();
    const noticing = await told.start({ DATA_DIR: scratchFolder() });
    expect(await told.revoked()).toMatchObject({ token: 401, calendar: 404, message: true });
    await noticing.close();
    await told.start();
    expect(await told.revoked()).toEqual({ ...ENDED, account: 401 });
  });

  test("ends a sign-in again when PostgreSQL restarts on older files, in the same epoch", async () => {
    vi.spyOn(console, "error").mockImplementation(() => {});
    const cluster = await startPostgresCluster();
    const server = await startTestServer({ database: { env: { DATABASE_URL: cluster.url } } });
    onTestFinished(() => server.close().then(cluster.stop));
    const check = revokingInEachEpoch(server, server.settings.dataDir);
    const { call } = await server.signIn("ze@example.com");
    await server.database.query("create table older as table tokens");
    await call("POST", "/auth/sign-out");
    await check();

    await server.database.query("insert into tokens table older");
    await cluster.restart();
    await vi.waitFor(check);
    expect((await call("GET", "/me")).status).toBe(401);
  });

  test("ends the replaced link of a group that it lost, and that a phone founds again", async () => {
    const told = await story();
    const { backend, database } = told.server();
    const owner = await Person.signUp(backend, "Dono");
    const group = { ...QUINTA_FC, key: randomUUID(), linkKey: randomUUID() };
    const groupId = groupIdOf(owner.userId, group.key);
    const links = () =>
      told.server().database.query('select "inviteCode" from groups where id = $1', [groupId]);
    await owner.do("createGroup", group);
    const first = await links();
    await owner.do("replaceInviteLink", { groupId });
    await database.query("delete from groups where id = $1", [groupId]);
    await told.server().close();

    backend.service = (await told.start()).sync;
    await owner.do("createGroup", group);
    await expect
      .poll(links)
      .toEqual([{ inviteCode: expect.not.stringMatching(first[0].inviteCode) }]);
  });
});
