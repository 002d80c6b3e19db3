import { button, checkbox, shown } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { centreOf, doubleTap, tapInTurn } from "./finger";

test("15 rows checked in 150 ms apart all count, and a double tap checks in once", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 16, group: { capacity: 16 } });
  await fc.at("13/05 19:45");
  await fc.confirm(...fc.people);
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/check-in`, {
    viewport: { width: 360, height: 1400 },
  });
  const rows = checkbox(page, /^P\d\d/);
  await expect(rows).toHaveCount(16);
  const points = [];
  for (const row of await rows.all()) points.push(await centreOf(row));
  await tapInTurn(page, points.slice(0, 15), 150);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(15);

  await doubleTap(rows.last());
  const arrivals = async () =>
    (await fc.p(1).phone()).rows
      .where("attendances", { sessionId: fc.sessionId })
      .filter(({ checkedIn }) => checkedIn);
  await expect.poll(arrivals).toHaveLength(16);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(16);
});

test("a toast lies over no row or button, moves none, and can be dismissed", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 14 });
  await fc.at("13/05 19:45");
  await fc.confirm(...fc.people);
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/check-in`);
  const rows = checkbox(page, /^P\d\d/);
  const places = () =>
    Promise.all([rows.nth(2), button(page, "Sortear times")].map((each) => each.boundingBox()));
  await rows.first().click();
  await expect(shown(page, "1 presente")).toBeVisible();
  const before = await places();
  await rows.first().click();
  const toast = page.getByRole("status").filter({ hasText: "Desfazer" });
  const { y } = await toast.boundingBox();
  expect(await places()).toEqual(before);

  await rows.last().evaluate((row) => row.scrollIntoView({ block: "end" }));
  const last = await rows.last().boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(y + 1);
  await button(toast, "Dispensar").click();
  await expect(toast).toHaveCount(0, { timeout: 1000 });
});
