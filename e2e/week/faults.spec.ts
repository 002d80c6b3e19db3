import { randomUUID } from "node:crypto";
import {
  button,
  clipboard,
  closeSheet,
  confirm,
  day,
  dialog,
  field,
  pickDate,
  radio,
  shown,
  toggle,
} from "../support/controls";
import { expect, test } from "../support/fixtures";

async function sharedMessage(page) {
  await button(page, "Avisar no WhatsApp").click();
  await expect(page.getByText("É só colar no WhatsApp").last()).toBeVisible();
  const text = await clipboard(page);
  await closeSheet(page);
  return text;
}

test("the schedule says what is true of each date", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2 });
  await fc.at("11/05 09:00");
  await fc.p(1).do("changeFollowing", { sessionId: fc.weekly(3), changes: { date: "2027-05-28" } });
  await fc.p(1).do("takeBreak", { from: "2027-05-15", to: "2027-05-17" });
  const page = await open(fc.p(2), `/g/${fc.groupId}`);
  await expect(shown(page, "Quinta-feira, 20:00")).toBeVisible();
  await button(page, "Ver na agenda").click();

  await test.step("a new venue before a new weekday begins", async () => {
    await button(page, "Mudar jogo").click();
    await radio(page, "Este e os próximos").click();
    await field(page, "Local").fill("Pompeia");
    await button(page, "Ver como fica").click();
    await button(page, "Mudar e avisar").click();
    expect(await sharedMessage(page)).toContain("Quinta-feira · 20:00 · Pompeia");
  });

  await test.step("a game inside a break", async () => {
    await button(page, "Jogo extra").click();
    await pickDate(page, "Data", "16 de maio");
    await button(page, "Marcar e avisar").click();
    await confirm(page, "Jogar durante a pausa?", "Jogar mesmo assim");
    await closeSheet(page);
    await expect(shown(page, "mas este jogo acontece")).toBeVisible();
    await expect(shown(page, "Sem jogo")).toHaveCount(0);
    await button(page, "Encerrar pausa").click();
    expect(await sharedMessage(page)).toContain("A pausa de 15/05 a 17/05 acabou");
  });

  await test.step("another admin moves the game whose sheet is open", async () => {
    await day(page, "20 de maio").click();
    await button(page, "Cancelar jogo").click();
    await fc.p(1).do("changeGame", { sessionId: fc.weekly(2), changes: { date: "2027-05-21" } });
    await expect(dialog(page, "Outro admin mudou este jogo")).toContainText("sex., 21/05");
    await button(page, "Ver o jogo").click();
    await expect(shown(page, "Sexta-feira, 21/05 · 20:00").last()).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
});

test("an admin has the last word on guests and on the order", async ({ quinta, open }) => {
  const fc = await quinta({ players: 6, group: { capacity: 3, guestsAllowed: true } });
  const ivo = { guestId: randomUUID(), name: "Ivo", hostId: fc.p(3).id };
  await fc.p(1).do("addGuest", { ...ivo, sessionId: fc.weekly(0) });
  await fc.at("13/05 19:00");
  await fc.confirm(fc.p(3), fc.p(4));
  const page = await open(fc.p(1), `/g/${fc.groupId}`);
  const row = (name) => button(page, new RegExp(`^\\d+\\s*${name}`));

  await button(page, "Adicionar convidado").click();
  await radio(page, "P04").click();
  await button(page, "Ivo (P03)").click();
  await expect(row("Ivo")).toContainText("Convidado de P04");

  await fc.confirm(fc.p(5), fc.p(6));
  await radio(page, "Espera 2").click();
  await row("P06").click();
  await button(page, "1. P05").click();
  await expect(row("P06")).toContainText(/^1/);
  await row("P05").click();
  await button(page, "Trocar de lugar").click();
  await button(page, "P03").click();
  await expect(row("P03")).toContainText(/^2/);

  await fc.p(2).do("checkIn", { membershipId: ivo.guestId, checkedIn: true });
  await radio(page, "Confirmados 3").click();
  await expect(row("Ivo")).toContainText("Presente");
  await row("Ivo").click();
  await button(page, "Tirar da lista").click();
  await confirm(page, "Ivo já fez check-in", "Tirar da lista");
  await expect(shown(page, "Convidado de P04")).toHaveCount(0);
  await expect
    .poll(async () => (await fc.p(4).phone()).rows.where("charges", { owed: true }))
    .toEqual([]);

  await fc.p(4).do("addGuest", { guestId: randomUUID(), name: "Rui" });
  const host = await open(fc.p(4), `/g/${fc.groupId}`);
  await toggle(host, "Vou no gol neste jogo").click();
  await expect(shown(host, "Você · Goleiro")).toBeVisible();
  await button(host, "Não vou").click();
  await confirm(host, "Liberar sua vaga?", "Liberar a vaga");
  await confirm(host, "E Rui, ainda vai?", "Tirar da lista");
  await expect(radio(page, "Espera 0")).toBeVisible();
});
