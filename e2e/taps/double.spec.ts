import { withKeepers } from "@pelada/core/testing";
import { checkInFirst, nightPath, scoreboard, team } from "../night/court";
import { visit } from "../screens/tour";
import { button, dialog, field, pickDate, shown, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { centreOf, doubleTap, tapInTurn } from "./finger";

test("the list and the schedule: nothing beneath a sheet or in its place is pressed", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3, group: { capacity: 2 } });
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.people);
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await doubleTap(button(page, "Não vou"));
  await doubleTap(button(dialog(page, "Liberar sua vaga?"), "Voltar"));
  await button(page, "Vou ficar fora uns dias").click();
  await pickDate(page, "De", "25 de maio");
  await pickDate(page, "Até", "28 de maio");
  await doubleTap(button(page, "Marcar período"));
  await expect(shown(page, "Você está confirmado")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await visit(page, `/g/${fc.groupId}/schedule`);
  await button(page, "Cancelar jogo").dblclick();
  await doubleTap(button(page, "Cancelar e avisar"));
  await doubleTap(button(page, "Pronto"));
  await expect(button(page, "Desfazer cancelamento")).toBeVisible();
  await doubleTap(button(page, "Próximo mês"), { presses: 2 });
  await expect(shown(page, /^julho/i)).toBeVisible();
});

test("the night: no kick-off or added minute, while a quick assist counts", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await checkInFirst(fc, 10);
  const page = await open(fc.p(1), nightPath(fc, "draw"));
  await doubleTap(button(page, "Confirmar"));
  await doubleTap(button(page, /^Aumentar/), { presses: 2 });
  await expect(shown(page, "12 min")).toBeVisible();
  await doubleTap(button(page, "Começar partida"));

  await doubleTap(team(page, "Azul").getByRole("button").first());
  const goal = await centreOf(button(page, "Gol"));
  await tapInTurn(page, [goal, { x: goal.x, y: goal.y - 75 }], 200);
  await expect(scoreboard(page, "Azul 1 × 0 Vermelho")).toBeVisible();
  const events = async () =>
    (await fc.p(1).phone()).rows.where("matchEvents", { sessionId: fc.sessionId });
  await expect
    .poll(async () => (await events()).map(({ type }) => type).sort())
    .toEqual(["assist", "goal"]);
});

test("a keeper declines one invite of two, and sends a quick reply once", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const { k1, invite, seenBy } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const invites = [await invite(k1), await invite(k1, { sessionId: fc.weekly(2) })];
  const page = await open(k1, "/keepers");
  await button(page, "Abrir Modo goleiro").click();
  await doubleTap(button(page, "Recusar").first());
  await doubleTap(button(dialog(page, "Recusar?"), "Recusar"));
  const states = () =>
    Promise.all(invites.map(async (id) => (await seenBy(k1, id)).invite.booking));
  await expect.poll(states).toEqual(["declined", "sent"]);

  await visit(page, `/invite/${invites[1]}`);
  await tab(page, "Conversa").click();
  await doubleTap(button(page, "Cheguei"));
  await expect(page.getByTestId("message")).toHaveCount(1);
});

test("the books: one payment is made and one undone, and one expense is added", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("02/06 09:00");
  const page = await open(fc.p(1), `/g/${fc.groupId}?tab=finance`);
  await button(page, /^P02/).click();
  await doubleTap(button(page, "Marcar como pago"));
  await doubleTap(button(page, /^Desfazer pagamento/));
  await expect(dialog(page, "P02")).toContainText("Em aberto");
  await doubleTap(button(page, "Fechar"));

  await button(page, "Adicionar despesa").click();
  await field(page, "Descrição").fill("Bola");
  await field(page, "Valor").fill("45,90");
  await doubleTap(button(page, "Salvar"));
  await expect(shown(page, /^Bola$/)).toHaveCount(1);
});
