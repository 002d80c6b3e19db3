import { html } from "hono/html";
import { ApiError, DATE_WORDS, noticeAnswerErrand, noticePageView, noticePath } from "@pelada/core";
import type { NoticePage, Sent } from "@pelada/core";
import { findMessageLink, MESSAGE_PAGES } from "../../notices/message-links";
import type { Page } from "../frame";
import { answerCard, giveUpPage, headOf } from "../game/page";
import { answerForm } from "../game/routes";
import { GAME_WORDS } from "../game/words";
import { gone, note } from "../parts";
import type { Answer, Form, PageRoute } from "../site";
import type { Visit } from "../visit";
import { debtCard } from "./debt";
import { MESSAGE_WORDS } from "./words";

const linkOf = ({ database, params, clock }: Visit) =>
  findMessageLink(database, params.secret ?? "", "read", clock());

const read = (visit: Visit, sent: Sent) =>
  visit.sync.look((db, now) => noticePageView(db, now, sent, visit.language));

function noticePage(visit: Visit, { notices, games, debts }: NoticePage, error?: string): Page {
  const [first] = notices;
  if (!first) return gone(visit);
  const words = MESSAGE_WORDS[visit.language];
  const ask = (game: NoticePage["games"][number]) => {
    const when = DATE_WORDS[visit.language].dateAndTime(game.date, game.startTime);
    // Among several games, a bare "cancelled" would not say which.
    const isClear = game.takesAnswers || games.length === 1;
    return isClear && answerCard(visit, game, html`<h2>${words.ask(when)}</h2>`);
  };
  const [only, another] = games;
  const head =
    only && !another
      ? headOf(visit, { groupName: first.title }, only)
      : { over: first.title, heading: words.heading(notices.length) };
  return {
    ...head,
    status: error ? 409 : 200,
    body: html`${error && note("bad", error)}
      <section class="card">${notices.map(({ text }) => html`<p>${text}</p>`)}</section>
      ${games.map(ask)} ${debts.map((debt) => debtCard(visit, debt))}
      <a class="button outline" href="${noticePath(first.id)}">${words.openApp}</a>`,
  };
}

async function sayPaid(visit: Visit, form: Form): Promise<Answer> {
  const sent = await linkOf(visit);
  const view = sent && (await read(visit, sent));
  const debt = view?.debts.find(({ inviteId }) => inviteId === form.invite);
  if (!sent || !view || !debt) return gone(visit);
  // A second tap finds nothing left to pay.
  if (!debt.toPay) return { redirect: visit.path };
  const { cents, claim } = debt.toPay;
  const isRefused =
    cents !== Number(form.cents) || (await visit.act(sent.userId, claim.command, claim.input));
  if (!isRefused) return { redirect: visit.path };
  return noticePage(visit, view, MESSAGE_WORDS[visit.language].amountChanged);
}

/** What an SMS or an e-mail was about. It answers as the message's person, whoever is signed in. */
export const readRoute: PageRoute = {
  path: `${MESSAGE_PAGES.read}/:secret`,

  async show(visit) {
    const sent = await linkOf(visit);
    return sent ? noticePage(visit, await read(visit, sent)) : gone(visit);
  },

  async submit(visit, form) {
    if (form.invite) return sayPaid(visit, form);
    const fields = answerForm.safeParse(form).data;
    if (!fields) throw new ApiError({ error: "invalid_request" });
    const sent = await linkOf(visit);
    const view = sent && (await read(visit, sent));
    const game = view?.games.find(({ id }) => id === fields.game);
    if (!sent || !view || !game) return gone(visit);
    const going = fields.going === "1";
    const group = { groupName: view.notices[0]?.title ?? "" };
    const question = game.takesAnswers && !going && !form.sure && giveUpPage(visit, group, game);
    if (question) return question;
    const { revision } = fields;
    const given = { sessionId: game.id, going, revision, sawPromotion: !!form.promoted };
    const errand = await visit.sync.look((db, now) => noticeAnswerErrand(db, now, sent, given));
    if (!errand) return gone(visit);
    const refusal = await visit.attempt(errand);
    if (!refusal) return { redirect: visit.path };
    const words = GAME_WORDS[visit.language];
    return noticePage(
      visit,
      await read(visit, sent),
      words.refusals[refusal.code] ?? words.refused,
    );
  },
};
