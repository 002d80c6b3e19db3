import { withKeepers } from "@pelada/core/testing";
import { expect, test } from "../support/fixtures";

test("a keeper drops out at 18:40, and one tap finds another", async ({ quinta, open }) => {
  const fc = await quinta({ players: 3 });
  const { k1, k2, k3, book } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  await fc.at("13/05 18:40");
  const admin = await open(fc.p(2), `/g/${fc.groupId}/game/${fc.sessionId}`);
  await expect(admin.getByRole("button", { name: /K1.*Confirmado/ })).toBeVisible();

  const leaver = await open(k1, `/invite/${inviteId}`);
  await leaver.getByRole("button", { name: "Desistir do jogo" }).click();
  await leaver
    .getByRole("dialog")
    .or(leaver.getByRole("alertdialog"))
    .getByRole("button", { name: /Desistir/ })
    .click();

  await expect(admin.getByText("K1 não vai mais")).toBeVisible();
  await expect(admin.getByText("De R$ 40,30 a R$ 50,00")).toBeVisible();
  await admin.getByRole("button", { name: "Convidar os 2 melhores" }).click();
  await expect(admin.getByText("Aguardando resposta")).toHaveCount(2);

  const inviteOf = async (keeper) =>
    `/invite/${(await keeper.phone()).rows.where("invites", {})[0].id}`;
  const quick = await open(k3, await inviteOf(k3));
  const slow = await open(k2, await inviteOf(k2));
  await quick.getByRole("button", { name: "Aceitar", exact: true }).click();

  await expect(slow.getByText("Vaga preenchida").first()).toBeVisible();
  await expect(admin.getByRole("button", { name: /K3.*Confirmado/ })).toBeVisible();
  await expect(admin.getByText("Aguardando resposta")).toHaveCount(0);
});
