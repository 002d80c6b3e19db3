import { callFor, withKeepers } from "@pelada/core/testing";
import { button, closeSheet, field, shown, tab } from "../support/controls";
import { LONG_KEEPER } from "./marketplace";
import { longNames, look, test, visit } from "./tour";

test("an organizer calls for a keeper", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const home = { lat: -23.55, lng: -46.68 };
  const { k1, keeper } = await withKeepers(fc, home);
  for (let n = 4; n <= 24; n++)
    await keeper(`K${n}`, n % 3 ? home : { lat: -23.5 - n / 400, lng: -46.76 });
  const page = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`);
  await button(page, "Ver no mapa").click();
  await look("keepers/keeper-plot", shown(page, "2 goleiros não informaram posição."));
  await button(page, /goleiros aqui/)
    .first()
    .click();
  await look("keepers/keeper-plot with a crowd", shown(page, "Goleiros por aqui"));
  await closeSheet(page);
  await button(page, "Chamar no WhatsApp").click();
  await look("market/call-sheet", field(page, "Quanto vocês pagam"));
  await closeSheet(page);

  const call = await callFor(fc, { listed: true });
  await call.offer(k1, 123_456);
  await call.offer(await fc.stranger("Long", { name: LONG_KEEPER }), 7000);
  await visit(page, `/g/${fc.groupId}/game/${fc.sessionId}`);
  await look("market/offer-row", shown(page, LONG_KEEPER));
  await call.take(await fc.stranger("Dida"));
  await look("market/trial", shown(page, "Dida pegou a chamada"));
});

test("a keeper looks for work", async ({ quinta, open }) => {
  const fc = await quinta({ players: 1, ...longNames });
  const { k1 } = await withKeepers(fc, { otherCities: [{ city: "Osasco", state: "SP" }] });
  const page = await open(k1, "/keepers");
  await button(page, "Abrir Modo goleiro").click();
  await tab(page, "Mural").click();
  await look("board/board empty", shown(page, "Nenhuma vaga agora"));

  await callFor(fc, { listed: true });
  await (
    await callFor(fc, { listed: true, choosing: true, sessionId: fc.weekly(0) })
  ).offer(k1, 7000);
  await look("board/board", shown(page, "O organizador escolhe"));
  await button(page, "Pedir outro valor").first().click();
  await look("board/offer-sheet", field(page, "Seu preço"));
  await closeSheet(page);
  await tab(page, "Perfil").click();
  await button(page, "Editar preço e horários").click();
  await look("profile/other-cities", field(page, "2ª cidade"));
});
