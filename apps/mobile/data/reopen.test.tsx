import { attendanceIdOf } from "@pelada/core";
import { act, screen, waitFor } from "@testing-library/react-native";
import { renderApp, standInQuinta } from "@/testing/app";
import { setOnline } from "@/testing/netinfo";
import { disk } from "@/testing/sqlite";
import { dispatch } from "./ops";
import { currentDevice } from "./status";

const FAILED = /^Não deu para salvar no aparelho/;

async function checkInAfter(trouble) {
  const fc = await standInQuinta({ players: 3 });
  await fc.at("13/05 19:45");
  await renderApp(fc, fc.p(1));
  await act(async () => setOnline(false));
  Object.assign(disk, trouble);
  await act(async () => void dispatch("checkIn", { ...fc.p(3).defaults, checkedIn: true }));
  return () => fc.db.get("attendances", attendanceIdOf(fc.sessionId, fc.p(3).id))?.checkedIn;
}

test("a disk that the browser closed is opened again, and the tap is kept with no complaint", async () => {
  const isOnServer = await checkInAfter({ dropped: true });
  await waitFor(() => expect(currentDevice().unsaved).toBeNull());
  expect(screen.queryByText(FAILED)).toBeNull();
  await act(async () => setOnline(true));
  await waitFor(() => expect(isOnServer()).toBe(true));
});

test("one that fails again is told of, and the tap is still sent", async () => {
  const isOnServer = await checkInAfter({ full: true });
  expect(await screen.findByText(FAILED)).toBeOnTheScreen();
  await act(async () => setOnline(true));
  await waitFor(() => expect(isOnServer()).toBe(true));
  disk.full = false;
});
