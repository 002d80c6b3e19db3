import { act, screen, userEvent } from "@testing-library/react-native";
import { addEventListener } from "expo-linking";
import { requestForegroundPermissionsAsync } from "expo-location";
import { BackHandler } from "react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";

const press = (name) => userEvent.press(screen.getByRole("button", { name }));

test("a link that starts the app skips the slides, and survives a restart and Onboarding", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, null, `/j/${fc.inviteCode}`);
  expect(await screen.findByText("Society · Quinta-feira, 20:00")).toBeOnTheScreen();

  await quitApp();
  await renderApp(fc, { contact: "ana@example.com" });
  await userEvent.paste(await screen.findByLabelText("Nome"), "Ana");
  await press("Continuar");
  expect(await screen.findByRole("tab", { name: "Membros" })).toBeOnTheScreen();
  expect(fc.db.where("memberships", { name: "Ana" })).toMatchObject([{ role: "player" }]);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a link tapped while the app is open is followed too", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, await fc.stranger("Ana"));
  const [, onLink] = jest.mocked(addEventListener).mock.lastCall;
  await act(async () => onLink({ url: "https://pelada.example/j/ABCDEFGH" }));
  expect(await screen.findByText("Link inválido ou vencido")).toBeOnTheScreen();
});

test("only the kinds of contact that the server can reach are offered", async () => {
  const fc = await standInQuinta({ players: 1 });
  fc.server.intercept = (path) =>
    path === "/auth/channels" ? { status: 200, body: { channels: ["email"] } } : undefined;
  await renderApp(fc, null);
  await press("Começar");
  expect(await screen.findByLabelText("Seu e-mail")).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Celular" })).toBeNull();
});

test("Android's back button leads from the code to the contact as typed", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(await standInQuinta({ players: 1 }), null);
  await press("Começar");
  await userEvent.paste(await screen.findByLabelText("Seu celular"), "11 91234 5678");
  await press("Já tenho o código");
  expect(screen.getByLabelText("Código")).toBeOnTheScreen();
  const [, onBack] = listen.mock.lastCall;
  await act(async () => expect(onBack()).toBe(true));
  expect(screen.getByLabelText("Seu celular")).toHaveDisplayValue("11 91234 5678");
});
