import { callBoard, CALLS_ON_BOARD, NEW_OWNER_RECORD } from "@pelada/core";
import type { Database } from "../database/database";
import { isFree } from "./free";
import { walkIndexes } from "./walk";

const FREE = isFree({
  group: `c."groupId"`,
  owner: `(select "ownerId" from groups where id = c."groupId")`,
  span: "c.span",
  date: `to_char(c.date, 'YYYY-MM-DD')`,
  startsAt: `c."startsAt"`,
  endsAt: `c."endsAt"`,
});

/** For each of the keeper's towns it walks the index from the soonest, and stops at a board's worth. */
const BOARD = `select c.id, c."priceCents", c.choosing, g.name as "groupName", g."gameType", g.city,
    s.date, s."startTime", s.zone, s."startsAt", s."endsAt", s."venueName", s.revision,
    coalesce(to_json(r), $3::text::json) as "ownerRecord"
  from (
    select c.* from keeper_profiles k,
      lateral (select k.town union all select town from keeper_towns where "keeperId" = k.id) mine,
      lateral (select * from calls c
        where c.town = mine.town and state = 'open' and listed and "closesAt" > $2::bigint and ${FREE}
        order by c."startsAt", c.id limit ${CALLS_ON_BOARD}) c
    where k.id = $1::uuid order by c."startsAt", c.id limit ${CALLS_ON_BOARD}
  ) c
  cross join lateral (select * from groups where id = c."groupId" offset 0) g
  cross join lateral (select * from sessions where id = c."sessionId" offset 0) s
  left join lateral (select * from owner_records where id = g."ownerId" offset 0) r on true
  order by c."startsAt", c.id`;

/** The listed calls in a keeper's cities and free hours, soonest first. */
export async function findCalls(database: Database, keeperId: string, now: number) {
  const [board] = await walkIndexes(
    database,
    `select coalesce(json_agg(call), '[]') as calls from (${BOARD}) call`,
    [keeperId, now, JSON.stringify(NEW_OWNER_RECORD)],
  );
  return callBoard.parse(board);
}
