import type { Locator, Page } from "@playwright/test";
import { button, field, heading, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

/** As on an iPhone: the page keeps its size, and only `visualViewport` says what still shows. */
const showOnly = (page: Page, visible: { pageTop: number; height: number; scale?: number }) =>
  page.evaluate((visible) => {
    for (const [name, value] of Object.entries(visible))
      Object.defineProperty(visualViewport, name, { value, configurable: true });
    visualViewport.dispatchEvent(new Event("resize"));
  }, visible);

const ABOVE_KEYBOARD = { pageTop: 100, height: 340 };

async function expectAboveKeyboard(...parts: Locator[]) {
  for (const part of parts) {
    const { y, height } = await part.boundingBox();
    expect(y).toBeGreaterThanOrEqual(ABOVE_KEYBOARD.pageTop);
    expect(y + height).toBeLessThanOrEqual(ABOVE_KEYBOARD.pageTop + ABOVE_KEYBOARD.height);
  }
}

test("the chat, a sheet and a form fit above a keyboard that covers the page", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=chat`);
  const hideKeyboard = () => showOnly(page, { pageTop: 0, height: 640 });
  await field(page, "Mensagem").focus();
  await showOnly(page, ABOVE_KEYBOARD);
  await expectAboveKeyboard(heading(page, "Quinta FC"), field(page, "Mensagem"));
  await hideKeyboard();

  await tab(page, "Caixa").click();
  await button(page, "Adicionar despesa").click();
  await field(page, "Valor").focus();
  await showOnly(page, ABOVE_KEYBOARD);
  await expectAboveKeyboard(field(page, "Valor"), button(page, "Salvar"), button(page, "Fechar"));

  await page.goto("/account/profile");
  await field(page, "Cidade").focus();
  await showOnly(page, ABOVE_KEYBOARD);
  await expectAboveKeyboard(field(page, "Cidade"), button(page, "Salvar"));

  await showOnly(page, { pageTop: 100, height: 320, scale: 2 });
  expect(await page.locator("body").boundingBox()).toMatchObject({ y: 0, height: 640 });
});
