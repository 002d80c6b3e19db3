import { randomBytes } from "node:crypto";
import { extname } from "node:path";
import {
  ApiError,
  DOWNLOAD_MINUTES,
  DOWNLOAD_TYPES,
  downloadAnswerSchema,
  downloadRequestSchema,
  HOUR,
  MAX_DOWNLOAD_BYTES,
  MINUTE,
} from "@pelada/core";
import { and, eq, gt } from "drizzle-orm";
import { z } from "zod";
import type { Clock } from "../clock";
import { keysOf, readAllowances } from "../database/allowances";
import type { Database } from "../database/database";
import { downloads } from "../database/schema/downloads";
import { digest } from "../digest";
import type { App } from "../http/app";
import { answers, SIGNED_IN } from "../http/openapi";

const PER_ACCOUNT = { max: 20, windowMs: HOUR };

export function addDownloadRoutes(app: App, database: Database, clock: Clock): void {
  app.post(
    "/downloads",
    {
      onRequest: app.signedIn,
      bodyLimit: MAX_DOWNLOAD_BYTES * 1.5,
      schema: {
        summary: "Get a short-lived link to a file that the app made. It ends my previous one",
        security: SIGNED_IN,
        body: downloadRequestSchema,
        response: answers(downloadAnswerSchema),
      },
    },
    async ({ userId, body }) => {
      const key = randomBytes(16).toString("base64url");
      const file = {
        ...body,
        keyHash: digest(key),
        expiresAt: clock() + DOWNLOAD_MINUTES * MINUTE,
      };
      const limits = [{ key: `downloads:${userId}`, limit: PER_ACCOUNT }];
      await database.transaction(keysOf(limits), async (tx) => {
        const allowances = await readAllowances(tx, limits, clock());
        allowances.refuseIfSpent();
        await allowances.spend();
        await tx.orm
          .insert(downloads)
          .values({ accountId: userId, ...file })
          .onConflictDoUpdate({ target: downloads.accountId, set: file });
      });
      return { path: `/downloads/${key}/${body.name}` };
    },
  );

  app.get(
    "/downloads/:key/:name",
    {
      schema: {
        summary: "That file. The address is the secret, since another browser may open it",
        params: z.object({ key: z.string(), name: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const [file] = await database.orm
        .select()
        .from(downloads)
        .where(and(eq(downloads.keyHash, digest(params.key)), gt(downloads.expiresAt, clock())));
      if (!file) throw new ApiError({ error: "not_found" });
      return reply
        .type(DOWNLOAD_TYPES[extname(file.name).slice(1) as keyof typeof DOWNLOAD_TYPES])
        .header("content-disposition", `attachment; filename="${file.name}"`)
        .send(Buffer.from(file.base64, "base64"));
    },
  );
}
