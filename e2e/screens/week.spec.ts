import { button, closeSheet, dialog, radio, shown, toggle } from "../support/controls";
import { expect, longNames, look, test, visit } from "./tour";

test("a group with fixed places, keeper places and two days", async ({ quinta, open }) => {
  const rules = {
    placeRule: "monthlyIn",
    keeperPlaces: 2,
    capacity: 22,
    playersPerTeam: 7,
    deadlineOn: -720,
  };
  const profile = (n) => ({ ...longNames.profile(n), position: n === 3 || n === 4 ? "GK" : "MID" });
  const fc = await quinta({ players: 14, profile, group: { ...longNames.group, ...rules } });
  await fc.at("11/05 09:00");
  const player = await open(fc.p(5), `/g/${fc.groupId}`);
  await look("overview/group-home with a fixed place", shown(player, "Se não for, avise até"));

  await fc.at("13/05 18:40");
  await fc.p(3).do("answer", { going: false });
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  await look("overview/group-home with things to do", shown(page, "Saiu do gol"));
  for (const name of ["Contratar", "Enviar lista", "Colar lista", "Buscar goleiro"]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await shown(page, "Na linha").scrollIntoViewIfNeeded();
  await look("attendance/the-list with keeper places", shown(page, "No gol"));

  await visit(page, `/g/${fc.groupId}/days`);
  await look("overview/playing-days", button(page, "Adicionar dia"));
  await button(page, "Adicionar dia").click();
  await radio(page, "Sáb").click();
  await radio(page, "09:00").click();
  await look("overview/playing-day", shown(page, "A mensalidade cobre este dia"));
  await button(page, /^Como a lista funciona/).click();
  await radio(page, "Se confirmar").click();
  await button(page, /^Abertura e prazo/).click();
  await toggle(page, "Prazo para responder").click();
  await look("people/form/list-rules", shown(page, "Vagas de goleiro"));
  await button(page, "Adicionar e avisar").click();

  await visit(page, `/g/${fc.groupId}/schedule`);
  await button(page, "Mudar jogo").click();
  await fc.p(2).do("cancelGame", { reason: "Chuva" });
  await look("schedule/overtaken-sheet", dialog(page, "Outro admin cancelou este jogo"));
  await closeSheet(page);
});
