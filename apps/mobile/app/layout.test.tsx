import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal } from "react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/device";
import { phone } from "@/testing/notifications";

test("a signed-in user's group opens after a restart with no signal", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(3));
  await quitApp();
  setOnline(false);

  await renderApp(fc, null, `/g/${fc.groupId}`);
  expect(await screen.findByRole("tab", { name: "Membros" })).toBeOnTheScreen();
});

test("a screen that a link opened goes back to Home", async () => {
  const fc = await standInQuinta({ players: 1 });
  await renderApp(fc, fc.p(1), "/notices");
  fireEvent.press(await screen.findByRole("button", { name: "Voltar" }));
  expect(await screen.findByText("Quinta FC")).toBeOnTheScreen();
});

test("a sheet does not stay over a screen that a reminder opens", async () => {
  const fc = await standInQuinta({ players: 3 });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}?tab=members`);
  fireEvent.press(await screen.findByText("P03"));
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();

  await waitFor(() => expect(phone.tapListeners.size).toBe(1));
  const request = { content: { data: { groupId: fc.groupId, sessionId: fc.sessionId } } };
  await act(async () => phone.tapListeners.forEach((tap) => tap({ notification: { request } })));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
