import { html } from "hono/html";
import { DATE_WORDS, formatMoney, type GamePage, type PayPage } from "@pelada/core";
import type { Page } from "../frame";
import { form, note, pixCode, row } from "../parts";
import type { Visit } from "../visit";
import { writeAsked } from "./asked";
import { PAY_WORDS } from "./words";

/** The page's query for what is due now. */
export const queryOfDue = ({ due }: Pick<PayPage, "due">) => `?de=${writeAsked(due)}`;

function titleOf({ language }: Visit, line: PayPage["asked"][number]): string {
  const { kind, date, period, description, guest } = line;
  const when =
    kind === "monthly"
      ? period.split("-").reverse().join("/")
      : DATE_WORDS[language].dayAndMonth(date);
  const parts = [description, PAY_WORDS[language].kinds[kind], when, guest && `(${guest})`];
  return parts.filter(Boolean).join(" ");
}

const claimForm = (visit: Visit, { asked }: PayPage, title: string) =>
  form(visit, html`<button class="going">${title}</button>`, { asked: writeAsked(asked) });

/** The old code is gone, since paying it would be wrong, but whoever did pay it can still say so. */
function changed(visit: Visit, view: PayPage) {
  const words = PAY_WORDS[visit.language];
  const was = formatMoney(view.askedCents);
  return html`<section class="card main">
    ${note("warn", words.changed(was, formatMoney(view.dueCents)))}
    ${view.due.length > 0 && html`<a class="button" href="${queryOfDue(view)}">${words.seeNew}</a>`}
    ${view.hasKey && claimForm(visit, view, words.paidEarlier(was))}
  </section>`;
}

function toPay(visit: Visit, view: PayPage) {
  const words = PAY_WORDS[visit.language];
  const { asked, askedCents: cents, dueCents, payee, payerName } = view;
  // The name comes first, since a code has room for only the start of this.
  const description = [payerName, asked.map((line) => titleOf(visit, line)).join(", ")].join(" - ");
  const more =
    dueCents > cents &&
    html`${note("warn", words.more(formatMoney(dueCents - cents)))}
      <a class="button outline" href="${queryOfDue(view)}">
        ${words.payAll(formatMoney(dueCents))}
      </a>`;
  const claim = html`<p class="muted">${words.afterPaying}</p>
    ${claimForm(visit, view, words.paid)}`;
  const pix =
    payee &&
    html`<section class="card main">
      ${pixCode(visit, { ...payee, cents, description }, claim)}
    </section>`;
  return html`${view.wasDenied && note("bad", words.denied)}
    <section class="card">
      ${asked.map((line) => row(titleOf(visit, line), formatMoney(line.cents)))}
      ${row(words.total, formatMoney(cents), true)} ${more}
    </section>
    ${pix ?? note("warn", words.noKey)}`;
}

/** On a game's page: what is owed, with the way to pay it. Nothing if all is settled. */
export function duesCard(visit: Visit, dues: GamePage["dues"]) {
  if (!dues) return null;
  const words = PAY_WORDS[visit.language];
  const { dueCents, claimedCents, wasDenied } = dues;
  return html`${wasDenied && note("bad", words.denied)}
  ${claimedCents > 0 && note("good", words.claimed(formatMoney(claimedCents)))}
  ${
    dueCents > 0 &&
    html`<section class="card tight">
      <p class="row middle">
        <b>${words.owes(formatMoney(dueCents))}</b>
        <a class="button text" href="${queryOfDue(dues)}">${words.pay}</a>
      </p>
    </section>`
  }`;
}

export function payPage(
  visit: Visit,
  view: PayPage,
  { error, fromGame }: { error?: string; fromGame: boolean },
): Page {
  const words = PAY_WORDS[visit.language];
  const { asked, claimedCents } = view;
  return {
    over: view.groupName,
    heading: view.payerName ?? "",
    preview: words.preview,
    status: error ? 409 : 200,
    body: html`${error && note("bad", error)}
    ${claimedCents > 0 && note("good", words.claimed(formatMoney(claimedCents)))}
    ${asked.length > 0 && (view.holds ? toPay : changed)(visit, view)}
    ${asked.length === 0 && claimedCents === 0 && note("good", words.nothing)}
    ${fromGame && html`<a class="button text" href="${visit.path}">${words.backToGame}</a>`}`,
  };
}
