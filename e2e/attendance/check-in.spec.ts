import { button, checkbox, field } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { checkInPath, gamePath } from "./paths";

test("two admins with no signal end with one list and one charge each", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 17 });
  await fc.fullList();
  await fc.at("13/05 19:50");
  const pages = [await open(fc.p(1), checkInPath(fc)), await open(fc.p(2), checkInPath(fc))];
  const arrivals = [[...fc.range(1, 8), fc.p(13)], fc.range(7, 15)];
  for (const [index, page] of pages.entries()) {
    await expect(checkbox(page, "P01")).toBeVisible();
    await goOffline(page);
    for (const { name } of arrivals[index]) await checkbox(page, name).click();
    await expect(page.getByText("9 presentes")).toBeVisible();
  }

  for (const page of pages) await goOnline(page);
  for (const page of pages) await expect(page.getByText("15 presentes")).toBeVisible();
  const charges = (await fc.p(1).phone()).rows.where("charges", { sessionId: fc.sessionId });
  expect(charges.map(({ amountCents }) => amountCents)).toEqual([1250, 1250, 1250]);
});

test("rows stay put, all the confirmed go in with one tap, and one too many is asked about", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({
    players: 14,
    group: { capacity: 3 },
    profile: (n) => (n === 13 ? { name: "André Conceição" } : {}),
  });
  await fc.at("13/05 19:50");
  await fc.confirm(fc.p(13), fc.p(3), fc.p(4), fc.p(5));
  const page = await open(fc.p(1), checkInPath(fc));
  const before = await checkbox(page, "P04").boundingBox();
  await checkbox(page, "André Conceição").click();
  await expect(page.getByText("1 presente", { exact: true })).toBeVisible();
  expect(await checkbox(page, "P04").boundingBox()).toEqual(before);

  await button(page, "Marcar todos").click();
  await expect(page.getByText("3 presentes")).toBeVisible();
  expect(await checkbox(page, "P04").boundingBox()).toEqual(before);
  await button(page, "Desfazer").click();
  await expect(page.getByText("1 presente", { exact: true })).toBeVisible();
  await button(page, "Marcar todos").click();

  await checkbox(page, "P05").click();
  await expect(page.getByText("Passa das 3 vagas")).toBeVisible();
  await button(page, "Fazer check-in").click();
  await expect(checkbox(page, "P05")).toBeChecked();

  await field(page, "Buscar nome").fill("conceicao");
  await expect(page.getByRole("checkbox")).toHaveText([/André Conceição/]);
});

test("a player checks themselves in where the group allows it", async ({ quinta, open }) => {
  const fc = await quinta({ players: 4, group: { selfCheckIn: true } });
  await fc.at("13/05 19:40");
  await fc.confirm(fc.p(3));
  const player = await open(fc.p(3), gamePath(fc));
  await button(player, "Cheguei").click();
  await expect(player.getByText("Check-in feito. Bom jogo!")).toBeVisible();
  await expect(checkbox(await open(fc.p(1), checkInPath(fc)), "P03")).toBeChecked();
});
