import { z } from "zod";
import {
  ApiError,
  invitePreviewSchema,
  SIGN_IN_LIMITS,
  type SyncService,
  parseInviteLink,
} from "@pelada/core";
import type { Clock } from "../clock";
import { keysOf, readAllowances } from "../database/allowances";
import type { Database } from "../database/database";
import { digest } from "../digest";
import { addressOf, type App } from "../http/app";
import { answers } from "../http/openapi";
import { readIndexPage } from "./browser-build";
import { invitePage } from "./invite-page";

export interface InviteParts {
  database: Database;
  clock: Clock;
  webDir: string;
  /** Where links to this server start. */
  origin: () => string;
  game: Pick<SyncService, "previewInvite">;
}

/**
 * Only unknown codes count against an address, and each of them once: a whole team on one Wi-Fi
 * can tap a good link, or last month's, as often as it likes.
 */
async function findInvite(parts: InviteParts, typed: string, caller: string) {
  const { database, clock, game } = parts;
  const code = parseInviteLink(typed)?.code;
  if (!code) throw new ApiError({ error: "not_found" });

  const limit = SIGN_IN_LIMITS.unknownInvitesPerAddress;
  const guesses = { key: `unknownInvitesPerAddress:${digest(caller)}`, limit };
  (await readAllowances(database, [guesses], clock())).refuseIfSpent();
  const group = await game.previewInvite(code);
  if (group) return group;

  const thisCode = {
    key: `unknownInvite:${digest(`${caller} ${code}`)}`,
    limit: { ...limit, max: 1 },
  };
  await database.transaction(keysOf([guesses]), async (tx) => {
    const allowances = await readAllowances(tx, [guesses, thisCode], clock());
    if (allowances.waitMs === 0) await allowances.spend();
  });
  throw new ApiError({ error: "not_found" });
}

export function addInviteRoutes(app: App, parts: InviteParts): void {
  const params = z.object({ code: z.string() });

  app.get(
    "/invites/:code",
    {
      schema: {
        summary: "The group that an invite code leads to",
        params,
        response: answers(invitePreviewSchema),
      },
    },
    (request) => findInvite(parts, request.params.code, addressOf(request)),
  );

  app.get("/j/:code/:gameId?", { schema: { hide: true, params } }, async (request, reply) => {
    let page = await readIndexPage(parts.webDir);
    try {
      const group = await findInvite(parts, request.params.code, addressOf(request));
      const link = new URL(parts.origin());
      link.pathname = request.url.replace(/\?.*/, "");
      page = invitePage(page, group, link);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The app still opens, and says what is wrong with the link.
      reply.code(error.status);
    }
    return reply.type("text/html; charset=utf-8").header("cache-control", "no-cache").send(page);
  });
}
