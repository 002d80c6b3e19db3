import { button, confirm, field, radio } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { signIn } from "./steps";

test("signing out warns of what is unsent, and leaves nothing for the next person", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 2 });
  const ana = await fc.stranger("Ana");
  const page = await open(fc.p(2), "/settings");
  await button(page, "Editar perfil").click();
  await goOffline(page);
  await field(page, "Apelido").fill("Zé");
  await button(page, "Salvar").click();
  await button(page, "Sair da conta").click();
  await expect(page.getByRole("dialog")).toContainText("1 alteração ainda não foi enviada");
  await button(page, "Sair mesmo assim").click();

  await button(page, "Começar").click();
  await goOnline(page);
  await signIn(page, stage, ana.contact);
  await expect(page.getByText("Bora marcar a pelada?")).toBeVisible();
  expect((await ana.phone()).rows.get("users", ana.userId)?.nickname).toBe("");
});

test("deleting an account says what becomes of each group, and then does it", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 3 });
  const heir = await open(fc.p(2), `/g/${fc.groupId}?tab=members`);
  await expect(button(heir, /P01/)).toBeVisible();
  const page = await open(fc.p(1), "/settings");
  await button(page, /Excluir minha conta/).click();
  await expect(page.getByText("Passa para P02, sem a chave Pix.")).toBeVisible();
  await button(page, "Excluir minha conta").click();
  await confirm(page, "Excluir de vez?", "Excluir de vez");

  await expect(page.getByText("Sua conta foi excluída.")).toBeVisible();
  await expect(button(heir, /P02/)).toContainText("Organizador");
  await expect(heir.getByText("P01")).toBeHidden();
});

test("the app follows an English device, and a chosen language lasts", async ({ open, quinta }) => {
  const fc = await quinta({ players: 2, profile: () => ({ language: "en" }) });
  const page = await open(fc.p(2), "/", { locale: "en-US" });
  await expect(button(page, "Have a link? Paste it")).toBeVisible();
  await page.getByRole("tab", { name: /Settings/ }).click();
  await radio(page, "Português").click();
  await expect
    .poll(async () => (await fc.p(2).phone()).rows.get("users", fc.p(2).userId)?.language)
    .toBe("pt");
  await page.reload();
  await expect(button(page, "Sair da conta")).toBeVisible();
});
