import { standInQuinta } from "@/testing/app";
import { secrets } from "@/testing/secure-store";
import { disk, openDatabaseAsync } from "@/testing/sqlite";
import { deleteAccount, signOut, startApp } from "./account";
import { createDevice } from "./create-device";
import { currentDevice, useStatus } from "./status";

jest.mock("@/services/crash-reports");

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
