import { introduce, signIn } from "../people/steps";
import { button, clipboard, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("2. A second account opens the invite link, and appears in Members as a player", async ({
  open,
  quinta,
  stage,
}) => {
  const fc = await quinta({ players: 1 });
  const owner = await open(fc.p(1), `/g/${fc.groupId}`);
  await button(owner, "Convidar").click();
  await expect(owner.getByText("Copiado. É só colar no WhatsApp.")).toBeVisible();
  const message = await clipboard(owner);
  await tab(owner, "Membros").click();

  const newcomer = await open(null, /http\S+/.exec(message)?.[0]);
  await expect(newcomer.getByText("Society · Quinta-feira, 20:00")).toBeVisible();
  await signIn(newcomer, stage, "ana@example.com");
  await introduce(newcomer, "Ana Exemplo");

  await tab(newcomer, "Membros").click();
  await expect(button(newcomer, /Ana Exemplo \(você\)/)).toContainText("Jogador · Diarista");
  await expect(button(owner, /Ana Exemplo/)).toContainText("Jogador · Diarista");
});
