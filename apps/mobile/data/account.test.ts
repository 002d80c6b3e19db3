import { renderHook } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { shareCsv } from "@/services/files";
import { usePictureSharing } from "@/services/share-picture";
import { standInQuinta } from "@/testing/app";
import { secrets } from "@/testing/secure-store";
import { disk, openDatabaseAsync } from "@/testing/sqlite";
import { deleteAccount, signOut, startApp } from "./account";
import { createDevice } from "./create-device";
import { currentDevice, useStatus } from "./status";

jest.mock("@/services/crash-reports");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => btoa("PNG") }));

const phase = () => useStatus.getState().phase;

async function startSignedIn() {
  const fc = await standInQuinta({ players: 2 });
  const { contact } = fc.p(2);
  secrets.set("account", JSON.stringify({ ...fc.server.openSession(contact), contact }));
  const create = jest.fn(createDevice);
  await startApp(async () => create);
  await currentDevice().syncNow();
  return { turnedAway: create.mock.lastCall[1] };
}

test("an account that is deleted after its tab let go of the database leaves no row", async () => {
  await startSignedIn();
  await currentDevice().stop();
  await deleteAccount();
  const sql = await openDatabaseAsync("pelada.db");
  expect(await sql.getAllAsync("SELECT kind FROM rows")).toEqual([]);
});

test.each([
  ["signing out", signOut],
  ["deleting the account", deleteAccount],
])("%s leaves none of the files that were shared", async (_, leave) => {
  await startSignedIn();
  shareAsync.mockClear();
  new File(Paths.cache, "older.csv").create();
  await shareCsv("caixa.csv", "Zé;12,50");
  await renderHook(() => usePictureSharing({ current: null }, "resumo")).result.current();
  const files = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(files.map((file) => file.textSync())).toEqual(["Zé;12,50", "PNG"]);
  await leave();
  expect([Paths.cache.list(), files.filter(({ exists }) => exists)]).toEqual([[], []]);
});

test("a 401 that arrives while signing out does not bring the account back", async () => {
  const { turnedAway } = await startSignedIn();
  const stopWatching = useStatus.subscribe(() => {
    stopWatching();
    turnedAway("signed_out");
  });
  await signOut();
  expect([phase(), secrets.has("account")]).toEqual(["signedOut", false]);
});

test("signing out ends at sign-in even if the disk is full", async () => {
  await startSignedIn();
  disk.full = true;
  await signOut();
  expect(phase()).toBe("signedOut");
});

test("a keychain that cannot be read is told of", async () => {
  const read = jest.spyOn(secrets, "get").mockImplementation(() => {
    throw new Error("Could not decrypt the value");
  });
  await startApp(async () => createDevice).finally(() => read.mockRestore());
  expect(phase()).toBe("storeFailed");
});
