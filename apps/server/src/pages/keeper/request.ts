import { html } from "hono/html";
import { DATE_WORDS, formatMoney, type OwnKeeperPage } from "@pelada/core";
import { form, note, pixCode, row } from "../parts";
import type { Visit } from "../visit";
import { KEEPER_WORDS } from "./words";

/** A client may never open the app, so a counter-offer and the Pix are answered here. */
export function requestCard(visit: Visit, request: OwnKeeperPage["requests"][number]) {
  const { id, date, startTime, venueName, booking, payment, counterCents, toPay } = request;
  const words = KEEPER_WORDS[visit.language];
  const dates = DATE_WORDS[visit.language];
  const button = (title: string, fields: Record<string, string>) =>
    form(visit, html`<button class="going">${title}</button>`, { invite: id, ...fields });
  const standing = counterCents
    ? html`${note("warn", words.countered(formatMoney(counterCents)))}
      ${button(words.accept(formatMoney(counterCents)), { act: "accept", cents: `${counterCents}` })}`
    : note(booking === "accepted" ? "good" : "plain", words.bookings[booking]);
  const paying =
    toPay &&
    pixCode(
      visit,
      { ...toPay.pix, cents: toPay.cents, description: words.pixOf(dates.dayAndMonth(date)) },
      button(words.paid, { act: "paid", cents: `${toPay.cents}`, knew: `${toPay.knewCents}` }),
    );
  const said = words.payments[payment];
  const amount = formatMoney(toPay?.cents ?? request.priceCents);
  return html`<section class="card">
    ${row(`${dates.dateAndTime(date, startTime)}, ${venueName}`, amount)} ${standing}
    ${said && note(payment === "disputed" ? "bad" : "good", said)}
    ${toPay?.pix.changed && note("warn", words.keyChanged)} ${paying}
    <a class="button outline" href="/invite/${id}">${words.open}</a>
  </section>`;
}
