import type { Page } from "@playwright/test";
import { checkInPath } from "../attendance/paths";
import { drawInOrder, goal, nightPath, scoreboard, team } from "../night/court";
import { button, checkbox, confirm, field, shown } from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";
import { SIX_A_NIGHT, takeCash, untilSent } from "./steps";

const keptBy = (page: Page, name: string) =>
  page.getByRole("group", { name: `${name} está marcando o placar` });

test("a walk-in whom both add is one person, and an undo takes back only its own", async ({
  quinta,
  open,
}) => {
  const fc = await quinta(SIX_A_NIGHT);
  await fc.p(1).do("setBilling", { membershipId: fc.p(6).id, billing: "daily" });
  await fc.at("13/05 19:50");
  await fc.confirm(...fc.people);
  const [a, b] = [await open(fc.p(1), checkInPath(fc)), await open(fc.p(2), checkInPath(fc))];
  for (const page of [a, b]) {
    await expect(checkbox(page, "P06")).toBeVisible();
    await goOffline(page);
    await button(page, "Adicionar convidado").click();
    await field(page, "Nome do convidado").fill("Zeca");
    await field(page, "Nome do convidado").press("Enter");
    await expect(checkbox(page, /^Zeca/)).toBeChecked();
  }
  await takeCash(b, "Zeca");
  await checkbox(b, "P06").click();
  await takeCash(b, "P06");
  await button(a, "Marcar todos").click();
  await button(a, "Desfazer").click();
  await expect(checkbox(a, "P06")).not.toBeChecked();

  for (const page of [a, b]) {
    await goOnline(page);
    await untilSent(page);
  }
  for (const page of [a, b]) {
    await expect(button(page, /^(P06|Zeca), Pago/)).toHaveCount(2);
    await expect(checkbox(page, "P06")).toBeChecked();
    await expect(checkbox(page, /^Zeca/)).toHaveCount(1);
    await expect(shown(page, "2 presentes")).toBeVisible();
  }
});

test("the second to open a match takes it over by choice, and one goal is not two", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 10 });
  await drawInOrder(fc, 2);
  const a = await open(fc.p(1), nightPath(fc, "live"));
  await button(a, "Começar partida").click();
  const b = await open(fc.p(2), nightPath(fc, "live"));
  await expect(keptBy(b, "P01")).toBeVisible();
  await expect(team(b, "Azul").getByRole("button")).toHaveCount(0);

  await goOffline(a);
  await button(b, "Assumir").click();
  await confirm(b, "Assumir o placar?", "Assumir");
  for (const page of [b, a]) await goal(page, "P03");
  await goOnline(a);

  await expect(keptBy(a, "P02")).toBeVisible();
  await expect(shown(b, "É o mesmo gol?")).toBeVisible();
  await expect(scoreboard(b, "Azul 1 × 0 Vermelho")).toBeVisible();
  await button(b, "São dois").click();
  await expect(scoreboard(a, "Azul 2 × 0 Vermelho")).toBeVisible();
  await expect(shown(a, "É o mesmo gol?")).toHaveCount(0);
});

test("a record refused for a lost right names its person and game, until it is redone", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 3 });
  await fc.at("13/05 19:50");
  const page = await open(fc.p(2), checkInPath(fc));
  await expect(checkbox(page, "P03")).toBeVisible();
  await goOffline(page);
  await checkbox(page, "P03").click();
  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "player" });
  await goOnline(page);

  await button(page, "1 não aceito").click();
  await expect(shown(page.getByRole("dialog"), /^P03 · .*13\/05 · Quinta FC$/)).toBeVisible();
  await button(page, "Fechar").last().click();
  await fc.p(1).do("setRole", { membershipId: fc.p(2).id, role: "coadmin" });
  await checkbox(page, "P03").click();
  await untilSent(page);
  await expect(checkbox(page, "P03")).toBeChecked();
});
