import { withKeepers } from "@pelada/core/testing";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { button, field, pixCode, radio, tab } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

/** What a bank's camera would read from the screen. */
async function scanQr(page) {
  await page.getByRole("img", { name: /QR/ }).scrollIntoViewIfNeeded();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test("a keeper with no group sets up, is hired, paid by Pix and rated", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { invite } = await withKeepers(fc);
  const dida = await fc.stranger("Dida", { name: "Dida Nascimento", position: "GK" });
  await fc.at("13/05 14:30");
  const keeper = await open(dida, "/keepers");
  await button(keeper, "Abrir Modo goleiro").click();
  await button(keeper, "Criar perfil de goleiro").click();
  await field(keeper, "Preço por jogo").fill("45,9");
  await field(keeper, "Chave Pix").fill("dida@example.com");
  await button(keeper, "Salvar").click();
  await expect(keeper.getByText("Nenhum convite novo")).toBeVisible();
  await expect
    .poll(async () => (await dida.phone()).rows.where("keeperProfiles", {}))
    .toHaveLength(1);

  const inviteId = await invite(dida);
  await expect(keeper.getByText(/^Expira em 5 h/)).toBeVisible();
  await button(keeper, "Aceitar").click();
  await button(keeper, "Beleza").click();
  await tab(keeper, "Agenda").click();
  await expect(button(keeper, /^13 de maio de 2027.*Jogo marcado/)).toBeVisible();

  await fc.at("13/05 21:35");
  const admin = await open(fc.p(1), `/invite/${inviteId}`);
  await button(admin, "Concluir").click();
  await expect(button(admin, "Já paguei")).toBeVisible();
  await goOffline(admin);
  await tab(admin, "Conversa").click();
  const code = await pixCode(admin);
  expect(code).toMatch(/dida@example\.com.*540545\.90/);
  // A chat that has just opened may still scroll to its end, which cuts the QR off.
  await expect.poll(() => scanQr(admin)).toBe(code);
  await button(admin, "Já paguei").click();
  await goOnline(admin);

  await tab(keeper, "Ganhos").click();
  await button(keeper, /Quinta FC.*Pagamento informado/).click();
  await button(keeper, "Recebi").click();
  await expect(admin.getByText("Recebido", { exact: true })).toBeVisible();
  await tab(admin, "Detalhes").click();
  await button(admin, "Avaliar").click();
  await radio(admin, "5 estrelas").click();
  await admin.getByRole("textbox").fill("Fechou o gol");
  await button(admin, "Enviar avaliação").click();

  await button(keeper, "Responder").click();
  await keeper.getByRole("textbox").fill("Valeu, rapaziada");
  await button(keeper, "Enviar resposta").click();
  await expect(admin.getByText("Resposta: Valeu, rapaziada")).toBeVisible();
  await button(keeper, "Voltar").click();
  await expect(keeper.getByText("Total do mês").locator("..")).toContainText("R$ 45,90");
  await tab(keeper, "Perfil").click();
  await expect(keeper.getByText("São Paulo · 1 avaliação")).toBeVisible();
  expect((await fc.p(1).phone()).rows.where("expenses", {})).toMatchObject([{ amountCents: 4590 }]);
});
