import { callPath, keeperPagePath, parseSignInCode, secretIdFrom } from "@pelada/core";
import { callFor, foundQuinta, withKeepers } from "@pelada/core/testing";
import { afterEach, beforeEach, expect, it } from "vitest";
import { Browser } from "../testing/browser";
import { startTestServer } from "../testing/test-server";

let server, fc, hiring;
beforeEach(async () => {
  server = await startTestServer();
  fc = await foundQuinta(server.backend, { players: 2 });
  hiring = await withKeepers(fc, { lat: -23.51194, lng: -46.72481, bio: "<b>Paredão</b>" });
});
afterEach(() => server.close());

const open = (path, headers?) => new Browser(server.url, headers).open(path);
const typeCode = (browser) =>
  browser.press("Confirmar", { code: parseSignInCode(server.messages.at(-1).text) });
const DIDA = { contact: "dida@example.com", name: "Dida" };
const PRIVATE = /example\.com|23\.5|46\.7/;

it("books a stranger from a call's page, and shows the slower one only that it is filled", async () => {
  await fc.at("13/05 18:40");
  const path = callPath((await callFor(fc)).callId);
  const [dida, slow] = [await open(path), await open(path)];
  expect(dida.text).toMatch(/Hoje 20h, Arena Lapa, R\$ 60 .*ainda não teve jogo com goleiro/);
  expect(dida.html).not.toMatch(PRIVATE);
  expect((await open(path, { "user-agent": "WhatsApp/2.23" })).html).not.toMatch(
    /Quinta FC|Lapa|R\$/,
  );

  await slow.press("Pegar a vaga", { contact: "lento@example.com", name: "Lento" });
  const slowCode = parseSignInCode(server.messages.at(-1).text);
  await typeCode(await dida.press("Pegar a vaga", DIDA));
  await slow.press("Confirmar", { code: slowCode });

  expect(dida.text).toContain("A vaga é sua!");
  expect(slow.text).toContain("Vaga preenchida");
  expect(slow.html).not.toMatch(/Dida|Lapa|Quinta FC/);
  expect((await dida.press("Salvar chave", { key: "não sei" })).text).toContain("Digite um CPF");
  await dida.press("Salvar chave", { key: " Dida@Example.com " });
  const [{ pix }] = (await fc.p(1).phone()).rows.where("invites", {});
  expect(pix).toMatchObject({ key: "dida@example.com", name: "Dida" });
  expect((await open("/p/vaga/" + "0".repeat(32))).status).toBe(404);
});

it("takes a counter-offer on the page, and says when the game changed under it", async () => {
  const call = await callFor(fc);
  const dida = await open(callPath(call.callId));
  expect((await dida.press("Enviar oferta", { price: "muito" })).text).toContain("Digite um valor");
  await dida.press("Enviar oferta", { price: "R$ 75,50" });
  await typeCode(await dida.press("Receber código", DIDA));
  expect(dida.text).toContain("Você ofereceu R$ 75,50");

  await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
  expect((await dida.press("Pegar a vaga")).text).toMatch(/13\/05 21h.*O jogo mudou/);
  await dida.press("Enviar oferta", { price: "80" });
  const [{ keeperId }] = (await fc.p(1).phone()).rows.where("offers", {});
  await call.choose({ userId: keeperId });
  expect((await dida.open()).text).toMatch(/R\$ 80 .*A vaga é sua!/);
});

it("shows a keeper's terms and ratings, and none of their contact, position or bookings", async () => {
  const { k1, book, tap } = hiring;
  const played = await book(k1, { sessionId: fc.weekly(0) });
  await book(k1);
  await fc.at("07/05 10:00");
  await tap(fc.p(1), "rateKeeper", played, { stars: 4, comment: "Fechou o gol" });
  const key = fc.backend.newId();
  expect((await open(keeperPagePath(secretIdFrom(key)))).status).toBe(404);
  await k1.do("setKeeperPage", { key });

  const client = await open(keeperPagePath(secretIdFrom(key)));
  expect(client.text).toMatch(/K1 São Paulo ★ 4,0.*<b>Paredão<\/b>.*R\$ 45,90.*Fechou o gol/);
  expect(client.html).not.toMatch(PRIVATE);
  expect(client.html).not.toMatch(/Quinta FC|Lapa|13\/05|06\/05|<b>Paredão/);

  const game = { date: "2027-05-13", startTime: "20:00", venueName: "Quadra do Zé", ...DIDA };
  await client.press("Pedir este horário", { ...game, date: "2027-05-01" });
  expect([client.text, server.messages]).toEqual([
    expect.stringContaining("de hoje em diante"),
    [],
  ]);
  await typeCode(await client.press("Pedir este horário", game));
  expect(client.text).toContain("Ele não está disponível nesse horário");
  await client.press("Pedir este horário", { date: "2027-05-20" });
  expect(client.text).toMatch(/20\/05 às 20:00, Quadra do Zé.*Pedido enviado/);
  expect((await open(keeperPagePath(secretIdFrom(key)))).text).not.toContain("Quadra do Zé");

  await k1.do("setKeeperPage", { key: null });
  expect((await client.open()).status).toBe(404);
});

it("lets a client take a counter-offer, pay and ask again, all on the keeper's page", async () => {
  const { k1, tap } = hiring;
  const key = fc.backend.newId();
  await k1.do("setKeeperPage", { key });
  const client = await open(keeperPagePath(secretIdFrom(key)));
  const game = { date: "2027-05-06", startTime: "20:00", venueName: "Quadra do Zé", ...DIDA };
  await typeCode(await client.press("Pedir este horário", game));
  const [{ id }] = (await k1.phone()).rows.where("invites", {});
  await tap(k1, "counterOffer", id, { cents: 7000 });
  await (await client.open()).press("Aceitar R$ 70,00");
  expect(client.text).toContain("Confirmado!");
  expect(client.html).not.toMatch(PRIVATE);

  await fc.at("06/05 21:10");
  expect((await client.open()).text).toMatch(/pix\.k1@example\.com.*540570\.00/);
  expect((await open(client.path)).html).not.toMatch(PRIVATE);
  const paid = client.formOf("Já paguei");
  await client.open(client.path, paid);
  expect((await client.open(client.path, paid)).text).toContain("Você avisou que pagou");
  expect((await hiring.seenBy(k1, id)).invite.claimedCents).toBe(7000);

  await client.press("Pedir este horário");
  expect(client.text).toMatch(/13\/05 às 20:00, Quadra do Zé.*Pedido enviado/);
});
