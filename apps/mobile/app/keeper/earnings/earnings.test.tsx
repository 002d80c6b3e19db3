import { withKeepers } from "@pelada/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useStatus } from "@/data/status";
import { renderApp, standInQuinta } from "@/testing/app";

test("says that nothing was received only once the history is in", async () => {
  const fc = await standInQuinta({ players: 1 });
  const { k1 } = await withKeepers(fc);
  await renderApp(fc, k1, "/keepers");
  fireEvent.press(await screen.findByRole("button", { name: "Abrir Modo goleiro" }));
  const tab = await screen.findByRole(/^(tab|button)$/, { name: /^Ganhos/ });
  await act(async () => fireEvent.press(tab));
  await screen.findByText("Nada recebido ainda");

  await act(async () => useStatus.setState({ loadingHistory: true }));

  expect(screen.queryByText("Nada recebido ainda")).toBeNull();
});
