import { html } from "hono/html";
import { DATE_WORDS, localDate, localTime, type GamePage, type Language } from "@pelada/core";
import type { Html, Page } from "../frame";
import { field, form, note } from "../parts";
import { duesCard } from "../pay/page";
import type { Visit } from "../visit";
import { guestCard } from "./guests";
import { GAME_WORDS } from "./words";

type Game = NonNullable<GamePage["game"]>;
/** All that answering needs to know of a game. */
type Answerable = Omit<Game, "list" | "capacity" | "hasKeeperPlaces" | "isPast">;
type Group = Pick<GamePage, "groupName">;

/** Why the last form did nothing, and what was typed in it. */
export interface Trouble {
  error?: string;
  typed?: string;
  guest?: string;
}

const moment = ({ language }: Visit, instant: number, zone: string) =>
  DATE_WORDS[language].dateAndTime(localDate(instant, zone), localTime(instant, zone));

const because = (language: Language, news: string, reason: string | null) =>
  reason ? `${news} ${GAME_WORDS[language].reason}: ${reason}` : news;

/** What the page showed, which the answer is about. */
const shown = (game: Answerable) => ({
  game: game.id,
  revision: String(game.revision),
  promoted: game.standing?.unseen === "promotion" ? "1" : "",
});

function standingNotes(visit: Visit, { standing, zone, takesAnswers }: Answerable) {
  if (!standing) return [];
  const words = GAME_WORDS[visit.language];
  const { status, position, heldUntil, byDefault, deadlineAt } = standing;
  const placed = byDefault
    ? words.fixedPlace(deadlineAt === null ? null : moment(visit, deadlineAt, zone))
    : words.confirmed;
  const unseen = takesAnswers && standing.unseen;
  const priority = heldUntil === null ? "" : words.heldUntil(moment(visit, heldUntil, zone));
  return [
    status === "confirmed" && note("good", unseen === "promotion" ? words.promoted : placed),
    status === "waitlist" && note("warn", `${words.waiting(position)} ${priority}`),
    standing.willBeSeated && note("good", words.willBeSeated),
    status === "declined" && note("plain", words.declined),
    status === "hired" && note("good", words.hired),
    takesAnswers && standing.changed && note("warn", words.changed),
  ];
}

function nameChooser({ language }: Visit, { choices, game }: GamePage, typed?: string) {
  const words = GAME_WORDS[language];
  const label = choices.length > 0 ? words.otherName : words.typeName;
  const chip = ({ id, name }: GamePage["choices"][number]) =>
    html`<label><input type="radio" name="person" value="${id}" /><span>${name}</span></label>`;
  return html`<fieldset>
      <legend>${words.who}</legend>
      ${choices.length > 0 && html`<div class="chips">${choices.map(chip)}</div>`}
    </fieldset>
    ${field({ name: "typed", label, value: typed, autocomplete: "name" })}
    ${
      game?.hasKeeperPlaces &&
      html`<div class="chips">
        <label><input type="checkbox" name="keeper" value="1" /><span>${words.keeper}</span></label>
      </div>`
    }`;
}

/** "Vou" and "Não vou" under a question, or why the game takes no answer. */
export function answerCard(visit: Visit, game: Answerable, question: Html) {
  const words = GAME_WORDS[visit.language];
  if (game.cancelled)
    return note("bad", because(visit.language, words.cancelled, game.cancelReason));
  if (!game.takesAnswers) return note("plain", words.started);
  const canConfirm = game.standing?.canConfirm ?? game.opensAt === null;
  // Both buttons keep their places, so that the tail of a double tap repeats the same answer.
  const { status = "none", unseen = null } = game.standing ?? {};
  const chosen = (going: boolean) =>
    status !== "none" &&
    !unseen &&
    html`aria-pressed="${String((status !== "declined") === going)}"`;
  const content = html`${question} ${standingNotes(visit, game)}
    ${game.opensAt !== null && note("plain", words.opens(moment(visit, game.opensAt, game.zone)))}
    <div class="pair held">
      ${canConfirm && html`<button class="going" name="going" value="1" ${chosen(true)}>${words.going}</button>`}
      <button class="danger" name="going" value="0" ${chosen(false)}>${words.notGoing}</button>
    </div>
    ${game.standing?.dropIsLate && html`<p class="muted">${words.late}</p>`}`;
  return html`<section class="card main">${form(visit, content, shown(game))}</section>`;
}

function askCaller(visit: Visit, view: GamePage, game: Game, typed?: string) {
  const words = GAME_WORDS[visit.language];
  if (view.removed && game.takesAnswers) {
    return note("bad", words.refusals.removed_from_group ?? words.refused);
  }
  const question = view.asksName
    ? nameChooser(visit, view, typed)
    : html`<h2>${view.myName ? words.ask(view.myName) : words.askAnyone}</h2>
        ${!view.myName && html`<p class="muted">${words.joins}</p>`}`;
  return answerCard(visit, game, question);
}

function nextGame({ language }: Visit, { onward }: GamePage) {
  if (!onward) return null;
  const when = DATE_WORDS[language].dateAndTime(onward.date, onward.startTime);
  return html`<a class="button" href="${onward.path}">${GAME_WORDS[language].next(when)}</a>`;
}

function skippedGame({ language }: Visit, { skipped }: GamePage) {
  if (!skipped) return null;
  const news = GAME_WORDS[language].skipped(DATE_WORDS[language].shortDate(skipped.date));
  return note("bad", because(language, news, skipped.reason));
}

function otherGames({ language }: Visit, { others, onward }: GamePage) {
  const games = others.filter(({ path }) => path !== onward?.path);
  const links = games.map(
    ({ path, date, startTime, standing }) =>
      html`<a class="row leads" href="${path}">
        <b>${DATE_WORDS[language].terseDateAndTime(date, startTime)}</b>
        <span>${GAME_WORDS[language].inOther[standing]}</span>
      </a>`,
  );
  return games.length > 0 && html`<section class="card tight">${links}</section>`;
}

function lists({ language }: Visit, { list, capacity }: Game) {
  const words = GAME_WORDS[language];
  return (Object.keys(words.lists) as (keyof typeof list)[]).map((part) => {
    const people = list[part];
    const count = part === "confirmed" ? `${people.length}/${capacity}` : people.length;
    const items = people.map(({ name, isMe }) =>
      isMe ? html`<li><b>${name} (${words.you})</b></li>` : html`<li>${name}</li>`,
    );
    if (people.length === 0 && part !== "confirmed") return null;
    return html`<section class="card">
      <h2>${words.lists[part]} (${count})</h2>
      ${
        people.length > 0
          ? html`<ol>
              ${items}
            </ol>`
          : html`<p class="muted">${words.nobody}</p>`
      }
    </section>`;
  });
}

function accountOffer(visit: Visit, { heldName, groupId, game }: GamePage) {
  const words = GAME_WORDS[visit.language];
  const button = (text: string, want: string) =>
    form(visit, html`<button class="outline">${text}</button>`, { want });
  const inApp = groupId && `/g/${groupId}${game ? `/game/${game.id}` : ""}`;
  return html`${
    heldName &&
    html`<section class="card">
      <p>${visit.userId ? words.isItYou(heldName) : words.keepWhy}</p>
      ${button(visit.userId ? words.itIsMe(heldName) : words.keep, "keep")}
      <p class="muted">${words.notYou(heldName)}</p>
    </section>`
  }
  ${inApp && html`<a class="button outline" href="${inApp}">${words.openApp}</a>`}`;
}

export function headOf({ language }: Visit, { groupName }: Group, game: Answerable) {
  const when = DATE_WORDS[language].dateAndTime(game.date, game.startTime);
  return {
    over: groupName,
    heading: when.charAt(0).toUpperCase() + when.slice(1),
    under: [game.venueName],
    preview: GAME_WORDS[language].preview(when),
  };
}

export function gamePage(
  visit: Visit,
  view: GamePage,
  { error, typed, guest }: Trouble = {},
): Page {
  const words = GAME_WORDS[visit.language];
  const { game } = view;
  const trouble = error && note("bad", error);
  if (!game) {
    const body = html`${trouble} ${note("plain", words.noGameText)} ${duesCard(visit, view.dues)}
    ${accountOffer(visit, view)}`;
    return { over: view.groupName, heading: words.noGame, body };
  }
  const signIn = html`<button class="text slim">${words.signIn}</button>`;
  return {
    ...headOf(visit, view, game),
    status: error ? 409 : 200,
    body: html`${trouble} ${view.asksName && form(visit, signIn, { want: "signIn" })}
    ${skippedGame(visit, view)} ${askCaller(visit, view, game, typed)}
    ${guestCard(visit, view, guest)} ${nextGame(visit, view)} ${duesCard(visit, view.dues)}
    ${otherGames(visit, view)} ${!game.cancelled && lists(visit, game)} ${accountOffer(visit, view)}`,
  };
}

/** Giving up a place that someone is waiting for cannot be undone, so it is asked first. */
export function giveUpPage(visit: Visit, view: Group, game: Answerable): Page | null {
  const what = game.standing?.wouldLose;
  if (!what) return null;
  const words = GAME_WORDS[visit.language];
  const [question, why, confirm] = words.giveUp[what];
  // Staying comes first, where the tail of a double tap on "Não vou" lands.
  const content = html`<h2>${question}</h2>
    <p>${why} ${game.standing?.dropIsLate && words.late}</p>
    <a class="button" href="">${words.stay}</a> <button class="danger">${confirm}</button>`;
  const sure = form(visit, content, { ...shown(game), going: "0", sure: "1" });
  return { ...headOf(visit, view, game), body: html`<section class="card main">${sure}</section>` };
}
