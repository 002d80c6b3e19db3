import { MINUTE } from "@pelada/core";
import { keeperFields } from "@pelada/core/testing";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { signOut } from "@/data/account";
import { dispatch, syncNow } from "@/data/ops";
import { prefer } from "@/data/preferences";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/netinfo";

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const fill = (label, text) => userEvent.paste(screen.getByLabelText(label), text);
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const stored = (fc, table, id, fields) =>
  waitFor(() => expect(fc.db.get(table, id)).toMatchObject(fields));

async function moveTo(city, state) {
  await fill("Cidade", city);
  await screen.findByText(state);
}

test("a language that was chosen comes along to a device in another", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1), "/settings");
  await press("English", "radio");
  await stored(fc, "users", fc.p(1).userId, { chosenLanguage: "en" });
  await act(signOut);
  await quitApp();
  prefer({ language: null });

  await renderApp(fc, fc.p(1), "/settings");
  await sees("Goalkeeper mode");
  await press("Device's", "radio");
  await sees("Modo goleiro");
});

test("members who share a nickname are told apart, as when handing over", async () => {
  const fc = await standInQuinta({ players: 3, profile: (n) => (n > 1 ? { nickname: "Zé" } : {}) });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}`);
  await press("Opções do grupo");
  await press(/Passar o grupo/);
  await press(/^Zé \(P03\)/);
  await sees("Passar o grupo para Zé (P03)?");
});

describe("what an edit leaves behind", () => {
  const LAPA = { lat: -23.52, lng: -46.7 };

  test("a group's pin and payee are asked about", async () => {
    const fc = await standInQuinta({ players: 1 });
    await renderApp(fc, fc.p(1), `/g/${fc.groupId}/edit`);
    await moveTo("recife", "PE");
    await press(/Valores e Pix/);
    await fill("Chave Pix", "outra@example.com");
    await press("Salvar");
    await sees("A nova chave é de Beto Exemplo?");
    await press("Trocar o nome");
    await sees(/Digite o nome de quem recebe/);
    await fill("Nome de quem recebe", "Rui Exemplo");
    await press("Salvar");
    await press("Tirar o ponto");
    await stored(fc, "groups", fc.groupId, { city: "Recife", payeeName: "Rui Exemplo" });
    expect(fc.db.get("sessions", fc.sessionId)).toMatchObject({ lat: null, lng: null });
  });

  test("so are a keeper's", async () => {
    const fc = await standInQuinta({ players: 1 });
    const keeper = await fc.stranger("K1");
    await keeper.do("saveKeeperProfile", keeperFields("K1", LAPA));
    await renderApp(fc, keeper, "/keeper/profile/edit");
    await moveTo("recife", "PE");
    await fill("Chave Pix", "outra@example.com");
    await press("Salvar");
    await press("É a mesma pessoa");
    await press("Tirar o ponto");
    const saved = { city: "Recife", lat: null, pixKey: "outra@example.com" };
    await stored(fc, "keeperProfiles", keeper.userId, saved);
  });

  test("a player's position can also be kept", async () => {
    const fc = await standInQuinta({ players: 1, profile: () => LAPA });
    await renderApp(fc, fc.p(1), "/account/profile");
    await moveTo("osasco", "SP");
    await press("Salvar");
    await press("Manter o ponto");
    await stored(fc, "users", fc.p(1).userId, { city: "Osasco", ...LAPA });
  });
});

test("an owner who hands over hears that the key is cleared", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}`);
  await press("Opções do grupo");
  await press(/Passar o grupo/);
  await press(/P03/);
  await sees(/A chave Pix do grupo é apagada, e P03 cadastra a sua/);
});

test("an admin who removes a player is offered a new link", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(2), `/g/${fc.groupId}?tab=members`);
  await press(/P03/);
  await press("Remover do grupo");
  await press("Remover");
  await sees(/P03 ainda tem o link/);
  await press("Trocar o link");
  await waitFor(() => expect(fc.db.get("groups", fc.groupId).inviteCode).not.toBe(fc.inviteCode));
});

test("deleting an account names debts, unsent changes and an open offer", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("02/06 09:00");
  await fc.p(1).do("offerGroup", { membershipId: fc.p(3).id });
  await renderApp(fc, fc.p(1), "/account/delete");
  await sees(/Sua oferta a P03 ainda não teve resposta/);
  await quitApp();

  await renderApp(fc, fc.p(3), "/account/delete");
  await sees(/Você ainda deve R\$\s60,00 em Quinta FC/);
  await sees(/A oferta para você organizá-lo é recusada/);
  await act(() => {
    setOnline(false);
    dispatch("answerGroupOffer", { groupId: fc.groupId, accept: false });
  });
  await sees("1 alteração ainda não foi enviada e será perdida.");
});

describe("Pro", () => {
  test("is not restored to the next person on the phone", async () => {
    const fc = await standInQuinta({ players: 2 });
    await renderApp(fc, fc.p(1), "/pro");
    await press("Assinar o Pro");
    await press("Ativar");
    await sees("Você é Pro");
    await act(signOut);
    await quitApp();

    await renderApp(fc, fc.p(2), "/pro");
    await press("Restaurar compras");
    await sees("Não há compra para restaurar.");
  });

  test("says when it waits for a signal, and then leads to the form that was wanted", async () => {
    const fc = await standInQuinta({ players: 1 });
    await renderApp(fc, fc.p(1));
    await press("Criar grupo");
    await press("Assinar o Pro");
    await act(() => setOnline(false));
    await press("Ativar");
    await sees(/O Pro ativa sozinho/);
    expect(screen.getByRole("button", { name: "Assinar o Pro" })).not.toBeBusy();

    await act(() => setOnline(true));
    await press("Continuar");
    await sees("Novo grupo");
  });
});

test("a sign-in that has expired is not called a lack of signal", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1), "/settings");
  fc.server.intercept = () => ({ status: 401, body: { error: "signed_out" } });
  await act(syncNow);
  await press("Acesso vencido");
  await sees(/Toque em Entrar de novo/);
  expect(screen.queryByText("Sem conexão")).toBeNull();
});

test("a contact that another device replaced is replaced here too", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1), "/settings");
  await sees(fc.p(1).contact);
  const { token } = fc.server.openSession(fc.p(1).contact);
  const contact = "novo@example.com";
  await fc.server.call("POST", "/auth/code", { body: { contact } });
  const body = { contact, code: fc.server.lastCode(contact) };
  await fc.server.call("POST", "/me/contacts", { token, body });
  await act(syncNow);
  await sees(contact);
});

test("a join that the limit on wrong links held back goes again by itself", async () => {
  const fc = await standInQuinta({ players: 1 });
  const late = await fc.stranger("Rui");
  const { service } = fc.server.backend;
  const { sync } = service;
  const refusal = { code: "too_many_links", figures: { minutes: 30 } };
  const refusalOf = ({ command }) => (command === "joinGroup" ? refusal : undefined);
  service.sync = (request) => sync(request, { refusalOf, added() {} });
  const timers = jest.spyOn(globalThis, "setTimeout");
  await renderApp(fc, late, `/j/${fc.inviteCode}`);
  await sees(/tenta de novo sozinho em 30 min/);
  const [inHalfAnHour] = timers.mock.calls.findLast(([, ms]) => ms === 30 * MINUTE);
  timers.mockRestore();
  // On iOS the tab of that name, under the sheet, is a button too.
  await userEvent.press(screen.getAllByRole("button", { name: "Grupos" }).at(-1));

  service.sync = sync;
  await act(async () => inHalfAnHour());
  expect(await screen.findAllByText(/Quinta FC/)).not.toHaveLength(0);
});

describe("before sign-in", () => {
  test("an invite can be dismissed", async () => {
    const fc = await standInQuinta({ players: 1 });
    await renderApp(fc, null, `/j/${fc.inviteCode}`);
    await sees("Quinta FC");
    await press("Dispensar o convite");
    expect(screen.queryByText("Quinta FC")).toBeNull();
    await sees("Entre para jogar");
  });

  test("the app claims to have sent only the codes that it knows were sent", async () => {
    const fc = await standInQuinta({ players: 1 });
    prefer({ introSeen: true });
    await renderApp(fc, null);
    await fill("Seu celular", "11987654321");
    await press("Já tenho o código");
    await sees(/^Digite os 6 números/);
    await press("Enviar de novo");
    await sees(/^Enviamos 6 números/);

    const body = { contact: "+5511987654321", expiresInSeconds: 600, accountsOnly: true };
    fc.server.intercept = () => ({ status: 200, body });
    await press("Enviar de novo");
    await sees(/os códigos para contas novas acabaram/);
    expect(screen.queryByText(/^Enviamos/)).toBeNull();
  });
});
