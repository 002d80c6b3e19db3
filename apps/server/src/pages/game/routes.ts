import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  answerErrand,
  ApiError,
  GAME_PARAMETER,
  gamePageView,
  guestErrand,
  idOfSecret,
  keepNameErrand,
  LIST_PAGE,
  MAX_NAME_LENGTH,
  onwardView,
  PERSON_PAGES,
  personName,
  secretOf,
} from "@pelada/core";
import type { LinkCaller, Refusal } from "@pelada/core";
import { gone } from "../parts";
import { claim, showDebts } from "../pay/routes";
import { needAccount } from "../sign-in";
import type { Answer, Form, PageRoute } from "../site";
import type { Visit } from "../visit";
import { WORDS } from "../words";
import { gamePage, giveUpPage, type Trouble } from "./page";
import { GAME_WORDS } from "./words";

export const answerForm = z.object({
  game: z.uuid(),
  revision: z.coerce.number().int().min(0),
  going: z.enum(["0", "1"]),
  person: z.uuid().optional(),
});

const read = (visit: Visit, caller: LinkCaller) =>
  visit.sync.look((db, now) => gamePageView(db, now, caller, visit.language));

/** A personal link's address may name a game other than the next. */
function namedGame({ query }: Visit): string | undefined {
  const secret = query[GAME_PARAMETER];
  return (typeof secret === "string" && idOfSecret(secret)) || undefined;
}

async function show(visit: Visit, caller: LinkCaller, trouble?: Trouble): Promise<Answer> {
  const view = await read(visit, caller);
  if (view) {
    // An address that was saved must not stay on a game that is past.
    const isPast = !view.game || view.game.isPast;
    return namedGame(visit) && isPast ? { redirect: visit.path } : gamePage(visit, view, trouble);
  }
  const onward = await visit.sync.look((db, now) => onwardView(db, now, caller));
  return onward ? { redirect: onward.path } : gone(visit);
}

async function outcome(visit: Visit, caller: LinkCaller, refusal: Refusal | null, typed?: string) {
  // The second tap of a double tap finds its name taken, by itself.
  if (!refusal || refusal.code === "already_exists") {
    const named = namedGame(visit);
    return { redirect: visit.path + (named ? `?${GAME_PARAMETER}=${secretOf(named)}` : "") };
  }
  const words = GAME_WORDS[visit.language];
  return show(visit, caller, { error: words.refusals[refusal.code] ?? words.refused, typed });
}

/** Whom a newcomer says that they are, or what is wrong with it. What they typed comes first. */
function whoIsIt({ language, browser }: Visit, { typed = "", keeper }: Form, picked?: string) {
  const words = GAME_WORDS[language];
  if (!browser) return { error: WORDS[language].noCookies };
  if (typed.trim() === "") return picked ? { as: { id: picked } } : { error: words.noName };
  const name = personName.safeParse(typed).data;
  return name
    ? { as: { id: randomUUID(), typed: name, keeper: !!keeper } }
    : { error: words.badName(MAX_NAME_LENGTH) };
}

async function answer(visit: Visit, entered: LinkCaller, form: Form): Promise<Answer> {
  const fields = answerForm.safeParse(form).data;
  if (!fields) throw new ApiError({ error: "invalid_request" });
  const caller = { ...entered, sessionId: fields.game };
  const view = await read(visit, caller);
  if (!view) return gone(visit);
  // A personal link outlives the game that an old tab still shows.
  if (!view.game) return { redirect: visit.path };
  const going = fields.going === "1";
  if (!view.game.takesAnswers) return { ...gamePage(visit, view), status: 409 };
  const question = !going && !form.sure && giveUpPage(visit, view, view.game);
  if (question) return question;

  const { typed = "" } = form;
  const { as, error } = view.asksName ? whoIsIt(visit, form, fields.person) : {};
  if (error) return gamePage(visit, view, { error, typed });
  if (visit.userId && !view.myName) await needAccount(visit, form);
  const given = { going, revision: fields.revision, sawPromotion: !!form.promoted, as };
  const errand = await visit.sync.look((db, now) => answerErrand(db, now, caller, given));
  return errand ? outcome(visit, caller, await visit.attempt(errand), typed) : gone(visit);
}

async function answerForGuest(visit: Visit, entered: LinkCaller, form: Form): Promise<Answer> {
  const fields = answerForm.pick({ game: true, going: true }).safeParse(form).data;
  if (!fields) throw new ApiError({ error: "invalid_request" });
  const caller = { ...entered, sessionId: fields.game };
  const name = personName.safeParse(form.guest).data;
  if (!name) {
    const error = GAME_WORDS[visit.language].badName(MAX_NAME_LENGTH);
    return show(visit, caller, { error, guest: form.guest ?? "" });
  }
  const given = { name, going: fields.going === "1", newId: randomUUID() };
  const errand = await visit.sync.look((db, now) => guestErrand(db, now, caller, given));
  return outcome(visit, caller, errand && (await visit.attempt(errand)));
}

async function signIn(visit: Visit, entered: LinkCaller, form: Form): Promise<Answer> {
  const view = await read(visit, entered);
  if (!view) return gone(visit);
  const keeps = form.want === "keep";
  const name = (keeps && view.heldName) || undefined;
  const position = (keeps && view.heldPosition) || undefined;
  const caller = { ...entered, userId: await needAccount(visit, form, { name, position }) };
  const errand = keeps && (await visit.sync.look((db, now) => keepNameErrand(db, now, caller)));
  const refusal = errand ? await visit.attempt(errand) : null;
  // A personal link ends as its name passes to the account.
  if (errand && !refusal && caller.by === "person") return { redirect: "/" };
  return outcome({ ...visit, userId: caller.userId }, caller, refusal);
}

function routeOf(by: LinkCaller["by"], path: string): PageRoute {
  const callerOf = (visit: Visit): LinkCaller => ({
    by,
    secret: visit.params.secret ?? "",
    userId: visit.userId,
    browser: visit.browser,
    sessionId: namedGame(visit),
  });
  return {
    path: `${path}/:secret`,
    async show(visit) {
      const debts = visit.query.de !== undefined && (await showDebts(visit, callerOf(visit)));
      return debts || show(visit, callerOf(visit));
    },
    submit(visit, form) {
      if (form.asked) return claim(visit, callerOf(visit), form);
      const step = form.want === "guest" ? answerForGuest : form.want ? signIn : answer;
      return step(visit, callerOf(visit), form);
    },
  };
}

export const gameRoutes = [routeOf("list", LIST_PAGE), routeOf("person", PERSON_PAGES.answer)];
