import { openDatabaseAsync } from "expo-sqlite";
import { resetDevice } from "./device";

test("committed rows survive reopening, a failed transaction's do not, and a reset clears all", async () => {
  const first = await openDatabaseAsync("club");
  await first.execAsync("CREATE TABLE players (name TEXT)");
  expect(await first.runAsync("INSERT INTO players VALUES (?)", "Zé")).toEqual({
    changes: 1,
    lastInsertRowId: 1,
  });
  await expect(
    first.withTransactionAsync(async () => {
      await first.runAsync("INSERT INTO players VALUES ($name)", { $name: "Léo" });
      throw new Error("battery died");
    }),
  ).rejects.toThrow("battery died");
  await first.closeAsync();

  const second = await openDatabaseAsync("club");
  expect(await second.getAllAsync("SELECT name FROM players")).toEqual([{ name: "Zé" }]);

  resetDevice();
  const third = await openDatabaseAsync("club");
  expect(await third.getFirstAsync("SELECT name FROM sqlite_master")).toBeNull();
});
