import { gamePath } from "../attendance/paths";
import { button, confirm, radio } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("the 16th to confirm waits, and is confirmed when someone declines", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 16 });
  await fc.at("11/05 09:00");
  await fc.confirm(...fc.range(1, 15));

  const sixteenth = await open(fc.p(16), gamePath(fc));
  await button(sixteenth, "Vou").click();
  await expect(sixteenth.getByText("Você é o 1º da espera")).toBeVisible();

  const third = await open(fc.p(3), gamePath(fc));
  await expect(radio(third, "Confirmados 15")).toBeVisible();
  await radio(third, "Espera 1").click();
  await expect(third.getByText("P16", { exact: true })).toBeVisible();
  await button(third, "Não vou").click();
  await confirm(third, "Liberar sua vaga?", "Liberar a vaga");

  await expect(sixteenth.getByText("Você está confirmado", { exact: true })).toBeVisible();
  await expect(radio(third, "Espera 0")).toBeVisible();
  await expect(radio(third, "Confirmados 15")).toBeVisible();
});
