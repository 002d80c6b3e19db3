import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";

const answersOf = async (fc) =>
  (await fc.p(1).phone()).rows.where("attendances", { sessionId: fc.sessionId });

test("with no disk, a tap that the server lacks is shown as not saved, and outlives a reload", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const page = await open(fc.p(2), "about:blank", { serviceWorkers: "block" });
  const context = page.context();
  await context.route("**/disk-probe.js", (route) =>
    route.fulfill({ contentType: "text/javascript", body: "postMessage(false)" }),
  );
  await page.goto("/");
  await expect(page.getByText("Esta aba não guarda nada offline")).toBeVisible();
  await expect(button(page, "Vou")).toBeVisible();

  await context.route("**/sync", (route) => route.abort());
  await button(page, "Vou").click();
  await expect(page.getByRole("alert")).toHaveText("1 alteração não salva. Não feche a aba");
  const asked = [];
  page.on("dialog", (question) => asked.push(question.type()) && question.accept());
  await page.reload();
  expect(asked).toEqual(["beforeunload"]);
  await expect(page.getByRole("alert")).toHaveText("1 alteração não salva. Não feche a aba");
  expect(await answersOf(fc)).toEqual([]);

  await context.unroute("**/sync");
  await page.reload();
  await expect(button(page, /Quinta FC/)).toContainText("Você vai");
  await expect(page.getByText("Esta aba não guarda nada offline")).toBeVisible();
  expect(await answersOf(fc)).toHaveLength(1);
});

test("a browser that cleared its storage and kept the cookie needs no new code, unless signed out", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  const page = await open(fc.p(2));
  await expect(page.getByText("Seus grupos")).toBeVisible();
  await page.evaluate("localStorage.clear()");
  await page.reload();
  await expect(button(page, /Quinta FC/)).toBeVisible();

  // The cookie outlives a sign-out that the server has not heard of.
  await page.context().route("**/auth/sign-out", (route) => route.abort());
  await page.goto("/settings");
  await button(page, "Sair da conta").click();
  await page.getByRole("dialog").getByRole("button", { name: /^Sair/ }).click();
  await expect(button(page, "Receber código")).toBeVisible();
  await page.reload({ waitUntil: "networkidle" });
  await expect(button(page, "Receber código")).toBeVisible();
});

test("lasting storage is asked for only when there is an unsent change to lose", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const page = await open(fc.p(2), "about:blank");
  await page.addInitScript("window.asked = 0; navigator.storage.persist = async () => !++asked");
  await page.goto("/");
  await button(page, "Vou").click();
  await expect.poll(() => answersOf(fc)).toHaveLength(1);
  await expect(button(page, /Quinta FC/)).toContainText("Você vai");
  expect(await page.evaluate("asked")).toBe(0);

  await page.context().setOffline(true);
  await button(page, "Não vou").click();
  await expect.poll(() => page.evaluate("asked")).toBe(1);
});
