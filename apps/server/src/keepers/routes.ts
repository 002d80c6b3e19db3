import { ApiError, callBoard, keeperPage, keeperReviews, keeperSearchQuery } from "@pelada/core";
import type { Group, KeeperReviews, Session } from "@pelada/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";
import { createTally, SYNC_LIMITS } from "../sync/pace";
import { findCalls } from "./board";
import { ratingsOf } from "./ratings";
import { findKeepers, PUBLIC_COLUMNS } from "./search";

const runs = (groupId: string) => `exists (select from memberships
  where "userId" = $1::uuid and "groupId" = ${groupId} and active and role <> 'player')`;

const GAME = `select to_json(s) as game, to_json(g) as "group"
  from sessions s join groups g on g.id = s."groupId" where s.id = $2::uuid and ${runs("g.id")}`;

const REVIEWS = `select to_json(keeper) as keeper, ${ratingsOf("keeper.id")} as ratings
  from (select ${PUBLIC_COLUMNS} from keeper_profiles k where id = $3::uuid) keeper
  where ${runs("$2::uuid")}`;

/** To anyone but the group's admins, the game or keeper does not exist. */
function only<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError({ error: "not_found" });
  return row;
}

export function addKeeperRoutes(app: App, database: Database, clock: Clock): void {
  const asked = createTally(clock, SYNC_LIMITS.requests);
  async function onRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    await app.signedIn(request, reply);
    asked.spend(request.userId);
  }

  app.get(
    "/marketplace/calls",
    {
      onRequest,
      schema: {
        summary: "The listed calls in the caller's cities and free hours. For goalkeepers.",
        security: SIGNED_IN,
        response: answers(callBoard),
      },
    },
    ({ userId }) => findCalls(database, userId, clock()),
  );

  app.get(
    "/marketplace/keepers",
    {
      onRequest,
      schema: {
        summary: "The goalkeepers who are free for a game. For its group's admins.",
        security: SIGNED_IN,
        querystring: keeperSearchQuery,
        response: answers(keeperPage),
      },
    },
    async ({ userId, query }) => {
      const { group, game } = only(
        await database.query<{ group: Group; game: Session }>(GAME, [userId, query.sessionId]),
      );
      return findKeepers(database, group, game, query);
    },
  );

  app.get(
    "/marketplace/reviews",
    {
      onRequest,
      schema: {
        summary: "A goalkeeper's public profile and latest ratings. For a group's admins.",
        security: SIGNED_IN,
        querystring: z.object({ groupId: z.uuid(), keeperId: z.uuid() }),
        response: answers(keeperReviews),
      },
    },
    async ({ userId, query }) =>
      only(await database.query<KeeperReviews>(REVIEWS, [userId, query.groupId, query.keeperId])),
  );
}
