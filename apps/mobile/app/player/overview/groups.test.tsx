import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { syncNow } from "@/data/ops";
import { renderApp, standInQuinta } from "@/testing/app";

const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));
const fill = (label, text) => userEvent.paste(screen.getByLabelText(label), text);

async function newGroupForm() {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, await fc.stranger("Ana", { city: null, state: null }), "/new");
  await fill("Nome do grupo", "Racha");
  await press("Sáb", "radio");
  await fill("Horário", "8h");
  await fill("Local", "Campinho");
  const withPattern = (group) => ({ ...group, ...fc.db.get("series", group.id).pattern });
  const saved = (fields) =>
    waitFor(() =>
      expect(fc.db.where("groups", { name: "Racha" }).map(withPattern)).toMatchObject([fields]),
    );
  return { saved };
}

test("a town typed without care gives its spelling, state and zone; the pin is where one stands", async () => {
  const { saved } = await newGroupForm();
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValueOnce({ coords: { latitude: -3.10194, longitude: -60.02481 } });
  await fill("Cidade", " manaus ");
  await screen.findByText("AM");
  await press(/Mapa e fuso/);
  await press("Estou na quadra agora");
  await press("Criar grupo");
  await saved({
    city: "Manaus",
    zone: "America/Manaus",
    startTime: "08:00",
    lat: -3.10194,
    payeeName: null,
  });
});

test("a name that several states share must be chosen; an unknown one is kept with its state", async () => {
  const { saved } = await newGroupForm();
  await fill("Cidade", "bom jesus");
  await screen.findByRole("button", { name: "Bom Jesus, PI" });
  await press("Criar grupo");
  expect(screen.getByText("Escolha a cidade na lista, ou o estado.")).toBeOnTheScreen();

  await fill("Cidade", "Vila do Chapéu");
  await press("BA", "radio");
  await press("Criar grupo");
  await saved({ city: "Vila do Chapéu", state: "BA" });
});

test("the owner makes a player monthly and a co-admin", async () => {
  const fc = await standInQuinta({ players: 1 });
  const { id } = await fc.admit(await fc.stranger("Ana"));
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=members`);
  await press(/Ana/);
  await press("Mensalista", "radio");
  await userEvent.press(screen.getByText("Admin do grupo"));
  await waitFor(() =>
    expect(fc.db.get("memberships", id)).toMatchObject({ billing: "monthly", role: "coadmin" }),
  );
});

/** P03 opens the link on a phone that hears nothing from the server until `answer` is called. */
async function linkOnASlowLine() {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(3));
  let arrive;
  const slow = new Promise((resolve) => (arrive = resolve));
  fc.server.intercept = () => slow;
  await press("Tem um link? Cole aqui");
  await fill("Link do convite", fc.inviteCode);
  await press("Entrar no grupo");
  await screen.findByRole("tab", { name: "Membros" });
  const answer = async () => {
    arrive();
    await act(syncNow);
    await act(syncNow);
  };
  return { fc, answer, isIn: () => fc.db.get("memberships", fc.p(3).id).active };
}

test("the link lets back in someone whose phone had not heard of their removal", async () => {
  const { fc, answer, isIn } = await linkOnASlowLine();
  await fc.p(1).do("removeMember", { membershipId: fc.p(3).id });
  await fc.p(1).do("allowBack", { membershipId: fc.p(3).id });
  await answer();
  await waitFor(() => expect(isIn()).toBe(true));
  expect(await screen.findByRole("tab", { name: "Membros" })).toBeOnTheScreen();
});

test("the link does not bring back someone who opened it to leave", async () => {
  const { answer, isIn } = await linkOnASlowLine();
  await press("Opções do grupo");
  await press(/Sair do grupo/);
  await press("Sair do grupo");
  await answer();
  expect(isIn()).toBe(false);
});

test("the hand-over's list goes once the offer is taken", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.p(1).do("offerGroup", { membershipId: fc.p(3).id });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}`);
  await press("Opções do grupo");
  await press(/Passar o grupo/);
  await fc.p(3).do("answerGroupOffer", { accept: true });
  await act(syncNow);
  expect(screen.getByRole("button", { name: /Sair do grupo/ })).toBeOnTheScreen();
});

test("a player sees of another member neither rating nor controls", async () => {
  const fc = await standInQuinta({ players: 4 });
  await renderApp(fc, fc.p(3), `/g/${fc.groupId}?tab=members`);
  await press(/P04/);
  expect(screen.getByRole("button", { name: "Ver números e histórico" })).toBeOnTheScreen();
  expect(screen.queryByText(/3,0|Remover do grupo|Como paga/)).toBeNull();
});
