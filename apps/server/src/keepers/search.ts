import { KEEPERS_PER_PAGE, pageOf, pinOf, publicKeeper, townOf, weekSpanOf } from "@pelada/core";
import type {
  FoundKeeper,
  Group,
  KeeperPage,
  KeeperSearch,
  KeeperSort,
  Session,
} from "@pelada/core";
import type { Database } from "../database/database";
import { HOME, onMap, REACH, townRange } from "../database/keeper-geometry";
import { quoted } from "../sync/tables";
import { isFree, runsNot } from "./free";
import { walkIndexes } from "./walk";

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

/** With the keeper's towns and IN_RANGE, this is core's `isAvailable`. */
const FREE = `not k.paused and ${isFree({ group: GROUP, owner: OWNER, span: SPAN, date: DATE, startsAt: STARTS_AT, endsAt: ENDS_AT })}`;

const inRange = (
  lat: string,
  lng: string,
) => `2 * 6378.137 * asin(least(1, sqrt(sin(radians(lat - ${lat}) / 2) ^ 2
  + cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2))) <= "radiusKm"`;

const IN_RANGE = inRange(LAT, LNG);

const DISTANCE = `${HOME} <-> ${onMap(LAT, LNG)}`;

const SORTS = {
  best: { by: "score", direction: "desc" },
  price: { by: `"priceCents"`, direction: "asc" },
  distance: { by: DISTANCE, direction: "asc" },
};

const KNOWN_TO_THE_GROUP = `select k.id from keeper_ties tie,
    lateral (select * from keeper_profiles where id = tie."keeperId" offset 0) k
  where tie."groupId" = ${GROUP} and (favourite or hired) and ${FREE} and (town = ${TOWN} or ${IN_RANGE}
    or exists (select from keeper_towns where "keeperId" = k.id and town = ${TOWN} offset 0))`;

/** Those whose first city it is, and those who name it among their others. */
const OF_THE_TOWN = [
  { id: "id", from: `keeper_profiles k where ${FREE}` },
  {
    id: `"keeperId"`,
    from: `keeper_towns visitor
      where exists (select from keeper_profiles k where k.id = visitor."keeperId" and ${FREE} offset 0)`,
  },
];

function inTown(sort: KeeperSort): string[] {
  const { by, direction } = SORTS[sort];
  return OF_THE_TOWN.flatMap(({ id, from }) => {
    const first = (order: string, also = "true") =>
      `select ${id} from ${from} and town = ${TOWN} and ${also} order by ${order} limit ${WANTED}`;
    // Rounded positions tie often, and the index cannot break ties, so all of the last are taken.
    const nearest = `select ${id} from ${from} and ${townRange("town")} && ${townRange(TOWN)}
      and lat is not null order by ${DISTANCE} fetch first (${WANTED}) rows with ties`;
    return sort === "distance"
      ? [nearest, first(id, "lat is null")]
      : first(`${by} ${direction}, ${id}`);
  });
}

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
  const sources = [KNOWN_TO_THE_GROUP, ...inTown(sort), fromOtherTowns(sort)];
  return `select ${PUBLIC_COLUMNS}, coalesce(tie.hired, false) as "hiredBefore"
    from (${sources.map((source) => `(${source})`).join(" union ")}) candidate
    cross join lateral (select * from keeper_profiles where id = candidate.id offset 0) k
    left join lateral (
      select favourite, hired from keeper_ties where "keeperId" = k.id and "groupId" = ${GROUP} offset 0
    ) tie on true
    order by case when tie.favourite then 0 when tie.hired then 1 else 2 end, ${order}
    limit ${WANTED}`;
}

/** The first so many of those who are available. */
export function rankKeepers(
  database: Database,
  group: Group,
  game: Session,
  sort: KeeperSort,
  wanted: number,
) {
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
    wanted,
  ];
  return walkIndexes<FoundKeeper>(database, statement(order), values);
}

const ANY_HERE = `select exists (select from (
    select id from keeper_profiles where town = $2::text
    union all select "keeperId" from keeper_towns where town = $2::text
    union all select id from keeper_profiles where lat is not null
      and ${REACH} && box(point($4::float8, $3::float8)) and ${inRange("$3::float8", "$4::float8")}
  ) k where ${runsNot("$1::uuid")}) as found`;

async function anyHere(database: Database, group: Group, { lat, lng }: Session): Promise<boolean> {
  const [row] = await database.query<{ found: boolean }>(ANY_HERE, [
    group.id,
    townOf(group),
    lat,
    lng,
  ]);
  return !!row?.found;
}

export async function findKeepers(
  database: Database,
  group: Group,
  game: Session,
  { sort, page }: KeeperSearch,
): Promise<KeeperPage> {
  const ranked = await rankKeepers(database, group, game, sort, (page + 1) * KEEPERS_PER_PAGE + 1);
  return pageOf(ranked, page, ranked.length > 0 || (await anyHere(database, group, game)));
}
