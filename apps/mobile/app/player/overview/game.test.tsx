import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { syncNow } from "@/data/ops";
import { renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";

const pathOf = (fc) => `/g/${fc.groupId}/game/${fc.sessionId}`;

test("a player can only decline before the list opens, and is told when it does", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(3), pathOf(fc));
  expect(await screen.findByText(/A lista abre .*10\/05 às 20:00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Vou" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Check-in" })).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Não vou" }));
  expect(await screen.findByText("Você não vai")).toBeOnTheScreen();
});

test("with no signal, an admin is asked about an early check-in, and can undo its undoing", async () => {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("13/05 16:00");
  await renderApp(fc, fc.p(1), `${pathOf(fc)}/check-in`);
  await act(async () => setOnline(false));
  const row = (checked) => screen.findByRole("checkbox", { name: "P03", checked });

  fireEvent.press(await row(false));
  fireEvent.press(await screen.findByRole("button", { name: "Fazer check-in" }));
  fireEvent.press(await row(true));
  await row(false);
  fireEvent.press(screen.getByRole("button", { name: "Desfazer" }));
  expect(await row(true)).toHaveTextContent(/Chegou às 16:00/);
});

test("a reminder goes to WhatsApp too when one of the silent has no account", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const fc = await standInQuinta({ players: 3 });
  await fc.p(1).do("addNameOnlyMembers", {
    people: [{ id: fc.backend.newId(), name: "Zeca", keeper: false }],
  });
  await fc.at("11/05 09:00");
  await renderApp(fc, fc.p(1), pathOf(fc));
  fireEvent.press(await screen.findByRole("button", { name: "Lembrar" }));
  await screen.findByText("Lembrete a caminho de quem tem conta.");
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(/Falta responder: .*Zeca/);
});

test("unticking someone who has played keeps their fee, which the summary collects", async () => {
  const fc = await standInQuinta({
    players: 6,
    group: { playersPerTeam: 3, monthlyFeeCents: null },
  });
  await fc.p(1).do("setBilling", { membershipId: fc.p(6).id, billing: "daily" });
  await fc.at("13/05 20:00");
  const ids = fc.people.map(({ id }) => id);
  await fc.p(1).do("checkInMany", { membershipIds: ids, checkedIn: true });
  const teams = [ids.slice(0, 3), ids.slice(3)];
  const [home, away] = teams.map((playerIds, shirt) => ({ shirt, playerIds }));
  await fc.p(1).do("confirmDraw", { teams });
  await fc.at("13/05 21:25");
  await fc.p(1).do("startMatch", { number: 1, home, away, regulationMin: 45 });
  await renderApp(fc, fc.p(1), `${pathOf(fc)}/check-in`);
  async function press(name) {
    const button = await screen.findByRole("button", { name });
    await act(async () => fireEvent.press(button));
  }

  fireEvent.press(await screen.findByRole("checkbox", { name: "P06" }));
  await press(/Foi embora/);
  await screen.findByText("P06 saiu do time.");
  expect(screen.getByRole("checkbox", { name: "P06" })).toBeChecked();

  await press(/ao vivo/i);
  await press("Encerrar");
  await press("Foi a última: encerrar a pelada");
  await press("Encerrar a pelada");
  await screen.findByText("Diárias a receber");
  await press(/^P06 pagou/);
  expect(await screen.findByRole("button", { name: "P06, Pago" })).toBeOnTheScreen();
});

test("a returning guest, let in with no signal, is not refused because the game was called off", async () => {
  const fc = await standInQuinta({ players: 3 });
  const guestId = fc.backend.newId();
  await fc.at("06/05 20:00");
  const [{ id: sessionId }] = fc.db.where("sessions", { date: "2027-05-06" });
  await fc.p(1).do("addGuest", { sessionId, guestId, name: "Zeca", checkedIn: true });
  await fc.at("13/05 19:55");
  await renderApp(fc, fc.p(1), `${pathOf(fc)}/check-in`);
  fireEvent.press(await screen.findByRole("button", { name: "Adicionar convidado" }));
  const zeca = await screen.findByRole("button", { name: /Zeca/ });
  await act(async () => setOnline(false));
  await act(async () => fireEvent.press(zeca));
  await fc.p(2).do("cancelGame");
  await act(async () => setOnline(true));

  const theirs = { sessionId: fc.sessionId, membershipId: guestId };
  await waitFor(() =>
    expect(fc.db.where("attendances", theirs)).toMatchObject([{ checkedIn: true }]),
  );
  await act(syncNow);
  expect(screen.queryByRole("button", { name: /não aceito/ })).toBeNull();
});
