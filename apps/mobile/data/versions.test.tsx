import { attendanceIdOf, PROTOCOL } from "@pelada/core";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { quitApp, renderApp, standInQuinta } from "@/testing/app";
import { currentDevice } from "./status";

async function atTheCourt() {
  const fc = await standInQuinta({ players: 4 });
  const { server } = fc;
  await fc.at("13/05 19:45");
  await renderApp(fc, fc.p(1));
  const sync = () => act(() => currentDevice().syncNow());
  return {
    server,
    sync,
    async checkIn(n: number) {
      await act(
        () => void currentDevice().dispatch("checkIn", { ...fc.p(n).defaults, checkedIn: true }),
      );
      await sync();
    },
    onServer: (n: number) =>
      fc.db.get("attendances", attendanceIdOf(fc.sessionId, fc.p(n).id))?.checkedIn ?? false,
    async restart() {
      await quitApp();
      await renderApp(null, null);
    },
  };
}

test.each([
  ["newer", 426, { error: "app_outdated", protocol: PROTOCOL + 1 }, /^Atualize o app/],
  ["older", 503, { error: "server_outdated", protocol: PROTOCOL - 1 }, /^O servidor ainda não/],
  ["0.1.0", 400, { error: "invalid_request" }, /^O servidor ainda não/],
])(
  "with a %s server the app says so, keeps its queue, and sends it later",
  async (_, status, body, words) => {
    const { server, sync, checkIn, onServer } = await atTheCourt();
    server.intercept = () => ({ status, body });
    await checkIn(3);
    await checkIn(4);
    expect(screen.getByText(words)).toBeTruthy();
    expect(currentDevice().replica.outbox.filter(({ state }) => state !== "waiting")).toEqual([]);

    server.intercept = () => undefined;
    await sync();
    expect([onServer(3), onServer(4), screen.queryByText(words)]).toEqual([true, true, null]);
  },
);

test("records outlive a restart, go again to a restored server, and the person is told until they answer", async () => {
  const { server, sync, checkIn, onServer, restart } = await atTheCourt();
  const restore = server.backend.store.backUp();
  await checkIn(3);
  await quitApp();
  restore();
  expect(onServer(3)).toBe(false);

  await renderApp(null, null);
  await waitFor(() => expect(onServer(3)).toBe(true));
  await restart();
  expect(await screen.findByText(/^O servidor voltou/)).toBeTruthy();
  await fireEvent.press(screen.getByRole("button", { name: "Entendi" }));
  await restart();
  await sync();
  expect(screen.queryByText(/^O servidor voltou/)).toBeNull();
});
