import { button, confirm, field } from "../support/controls";
import { expect, goOffline, test } from "../support/fixtures";
import { chooseFromMenu } from "./steps";

test("a member's link opens with no signal, and going back does not follow it again", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 2 });
  const page = await open(fc.p(2));
  await expect(page.getByText("Seus grupos")).toBeVisible();
  await goOffline(page);
  await page.goto(`/j/${fc.inviteCode}`);
  await expect(page).toHaveURL(`/g/${fc.groupId}`);
  await page.goBack();
  await expect(page.getByText("Seus grupos")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Seus grupos")).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("a pasted message joins its group", async ({ open, quinta, stage }) => {
  const fc = await quinta({ players: 1 });
  const page = await open(await fc.stranger("Ana"));
  await button(page, "Tem um link? Cole aqui").click();
  await field(page, "Link do convite").fill("bora jogar quinta?");
  await button(page, "Entrar no grupo").click();
  await expect(page.getByRole("alert")).toContainText("Não achamos um convite");
  await field(page, "Link do convite").fill(
    `[09:02] Beto: entra aí ${stage.url}/j/${fc.inviteCode}.`,
  );
  await button(page, "Entrar no grupo").click();
  await expect(page).toHaveURL(`/g/${fc.groupId}`);
});

test("a replaced or cut link shows a message and a Groups button", async ({ open, quinta }) => {
  const fc = await quinta({ players: 2 });
  const admin = await open(fc.p(2), `/g/${fc.groupId}`);
  await chooseFromMenu(admin, /Trocar o link/);
  await confirm(admin, "Trocar o link de convite?", "Trocar o link");
  await expect.poll(() => fc.backend.service.previewInvite(fc.inviteCode)).toBeNull();

  const signedOut = await open(null, `/j/${fc.inviteCode}`);
  await expect(signedOut.getByText("Link inválido ou vencido")).toBeVisible();

  const page = await open(await fc.stranger("Ana"), "about:blank");
  for (const code of [fc.inviteCode, fc.inviteCode.slice(0, 5)]) {
    await page.goto(`/j/${code}`);
    await confirm(page, "Link inválido ou vencido", "Grupos");
    await expect(button(page, "Criar grupo")).toBeVisible();
    await expect(button(page, /não aceito/)).toBeHidden();
  }
});
