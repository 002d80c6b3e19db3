import { button, checkbox, field } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { checkInPath, gamePath } from "./paths";

test("two guests called Zé are told apart by their hosts, and a walk-in is added in place", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 13, group: { guestsAllowed: true } });
  await fc.at("13/05 19:40");
  await fc.p(5).do("addGuest", { guestId: fc.backend.newId(), name: "Zé" });

  const host = await open(fc.p(13), gamePath(fc));
  await button(host, "Levar um convidado").click();
  await button(host, "Pôr na lista").click();
  await expect(host.getByText("Escreva o nome")).toBeVisible();
  await field(host, "Nome do convidado").fill("  Zé ");
  await button(host, "Pôr na lista").click();
  await expect(host.getByText("Convidado de P13")).toBeVisible();
  await expect(button(host, "Levar um convidado")).toBeHidden();

  const admin = await open(fc.p(1), checkInPath(fc));
  await checkbox(admin, "Zé, Convidado de P13").click();
  await checkbox(admin, "Zé, Convidado de P05").click();
  await field(admin, "Buscar nome").fill("Tião");
  await button(admin, "Adicionar “Tião”").click();
  await button(admin, "Adicionar e fazer check-in").click();
  await expect(checkbox(admin, "Tião, Convidado")).toBeChecked();
  await expect(host.getByText("Presente", { exact: true })).toHaveCount(3);

  const { rows } = await fc.p(13).phone();
  expect(rows.where("charges", { sessionId: fc.sessionId })).toMatchObject([{ amountCents: 1250 }]);
});
