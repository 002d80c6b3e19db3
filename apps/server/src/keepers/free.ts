import { WEEK } from "@pelada/core";

/** A game and its group, each as an expression in SQL. */
interface GameInSql {
  group: string;
  owner: string;
  /** A `WeekSpan`, as jsonb. */
  span: string;
  /** As text. */
  date: string;
  startsAt: string;
  endsAt: string;
}

/** OFFSET 0 keeps it one index probe for each row, whatever the planner thinks of the sizes. */
const none = (rows: string) => `not exists (select from ${rows} offset 0)`;

export const runsNot = (group: string) =>
  none(
    `memberships where "userId" = k.id and "groupId" = ${group} and active and role <> 'player'`,
  );

/** Core's `isFree`, of the keeper `k`. The tests of the search and the board hold the two together. */
export const isFree = ({ group, owner, span, date, startsAt, endsAt }: GameInSql) => `
  jsonb_path_exists(k.hours, '$[*] ? (@.from <= $from && $to <= @.to)', ${span})
  and not k."blockedDates" @> to_jsonb(${date})
  and ${runsNot(group)}
  and ${none(`keeper_ties where "keeperId" = k.id and "groupId" = ${group} and blocked`)}
  and ${none(`owner_blocks where "keeperId" = k.id and ("ownerId" = ${owner} or "groupId" = ${group})`)}
  and ${none(`invites where "keeperId" = k.id and booking in ('accepted', 'completed')
    and "endsAt" > ${startsAt} - k."gapMin" * 60000 and "startsAt" < ${endsAt} + k."gapMin" * 60000`)}
  and ${none(`outside_bookings own,
    lateral (select floor((${endsAt} + k."gapMin" * 60000 - 1 - own."startsAt") / ${WEEK}.0)::bigint as n) week
    where own."keeperId" = k.id and not own.closed and n >= 0 and (own.weeks is null or n < own.weeks)
      and not own.skipped @> to_jsonb(n) and ${startsAt} < own."endsAt" + n * ${WEEK} + k."gapMin" * 60000`)}`;
