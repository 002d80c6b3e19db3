import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { MOBILE } from "../../scripts/lib/workspace";
import { button, field } from "../support/controls";
import { expect, goOffline, goOnline, test as base } from "../support/fixtures";

const WITH_WORKER = { serviceWorkers: "allow" } as const;

const test = base.extend<{ webDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads its fixtures from this pattern.
  async webDir({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), "pelada-release-"));
    await cp(join(MOBILE, "dist"), folder, {
      recursive: true,
      filter: (file) => !/sw\.js\.\w+$/.test(file),
    });
    await provide(folder);
    await rm(folder, { recursive: true, force: true });
  },
  settings: ({ webDir }, provide) => provide({ WEB_DIR: webDir }),
});

test("a new release replaces the old one in every tab, since it removes the old one's files", async ({
  open,
  webDir,
}) => {
  const older = await open(null, "/", WITH_WORKER);
  await expect.poll(() => older.evaluate("!!navigator.serviceWorker.controller")).toBe(true);
  await appendFile(join(webDir, "sw.js"), "\n// The next release");
  await older.evaluate(
    "navigator.serviceWorker.ready.then((worker) => worker.update()).then(() => true)",
  );
  await expect
    .poll(() => older.evaluate("navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)"))
    .toBe(true);

  const reloaded = older.waitForEvent("load");
  const newer = await older.context().newPage();
  await newer.goto("/", { waitUntil: "commit" });
  await reloaded;
  for (const tab of [older, newer]) await expect(button(tab, "Começar")).toBeVisible();
});

test("a browser that is too old for the server updates itself, and loses nothing typed or unsent", async ({
  open,
  quinta,
  webDir,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=chat`, WITH_WORKER);
  await expect.poll(() => page.evaluate("!!navigator.serviceWorker.controller")).toBe(true);
  await goOffline(page);
  await field(page, "Mensagem").fill("Sem sinal aqui");
  await button(page, "Enviar").click();
  await field(page, "Mensagem").fill("Quem leva a bo");

  // Until it reloads, this page plays the older release.
  await appendFile(join(webDir, "sw.js"), "\n// The next release");
  await page.evaluate(`{
    const stringify = JSON.stringify;
    const older = (value) => (value?.protocol && value.ops ? { ...value, protocol: 1 } : value);
    JSON.stringify = (value, ...rest) =>
      stringify(Array.isArray(value) ? value.map(older) : older(value), ...rest);
  }`);
  const reloaded = page.waitForEvent("load");
  await goOnline(page);
  await reloaded;

  await expect(field(page, "Mensagem")).toHaveValue("Quem leva a bo");
  const sent = async () => (await fc.p(1).phone()).rows.where("messages", {});
  await expect.poll(sent).toMatchObject([{ text: "Sem sinal aqui" }]);
  expect(
    await page.evaluate("navigator.serviceWorker.ready.then(({ waiting }) => waiting)"),
  ).toBeNull();
});
