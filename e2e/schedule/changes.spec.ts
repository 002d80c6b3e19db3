import {
  button,
  clipboard,
  closeSheet,
  day,
  field,
  pickDate,
  radio,
  shown,
} from "../support/controls";
import { expect, goOffline, goOnline, test } from "../support/fixtures";

async function sharedMessage(page) {
  await button(page, "Avisar no WhatsApp").click();
  await expect(page.getByText("É só colar no WhatsApp")).toBeVisible();
  return clipboard(page);
}

/** Tuesday 11/05: the co-admin is on the Schedule, and a player who has confirmed is on Groups. */
async function onTuesday(quinta, open, adminPath?) {
  const fc = await quinta({ players: 4 });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(3), fc.p(4));
  const admin = await open(fc.p(2), adminPath ?? `/g/${fc.groupId}/schedule`);
  const player = await open(fc.p(3));
  await expect(shown(player, "Quinta-feira, 13/05 · 20:00")).toBeVisible();
  return { fc, admin, player };
}

test("a game is cancelled in four taps from Groups, and brought back", async ({ quinta, open }) => {
  const { admin, player } = await onTuesday(quinta, open, "/");
  await button(admin, "Ver na agenda").click();
  await button(admin, "Cancelar jogo").click();
  await radio(admin, "Chuva").click();
  await button(admin, "Cancelar e avisar").click();
  expect(await sharedMessage(admin)).toContain(
    "Jogo cancelado: qui., 13/05 · 20:00\nMotivo: Chuva",
  );

  await expect(shown(player, "Quinta-feira, 20/05 · 20:00")).toBeVisible();
  await expect(shown(player, "qui., 13/05 · Cancelado: Chuva")).toBeVisible();
  await button(player, "Ver na agenda").click();
  await day(player, "13 de maio").click();
  await expect(shown(player, /^Cancelado: Chuva/)).toBeVisible();
  await expect(button(player, /Desfazer|Mudar jogo|Jogo extra/)).toHaveCount(0);

  await button(admin, "Desfazer").click();
  await expect(shown(player, "2 de 15 confirmados")).toBeVisible();
});

test("one game changed with no signal survives a restart and arrives", async ({ quinta, open }) => {
  const { admin, player } = await onTuesday(quinta, open);
  await button(admin, "Mudar jogo").click();
  await goOffline(admin);
  await field(admin, "Horário").fill("25:00");
  await field(admin, "Duração").fill("0");
  await field(admin, "Local").fill("Quadra Pompeia");
  await button(admin, "Mudar e avisar").click();
  await expect(admin.getByText("Digite um horário como")).toBeVisible();
  await expect(admin.getByText("De 10 min a 12h")).toBeVisible();
  await field(admin, "Horário").fill("20h30");
  await field(admin, "Duração").fill("1h30");
  await button(admin, "Mudar e avisar").click();
  await expect(admin.getByText("Sem sinal: o aviso")).toBeVisible();
  expect(await sharedMessage(admin)).toContain("qui., 13/05 · 20:30 · Quadra Pompeia");

  await admin.reload();
  await expect(admin.getByText("Quinta-feira, 13/05 · 20:30")).toBeVisible();
  await expect(shown(player, "Quinta-feira, 13/05 · 20:00")).toBeVisible();
  await goOnline(admin);
  await expect(shown(player, "Quinta-feira, 13/05 · 20:30")).toBeVisible();
  await expect(shown(player, "Mudou. Antes: 20:00 · Arena Lapa")).toBeVisible();
  await expect(player.getByRole("link", { name: "Abrir Quadra Pompeia no mapa" })).toBeVisible();
});

test("this and following move to Fridays, after a preview", async ({ quinta, open }) => {
  const { fc, admin, player } = await onTuesday(quinta, open);
  await fc.p(1).do("cancelGame", { sessionId: fc.weekly(3), reason: "Feriado" });
  await expect(day(admin, "27 de maio")).toHaveAccessibleName(/Cancelado, Feriado/);
  await button(admin, "Mudar jogo").click();
  await radio(admin, "Este e os próximos").click();
  await pickDate(admin, "Primeira data", "14 de maio");
  await radio(admin, "21:00").click();
  await button(admin, "Ver como fica").click();
  await expect(admin.getByText("sex., 21/05 · 21:00")).toBeVisible();
  await expect(admin.getByText("Tem jogo: o cancelamento era de qui., 27/05")).toBeVisible();
  await button(admin, "Mudar e avisar").click();
  const message = await sharedMessage(admin);
  expect(message).toContain("Sexta-feira · 21:00 · Arena Lapa");
  expect(message).toContain("Não tem mais jogo em qui., 13/05.");
  await closeSheet(admin);
  await day(admin, "13 de maio").click();
  await expect(shown(admin, "O jogo passou para sex., 14/05 · 21:00")).toBeVisible();

  await expect(shown(player, "Sexta-feira, 14/05 · 21:00")).toBeVisible();
  await expect(shown(player, "2 de 15 confirmados")).toBeVisible();
});

test("an extra game is added, but not on top of another", async ({ quinta, open }) => {
  const { admin, player } = await onTuesday(quinta, open);
  await button(admin, "Jogo extra").click();
  await button(admin, "Marcar e avisar").click();
  await expect(admin.getByText("O grupo já tem outro jogo nesse horário.")).toBeVisible();
  await pickDate(admin, "Data", "12 de maio");
  await field(admin, "Horário").fill("8:00");
  await button(admin, "Marcar e avisar").click();
  expect(await sharedMessage(admin)).toContain("Jogo extra: qua., 12/05 · 08:00 · Arena Lapa");

  await expect(shown(player, "Amanhã, 12/05 · 08:00")).toBeVisible();
});

test("a break cancels its games until it is ended", async ({ quinta, open }) => {
  const { admin, player } = await onTuesday(quinta, open);
  await button(admin, "Pausa").click();
  await pickDate(admin, "Último dia", "12 de maio");
  await expect(admin.getByText("A pausa termina antes de começar.")).toBeVisible();
  await pickDate(admin, "Último dia", "31 de maio");
  await expect(admin.getByText("Cancela os jogos de 13/05, 20/05, 27/05.")).toBeVisible();
  await button(admin, "Pausar e avisar").click();
  expect(await sharedMessage(admin)).toContain("sem jogo de 13/05 a 31/05");
  await expect(shown(player, "Quinta-feira, 03/06 · 20:00")).toBeVisible();

  await button(admin, "Pronto").click();
  await button(admin, "Encerrar pausa").click();
  await expect(shown(player, "Quinta-feira, 13/05 · 20:00")).toBeVisible();
});

test("a phone in Lisbon shows a Manaus game in its own zone, named", async ({ quinta, open }) => {
  const group = { city: "Manaus", state: "AM", zone: "America/Manaus" } as const;
  const fc = await quinta({ players: 2, group });
  await fc.at("11/05 09:00");
  const page = await open(fc.p(2), "/", { timezoneId: "Europe/Lisbon" });
  await expect(page.getByText("Quinta-feira, 13/05 · 20:00")).toBeVisible();
  await expect(page.getByText("Horário de Manaus (UTC-4)")).toBeVisible();
});
