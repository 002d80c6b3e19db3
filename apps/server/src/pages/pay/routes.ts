import { randomUUID } from "node:crypto";
import { ApiError, claimErrand, payPageView, PERSON_PAGES } from "@pelada/core";
import type { AskedCharge, PayCaller } from "@pelada/core";
import { gone } from "../parts";
import type { Answer, Form, PageRoute } from "../site";
import type { Visit } from "../visit";
import { readAsked } from "./asked";
import { queryOfDue, payPage } from "./page";
import { PAY_WORDS } from "./words";

const read = ({ sync }: Visit, caller: PayCaller, shown?: AskedCharge[]) =>
  sync.look((db, now) => payPageView(db, now, caller, shown));

/** Null if the caller may see no debts. */
export async function showDebts(visit: Visit, caller: PayCaller): Promise<Answer | null> {
  const view = await read(visit, caller, readAsked(visit.query.de));
  if (!view) return null;
  // Opening a page stores nothing, so its address is what remembers the amount.
  const isNewDebt = view.asked.length === 0 && view.due.length > 0;
  if (isNewDebt) return { redirect: visit.path + queryOfDue(view) };
  return payPage(visit, view, { fromGame: caller.by !== "pay" });
}

export async function claim(visit: Visit, caller: PayCaller, form: Form): Promise<Answer> {
  const asked = readAsked(form.asked);
  if (!asked) throw new ApiError({ error: "invalid_request" });
  const card = { cardId: randomUUID(), asked };
  const errand = await visit.sync.look((db, now) => claimErrand(db, now, caller, card));
  if (errand && !(await visit.attempt(errand))) return { redirect: visit.path };
  const view = await read(visit, caller, asked);
  const error = PAY_WORDS[visit.language].refused;
  return view ? payPage(visit, view, { error, fromGame: caller.by !== "pay" }) : gone(visit);
}

const callerOf = ({ params, browser }: Visit): PayCaller => ({
  by: "pay",
  secret: params.secret ?? "",
  browser,
});

export const payRoute: PageRoute = {
  path: `${PERSON_PAGES.pay}/:secret`,
  show: async (visit) => (await showDebts(visit, callerOf(visit))) ?? gone(visit),
  submit: (visit, form) => claim(visit, callerOf(visit), form),
};
