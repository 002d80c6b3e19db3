import { DAY } from "@pelada/core";
import { atTheCourt, when } from "@pelada/core/testing";
import { expect } from "@playwright/test";
import { checkInPath } from "../attendance/paths";
import { nightPath, statsPath, team } from "../night/court";
import { button, closeSheet, confirm, dialog, radio, shown } from "../support/controls";
import { longNames, look, test, visit } from "./tour";

test("the year's last game, from the draw to the archive", async ({ quinta, open }) => {
  const group = { ...longNames.group, playersPerTeam: 3 };
  const profile = (n: number) => ({ ...longNames.profile(n), position: n < 3 ? "GK" : "MID" });
  const fc = await quinta({ players: 8, founded: when("27/12 09:00"), game: 0, group, profile });
  await fc.at("30/12 19:55");
  const page = await open(fc.p(1), statsPath(fc));
  const player = (n: number) => team(page, "Azul").getByRole("button").nth(n).click();
  await look("stats/stats-pane empty", shown(page, "Ainda sem números"));
  await visit(page, nightPath(fc, "draw"));
  await look("night/no-night", shown(page, "Falta gente para dois times"));

  const admin = await fc.p(1).phone();
  for (const { id } of fc.people) admin.tap("checkIn", { membershipId: id, checkedIn: true });
  await admin.sync();
  await look("night/draw", shown(page, "8 jogadores"));
  await button(page, "Confirmar").click();
  await button(page, "Começar partida").click();
  await button(page, "+1 min").click();
  await look("night/live-match with added time", button(page, "Tirar 1 min do acréscimo"));
  await button(page, "Encerrar").click();
  await look("night/result-sheet false start", button(page, "Anular partida"));
  await button(page, "Anular partida").click();
  await player(1);
  await look("night/event-sheet", button(page, "Gol"));
  await button(page, "Gol").click();
  await look("night/event-sheet assist", dialog(page, "Quem deu a assistência?"));
  await dialog(page, "Quem deu a assistência?")
    .getByRole("button", { name: /\d$/ })
    .first()
    .click();
  await look("night/live-match", shown(page, "Lances"));
  await button(page, "Encerrar").click();
  await look("night/result-sheet", shown(page, "Vitória do Azul."));
  await button(page, "Confirmar resultado").click();
  await look("night/live-match between matches", button(page, "Encerrar a pelada"));
  await button(page, "Times").click();
  await button(page, /^Foi embora: /)
    .last()
    .click();
  await look("night/teams-sheet", button(page, /^Voltou: /));
  await closeSheet(page);
  await button(page, "Completar time").click();
  await look("night/borrow-sheet", dialog(page, "Completar o Verde"));
  await closeSheet(page);
  await button(page, "Encerrar a pelada").click();
  await confirm(page, "Acabou por hoje?", "Encerrar a pelada");
  await look("night/night-summary", button(page, "Compartilhar imagem"));
  await button(page, "Corrigir gols").click();
  await look("night/correction-sheet", button(page, "Adicionar gol"));
  await button(page, /^Gol de /).click();
  await look("night/correction-sheet scorer", dialog(page, "Quem fez o gol?"));
  await closeSheet(page);
  await expect(button(page, "Adicionar gol")).toBeVisible();
  await closeSheet(page);
  await page.evaluate(`Object.defineProperty(navigator, "userAgent", { value: "Android" })`);
  await button(page, "Compartilhar imagem").click();
  await look("files/download-sheet", page.getByRole("img", { name: "A imagem" }));
  await closeSheet(page);

  await visit(page, statsPath(fc));
  await look("stats/stats-pane", button(page, /^1\. /));
  await button(page, /^Jogo:/).click();
  await look("stats/period-picker", radio(page, "30/12"));
  await closeSheet(page);
  await button(page, /^1\. /).click();
  await look("overview/player-profile", shown(page, "Por jogo, 2027"));
  await fc.at("02/01/2028 10:00");
  await fc.p(1).do("grantPro", { until: fc.backend.clock.now() + DAY });
  await visit(page, `/g/${fc.groupId}/seasons`);
  await look("stats/season-archive", shown(page, /^Artilheiro/));
});

test("a match that two phones score", async ({ quinta, open }) => {
  const fc = await quinta({
    players: 6,
    ...longNames,
    group: { ...longNames.group, playersPerTeam: 3 },
  });
  await fc.at("13/05 20:00");
  const ids = { groupId: fc.groupId, sessionId: fc.sessionId };
  const everyone = fc.people.map(({ id }) => id);
  const phones = [await fc.p(1).phone(), await fc.p(2).phone()];
  for (const court of phones.map((phone) => atTheCourt(fc.backend, phone, ids))) {
    court.checkIn(everyone);
    court.draw(everyone);
    court.kickOff();
    court.goal(fc.p(3).id);
  }
  for (const phone of phones) await phone.sync();
  const page = await open(fc.p(2), nightPath(fc, "live"));
  await look("night/live-match kept by another", button(page, "Assumir"));
  await visit(page, checkInPath(fc));
  await page.getByRole("checkbox", { checked: true }).first().click();
  await look("attendance/leaving-sheet", button(page, /^Foi embora/));
  await closeSheet(page);
  await fc.p(1).do("endNight");
  await visit(page, nightPath(fc, "summary"));
  await look("night/night-summary with a goal in doubt", shown(page, "É o mesmo gol?"));
});
