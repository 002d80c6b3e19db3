import { html } from "hono/html";
import { averageStars, DATE_WORDS, formatMoney, GAME_TYPES } from "@pelada/core";
import type { KeeperReviews, OwnKeeperPage } from "@pelada/core";
import { CALL_WORDS } from "../call/words";
import type { Page } from "../frame";
import { field, form, note, row } from "../parts";
import { contactField, nameField } from "../sign-in";
import type { Form } from "../site";
import type { Visit } from "../visit";
import { requestCard } from "./request";
import { KEEPER_WORDS } from "./words";

export type Shown = OwnKeeperPage & Pick<KeeperReviews, "ratings">;

export const TYPED_FIELDS = ["date", "startTime", "venueName"] as const;

/** What was sent and could not be taken, with why. */
export interface Trouble {
  typed?: Form;
  error?: string;
  bad?: readonly (typeof TYPED_FIELDS)[number][];
}

const DURATIONS = { 60: "1h", 90: "1h30", 120: "2h", 180: "3h" };

/** The first is chosen unless another was. */
function chips(
  legend: string,
  name: string,
  options: [value: string, label: string][],
  chosen = options[0]?.[0],
) {
  const chip = ([value, label]: [string, string]) =>
    html`<label>
      <input type="radio" name="${name}" value="${value}" ${value === chosen && "checked"} />
      <span>${label}</span>
    </label>`;
  return html`<fieldset>
    <legend>${legend}</legend>
    <div class="chips">${options.map(chip)}</div>
  </fieldset>`;
}

function askForm(
  visit: Visit,
  { keeper, cities, today, again }: Shown,
  { typed: sent, bad = [] }: Trouble,
) {
  const typed: Form = sent ?? (again ? { ...again, durationMin: `${again.durationMin}` } : {});
  const words = KEEPER_WORDS[visit.language];
  const { gameTypes } = CALL_WORDS[visit.language];
  const input = (
    name: (typeof TYPED_FIELDS)[number],
    type: "date" | "time" | "text",
    blank = "",
  ) => {
    const error = bad.includes(name) ? words.bad[name] : undefined;
    return field({
      name,
      type,
      label: words[name],
      value: typed[name] ?? blank,
      error,
      required: true,
    });
  };
  const content = html`<div class="pair">
      ${input("date", "date", today)} ${input("startTime", "time")}
    </div>
    ${input("venueName", "text")}
    ${
      cities.length > 1 &&
      chips(
        words.city,
        "city",
        cities.map((city) => [city, city]),
        typed.city,
      )
    }
    ${chips(words.durationMin, "durationMin", Object.entries(DURATIONS), typed.durationMin)}
    ${chips(
      words.gameType,
      "gameType",
      GAME_TYPES.map((type) => [type, gameTypes[type]]),
      typed.gameType,
    )}
    ${!visit.userId && html`${contactField(visit, typed.contact)} ${nameField(visit, typed.name)}`}
    <button class="going">${words.send}</button>
    <p class="muted">${words.how}</p>`;
  return html`<section class="card main">
    <h2>${again ? words.askAgain : words.ask}</h2>
    ${form(visit, content, { seen: `${keeper.priceCents}` })}
  </section>`;
}

/** A newcomer's page shows no row of zeros. */
function terms({ language }: Visit, { keeper }: Shown) {
  const words = KEEPER_WORDS[language];
  const percent = keeper.lateCancelPercent;
  const figures = ["gamesPlayed", "lateWithdrawals", "noShows"] as const;
  const { gameTypes } = CALL_WORDS[language];
  const { yearsInGoal, heightCm, pitches, contestedNoShows } = keeper;
  return html`<section class="card">
    ${keeper.bio && html`<p>${keeper.bio}</p>`}
    ${yearsInGoal !== null && row(words.years, `${yearsInGoal}`)}
    ${heightCm !== null && row(words.height, `${heightCm} cm`)}
    ${pitches.length > 0 && row(words.pitches, pitches.map((pitch) => gameTypes[pitch]).join(", "))}
    ${row(words.price, formatMoney(keeper.priceCents))}
    ${row(words.term, percent > 0 ? `${percent}%` : words.noFee)}
    ${keeper.payBefore && note("plain", words.payBefore)}
    ${figures.some((name) => keeper[name] > 0) && figures.map((name) => row(words[name], `${keeper[name]}`))}
    ${contestedNoShows > 0 && row(words.contestedNoShows, `${contestedNoShows}`)}
  </section>`;
}

function reviews({ language }: Visit, { keeper, ratings }: Shown) {
  const words = KEEPER_WORDS[language];
  const rating = ({ stars, month, comment, reply, disputed }: Shown["ratings"][number]) =>
    html`<div>
      <p class="row">
        <b role="img" aria-label="${words.stars(stars)}">${"★".repeat(stars).padEnd(5, "☆")}</b>
        <span class="muted">${DATE_WORDS[language].monthTitle(month)}</span>
      </p>
      ${comment && html`<p>${comment}</p>`}
      ${reply && html`<p class="muted">${words.reply(reply)}</p>`}
      ${disputed && html`<p class="muted">${words.disputed}</p>`}
    </div>`;
  return html`<section class="card">
    <h2>${words.ratings} <span class="muted">${words.raters(keeper.raters)}</span></h2>
    ${ratings.map(rating)}
  </section>`;
}

export function keeperPage(visit: Visit, shown: Shown, trouble: Trouble = {}): Page {
  const words = KEEPER_WORDS[visit.language];
  const { keeper, cities, paused, requests, ratings } = shown;
  const stars = averageStars(keeper);
  return {
    over: words.over,
    heading: keeper.name,
    under: [
      cities.join(", "),
      ...(stars === null ? [] : [words.rating(stars, keeper.ratingCount)]),
    ],
    preview: words.preview,
    status: trouble.typed ? 409 : 200,
    body: html`${(trouble.error ?? trouble.bad) && note("bad", trouble.error ?? words.refused)}
    ${visit.userId === keeper.id && note("plain", words.own)}
    ${requests.map((request) => requestCard(visit, request))} ${terms(visit, shown)}
    ${paused ? note("warn", words.paused) : askForm(visit, shown, trouble)}
    ${ratings.length > 0 && reviews(visit, shown)}`,
  };
}
