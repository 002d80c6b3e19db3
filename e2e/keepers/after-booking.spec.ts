import { withKeepers } from "@pelada/core/testing";
import { button, checkbox, confirm, field, radio, tab, toggle } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a moved game is accepted again; a prepaid no-show is reported, and refunded", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { k1, book, tap } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  await fc.p(1).do("changeGame", { changes: { venueName: "Quadra Pompeia" } });
  const keeper = await open(k1, `/invite/${inviteId}`);

  await expect(keeper.getByText(/^Quadra Pompeia ·/)).toBeVisible();
  await button(keeper, "Aceitar a mudança").click();
  await button(keeper, "Beleza").click();
  await tap(fc.p(1), "claimKeeperPayment", inviteId);
  await tap(k1, "confirmKeeperPayment", inviteId);

  await fc.at("13/05 20:16");
  const admin = await open(fc.p(1), `/invite/${inviteId}`);
  await expect(button(admin, "Informar falta")).toBeInViewport();
  await button(admin, "Informar falta").click();
  await confirm(admin, "Informar falta?", "Informar falta");
  await expect(button(keeper, "Contestar a falta")).toBeVisible();
  await button(admin, "Recebi a devolução").click();

  await expect(keeper.getByText("O grupo recebeu a devolução · R$ 45,90")).toBeVisible();
  expect((await fc.p(1).phone()).rows.where("expenses", {})).toEqual([]);
  await button(keeper, "Contestar a falta").click();
  await expect(admin.getByText("O goleiro contestou a falta", { exact: true })).toBeVisible();
});

test("a keeper blocks a date, and sets typed hours and a term", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const { k1 } = await withKeepers(fc);
  const page = await open(k1, "/keepers");
  const profile = async () => (await k1.phone()).rows.get("keeperProfiles", k1.userId);

  await button(page, "Abrir Modo goleiro").click();
  await tab(page, "Agenda").click();
  await button(page, /^20 de maio de 2027/).click();
  await toggle(page, "Bloquear este dia").click();
  await expect(button(page, /^20 de maio de 2027.*Bloqueado/)).toBeVisible();

  await tab(page, "Perfil").click();
  await button(page, "Editar preço e horários").click();
  await button(page, /^Quando você joga/).click();
  await checkbox(page, "Sex").click();
  await field(page, "Até").fill("25h");
  await button(page, /^Quando você joga/).click();
  await button(page, /^Suas condições/).click();
  await radio(page, "50%").click();
  await button(page, "Salvar").click();
  await expect(page.getByText("Use 18h ou 18:30.")).toBeVisible();
  await field(page, "Até").fill("1h30");
  await button(page, "Salvar").click();

  await expect.poll(profile).toMatchObject({
    blockedDates: ["2027-05-20"],
    lateCancelPercent: 50,
    slots: [4, 5].map((weekday) => ({ weekday, from: "18:00", to: "01:30" })),
  });
});

test("a keeper on a new phone is shown the way to a waiting invite", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1 });
  const { k1, invite } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  await invite(k1);
  const page = await open(k1);

  await expect(tab(page, "Goleiros")).toContainText("1");
  await button(page, "Abrir Modo goleiro").click();
  await expect(button(page, /^Aceitar/)).toBeVisible();
});
