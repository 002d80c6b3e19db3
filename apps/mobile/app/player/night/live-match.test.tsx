import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { syncNow } from "@/data/ops";
import { renderApp, standInQuinta } from "@/testing/app";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

it("stays awake, then vibrates and asks for the result when regulation ends", async () => {
  const fc = await standInQuinta({ players: 9, group: { playersPerTeam: 3 } });
  await fc.at("13/05 20:00");
  const ids = fc.people.map(({ id }) => id);
  for (const membershipId of ids) await fc.p(1).do("checkIn", { membershipId, checkedIn: true });
  const teams = [0, 3, 6].map((from) => ids.slice(from, from + 3));
  const [home, away] = teams.map((playerIds, shirt) => ({ shirt, playerIds }));
  await fc.p(1).do("confirmDraw", { teams });
  await fc.p(1).do("startMatch", { number: 1, home, away, regulationMin: 3 });
  await renderApp(fc, fc.p(1), `/g/${fc.groupId}/night/${fc.sessionId}/live`);

  await screen.findByText("Bola rolando");
  expect(useKeepAwake).toHaveBeenCalled();
  expect(notificationAsync).not.toHaveBeenCalled();

  await fc.at("13/05 20:03:05");
  await act(syncNow);
  await screen.findByLabelText("Quem sai?");
  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(3));

  expect(screen.getByRole("button", { name: "Confirmar resultado" })).toBeDisabled();
  fireEvent.press(screen.getByRole("radio", { name: "Azul" }));
  fireEvent.press(screen.getByRole("button", { name: "Confirmar resultado" }));
  await screen.findByLabelText("Vermelho 0 × 0 Verde");
});
