import { checkInPath, gamePath } from "../attendance/paths";
import { button, checkbox } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

test("check-ins made offline survive a reload and reach a second device", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 6 });
  await fc.at("13/05 19:50");
  await fc.confirm(...fc.people);
  const second = await open(fc.p(2), checkInPath(fc));
  const court = await open(fc.p(1), gamePath(fc));
  await button(court, "Check-in").click();
  await expect(checkbox(court, "P03")).toBeVisible();

  await goOffline(court);
  const arrivals = ["P03", "P04", "P06"];
  for (const name of arrivals) await checkbox(court, name).click();
  await expect(court.getByText("3 presentes")).toBeVisible();
  await court.reload();
  for (const name of arrivals) await expect(checkbox(court, name)).toBeChecked();
  await expect(second.getByText("Ninguém chegou")).toBeVisible();

  await goOnline(court);
  for (const name of arrivals) await expect(checkbox(second, name)).toBeChecked();
  await expect(checkbox(second, "P05")).not.toBeChecked();
  await expect(checkbox(second, "P03")).toContainText(/Chegou às 19:5\d/);
});
