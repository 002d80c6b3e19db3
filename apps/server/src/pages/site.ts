import formBody from "@fastify/formbody";
import type { FastifyError, FastifyReply, FastifyRequest, onRequestHookHandler } from "fastify";
import { html } from "hono/html";
import { z } from "zod";
import { ApiError, HOUR, MINUTE, PAGES_ROOT, type RateLimit } from "@pelada/core";
import { addressOf, type App } from "../http/app";
import { noteError } from "../http/errors";
import { addOneClickUnsubscribe } from "../notices/unsubscribing";
import { createTally } from "../sync/pace";
import { documentOf, PAGE_HEADERS, type Page } from "./frame";
import { gone, note, SEAL_FIELD } from "./parts";
import { Detour, languageOf, visitOf, type PageParts, type Visit } from "./visit";
import { errorText, WORDS } from "./words";

const formSchema = z.record(z.string(), z.string());

/** For one address on one process, which may be a whole team on one Wi-Fi. */
export const PAGE_LIMITS = {
  opened: { max: 600, windowMs: MINUTE },
  posted: { max: 120, windowMs: MINUTE },
  /** For one person, from any address: each change is stored, and most need no account. */
  changed: { max: 30, windowMs: HOUR },
} satisfies Record<string, RateLimit>;

const FORM_LIMIT_BYTES = 16 * 1024;
const PREVIEWERS = /^WhatsApp\/|facebookexternalhit|TelegramBot|Twitterbot|Slackbot|Discordbot/;

export type Form = Record<string, string | undefined>;
export type Answer = Page | { redirect: string };

export interface PageRoute {
  /** Below `PAGES_ROOT`, as in "/lista/:secret". */
  path: string;
  /** Must change nothing: chats and mail scanners open links. */
  show(visit: Visit): Promise<Answer>;
  /** After a change it redirects, so that a reload sends nothing again. */
  submit?(visit: Visit, form: Form): Promise<Answer>;
}

/**
 * With no referrer a form's Origin is "null", and older browsers send no Sec-Fetch-Site, so the
 * seal decides. A request with no cookies speaks for nobody, and can do only what its link allows.
 */
function isOwnForm({ request, browser, userId, seal }: Visit, form: Form): boolean {
  if ((request.headers["sec-fetch-site"] ?? "same-origin") !== "same-origin") return false;
  return browser ? form[SEAL_FIELD] === seal : !userId;
}

function troublePage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Page {
  const { status, body } = noteError(error, request, reply);
  const language = languageOf(request);
  const { trouble, back } = WORDS[language];
  return {
    status,
    heading: trouble,
    body: html`${note("bad", errorText(body, language))} <a class="button" href="">${back}</a>`,
  };
}

/** Pages that need no script, sign-in or download. docs/pages.md shows how to add one. */
export async function addPages(app: App, parts: PageParts, routes: PageRoute[]): Promise<void> {
  const opened = createTally(parts.clock, PAGE_LIMITS.opened);
  const posted = createTally(parts.clock, PAGE_LIMITS.posted);
  const changed = createTally(parts.clock, PAGE_LIMITS.changed);
  const limit: onRequestHookHandler = (request, _reply, next) => {
    (request.method === "POST" ? posted : opened).spend(addressOf(request));
    next();
  };
  addOneClickUnsubscribe(app, parts, limit);

  async function send(request: FastifyRequest, reply: FastifyReply, answer: Answer) {
    reply.headers(PAGE_HEADERS);
    if ("redirect" in answer) return reply.redirect(answer.redirect, 303);
    const isPreviewer = PREVIEWERS.test(request.headers["user-agent"] ?? "");
    const reader = { language: languageOf(request), origin: parts.origin(), isPreviewer };
    const text = await documentOf(answer, reader);
    return reply
      .code(answer.status ?? 200)
      .type("text/html; charset=utf-8")
      .send(text);
  }

  async function submit(route: PageRoute, visit: Visit) {
    const form = formSchema.safeParse(visit.request.body).data;
    if (!form || !route.submit) throw new ApiError({ error: "invalid_request" });
    if (!isOwnForm(visit, form)) throw new ApiError({ error: "cross_site" });
    return route.submit(visit, form);
  }

  await app.register(
    async (site) => {
      // Only here: the API takes no forms, which another site could send.
      await site.register(formBody, { bodyLimit: FORM_LIMIT_BYTES });
      site.setErrorHandler((error: FastifyError, request, reply) =>
        send(
          request,
          reply,
          error instanceof Detour ? error.page : troublePage(error, request, reply),
        ),
      );
      site.addHook("onRequest", limit);
      const unknown: PageRoute = { path: "/*", show: (visit) => Promise.resolve(gone(visit)) };
      for (const route of [...routes, unknown]) {
        site.route({
          method: ["GET", "POST"],
          url: route.path,
          schema: { hide: true },
          async handler(request, reply) {
            const visit = await visitOf(parts, changed, request, reply);
            const answer = request.method === "POST" ? submit(route, visit) : route.show(visit);
            return send(request, reply, await answer);
          },
        });
      }
    },
    { prefix: PAGES_ROOT },
  );
}
