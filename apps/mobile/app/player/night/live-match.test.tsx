import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";
import { syncNow } from "@/data/ops";
import { scheduleOnly } from "@/services/notifications";
import { renderApp, standInQuinta } from "@/testing/app";
import { phone } from "@/testing/notifications";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

it("stays awake, then whistles, vibrates and asks for the result when regulation ends", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockReturnValue();
  const { play } = useAudioPlayer();
  phone.granted = true;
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
  expect(play).not.toHaveBeenCalled();

  const notifiesInMin = () =>
    (phone.scheduled.get("match-end")?.trigger.date - Date.now()) / 60_000;
  await waitFor(() => expect(notifiesInMin()).toBeGreaterThan(2));
  expect(notifiesInMin()).toBeLessThanOrEqual(3);
  await scheduleOnly([]);
  expect(phone.scheduled.has("match-end")).toBe(true);
  fireEvent.press(screen.getByRole("button", { name: "Pausar" }));
  await waitFor(() => expect(phone.scheduled.has("match-end")).toBe(false));
  fireEvent.press(screen.getByRole("button", { name: "Seguir" }));
  await waitFor(() => expect(phone.scheduled.has("match-end")).toBe(true));
  await act(syncNow);

  await fc.at("13/05 20:04");
  await act(syncNow);
  await screen.findByLabelText("Quem sai?");
  await waitFor(() => expect(play).toHaveBeenCalledTimes(1));
  expect(vibrate).toHaveBeenCalledTimes(1);

  expect(screen.getByRole("button", { name: "Confirmar resultado" })).toBeDisabled();
  fireEvent.press(screen.getByRole("radio", { name: "Azul" }));
  fireEvent.press(screen.getByRole("button", { name: "Confirmar resultado" }));
  await screen.findByLabelText("Vermelho 0 × 0 Verde");
});
