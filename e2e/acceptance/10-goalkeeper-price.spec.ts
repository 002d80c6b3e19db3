import { withKeepers } from "@pelada/core/testing";
import { button, radio } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a keeper at 45,90 is invited, accepts, completes and is rated once", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { k1, attempt } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const admin = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`);
  await button(admin, "Escolher K1").click();
  await button(admin, "Convidar 1 goleiro").click();
  const invites = async () => (await k1.phone()).rows.where("invites", {});
  await expect.poll(invites).toHaveLength(1);
  const [{ id }] = await invites();

  const keeper = await open(k1, `/invite/${id}`);
  await expect(keeper.getByText("R$ 45,90", { exact: true })).toBeVisible();
  await button(keeper, "Aceitar").click();
  await expect(keeper.getByText("A vaga é sua!")).toBeVisible();

  await fc.at("13/05 21:35");
  await admin.goto(`/invite/${id}`);
  await expect(admin.getByText("R$ 45,90").first()).toBeVisible();
  await expect(button(admin, "Concluir")).toBeVisible();
  await expect(button(admin, "Avaliar")).toHaveCount(0);
  await button(admin, "Concluir").click();
  await button(admin, "Avaliar").click();
  await radio(admin, "5 estrelas").click();
  await button(admin, "Enviar avaliação").click();

  await expect(keeper.getByText("O grupo avaliou", { exact: true })).toBeAttached();
  await expect(button(admin, "Avaliar")).toHaveCount(0);
  expect(await attempt(fc.p(2), "rateKeeper", id, { stars: 1, comment: "" })).toBe("already_rated");
});
