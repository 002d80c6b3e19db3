import { readFile } from "node:fs/promises";
import { DAY } from "@pelada/core";
import type { Quinta } from "@pelada/core/testing";
import { button, dialog, pixCode, tab } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { figure } from "./caixa";

const NAMES = ["Beto", "Caio", "João Conceição", "=Duda", "Edu"];
const options = { players: 5, game: 5, profile: (n: number) => ({ name: NAMES[n - 1] }) };

/** June: three monthly members, and two daily players checked in on the 10th. */
async function playJune(fc: Quinta) {
  const daily = fc.range(4, 5).map(({ id }) => ({ membershipId: id }));
  for (const who of daily) await fc.p(1).do("setBilling", { ...who, billing: "daily" });
  await fc.at("10/06 19:50");
  for (const who of daily) await fc.p(1).do("checkIn", { ...who, checkedIn: true });
}

test("a month's books are kept offline, and add up on another phone", async ({ quinta, open }) => {
  const fc = await quinta(options);
  await playJune(fc);
  await fc.at("12/06 10:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=finance`);
  await expect(figure(page, "Previsto")).toContainText("R$ 205,00");
  await expect(button(page, /Atrasado/)).toHaveCount(3);
  await goOffline(page);

  await button(page, /^João Conceição/).click();
  await button(page, "Marcar como pago").click();
  await button(page, /^Desfazer pagamento/).click();
  await button(page, "Marcar como pago").click();
  await button(page, "Fechar").click();
  await button(page, /^Edu/).click();
  await button(page, "Isentar").click();
  await button(page, "Fechar").click();

  await button(page, "Adicionar despesa").click();
  await page.getByLabel("Descrição").fill("Aluguel da quadra");
  await page.getByLabel("Valor").fill("cem");
  await button(page, "Salvar").click();
  await expect(page.getByText("Digite um valor como")).toBeVisible();
  await page.getByLabel("Valor").fill("R$ 180,5");
  await button(page, "Salvar").click();
  await expect(figure(page, "Saldo")).toContainText("-R$ 120,50");
  await goOnline(page);

  const coadmin = await open(fc.p(2), `/g/${fc.groupId}?tab=finance`);
  await expect(figure(coadmin, "Saldo")).toContainText("-R$ 120,50");
  await expect(figure(coadmin, "Previsto")).toContainText("R$ 192,50");
  await expect(figure(coadmin, "Recebido")).toContainText("R$ 60,00");
  await expect(button(coadmin, /^Excluir/)).toHaveCount(0);

  const player = await open(fc.p(3), `/g/${fc.groupId}?tab=finance`);
  await expect(player.getByText("Mensalidade 06/2027")).toBeVisible();
  await expect(player.getByText(/Saldo|Diária/)).toHaveCount(0);
});

test("cash is taken at the door in one tap", async ({ quinta, open }) => {
  const fc = await quinta(options);
  await playJune(fc);
  const page = await open(fc.p(2), `/g/${fc.groupId}`);
  await button(page, "Check-in").click();
  await expect(button(page, "João Conceição, Deve R$ 60,00")).toBeVisible();
  await button(page, "Edu pagou R$ 12,50 em dinheiro").click();
  await expect(button(page, "Edu, Pago")).toBeVisible();
  await button(page, "Desfazer").click();
  await expect(button(page, "Edu pagou R$ 12,50 em dinheiro")).toBeVisible();
});

test("last month's debt stays in its sheet once paid, where it can be undone", async ({
  quinta,
  open,
}) => {
  const fc = await quinta(options);
  await playJune(fc);
  await fc.at("01/07 10:00");
  const page = await open(fc.p(2), `/g/${fc.groupId}?tab=finance`);
  await button(page, /^Edu/).click();
  await button(page, "Marcar como pago").click();
  await expect(dialog(page, "Edu")).toContainText(/Diária 10\/06.*Pago/);
  await button(page, /^Desfazer pagamento/).click();
  await expect(dialog(page, "Edu")).toContainText("Em aberto");
});

test("someone who left pays their debt from Groups", async ({ quinta, open }) => {
  const fc = await quinta(options);
  await playJune(fc);
  await fc.p(5).do("leaveGroup");
  const page = await open(fc.p(5));
  await button(page, "Pagar com Pix").click();
  expect(await pixCode(page)).toContain("tesoureiro@example.com");
  await button(page, "Já paguei").click();
  await button(page, "Fechar").click();

  const owner = await open(fc.p(1), `/g/${fc.groupId}?tab=finance`);
  await button(owner, "Confirmar o Pix de Edu").click();
  await expect(page.getByText("Sua conta em Quinta FC")).toHaveCount(0);
});

test("Pro exports spreadsheets for a Brazilian Excel", async ({ quinta, open, stage }) => {
  const fc = await quinta(options);
  await playJune(fc);
  const sides = {
    home: { shirt: 0, playerIds: [fc.p(3).id] },
    away: { shirt: 1, playerIds: [fc.p(4).id] },
  };
  await fc.p(1).do("startMatch", { number: 1, regulationMin: 10, ...sides });
  const goal = { eventId: stage.backend.newId(), shirt: 0, own: false, clockSec: 5 };
  await fc.p(1).do("recordGoal", { number: 1, membershipId: fc.p(3).id, ...goal });
  await fc.p(1).do("endMatch", { number: 1, queue: [] });

  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=finance`);
  await button(page, /^Exportar planilha/).click();
  await expect(button(page, "Assinar o Pro")).toBeVisible();
  await fc.p(1).do("grantPro", { until: stage.backend.clock.now() + DAY });
  await button(page, "Continuar").click();
  await button(page, /^Exportar planilha/).click();

  async function download(name: string) {
    const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
    expect(file.suggestedFilename()).toMatch(/^pelada-quinta-fc-[a-z]+\.csv$/);
    return readFile(await file.path(), "utf8");
  }
  const finance = await download("Caixa");
  expect(finance).toMatch(/^\uFEFFData;Mês;Lançamento;/);
  expect(finance).toContain(
    "01/06/2027;06/2027;Cobrança;João Conceição;Mensalidade;Em aberto;60,00;\r\n",
  );
  expect(finance).toContain(";'=Duda;Diária;Em aberto;12,50;");
  expect(await download("Presenças")).toMatch(/10\/06\/2027;Arena Lapa;Edu;.*;Sim;19:50/);
  expect(await download("Estatísticas")).toContain("2027;João Conceição;1;1;1;1;0\r\n");
});

test("a browser's back button closes what is on top, and asks before losing typed text", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1));
  await button(page, /Quinta FC/).click();
  await tab(page, "Caixa").click();
  await expect(page).toHaveURL(/tab=finance/);
  await button(page, "Adicionar despesa").click();
  await page.getByLabel("Descrição").fill("Bola");
  const question = dialog(page, "Sair sem salvar?");
  const backAndStay = async () => {
    await page.goBack();
    await expect(page).toHaveURL(/tab=finance/);
  };

  await backAndStay();
  await expect(question).toBeVisible();
  await backAndStay();
  await expect(question).toHaveCount(0);
  await expect(page.getByLabel("Descrição")).toHaveValue("Bola");

  await backAndStay();
  await button(question, "Descartar").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(figure(page, "Saldo")).toBeVisible();
  await page.goBack();
  await expect(button(page, "Criar grupo")).toBeVisible();
});
