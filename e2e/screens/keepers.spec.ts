import { button, closeSheet, dialog, radio, shown, tab } from "../support/controls";
import { afterFirstHire, LONG_KEEPER } from "./marketplace";
import { longNames, look, test, visit } from "./tour";

test("an organizer finds, books, loses and pays keepers", async ({ quinta, open }) => {
  const fc = await quinta({ players: 2, ...longNames });
  const search = `/g/${fc.groupId}/game/${fc.sessionId}/keepers`;
  const page = await open(fc.p(1), search, {
    permissions: ["geolocation"],
    geolocation: { latitude: -23.5, longitude: -46.7 },
  });
  await look("keepers/no-keepers", shown(page, "Ainda não há goleiros na sua cidade."));

  const { k1, played, book, tap } = await afterFirstHire(fc);
  await visit(page, `/invite/${played}`);
  await shown(page, "A confirmar").waitFor();
  await button(page, "Avaliar").click();
  await radio(page, "4 estrelas").click();
  await page.getByRole("textbox").fill("Fechou o gol. ".repeat(20));
  await look("keepers/rating-sheets", button(page, "Enviar avaliação"));
  await button(page, "Enviar avaliação").click();
  await tap(k1, "disputeKeeperPayment", played);
  await look("keepers/invite with a dispute", button(page, "Copiar código Pix"));

  await visit(page, search);
  await button(page, "Mostrar distâncias").click();
  await button(page, "Escolher K2").click();
  await look("keepers/find-keeper", shown(page, /\d km/));
  await button(page, "Ver no mapa").click();
  await look("keepers/keeper-map", page.getByRole("group", { name: "Mapa dos goleiros" }));
  await button(page, `${LONG_KEEPER}, R$ 1.234,56`).click();
  await look("keepers/keeper-sheet", shown(dialog(page, LONG_KEEPER), "Pagamento contestado"));
  await closeSheet(page);

  const booked = await book(k1);
  const text = "Tem vestiário? E estacionamento pra moto?";
  await k1.do("sendMessage", { id: fc.backend.newId(), channelId: booked, text });
  await visit(page, "/keepers");
  await look("keepers/keepers", shown(page, "1 mensagem nova"));
  await button(page, /1 mensagem nova/).click();
  await tab(page, "Conversa").click();
  await look("keepers/invite chat", shown(page, text));
  await tab(page, "Detalhes").click();
  await tap(k1, "withdrawBooking", booked);
  await look("keepers/replacement", shown(page, "De R$ 40,30 a R$ 50,00"));
});
