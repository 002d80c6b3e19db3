import { button, confirm, field, tab } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { chooseFromMenu } from "./steps";

test("a removed member loses sight of the group, and rejoins only once allowed", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 3 });
  const player = await open(fc.p(3), `/g/${fc.groupId}`);
  await expect(tab(player, "Jogo")).toBeVisible();
  const admin = await open(fc.p(2), `/g/${fc.groupId}?tab=members`);
  await button(admin, /P03/).click();
  await button(admin, "Remover do grupo").click();
  await confirm(admin, "Remover P03?", "Remover");
  await confirm(admin, "Trocar o link de convite?", "Manter o link");
  await expect(player.getByText("Você não está neste grupo")).toBeVisible();

  await player.goto(`/j/${fc.inviteCode}`);
  await expect(player.getByRole("dialog")).toContainText("Você foi removido");
  await button(player, "Grupos").click();

  await button(admin, "Liberar volta: P03").click();
  await expect
    .poll(async () => (await fc.p(1).phone()).rows.get("memberships", fc.p(3).id)?.barred)
    .toBe(false);
  await player.goto(`/j/${fc.inviteCode}`);
  await expect(tab(player, "Jogo")).toBeVisible();
});

test("refused ops show their reason, and can be retried or discarded", async ({ open, quinta }) => {
  const fc = await quinta({ players: 4 });
  const page = await open(fc.p(2), `/g/${fc.groupId}?tab=members`);
  await button(page, /P03/).waitFor();
  await goOffline(page);
  for (const name of [/P03/, /P04/]) {
    await button(page, name).click();
    await button(page, "Aumentar Nota").click();
    await button(page, "Fechar").click();
  }
  await expect(button(page, "Sem conexão, 2 para enviar")).toBeVisible();

  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
  await goOnline(page);
  await button(page, "2 não aceitos").click();
  await expect(page.getByRole("dialog")).toContainText("P03 · Quinta FC");
  await expect(page.getByRole("dialog")).toContainText("Você não tem permissão");

  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "coadmin" });
  await button(page, "Descartar").first().click();
  await button(page, "Tentar de novo").click();
  await expect(page.getByText("Tudo enviado.")).toBeVisible();
  const { rows } = await fc.p(1).phone();
  expect([3, 4].map((n) => rows.get("memberships", fc.p(n).id)?.rating)).toEqual([3, 3.5]);
});

test("an edit reads typed money, asks about an ambiguous key, and leaves other changes alone", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 1 });
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await chooseFromMenu(page, /Editar grupo/);
  await button(page, /Valores e Pix/).click();
  await fc.p(1).do("editGroup", { changes: { name: "Sexta FC" } });
  await field(page, "Diária").fill("doze");
  await field(page, "Chave Pix").fill("11987654374");
  await button(page, "Salvar").click();
  await expect(page.getByText("Digite um valor como 12,50")).toBeVisible();

  await field(page, "Diária").fill("R$ 15,5");
  await button(page, "Celular (11) 98765-4374").click();
  await button(page, "Salvar").click();
  await confirm(page, "A nova chave é de Beto Exemplo?", "É a mesma pessoa");
  await expect
    .poll(async () => (await fc.p(1).phone()).rows.get("groups", fc.groupId))
    .toMatchObject({
      name: "Sexta FC",
      pixKey: "+5511987654374",
    });
  const game = (await fc.p(1).phone()).rows.get("sessions", fc.sessionId);
  expect(game).toMatchObject({ dailyFeeCents: 1550, lat: -23.5226 });
});

test("the owner hands the group over and leaves; the new owner archives it", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 3 });
  const owner = await open(fc.p(1), `/g/${fc.groupId}`);
  await chooseFromMenu(owner, /Passar o grupo/);
  await button(owner, /P03/).click();
  await confirm(owner, "Passar o grupo para P03?", "Oferecer");
  await button(owner, "Fechar").click();

  const heir = await open(fc.p(3));
  await button(heir, "Assumir o grupo").click();
  await chooseFromMenu(owner, /Sair do grupo/);
  await confirm(owner, "Sair do grupo?", "Sair do grupo");
  await expect(owner.getByText("Bora marcar a pelada?")).toBeVisible();

  await button(heir, /Quinta FC/).click();
  await chooseFromMenu(heir, /Arquivar grupo/);
  await confirm(heir, "Arquivar o grupo?", "Arquivar grupo");
  await button(heir, "Voltar").click();
  await expect(heir.getByText("Arquivados")).toBeVisible();
  await button(heir, "Criar grupo").click();
  await expect(field(heir, "Nome do grupo")).toBeVisible();
});
