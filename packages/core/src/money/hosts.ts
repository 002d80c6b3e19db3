import { byId, query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { isOnList } from "../attendance/rows";
import { makeCharge, payingHostOf, saveCharge } from "./ledger";
import { isMerging } from "./merge";

/** A new host is asked for the guest's latest game, if nobody has paid or claimed to. */
export const feeFollowsHost = whenSaved("memberships", (ctx, guest, before) => {
  if (!before || guest.hostId === before.hostId || guest.kind !== "guest" || isMerging(ctx)) return;
  const nights = ctx
    .where("attendances", { membershipId: guest.id })
    .filter((each) => isOnList(each) || each.checkedIn);
  ctx.preload([
    query("charges", { membershipId: guest.id }),
    ...nights.map(({ sessionId }) => byId("sessions", sessionId)),
  ]);
  const [latest] = nights
    .flatMap(({ sessionId }) => ctx.get("sessions", sessionId) ?? [])
    .sort((a, b) => b.startsAt - a.startsAt);
  const old = ctx
    .where("charges", { membershipId: guest.id })
    .find(({ sessionId }) => !!latest && sessionId === latest.id);
  if (!old || old.hostId === payingHostOf(ctx, guest)) return;
  if (old.paidCents > 0 || old.claimId !== null || old.paymentIds.length > 0) return;
  // The old host's phone holds this charge, so it stays there, void, and another takes its place.
  saveCharge(ctx, old.id, { state: "void", calledOff: false, sessionId: null });
  const { kind, date, sessionId, amountCents, state, owed, calledOff, chargedAt } = old;
  const terms = { kind, date, sessionId, amountCents, state, owed, calledOff, chargedAt };
  makeCharge(ctx, guest, { ...terms, id: ctx.freshId("charges") });
});
