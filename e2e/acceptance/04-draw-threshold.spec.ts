import { checkInFirst, checkInPath } from "../night/court";
import { button, checkbox } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("the draw is disabled with nine checked in, and the tenth enables it", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await checkInFirst(fc, 9);
  const page = await open(fc.p(1), checkInPath(fc));

  await expect(button(page, "Sortear times")).toBeDisabled();
  await expect(page.getByText("Falta 1 check-in para sortear")).toBeVisible();
  await checkbox(page, "P10").click();
  await button(page, "Sortear times").click();

  await expect(page.getByRole("group", { name: /^Time / }).getByRole("checkbox")).toHaveCount(10);
});
