import { withKeepers } from "@pelada/core/testing";
import { write } from "../chat/write";
import { button, tab } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

test("what a keeper does with no signal waits, and arrives once and in order", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { k1, invite } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const path = `/invite/${await invite(k1)}`;
  const [keeper, admin] = [await open(k1, path), await open(fc.p(2), path)];
  await expect(button(keeper, "Aceitar")).toBeVisible();
  await goOffline(keeper);

  await tab(keeper, "Conversa").click();
  await write(keeper, "Tem vestiário?");
  await button(keeper, "Qual é a quadra?").click();
  await expect(keeper.getByTestId("message")).toHaveText([/Aguardando envio/, /Aguardando envio/]);
  await tab(keeper, "Detalhes").click();
  await button(keeper, "Aceitar").click();
  await expect(keeper.getByText("Aguardando envio")).toBeVisible();
  await expect(keeper.getByText("Confirmado")).toHaveCount(0);
  await goOnline(keeper);

  await expect(keeper.getByText("A vaga é sua!")).toBeVisible();
  await expect(admin.getByRole("tab", { name: /Conversa.*2/ })).toBeVisible();
  await tab(admin, "Conversa").click();
  await expect(admin.getByTestId("message")).toHaveText([
    /K1Tem vestiário\?/,
    /K1Qual é a quadra\?/,
  ]);
  await expect(admin.getByRole("tab", { name: /Conversa.*2/ })).toHaveCount(0);
});

test("a message that a block refused stays, and can be sent again", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2 });
  const { k1, invite, tap } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await invite(k1);
  const keeper = await open(k1, `/invite/${inviteId}`);
  await tab(keeper, "Conversa").click();
  await expect(keeper.getByText("Nenhuma mensagem ainda")).toBeVisible();
  await goOffline(keeper);
  await write(keeper, "Ainda precisa de goleiro?");
  await tap(fc.p(1), "blockOtherSide", inviteId);
  await goOnline(keeper);

  await expect(button(keeper, "Tentar de novo")).toBeVisible();
  await expect(keeper.getByRole("textbox")).toHaveCount(0);
  await tap(fc.p(1), "unblockOtherSide", inviteId);
  await expect(keeper.getByRole("textbox")).toBeVisible();
  await button(keeper, "Tentar de novo").click();

  await expect(keeper.getByTestId("message")).toHaveText([/Ainda precisa de goleiro\?09:0/]);
});
