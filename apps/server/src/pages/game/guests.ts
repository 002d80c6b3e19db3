import { html } from "hono/html";
import type { GamePage } from "@pelada/core";
import { field, form, note } from "../parts";
import type { Visit } from "../visit";
import { GAME_WORDS } from "./words";

/** One line until it is needed: most people bring nobody. */
export function guestCard(visit: Visit, { guests, game }: GamePage, typed?: string) {
  if (!guests || !game) return null;
  const words = GAME_WORDS[visit.language].guests;
  const about = (going: "0" | "1") => ({ game: game.id, want: "guest", going });
  const listed = guests.listed.map(({ name, waiting }) =>
    form(
      visit,
      html`<p class="row middle">
        <b>${waiting ? words.waiting(name) : words.listed(name)}</b>
        <button class="text">${words.remove}</button>
      </p>`,
      { ...about("0"), guest: name },
    ),
  );
  const again = guests.past.map(
    (name) =>
      html`<button class="outline" name="guest" value="${name}">${words.again(name)}</button>`,
  );
  const name = field({ name: "guest", label: words.name, value: typed, required: true });
  const bring = html`<details ${typed !== undefined && "open"}>
    <summary class="button text">${words.bring}</summary>
    <div class="stack">
      ${again.length > 0 && form(visit, html`${again}`, about("1"))}
      ${form(visit, html`${name} <button>${words.add}</button>`, about("1"))}
      <p class="muted">${words.fee}</p>
    </div>
  </details>`;
  const isLeftAlone = game.standing?.status === "declined" && listed.length > 0;
  return html`<section class="card tight">
    ${isLeftAlone && note("warn", words.leftAlone)} ${listed} ${guests.canBring && bring}
  </section>`;
}
