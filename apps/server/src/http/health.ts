import { z } from "zod";
import { ApiError, PROTOCOL } from "@pelada/core";
import type { Database } from "../database/database";
import { logFailure } from "../log";
import type { App } from "./app";
import { answers } from "./openapi";

export function addHealthRoute(app: App, database: Database): void {
  const schema = {
    summary: "Whether the server can read and write its database",
    response: answers(z.object({ ok: z.literal(true), protocol: z.int() })),
  };
  app.get("/health", { schema }, async () => {
    try {
      await database.query("select 1");
      await database.checkRoom?.();
    } catch (error) {
      logFailure("The health check", error);
      throw new ApiError({ error: "unavailable" });
    }
    return { ok: true, protocol: PROTOCOL } as const;
  });
}
