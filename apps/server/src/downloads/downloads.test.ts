import { MAX_DOWNLOAD_BYTES, MINUTE } from "@pelada/core";
import { afterAll, beforeAll, expect, it } from "vitest";
import { forgetExpired } from "../sign-in/accounts";
import { startTestServer } from "../testing/test-server";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const offer = (who, name = "pelada-caixa.csv", text = "João;60,00") =>
  who.call("POST", "/downloads", { body: { name, base64: Buffer.from(text).toString("base64") } });
const fetchFile = ({ body }) => server.call("GET", body.path);

it("gives a file to whoever has its link, until the next one or for ten minutes", async () => {
  const ana = await server.signIn("ana@example.com");
  const first = await offer(ana);
  const { body, headers } = await fetchFile(first);
  expect(body).toBe("João;60,00");
  expect(headers.get("content-disposition")).toBe('attachment; filename="pelada-caixa.csv"');

  const second = await offer(ana);
  expect((await fetchFile(first)).status).toBe(404);
  expect((await fetchFile(second)).status).toBe(200);
  server.clock.set(server.clock() + 11 * MINUTE);
  expect((await fetchFile(second)).status).toBe(404);
  await forgetExpired(server.database, server.clock());
  expect(await server.database.query("select from downloads")).toEqual([]);
});

it("takes only the app's kinds of file, within limits, and forgets a deleted account's", async () => {
  const bia = await server.signIn("bia@example.com");
  expect((await server.call("POST", "/downloads", { body: {} })).status).toBe(401);
  for (const name of ["page.html", 'a".csv']) expect((await offer(bia, name)).status).toBe(400);
  expect((await offer(bia, "a.csv", "x".repeat(MAX_DOWNLOAD_BYTES + 1))).status).toBe(400);

  let last = await offer(bia, "a.csv", "x".repeat(MAX_DOWNLOAD_BYTES));
  expect(last.status).toBe(200);
  for (let count = 1; count < 20; count++) last = await offer(bia);
  expect((await offer(bia)).status).toBe(429);
  await bia.call("DELETE", "/me");
  expect((await fetchFile(last)).status).toBe(404);
});
