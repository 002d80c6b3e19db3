import { withKeepers } from "@pelada/core/testing";
import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { checkInFirst, nightPath, team } from "./court";

test("players are swapped by tapping or dragging, and a locked keeper stays through redraws", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10, profile: (n) => (n <= 2 ? { position: "GK" } : {}) });
  await checkInFirst(fc, 10);
  const page = await open(fc.p(1), nightPath(fc, "draw"));
  const [blue, red] = ["Azul", "Vermelho"].map((name) => team(page, name).getByRole("checkbox"));
  await expect(team(page, "Azul")).toContainText("Média 3,0");

  const [first, second] = [await blue.nth(1).innerText(), await red.nth(2).innerText()];
  await blue.nth(1).click();
  await red.nth(2).click();
  await expect(blue.nth(1)).toHaveText(second);
  await expect(red.nth(2)).toHaveText(first);

  const [from, to] = [await blue.nth(1).boundingBox(), await red.nth(2).boundingBox()];
  await page.mouse.move(from.x + 30, from.y + 20);
  await page.mouse.down();
  await page.mouse.move(to.x + 30, to.y + 20, { steps: 20 });
  await page.mouse.up();
  await expect(blue.nth(1)).toHaveText(first);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);

  const keeper = await red.first().getAttribute("aria-label");
  await button(page, `Prender ${keeper} neste time`).click();
  for (let redraws = 0; redraws < 6; redraws++) {
    const before = await red.allInnerTexts();
    await button(page, "Sortear de novo").click();
    await expect.poll(() => red.allInnerTexts()).not.toEqual(before);
    await expect(red.first()).toContainText(keeper);
  }

  const shown = await blue.nth(3).innerText();
  await button(page, "Confirmar").click();
  await expect(team(page, "Azul").getByRole("button", { name: shown })).toBeVisible();
});

test("the draw says that a hired keeper is not checked in, and takes them in", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  const { k1, book } = await withKeepers(fc);
  await fc.at("12/05 09:00");
  await book(k1);
  await checkInFirst(fc, 10);
  const page = await open(fc.p(1), nightPath(fc, "draw"));
  const warning = page.getByText("ficou fora do sorteio");
  await expect(warning).toBeVisible();
  await expect(page.getByText("10 jogadores")).toBeVisible();

  await button(page, "Já chegou").click();
  await expect(warning).toHaveCount(0);
  await expect(page.getByText("O check-in mudou")).toBeVisible();
  await button(page, "Sortear de novo").click();
  await expect(page.getByText("11 jogadores")).toBeVisible();
});

test("one tap evens the teams", async ({ quinta, open }) => {
  const fc = await quinta({ players: 6, group: { playersPerTeam: 3 } });
  // The snake gives 5, 3, 3 against 3, 3, 1.
  for (const [n, rating] of [5, 3, 3, 3, 3, 1].entries())
    await fc.p(1).do("setRating", { membershipId: fc.p(n + 1).id, rating });
  await checkInFirst(fc, 6);
  const page = await open(fc.p(1), nightPath(fc, "draw"));
  await expect(page.getByText(/^Média/)).toHaveText(["Média 3,7", "Média 2,3"]);
  await button(page, "Equilibrar").click();
  await expect(page.getByText(/^Média/)).toHaveText(["Média 3,0", "Média 3,0"]);
  await button(page, "Equilibrar").click();
  await expect(page.getByText("Nenhuma troca deixa os times mais parelhos.")).toBeVisible();
});
