import { randomUUID } from "node:crypto";
import { DAY } from "@pelada/core";
import { foundQuinta, requestOf } from "@pelada/core/testing";
import type { Connection } from "../database/database";
import type { Call } from "./client";
import { createTestClock } from "./test-clock";
import type { TestDatabase } from "./test-database";
import { startTestServer } from "./test-server";

/** Someone with a group in `database`, who adds expenses through whichever server is given. */
export async function treasurerIn(database: TestDatabase) {
  const clock = createTestClock(Date.now());
  const server = await startTestServer({ database, clock });
  const fc = await foundQuinta(server.backend, { players: 1, founded: clock() });
  const { token, userId } = await server.signIn(fc.p(1).contact);
  await server.close();
  const date = new Date(clock() - DAY).toISOString().slice(0, 10);
  const acknowledged: string[] = [];

  return {
    token,
    acknowledged,
    /** Gives the answer's status. */
    async send(call: Call, count = 1): Promise<number> {
      const ids = Array.from({ length: count }, () => randomUUID());
      const ops = ids.map((id) => ({
        id: randomUUID(),
        command: "addExpense",
        input: { groupId: fc.groupId, expenseId: id, description: "Bola", amountCents: 100, date },
        actedAt: Date.now(),
      }));
      const { status } = await call("POST", "/sync", { token, body: requestOf(userId, ops) });
      if (status === 200) acknowledged.push(...ids);
      return status;
    },
    async missingFrom(connection: Connection, ids = acknowledged): Promise<unknown[]> {
      return connection.query("select unnest($1::uuid[]) except select id from expenses", [ids]);
    },
  };
}
