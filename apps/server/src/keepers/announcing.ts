import { announceCall } from "@pelada/core";
import type { Group, Session, SyncService } from "@pelada/core";
import type { Database } from "../database/database";
import { rankKeepers } from "./search";

export const ANNOUNCE_EVERY_MS = 2000;

/** Each notice locks its keeper, so a big town's are not all told. The rest have the board. */
const KEEPERS_TOLD = 100;
const CALLS_AT_ONCE = 20;

const UNANNOUNCED = `select c.id, to_json(s) as game, to_json(g) as "group"
  from (select * from calls where state = 'open' and listed and not announced and "closesAt" > $1::bigint
    order by "startsAt" limit ${CALLS_AT_ONCE}) c
  join sessions s on s.id = c."sessionId" join groups g on g.id = c."groupId"`;

/** Tells the best free keepers of each newly listed call, once however many processes run this. */
export async function announceCalls(database: Database, sync: SyncService, now: number) {
  const calls = await database.query<{ id: string; game: Session; group: Group }>(UNANNOUNCED, [
    now,
  ]);
  for (const { id, game, group } of calls) {
    // With no pin it finds only those whose board has the town.
    const inTown = { ...game, lat: null, lng: null };
    const keepers = await rankKeepers(database, group, inTown, "best", KEEPERS_TOLD);
    const keeperIds = keepers.map((keeper) => keeper.id);
    await sync.perform({
      seed: id,
      userId: null,
      scopes: [group.id, ...keeperIds],
      reads: [],
      phases: [(ctx) => announceCall(ctx, id, keeperIds)],
    });
  }
}
