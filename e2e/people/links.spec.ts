import { button, confirm, field } from "../support/controls";
import { expect, goOffline, test } from "../support/fixtures";
import { chooseFromMenu, introduce, signIn } from "./steps";

test("Nothing installed: sign in and answer; next week it takes one tap and no code", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const page = await open(null, "about:blank");
  await page
    .context()
    .addInitScript(
      "navigator.geolocation.getCurrentPosition = () => { throw new Error('Asked for location'); }",
    );
  await page.goto(`/j/${fc.inviteCode}/${fc.sessionId}`);
  await expect(page.getByText("Quinta FC")).toBeVisible();
  await expect(page).toHaveURL("/");
  await signIn(page, stage, "11 91234 5678");
  await expect(field(page, "Nome")).toBeVisible();
  await page.reload();
  await introduce(page, "Ana");
  await expect(page).toHaveURL(`/g/${fc.groupId}/game/${fc.sessionId}`);
  await button(page, "Vou").click();

  const confirmedFor = async (sessionId: string) =>
    (await fc.p(1).phone()).rows.where("attendances", { sessionId, status: "confirmed" }).length;
  await expect.poll(() => confirmedFor(fc.sessionId)).toBe(1);

  await fc.at("18/05 09:00");
  const nextWeek = await page.context().newPage();
  await nextWeek.goto(`/j/${fc.inviteCode}/${fc.weekly(2)}`);
  await expect(nextWeek).toHaveURL(`/g/${fc.groupId}/game/${fc.weekly(2)}`);
  await button(nextWeek, "Vou").click();
  await expect.poll(() => confirmedFor(fc.weekly(2))).toBe(1);
  expect(stage.messages).toHaveLength(1);

  await button(page, "Usar aqui").click();
  await expect(button(nextWeek, "Usar aqui")).toBeVisible();
  await expect(button(page, "Voltar")).toBeVisible();
});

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
