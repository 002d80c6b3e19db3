import { KEEPERS_PER_PAGE, pageOf, pinOf, publicKeeper, townOf, weekSpanOf } from "@pelada/core";
import type { Group, KeeperPage, KeeperSearch, KeeperSort, Session } from "@pelada/core";
import type { Database } from "../database/database";
import { HOME, onMap, REACH, townRange } from "../database/keeper-geometry";
import { quoted } from "../sync/tables";

// No request's text goes into these statements: they are put together from the constants below.

const GROUP = "$1::uuid";
const OWNER = "$2::uuid";
const TOWN = "$3::text";
const LAT = "$4::float8";
const LNG = "$5::float8";
const SPAN = "$6::text::jsonb";
const DATE = "$7::text";
const STARTS_AT = "$8::bigint";
const ENDS_AT = "$9::bigint";
const WANTED = "$10::int";

export const PUBLIC_COLUMNS = Object.keys(publicKeeper.shape)
  .map((name) => `k.${quoted(name)}`)
  .join();

/** OFFSET 0 keeps it one index probe for each keeper, whatever the planner thinks of the sizes. */
const none = (rows: string) => `not exists (select from ${rows} offset 0)`;

/** With IN_RANGE, this is core's `isAvailable`. search.test.ts holds the two together. */
const FREE = `not k.paused
  and jsonb_path_exists(k.hours, '$[*] ? (@.from <= $from && $to <= @.to)', ${SPAN})
  and not k."blockedDates" @> to_jsonb(${DATE})
  and ${none(`memberships where "userId" = k.id and "groupId" = ${GROUP} and active and role <> 'player'`)}
  and ${none(`keeper_ties where "keeperId" = k.id and "groupId" = ${GROUP} and blocked`)}
  and ${none(`owner_blocks where "keeperId" = k.id and ("ownerId" = ${OWNER} or "groupId" = ${GROUP})`)}
  and ${none(`invites where "keeperId" = k.id and booking in ('accepted', 'completed')
    and "endsAt" > ${STARTS_AT} - k."gapMin" * 60000 and "startsAt" < ${ENDS_AT} + k."gapMin" * 60000`)}`;

const IN_RANGE = `2 * 6378.137 * asin(least(1, sqrt(sin(radians(lat - ${LAT}) / 2) ^ 2
  + cos(radians(lat)) * cos(radians(${LAT})) * sin(radians(lng - ${LNG}) / 2) ^ 2))) <= "radiusKm"`;

const DISTANCE = `${HOME} <-> ${onMap(LAT, LNG)}`;

const SORTS = {
  best: { by: "score", direction: "desc" },
  price: { by: `"priceCents"`, direction: "asc" },
  distance: { by: DISTANCE, direction: "asc" },
};

const KNOWN_TO_THE_GROUP = `select k.id from keeper_ties tie,
    lateral (select * from keeper_profiles where id = tie."keeperId" offset 0) k
  where tie."groupId" = ${GROUP} and (favourite or hired) and (town = ${TOWN} or ${IN_RANGE}) and ${FREE}`;

const inTown = (order: string, also = "true") => `select id from keeper_profiles k
  where town = ${TOWN} and ${also} and ${FREE} order by ${order} limit ${WANTED}`;

/** Rounded positions tie often, and the index cannot break ties, so all of the last are taken. */
const NEAREST_IN_TOWN = `select id from keeper_profiles k
  where ${townRange("town")} && ${townRange(TOWN)} and lat is not null and ${FREE}
  order by ${DISTANCE} fetch first (${WANTED}) rows with ties`;

/** Those before and after the town in the index, so that its own thousands are never walked. */
function fromOtherTowns(sort: KeeperSort): string {
  const reaching = (side: string) => `select * from keeper_profiles
    where ${townRange("town")} ${side} ${townRange(TOWN)} and lat is not null
      and ${REACH} && box(point(${LNG}, ${LAT})) and ${IN_RANGE}`;
  // Sorted by a column, the planner sees that the order holds, and stops checking at a page's worth.
  const order = `rank ${SORTS[sort].direction}, k.id`;
  return `select id from (
      select *, ${SORTS[sort].by} as rank
      from (${reaching("<<")} union all ${reaching(">>")}) k order by ${order} offset 0
    ) k where ${FREE} order by ${order} limit ${WANTED}`;
}

/** Each source walks an index in the wanted order and stops at a page's worth. */
function statement(sort: KeeperSort): string {
  const order = `${SORTS[sort].by} ${SORTS[sort].direction}, k.id`;
  const local =
    sort === "distance" ? [NEAREST_IN_TOWN, inTown("id", "lat is null")] : [inTown(order)];
  const sources = [KNOWN_TO_THE_GROUP, ...local, fromOtherTowns(sort)];
  return `select ${PUBLIC_COLUMNS}, coalesce(tie.hired, false) as "hiredBefore"
    from (${sources.map((source) => `(${source})`).join(" union ")}) candidate
    cross join lateral (select * from keeper_profiles where id = candidate.id offset 0) k
    left join lateral (
      select favourite, hired from keeper_ties where "keeperId" = k.id and "groupId" = ${GROUP} offset 0
    ) tie on true
    order by case when tie.favourite then 0 when tie.hired then 1 else 2 end, ${order}
    limit ${WANTED}`;
}

/**
 * The planner cannot tell how many keepers a town's range holds, so it would read and sort them all
 * rather than walk from the nearest. The penalty on sorting would in turn set off JIT compiling.
 */
const WALK_THE_INDEXES = `select set_config('enable_sort', 'off', true), set_config('jit', 'off', true)`;

export async function findKeepers(
  database: Database,
  group: Group,
  game: Session,
  { sort, page }: KeeperSearch,
): Promise<KeeperPage> {
  const pin = pinOf(game);
  const order = sort === "distance" && !pin ? "best" : sort;
  const values = [
    group.id,
    group.ownerId,
    townOf(group),
    pin?.lat ?? null,
    pin?.lng ?? null,
    JSON.stringify(weekSpanOf(game)),
    game.date,
    game.startsAt,
    game.endsAt,
    (page + 1) * KEEPERS_PER_PAGE + 1,
  ];
  const ranked = await (order === "distance"
    ? database.transaction([], async (tx) => {
        await tx.query(WALK_THE_INDEXES);
        return tx.query<object>(statement(order), values);
      })
    : database.query<object>(statement(order), values));
  return pageOf(ranked, page);
}
