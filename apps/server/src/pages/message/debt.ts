import { html } from "hono/html";
import { DATE_WORDS, formatMoney } from "@pelada/core";
import type { NoticePage } from "@pelada/core";
import { KEEPER_WORDS } from "../keeper/words";
import { form, note, pixCode, row } from "../parts";
import type { Visit } from "../visit";

/** What a keeper asked for. Their client may never open the app. */
export function debtCard(visit: Visit, { inviteId, payment, toPay }: NoticePage["debts"][number]) {
  const words = KEEPER_WORDS[visit.language];
  const text = words.payments[payment];
  const said = text && note(payment === "disputed" ? "bad" : "good", text);
  if (!toPay) return said;
  const { pix, cents, dates } = toPay;
  const days = dates.map((date) => DATE_WORDS[visit.language].dayAndMonth(date));
  const description = words.pixOf(days.join(", "));
  const claim = form(visit, html`<button class="going">${words.paid}</button>`, {
    invite: inviteId,
    cents: `${cents}`,
  });
  return html`<section class="card main">
    ${row(description, formatMoney(cents))} ${payment === "disputed" && said}
    ${pix.changed && note("warn", words.keyChanged)}
    ${pixCode(visit, { ...pix, cents, description }, claim)}
  </section>`;
}
