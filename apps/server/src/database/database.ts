import type { Settings } from "../settings";
import type { Database } from "./connection";

export type { Connection, Database, Session, Transaction } from "./connection";

export type Place = Pick<Settings, "dataDir"> & Partial<Pick<Settings, "databaseUrl">>;

/**
 * Opens and migrates PostgreSQL if it has an address, and otherwise the embedded database. Work in
 * bulk that no request waits for is `patient`: its statements have no deadline.
 */
export async function openDatabase(
  { databaseUrl, dataDir }: Place,
  { patient = false } = {},
): Promise<Database> {
  return databaseUrl
    ? (await import("./postgres")).openPostgres(databaseUrl, patient)
    : (await import("./embedded")).openEmbedded(dataDir);
}
