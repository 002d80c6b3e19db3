import { button, clipboard, pixCode, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a daily charge is paid by a Pix card in the chat, and confirmed", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  const membershipId = fc.p(3).id;
  await fc.at("13/05 19:50");
  await fc.p(1).do("setBilling", { membershipId, billing: "daily" });
  await fc.p(1).do("checkIn", { membershipId, checkedIn: true });

  const player = await open(fc.p(3), `/g/${fc.groupId}`);
  await tab(player, "Caixa").click();
  await expect(player.getByText("Em aberto")).toBeVisible();
  await button(player, "Pagar com Pix").click();

  await expect(player.getByRole("tab", { name: "Chat", selected: true })).toBeVisible();
  await expect(player.getByText("R$ 12,50").filter({ visible: true })).toBeVisible();
  expect(await pixCode(player)).toContain("540512.50");
  await button(player, "Copiar código Pix").click();
  await expect
    .poll(() => clipboard(player))
    .toBe(await player.getByTestId("pix-code").textContent());
  await button(player, "Já paguei").click();

  const admin = await open(fc.p(2), `/g/${fc.groupId}`);
  await tab(admin, "Chat").click();
  await button(admin, "Confirmar o Pix de P03").click();
  await expect(admin.getByText("Pagamento confirmado")).toBeVisible();

  await expect(player.getByText("Pago", { exact: true })).toBeVisible();
  await tab(player, "Caixa").click();
  await expect(player.getByText("Tudo em dia")).toBeVisible();
  await expect(player.getByText("Pago", { exact: true })).toBeVisible();
});
