import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { z } from "zod";
import { apiErrorSchema } from "@pelada/core";
import server from "../../package.json" with { type: "json" };

/** The `security` of a route that needs a token. */
export const SIGNED_IN: Record<string, string[]>[] = [{ bearer: [] }, { cookie: [] }];

/** The `response` of a route: `schema`, or an error. */
export function answers<Schema extends z.ZodType>(schema: Schema) {
  return { 200: schema, "4xx": apiErrorSchema, "5xx": apiErrorSchema };
}

/** Describes the routes that are added after it. */
export async function addOpenApi(app: FastifyInstance, cookieName: string): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Pelada", version: server.version },
      components: {
        securitySchemes: {
          bearer: { type: "http", scheme: "bearer" },
          cookie: { type: "apiKey", in: "cookie", name: cookieName },
        },
      },
    },
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
