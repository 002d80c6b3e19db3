import type { Page } from "@playwright/test";
import { checkInPath } from "../attendance/paths";
import { drawInOrder, endMatch, goal, nightPath, scoreboard, statsPath } from "../night/court";
import { button, checkbox, heading, shown } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { SIX_A_NIGHT, takeCash, untilSent } from "./steps";

/** Checks everyone in, takes P06's cash, and plays one match that P03 wins. */
async function playTheNight(page: Page, people: { name: string }[]) {
  for (const { name } of people) await checkbox(page, name).click();
  await takeCash(page, "P06");
  await button(page, "Sortear times").click();
  await button(page, "Confirmar").click();
  await goal(page, "P03");
  await endMatch(page);
}

for (const [what, command, input, news] of [
  ["cancels the game", "cancelGame", {}, /13\/05.*estava cancelado, mas foi jogado/],
  [
    "postpones it to 15/05",
    "changeGame",
    { changes: { date: "2027-05-15" } },
    /13\/05.*tinha mudado de data, mas foi jogado/,
  ],
] as const) {
  test(`the night stands on 13/05 though a co-admin ${what}`, async ({ quinta, open }) => {
    const fc = await quinta(SIX_A_NIGHT);
    await fc.p(1).do("setBilling", { membershipId: fc.p(6).id, billing: "daily" });
    await fc.at("13/05 19:50");
    const court = await open(fc.p(1), checkInPath(fc));
    await expect(checkbox(court, "P03")).toBeVisible();
    await goOffline(court);
    await fc.p(2).do(command, input);
    await playTheNight(court, fc.people);

    await fc.at("14/05 10:00");
    await goOnline(court);
    const coadmin = await open(fc.p(2), "/inbox");
    await expect(button(coadmin, news)).toBeVisible();
    await coadmin.goto(statsPath(fc));
    await button(coadmin, /^1\. P03: 1 gol/).click();
    await expect(coadmin.getByRole("img", { name: "13 de maio de 2027: 1 gol" })).toBeVisible();

    await court.goto(statsPath(fc));
    await untilSent(court);
    const { rows } = await fc.p(1).phone();
    expect(rows.where("charges", { kind: "daily", state: "paid" })).toMatchObject([
      { membershipId: fc.p(6).id, date: "2027-05-13" },
    ]);
  });
}

test("the scoreboard stays with its match when the signal brings a postponement", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await drawInOrder(fc, 2);
  const court = await open(fc.p(1), nightPath(fc, "live"));
  await expect(scoreboard(court, "Azul 0 × 0 Vermelho")).toBeVisible();
  await goOffline(court);
  await fc.p(2).do("changeGame", { changes: { date: "2027-05-15" } });
  await goal(court, "P03");
  await goOnline(court);

  await expect(shown(court, /^Mudaram a data/)).toBeVisible();
  await goal(court, "P04");
  await expect(scoreboard(court, "Azul 2 × 0 Vermelho")).toBeVisible();
  await endMatch(court);
  await expect(heading(court, "Partida 2")).toBeVisible();
  await expect(shown(court, /^Mudaram a data/)).toHaveCount(0);
});

test('"Cheguei" with no signal counts after the night was ended', async ({ quinta, open }) => {
  const fc = await quinta({ players: 3, group: { selfCheckIn: true } });
  await fc.at("13/05 19:50");
  const player = await open(fc.p(3));
  await expect(button(player, "Cheguei")).toBeVisible();
  await goOffline(player);
  await button(player, "Cheguei").click();
  await fc.at("13/05 21:30");
  await fc.p(1).do("endNight");

  const admin = await open(fc.p(1), checkInPath(fc));
  await goOnline(player);
  await expect(checkbox(admin, "P03")).toContainText(/Chegou às 19:5\d/);
  await untilSent(player);
});
