import { readFile } from "node:fs/promises";
import { DAY } from "@pelada/core";
import type { Page } from "@playwright/test";
import { PNG } from "pngjs";
import { drawInOrder, nightPath } from "../night/court";
import { button, clipboard, closeSheet } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

// Like Android's in-app browsers, Chromium on Linux has no share sheet.
const IN_APP = { userAgent: "Mozilla/5.0 (Linux; Android 13; wv) Instagram" };

async function playOneMatch(fc) {
  await drawInOrder(fc, 2);
  const [home, away] = [0, 1].map((shirt) => ({
    shirt,
    playerIds: fc.range(5 * shirt + 1, 5 * shirt + 5).map(({ id }) => id),
  }));
  await fc.p(1).do("startMatch", { number: 1, home, away, regulationMin: 10 });
  await fc.p(1).do("endMatch", { number: 1, queue: [] });
}

/** With no cookie, as in the browser that the link is taken to. */
async function fetchCopiedLink(page: Page): Promise<string> {
  await button(page, "Copiar link").click();
  const text = await (await fetch(await clipboard(page))).text();
  await closeSheet(page);
  return text;
}

test("inside another app, a picture, a spreadsheet and a game each come by a link", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 10 });
  await playOneMatch(fc);
  await fc.p(1).do("grantPro", { until: stage.backend.clock.now() + DAY });
  const page = await open(fc.p(1), nightPath(fc, "summary"), IN_APP);
  await expect(button(page, "Compartilhar imagem")).toBeEnabled();
  await goOffline(page);
  await button(page, "Compartilhar imagem").click();
  await expect(page.getByText(/salvar um arquivo precisa de sinal/)).toBeVisible();
  await goOnline(page);
  await button(page, "Tentar de novo").click();
  const [picture] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Baixar").click(),
  ]);
  expect(picture.url()).toContain(`${stage.url}/downloads/`);
  expect(PNG.sync.read(await readFile(await picture.path())).width).toBeGreaterThan(300);

  await page.goto(`/g/${fc.groupId}?tab=finance`);
  await button(page, /^Exportar planilha/).click();
  await button(page, "Presenças").click();
  expect(await fetchCopiedLink(page)).toContain("13/05/2027;Arena Lapa;P01");

  await page.goto(`/g/${fc.groupId}/schedule`);
  await button(page, "Salvar no meu calendário").click();
  expect(await fetchCopiedLink(page)).toContain("BEGIN:VEVENT");
});

test("the summary's picture is ready before the tap, which opens the share sheet at once", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 10 });
  await playOneMatch(fc);
  const page = await open(fc.p(1), nightPath(fc, "summary"));
  await page.evaluate(() => {
    navigator.share = async ({ files }) => {
      window.shared = { name: files[0].name, during: window.event?.type };
    };
  });
  await button(page, "Compartilhar imagem").click();
  expect(await page.evaluate("shared")).toEqual({ name: "pelada-2027-05-13.png", during: "click" });
});
