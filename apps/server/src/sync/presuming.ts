import type { Head, Presumed } from "@pelada/core";
import { lockKey } from "../database/lock-key";
import { tokenStands } from "../sign-in/accounts";
import { matching, selectStanding } from "./reading";
import type { Bind } from "./reading";

/**
 * Takes the scope's lock and moves its head on, if all is as presumed, and then gives the user's
 * standing. Otherwise it gives no row.
 *
 * A statement sees the database as it was before it took the lock. But whoever writes under that
 * lock rewrites the head, and PostgreSQL judges a row that is rewritten meanwhile again: its `xmin`
 * is then not the one that was seen.
 */
export function advanceIf(presumed: Presumed, next: Head, bind: Bind): string {
  const { epoch, head, queries, count, mark, opIds, oldOpIds, token } = presumed;
  const [scope, userId] = [bind(head.id), bind(presumed.userId)];
  const counts = matching(queries, bind).map(({ from }) => ` + (select count(*) ${from})`);
  return `update scopes set version = ${bind(next.version)}::bigint,
      tables = ${bind(JSON.stringify(next.tables))}::text::jsonb
    from (${selectStanding(userId)} offset 0) standing
    where id = ${scope}::uuid and scopes.xmin = (select xmin from scopes where id = ${scope}::uuid)
      and (select pg_try_advisory_xact_lock(${bind(lockKey(head.id))}::bigint))
      and epoch = ${bind(epoch)}::uuid
      and version = ${bind(head.version)}::bigint and forgotten = ${bind(head.forgotten ?? 0)}::bigint
      and ${bind(count)}::bigint = 0${counts.join("")}
      and ${bind(mark.seq)}::bigint = coalesce((
        select case when exists (select from json_array_elements(recent) result
          where result ->> 'id' = any(${bind(opIds)}::text[])) then -1 else seq end
        from devices where "userId" = ${userId}::uuid and id = ${bind(mark.id)}::uuid), 0)
      ${oldOpIds.length > 0 ? `and not ${ranBefore(userId, bind(oldOpIds))}` : ""}
      ${token ? `and ${tokenStands(bind(token), userId)}` : ""}
    returning to_json(standing) as standing`;
}

const ranBefore = (userId: string, opIds: string) =>
  `exists (select from unnest(${opIds}::uuid[]) wanted,
    lateral (select from ops where "userId" = ${userId}::uuid and id = wanted offset 0) found)`;
