import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import { normalizeIP } from "@fastify/rate-limit";
import Fastify, { type FastifyRequest } from "fastify";
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import type { Settings } from "../settings";
import type { Authentication } from "../sign-in/authentication";
import { answerError } from "./errors";
import { addOpenApi } from "./openapi";
import { securityHeaders } from "./security-headers";

export const BODY_LIMIT_BYTES = 1024 * 1024;
/** Long enough for a full body to arrive over a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

export type App = Awaited<ReturnType<typeof createApp>>;

/** Who is asking, for rate limits. An IPv6 subscriber has a whole /64, so that counts as one. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Fastify with what every route shares, and no route but /openapi.json. */
export async function createApp(
  settings: Settings,
  {
    signedIn,
    signedInLately,
    cookieName,
  }: Omit<Authentication, "authenticate"> & { cookieName: string },
) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.decorate("signedIn", signedIn);
  app.decorate("signedInLately", signedInLately);
  app.decorateRequest("userId", "");
  app.decorateRequest("bearer", null);

  // JSON only: another site's page can post text without the browser asking first. Many clients
  // name JSON on every request, so an empty body is no body rather than bad JSON.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null) : parseJson(request, body, done)),
  );

  const secure = securityHeaders(settings);
  app.addHook("onRequest", (request, reply, next) => {
    reply.header("cache-control", "no-store");
    secure(request.raw, reply.raw, () => next());
  });

  await app.register(cookie);
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await addOpenApi(app, cookieName);
  return app;
}
