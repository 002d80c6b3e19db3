import { act, fireEvent, screen } from "@testing-library/react-native";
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
