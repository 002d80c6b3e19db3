import { withKeepers } from "@pelada/core/testing";
import { button, confirm, field, heading, shown, tab, toggle } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { NO_SCRIPTS, shared, taps } from "./steps";

test("on a server with no keepers, a call is shared in 3 taps and a stranger booked in 6", async ({
  quinta,
  open,
  stage,
}) => {
  const fc = await quinta({ players: 1, group: { venueName: "Arena Pompeia" } });
  await fc.at("13/05 18:40");
  const organizer = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}`);

  const toShare = await taps(
    () => button(organizer, "Buscar goleiro").first().click(),
    () => field(organizer, "Quanto vocês pagam").fill("60"),
    () => button(organizer, "Compartilhar chamada").click(),
  );
  const { text, link } = await shared(organizer, "/p/vaga/");
  expect(text).toContain("Hoje 20h, Arena Pompeia, R$ 60.");
  await expect(shown(organizer, "Chamada aberta: R$ 60,00")).toBeVisible();

  const [dida, slow] = [
    await open(null, "about:blank", NO_SCRIPTS),
    await open(null, link, NO_SCRIPTS),
  ];
  const toBook = await taps(
    () => dida.goto(link),
    () => field(dida, "Seu celular ou e-mail").fill("(11) 98765-4321"),
    () => field(dida, "Seu nome").fill("Dida"),
    () => button(dida, "Pegar a vaga").click(),
    () => field(dida, "Código").fill(stage.lastCode("11987654321")),
    () => button(dida, "Confirmar").click(),
  );
  await expect(dida.getByText("A vaga é sua!")).toBeVisible();
  expect([toShare, toBook]).toEqual([3, 6]);
  await expect(button(organizer, /Dida.*Confirmado/)).toBeVisible();
  await slow.reload();
  await expect(heading(slow, "Vaga preenchida")).toBeVisible();

  await button(organizer, "Dispensar sem custo").click();
  await confirm(organizer, "Dispensar Dida?", "Dispensar sem custo");
  await expect(button(organizer, /Dida.*Confirmado/)).toBeHidden();
  await dida.reload();
  await expect(dida.getByText("O grupo cancelou sua vaga neste jogo.")).toBeVisible();
});

test("a stranger who took a call finds the booking in the app, and fills in the rest", async ({
  quinta,
  open,
  stage,
}) => {
  const fc = await quinta({ players: 1 });
  const organizer = await open(fc.p(1));
  await tab(organizer, "Goleiros").click();
  await button(organizer, "Chamar no WhatsApp").first().click();
  await button(organizer, "Compartilhar chamada").click();
  const { link } = await shared(organizer, "/p/vaga/");
  await expect(shown(organizer, "Chamada aberta: R$ 50,00")).toBeVisible();

  const dida = await open(null, link);
  await field(dida, "Seu celular ou e-mail").fill("dida@example.com");
  await field(dida, "Seu nome").fill("Dida");
  await button(dida, "Pegar a vaga").click();
  await field(dida, "Código").fill(stage.lastCode("dida@example.com"));
  await button(dida, "Confirmar").click();
  await dida.getByRole("link", { name: "Conversar com o grupo" }).click();
  await expect(shown(dida, "Confirmado")).toBeVisible();

  await dida.goto("/keeper/profile/edit");
  await field(dida, "Chave Pix").fill("dida@example.com");
  await button(dida, "Salvar").click();
  await button(organizer, "Buscar goleiro").nth(1).click();
  await expect(button(organizer, "Escolher Dida")).toBeVisible();
});

test("a keeper from the next town joins an open search, and his counter-offer from the board is taken in one tap", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1, group: { lat: null, lng: null } });
  const organizer = await open(fc.p(1), `/g/${fc.groupId}/game/${fc.sessionId}/keepers`);
  await expect(heading(organizer, "Ainda não há goleiros na sua cidade.")).toBeVisible();

  const dida = await open(await fc.stranger("Dida", { city: "Osasco" }), "/keepers");
  await button(dida, "Abrir Modo goleiro").click();
  await button(dida, "Criar perfil de goleiro").click();
  await field(dida, "Preço por jogo").fill("80");
  await button(dida, "Jogo em outra cidade também").click();
  await field(dida, "2ª cidade").fill("sao paulo");
  await field(dida, "Chave Pix").fill("dida@example.com");
  await button(dida, "Salvar").click();
  await tab(dida, "Mural").click();
  await expect(shown(dida, /chamadas de Osasco, São Paulo/)).toBeVisible();

  await expect(button(organizer, "Escolher Dida")).toBeVisible();
  await expect(button(organizer, "Ver no mapa")).toBeHidden();
  await button(organizer, "Chamar no WhatsApp").click();
  await toggle(organizer, "Pôr no mural de São Paulo").click();
  await button(organizer, "Compartilhar chamada").click();
  await expect(shown(organizer, "Chamada aberta: R$ 50,00")).toBeVisible();

  await expect(button(dida, "Pegar a vaga")).toBeVisible();
  await button(dida, "Avisos").click();
  await button(dida, /Vaga no gol/).click();
  await button(dida, "Pedir outro valor").click();
  await field(dida, "Seu preço").fill("65,50");
  await button(dida, "Enviar oferta").click();
  await expect(shown(dida, "Você ofereceu R$ 65,50")).toBeVisible();

  await button(organizer, /Aceitar Dida por R\$.65,50/).click();
  await expect(organizer.getByText("Dida vai pro gol!")).toBeVisible();
  await expect(shown(dida, "Nenhuma vaga agora")).toBeVisible();
});

test("after a drop-out, one tap invites the best and opens the call, and the first to answer wins", async ({
  quinta,
  open,
}) => {
  const fc = await quinta({ players: 1 });
  const { k1, book, tap } = await withKeepers(fc);
  const inviteId = await book(k1);
  await fc.at("13/05 18:40");
  await tap(k1, "withdrawBooking", inviteId);
  const organizer = await open(fc.p(1), "/keepers");

  await button(organizer, "Convidar os 2 melhores").click();

  await expect(shown(organizer, "Aguardando resposta")).toHaveCount(2);
  await expect(shown(organizer, "Chamada aberta: R$ 45,90")).toBeVisible();
  const dida = await open(await fc.stranger("Dida"), (await shared(organizer, "/p/vaga/")).link);
  await button(dida, "Pegar a vaga").click();
  await expect(button(organizer, /Dida.*Confirmado/)).toBeVisible();
  await expect(shown(organizer, /Aguardando resposta|Chamada aberta/)).toHaveCount(0);
});
