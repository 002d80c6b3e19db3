import type { Call } from "../market/rows";
import { offerIdOf } from "../market/rows";
import { callPageView } from "../market/public-views";
import type { Person } from "./person";
import type { Quinta } from "./quinta";

type Terms = Partial<Pick<Call, "sessionId" | "slot" | "priceCents" | "choosing" | "listed">>;

/** Quinta FC's owner opens a call at R$ 60. Each answer gives its refusal, or null. */
export async function callFor(fc: Quinta, terms: Terms = {}) {
  const callId = fc.backend.newId();
  const input = { callId, slot: 1, priceCents: 6000, choosing: false, listed: false, ...terms };
  await fc.p(1).do("openCall", input);
  const page = (who?: Person) =>
    fc.backend.service.look((db, now) => callPageView(db, now, callId, who?.userId ?? null));
  const { revision, endsAt } = (await page())?.call ?? {};
  const seen = { callId, revision, endsAt, priceSeenCents: input.priceCents };
  return {
    callId,
    seen,
    page,
    edit: (changes: Terms) => fc.p(1).try("openCall", { ...input, ...changes }),
    take: (who: Person) => who.try("takeCall", seen),
    offer: (who: Person, cents = input.priceCents) => who.try("offerOnCall", { ...seen, cents }),
    choose: (who: Person, centsSeen = 1_000_000) =>
      fc.p(1).try("acceptOffer", { offerId: offerIdOf(callId, who.userId), centsSeen }),
  };
}
