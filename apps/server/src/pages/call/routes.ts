import {
  CALL_PATH,
  callFields,
  callPageView,
  idOfSecret,
  parseMoney,
  parsePixKey,
} from "@pelada/core";
import type { CallPage, Refusal } from "@pelada/core";
import { gone } from "../parts";
import { needAccount } from "../sign-in";
import type { Answer, Form, PageRoute } from "../site";
import type { Visit } from "../visit";
import { callPage } from "./page";
import { CALL_WORDS } from "./words";

async function read({ sync, params, userId }: Visit) {
  const callId = idOfSecret(params.secret);
  return callId ? sync.look((db, now) => callPageView(db, now, callId, userId)) : null;
}

async function outcome(visit: Visit, typed: Form, refusal: Refusal | null): Promise<Answer> {
  const view = refusal && (await read(visit));
  if (!refusal || !view?.call || view.booking) return { redirect: visit.path };
  const { refusals, refused } = CALL_WORDS[visit.language];
  return callPage(visit, view, { typed, error: refusals[refusal.code] ?? refused });
}

async function saveKey(visit: Visit, view: CallPage, typed: Form): Promise<Answer> {
  if (!visit.userId || view.booking?.hasKey !== false) return { redirect: visit.path };
  const key = parsePixKey(typed.key ?? "");
  if (!key || key === "ambiguous") {
    const { badKey, ambiguousKey } = CALL_WORDS[visit.language];
    return callPage(visit, view, { typed, keyError: key ? ambiguousKey : badKey });
  }
  const changes = { pixKey: key.canonical };
  return outcome(visit, typed, await visit.act(visit.userId, "editKeeperProfile", { changes }));
}

export const callRoute: PageRoute = {
  path: `${CALL_PATH}/:secret`,

  async show(visit) {
    const view = await read(visit);
    return view ? callPage(visit, view) : gone(visit);
  },

  async submit(visit, typed) {
    const view = await read(visit);
    if (!view) return gone(visit);
    if (typed.act === "key") return saveKey(visit, view, typed);
    // No code is sent for a slot that has gone.
    if (!view.call || view.booking) return { redirect: visit.path };
    const callId = view.call.id;
    if (typed.act === "withdraw") {
      if (visit.userId) await visit.act(visit.userId, "withdrawOffer", { callId });
      return { redirect: visit.path };
    }
    const cents = callFields.shape.priceCents.safeParse(parseMoney(typed.price ?? "")).data;
    if (typed.act === "offer" && !cents)
      return callPage(visit, view, { typed, priceError: CALL_WORDS[visit.language].badPrice });

    const userId = await needAccount(visit, typed, {
      position: "GK",
      isGoalkeeperFreelancer: true,
    });
    const seen = { callId, revision: Number(typed.revision), endsAt: Number(typed.endsAt) };
    const refusal = await (cents
      ? visit.act(userId, "offerOnCall", { ...seen, cents })
      : visit.act(userId, "takeCall", { ...seen, priceSeenCents: Number(typed.seen) }));
    return outcome({ ...visit, userId }, typed, refusal);
  },
};
