import { withKeepers } from "@pelada/core/testing";
import { button, confirm, pixCode, tab } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("“I paid”, nothing came: only the keeper's word settles it", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2 });
  const { k1, book } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const path = `/invite/${await book(k1)}`;
  await fc.at("14/05 10:00");
  const [admin, keeper] = [await open(fc.p(1), path), await open(k1, path)];
  const expenses = async () => (await fc.p(1).phone()).rows.where("expenses", {});

  await button(admin, "Já paguei").click();
  await button(keeper, "Não recebi").click();
  await confirm(keeper, "O Pix não chegou?", "Não recebi");

  await expect(admin.getByText("O goleiro não recebeu")).toBeVisible();
  await expect(button(admin, "Recebi")).toHaveCount(0);
  expect(await expenses()).toEqual([]);

  await button(keeper, "Recebi").click();
  await expect(admin.getByText("O goleiro recebeu · R$ 45,90")).toBeVisible();
  expect(await expenses()).toMatchObject([{ amountCents: 4590 }]);
});

test("a keeper shows the code at the court, and is asked before settling what nobody claimed", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const { k1, book, seenBy } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  await fc.at("13/05 21:35");
  const keeper = await open(k1, `/invite/${inviteId}`);

  await tab(keeper, "Conversa").click();
  expect(await pixCode(keeper)).toContain("540545.90");
  await button(keeper, "Recebi").click();
  await confirm(keeper, "O dinheiro já chegou?", "Recebi");

  await expect.poll(() => seenBy(fc.p(1), inviteId)).toMatchObject({ state: "paid" });
});

test("a cancellation that arrives late is asked about again, with its fee", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 2 });
  const { k1, book } = await withKeepers(fc, { lateCancelPercent: 50 });
  await fc.at("12/05 09:00");
  const inviteId = await book(k1);
  const admin = await open(fc.p(1), `/invite/${inviteId}`);
  const question = admin.getByRole("dialog");

  await button(admin, "Cancelar contratação").click();
  await expect(question.getByText("Cancelar agora não custa nada.")).toBeVisible();
  await fc.at("13/05 19:40");
  await button(question, "Cancelar contratação").click();
  await expect(question.getByText(/devendo R\$ 22,95 a K1/)).toBeVisible();
  await button(question, "Cancelar contratação").click();

  await expect(admin.getByText("O grupo cancelou · taxa de R$ 22,95")).toBeVisible();
  expect(await pixCode(admin)).toContain("540522.95");
  await expect(button(admin, "Avaliar")).toHaveCount(0);
});
