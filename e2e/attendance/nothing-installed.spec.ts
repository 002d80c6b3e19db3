import { introduce, signIn } from "../people/steps";
import { button, field } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("Nothing installed: sign in and answer; next week it takes one tap and no code", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  const page = await open(null, "about:blank", { serviceWorkers: "allow" });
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
  expect(stage.messages.filter(({ address }) => address === "+5511912345678")).toHaveLength(1);

  await button(page, "Usar aqui").click();
  await expect(button(nextWeek, "Usar aqui")).toBeVisible();
  await expect(button(page, "Voltar")).toBeVisible();
});
