import { html } from "hono/html";
import { callHeadline, DATE_WORDS, formatMoney, MINUTE, moneyText } from "@pelada/core";
import type { CallPage, PublicCall } from "@pelada/core";
import type { Page } from "../frame";
import { field, form, note } from "../parts";
import { contactField, nameField } from "../sign-in";
import type { Form } from "../site";
import type { Visit } from "../visit";
import { CALL_WORDS } from "./words";

/** What was sent and could not be taken, with why. */
export interface Trouble {
  typed?: Form;
  error?: string;
  priceError?: string;
  keyError?: string;
}

function payerRecord({ language }: Visit, record: PublicCall["ownerRecord"]) {
  const words = CALL_WORDS[language].record;
  const marks = (["overdue", "disputed", "cancelledLate", "contestedNoShows"] as const).filter(
    (mark) => record[mark] > 0,
  );
  return html`<section class="card">
    <p>
      <b>${words.title}:</b>
      ${record.hired > 0 ? words.paid(record.paid, record.hired) : words.none}
    </p>
    ${marks.map((mark) => note("warn", words[mark](record[mark])))}
  </section>`;
}

function answers(visit: Visit, call: PublicCall, offerCents: number | null, trouble: Trouble) {
  const words = CALL_WORDS[visit.language];
  const { typed = {}, priceError } = trouble;
  const seen = {
    revision: `${call.revision}`,
    endsAt: `${call.endsAt}`,
    seen: `${call.priceCents}`,
  };
  const who =
    !visit.userId && html`${contactField(visit, typed.contact)} ${nameField(visit, typed.name)}`;
  const price = field({
    name: "price",
    label: words.price,
    value: typed.price ?? moneyText(offerCents ?? call.priceCents),
    error: priceError,
    inputmode: "decimal",
    required: true,
  });
  const offering = { ...seen, act: "offer" };
  const choices = call.choosing
    ? form(visit, html`${price} ${who} <button class="going">${words.offer}</button>`, offering)
    : html`${form(visit, html`${who} <button class="going">${words.take}</button>`, { ...seen, act: "take" })}
        <details ${priceError && "open"}>
          <summary class="button text">${words.otherPrice}</summary>
          ${form(visit, html`${price} <button class="outline">${words.offer}</button>`, offering)}
        </details>`;
  return html`${
      offerCents &&
      html`${note("good", words.offered(formatMoney(offerCents)))}
      ${form(visit, html`<button class="danger">${words.withdraw}</button>`, { act: "withdraw" })}`
    }
    <section class="card main">
      <h2>${call.choosing ? words.choosing : words.firstWins}</h2>
      ${choices} ${!visit.userId && html`<p class="muted">${words.later}</p>`}
    </section>`;
}

function booked(
  visit: Visit,
  booking: NonNullable<CallPage["booking"]>,
  { typed, keyError }: Trouble,
) {
  const words = CALL_WORDS[visit.language];
  const key = field({
    name: "key",
    label: words.key,
    value: typed?.key,
    error: keyError,
    required: true,
  });
  const askKey = html`${key}
    <p class="muted">${words.keyHint}</p>
    <button class="outline">${words.saveKey}</button>`;
  return html`${note("good", words.yours)}
    <a class="button" href="/invite/${booking.id}">${words.openBooking}</a>
    <section class="card">
      ${booking.hasKey ? words.hasKey : form(visit, askKey, { act: "key" })}
    </section>`;
}

function over({ language }: Visit, { state, wasCalledOff }: CallPage): Page {
  const words = CALL_WORDS[language];
  const ending = state === "filled" && !wasCalledOff ? "filled" : "closed";
  return {
    heading: words[ending],
    body: html`<p class="card">${wasCalledOff ? words.calledOffText : words[`${ending}Text`]}</p>
      <a class="button outline" href="/keeper/profile/edit">${words.join}</a>`,
  };
}

export function callPage(visit: Visit, view: CallPage, trouble: Trouble = {}): Page {
  const { call, booking, today, isAdmin, offerCents } = view;
  if (!call) return over(visit, view);
  const { language } = visit;
  const words = CALL_WORDS[language];
  const minutes = (call.endsAt - call.startsAt) / MINUTE;
  const when = DATE_WORDS[language].dateAndTime(call.date, call.startTime);
  const open = html`${payerRecord(visit, call.ownerRecord)}
  ${isAdmin ? note("plain", words.ownCall) : answers(visit, call, offerCents, trouble)}`;
  return {
    over: call.groupName,
    heading: callHeadline(
      { ...call, priceCents: booking?.priceCents ?? call.priceCents },
      today,
      language,
    ),
    under: [[call.city, words.gameTypes[call.gameType], `${minutes} min`].join(" · ")],
    preview: { title: `${words.wanted}: ${when}`, description: words.preview },
    status: trouble.typed ? 409 : 200,
    body: html`${trouble.error && note("bad", trouble.error)}
    ${booking ? booked(visit, booking, trouble) : open}`,
  };
}
