import { button } from "../support/controls";
import { expect, test } from "../support/fixtures";

test("a tap checks one person in once, and a swipe from a row checks nobody in", async ({
  open,
  quinta,
}) => {
  const fc = await quinta({ players: 14 });
  await fc.at("13/05 19:45");
  await fc.confirm(...fc.people);
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await button(page, "Check-in").tap();
  const rows = page.getByRole("checkbox");
  await rows.first().tap();
  await expect(page.getByText("1 presente")).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  const { y } = await rows.nth(3).boundingBox();
  const touch = (type, ...heights) =>
    devtools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: heights.map((y) => ({ x: 150, y })),
    });
  await touch("touchStart", y + 30);
  for (const moved of [20, 60, 100]) await touch("touchMove", y + 30 - moved);
  await touch("touchEnd");
  await expect.poll(async () => (await rows.nth(3).boundingBox()).y).toBeLessThan(y);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
});
