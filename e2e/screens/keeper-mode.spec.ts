import { button, closeSheet, shown, tab } from "../support/controls";
import { afterFirstHire } from "./marketplace";
import { longNames, look, test } from "./tour";

test("a keeper who is just starting", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(await fc.stranger("Dida"), "/keepers");
  await look("keepers/keepers with no group", shown(page, "Faltou goleiro?"));
  await button(page, "Abrir Modo goleiro").click();
  await look("frame/keeper-screen with no profile", shown(page, "Bora pro gol?"));
  await button(page, "Criar perfil de goleiro").click();
  await button(page, "Salvar").click();
  await look("profile/edit-profile with errors", shown(page, "Digite um valor como 45,90"));
  for (const fold of [/^Sobre você/, /^Suas condições/, /^Quando você joga/])
    await button(page, fold).click();
  await look("profile/edit-profile unfolded", button(page, "Outro horário"));
  await page.getByRole("textbox", { name: "Preço por jogo" }).fill("50");
  await page.getByRole("textbox", { name: "Chave Pix" }).fill("dida@example.com");
  await button(page, "Salvar").click();
  await look("invites/invitations empty", shown(page, "Nenhum convite novo"));
  await tab(page, "Ganhos").click();
  await look("earnings/earnings empty", shown(page, "Nada recebido ainda"));
});

test("a busy keeper, whose phone is in another zone", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const { k1, invite, book, rate } = await afterFirstHire(fc);
  await rate();
  await book(k1, { sessionId: fc.weekly(2) });
  await invite(k1);
  const page = await open(k1, "/keepers", { timezoneId: "Europe/Lisbon" });
  await button(page, "Abrir Modo goleiro").click();
  await look("invites/invitations", shown(page, "Horário de Brasília"));

  await button(page, /Pagamento informado/).click();
  await look("keepers/invite for its keeper", button(page, "Não recebi"));
  await button(page, "Recebi").click();
  await button(page, "Responder").click();
  await look("keepers/rating-sheets reply", button(page, "Enviar resposta"));
  await closeSheet(page);
  await button(page, "Voltar").click();

  await tab(page, "Agenda").click();
  await look("agenda/agenda", button(page, /^20 de maio de 2027.*Jogo marcado/));
  await tab(page, "Ganhos").click();
  await look("earnings/earnings", shown(page, "Total do mês"));
  await tab(page, "Perfil").click();
  await look("profile/profile", shown(page, "Fechou o gol."));
});
