import type { Page } from "@playwright/test";
import { button, confirm } from "../support/controls";
import { expect, test } from "../support/fixtures";

/** Playwright keeps every tab visible. */
const hiding = (hidden: boolean) => `
  Object.defineProperty(document, "hidden", { value: ${hidden}, configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));`;

const locks = (page: Page, state: "held" | "pending") =>
  page.evaluate<number>(`navigator.locks.query().then(({ ${state} }) => ${state}.length)`);

const holdLock = (page: Page) =>
  page.evaluate(
    `new Promise((held) => navigator.locks.request("pelada.db", () => new Promise(() => held())))`,
  );

const diskHolds = (page: Page, text: string) =>
  page.evaluate<boolean>(`navigator.storage.getDirectory().then(async function holds(entry) {
    if (entry.kind === "file") return (await (await entry.getFile()).text()).includes("${text}");
    for await (const each of entry.values()) if (await holds(each)) return true;
    return false;
  })`);

const ONLINE_ONLY = "Esta aba não guarda nada offline";

test("a hidden tab lets go, and shows what another did when it comes back", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const older = await open(fc.p(2), "/", { serviceWorkers: "allow" });
  await expect(button(older, "Vou")).toBeVisible();
  await older.evaluate(hiding(true));
  await expect.poll(() => locks(older, "held")).toBe(0);

  await older.context().route("**/sync", (route) => route.abort());
  const newer = await older.context().newPage();
  await newer.goto("/");
  await button(newer, "Vou").click();
  await expect(button(newer, /1 para enviar/)).toBeVisible();
  await older.evaluate(hiding(false));
  await expect(button(older, /1 para enviar/)).toBeVisible();
});

test("a tab that is hidden while it loads takes the database only when shown", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const inUse = await open(fc.p(1));
  await expect(inUse.getByText("Seus grupos")).toBeVisible();
  const behind = await inUse.context().newPage();
  await behind.addInitScript(hiding(true));
  await behind.goto("/", { waitUntil: "networkidle" });
  await inUse.getByRole("tab", { name: "Ajustes" }).click();
  await expect(button(inUse, "Sair da conta")).toBeVisible();
  expect(behind.workers()).toEqual([]);

  await behind.evaluate(hiding(false));
  await expect(behind.getByText("Seus grupos")).toBeVisible();
  await expect(button(inUse, "Usar aqui")).toBeVisible();
});

test("a tab that is overtaken while it waits for the database says so", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const slow = await open(fc.p(1), "/health");
  await holdLock(slow);
  // However busy the machine is, neither tab gives up waiting.
  await slow.context().addInitScript("AbortSignal.timeout = () => new AbortController().signal");
  const [older, newer] = [await slow.context().newPage(), await slow.context().newPage()];
  await older.goto("/");
  await expect.poll(() => locks(slow, "pending")).toBe(1);
  await newer.goto("/");
  await expect(button(older, "Usar aqui")).toBeVisible();

  await slow.close();
  await expect(newer.getByText("Seus grupos")).toBeVisible();
  await expect(button(older, "Usar aqui")).toBeVisible();
});

test("a tab that is frozen as it is hidden has let go, and has sent its last tap", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const older = await open(fc.p(2));
  await expect(button(older, "Vou")).toBeVisible();
  await older.route("**/sync", (route) => route.abort());
  await button(older, "Vou").click();
  await expect(button(older, /Sem conexão, 1 para enviar/)).toBeVisible();
  await older.unroute("**/sync");
  const tools = await older.context().newCDPSession(older);
  await older.evaluate(hiding(true));
  await tools.send("Page.setWebLifecycleState", { state: "frozen" });
  const answers = async () =>
    (await fc.p(1).phone()).rows.where("attendances", { sessionId: fc.sessionId });
  await expect.poll(answers).toHaveLength(1);

  const newer = await older.context().newPage();
  await newer.goto("/");
  await expect(button(newer, /Quinta FC/)).toContainText("Você vai");
  await expect(newer.getByText(ONLINE_ONLY)).toHaveCount(0);
});

test("a link still opens, online, when another tab never lets go", async ({ open, quinta }) => {
  const fc = await quinta({ players: 1 });
  const stuck = await open(fc.p(1), "/health");
  await holdLock(stuck);
  const page = await stuck.context().newPage();
  await page.goto("/");
  await expect(button(page, /Quinta FC/)).toBeVisible();
  await expect(page.getByText(ONLINE_ONLY)).toBeVisible();

  await stuck.close();
  await page.reload();
  await expect(button(page, /Quinta FC/)).toBeVisible();
  await expect(page.getByText(ONLINE_ONLY)).toHaveCount(0);
});

test("signing out in a tab with no disk clears the disk once it is free", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const stuck = await open(fc.p(1));
  await expect(button(stuck, /Quinta FC/)).toBeVisible();
  await stuck.goto("/health");
  await holdLock(stuck);
  const page = await stuck.context().newPage();
  await page.goto("/settings");
  await button(page, "Sair da conta").click();
  await confirm(page, "Sair da conta?", "Sair");
  await expect(button(page, "Sair da conta")).toBeHidden();
  expect(await diskHolds(page, "Quinta FC")).toBe(true);

  await stuck.close();
  await page.reload();
  await expect.poll(() => diskHolds(page, "Quinta FC")).toBe(false);
});
