import type { Settings } from "../settings";
import type { Database } from "./connection";

export type { Connection, Database, Transaction } from "./connection";

/** Opens and migrates PostgreSQL if it has an address, and otherwise the embedded database. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, "dataDir"> & Partial<Pick<Settings, "databaseUrl">>): Promise<Database> {
  return databaseUrl
    ? (await import("./postgres")).openPostgres(databaseUrl)
    : (await import("./embedded")).openEmbedded(dataDir);
}
