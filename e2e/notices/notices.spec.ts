import { readFile } from "node:fs/promises";
import { noticePath } from "@pelada/core";
import { withKeepers } from "@pelada/core/testing";
import { button, clipboard, confirm, toggle } from "../support/controls";
import { expect, test } from "../support/fixtures";

const unseen = async (person) =>
  (await person.phone()).rows.where("notices", {}).filter(({ seenAt }) => seenAt === null);

test("a change arrives live, counts as unread, and a tap opens its game", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  const page = await open(fc.p(3), "/inbox");
  await expect(page.getByText("Nenhum aviso")).toBeVisible();

  await fc.p(1).do("cancelGame", { sessionId: fc.weekly(2) });
  await fc.p(1).do("changeGame", { changes: { venueName: "Quadra do Zé" } });
  await expect(page.getByText("2 avisos novos")).toBeVisible();
  await expect(page.getByRole("status").filter({ hasText: "O jogo mudou" })).toBeVisible();

  await page
    .getByRole("button", { name: /O jogo mudou: qui\., 13\/05 às 20:00, Quadra do Zé/ })
    .click();
  await expect(page).toHaveURL(new RegExp(`/game/${fc.sessionId}`));
  await button(page, "Voltar").click();
  await expect(page.getByText("1 aviso novo")).toBeVisible();
  await button(page, "Marcar como lidos").click();
  await expect.poll(() => unseen(fc.p(3))).toEqual([]);
});

test("opening the game, or an urgent message's link, marks the notice as seen", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
  const [notice] = await unseen(fc.p(3));

  const linked = await open(fc.p(3), noticePath(notice.id));
  await expect(linked).toHaveURL(new RegExp(`/game/${fc.sessionId}`));
  await expect.poll(() => unseen(fc.p(3))).toEqual([]);

  expect(await unseen(fc.p(2))).toHaveLength(1);
  await open(fc.p(2), `/g/${fc.groupId}/game/${fc.sessionId}`);
  await expect.poll(() => unseen(fc.p(2))).toEqual([]);
});

test("a keeper's message close to the game is a notice that opens the chat", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  const { k1, book } = await withKeepers(fc);
  const channelId = await book(k1);
  await fc.at("13/05 19:00");
  await k1.do("sendMessage", { id: fc.backend.newId(), channelId, text: "Qual é o portão?" });
  const page = await open(fc.p(2), "/inbox");
  await page.getByRole("button", { name: /Mensagem nova .* qui\., 13\/05 às 20:00/ }).click();
  await expect(page.getByText("Qual é o portão?")).toBeVisible();
});

test("Settings mutes a reminder, and makes and revokes the calendar's address", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  const page = await open(fc.p(3), "/settings");
  await toggle(page, "Quando a lista abre").click();
  await toggle(page, "Urgentes por SMS ou e-mail").click();
  await button(page, "Criar endereço do calendário").click();
  await button(page, "Copiar endereço").click();
  await expect(page.getByText(/^Copiado/)).toBeVisible();
  const address = await clipboard(page);
  await page.evaluate("window.open = () => null");
  await button(page, "Abrir no calendário").click();
  await expect(page.getByText(/^Não abriu\?/)).toBeVisible();
  const android = await open(fc.p(3), "/settings", {
    userAgent: "Mozilla/5.0 (Linux; Android 13)",
  });
  await expect(android.getByText(/^O app do Google Agenda não aceita/)).toBeVisible();
  await expect(button(android, "Abrir no calendário")).toHaveCount(0);
  expect(await (await fetch(address)).text()).toContain("SUMMARY:Quinta FC");
  expect((await fc.p(3).phone()).rows.where("noticeSettings", {})).toMatchObject([
    { muted: ["reminder_list_open"], urgentByContact: false },
  ]);

  await button(page, "Desativar").click();
  await confirm(page, "O endereço atual para de funcionar", "Desativar");
  await expect(button(page, "Criar endereço do calendário")).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});

test("one game downloads as a calendar file", async ({ quinta, open }) => {
  const fc = await quinta({ players: 3 });
  const page = await open(fc.p(3), `/g/${fc.groupId}/schedule`);
  const downloading = page.waitForEvent("download");
  await button(page, "Salvar no meu calendário").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("pelada-2027-05-06.ics");
  expect(await readFile(await download.path(), "utf8")).toContain("DTSTART:20270506T230000Z");
});
