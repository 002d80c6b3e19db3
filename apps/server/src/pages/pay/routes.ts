import { randomUUID } from "node:crypto";
import { ApiError, claimErrand, payPageView, PERSON_PAGES } from "@pelada/core";
import type { AskedCharge } from "@pelada/core";
import { gone } from "../parts";
import type { PageRoute } from "../site";
import type { Visit } from "../visit";
import { readAsked } from "./asked";
import { addressOfDue, payPage } from "./page";
import { PAY_WORDS } from "./words";

const read = ({ sync, params }: Visit, shown?: AskedCharge[]) =>
  sync.look((db, now) => payPageView(db, now, params.secret ?? "", shown));

export const payRoute: PageRoute = {
  path: `${PERSON_PAGES.pay}/:secret`,

  async show(visit) {
    const view = await read(visit, readAsked(visit.query.de));
    if (!view) return gone(visit);
    // Opening a page stores nothing, so its address is what remembers the amount.
    const isNewDebt = view.asked.length === 0 && view.due.length > 0;
    return isNewDebt ? { redirect: addressOfDue(visit, view) } : payPage(visit, view);
  },

  async submit(visit, form) {
    const asked = readAsked(form.asked);
    if (!asked) throw new ApiError({ error: "invalid_request" });
    const claim = { cardId: randomUUID(), asked };
    const secret = visit.params.secret ?? "";
    const errand = await visit.sync.look((db, now) => claimErrand(db, now, secret, claim));
    if (errand && !(await visit.attempt(errand))) return { redirect: visit.path };
    const view = await read(visit, asked);
    return view ? payPage(visit, view, PAY_WORDS[visit.language].refused) : gone(visit);
  },
};
