import type { Context } from "../engine/context";
import { query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { dropCharge, restoreCharge, saveCharge, spendCredit } from "./ledger";
import type { Charge } from "./rows";

const merges = new WeakSet<Context>();

/** A merge moves old check-ins to another person. They are not new, so they charge nothing. */
export const isMerging = (ctx: Context) => merges.has(ctx);

/** Nobody is charged twice for one game, one month or one day's absence. */
export function occasionOf({ id, kind, sessionId, date }: Charge): string {
  return sessionId ?? (kind === "monthly" || kind === "fine" ? `${kind}/${date}` : id);
}

/** Both were charged for one game or month. The member's own charge stays, with the money. */
function keepOne(ctx: Context, own: Charge, other: Charge): void {
  if (other.state === "waived" && own.state !== "paid") dropCharge(ctx, own.id, "waived");
  else if (own.state === "void" && other.state !== "void") restoreCharge(ctx, own.id);
  if (own.state === "void" && other.calledOff) saveCharge(ctx, own.id, { calledOff: true });
  dropCharge(ctx, other.id, "void");
  spendCredit(ctx, own.id);
}

function passGuestsOn(ctx: Context, oldId: string, memberId: string): void {
  // The guests themselves may have followed their host already.
  const guests = [oldId, memberId].flatMap((hostId) => ctx.where("memberships", { hostId }));
  ctx.preload(
    guests.flatMap(({ id: membershipId }) => [
      query("charges", { membershipId }),
      query("shares", { membershipId }),
    ]),
  );
  for (const guest of guests) {
    for (const { id, hostId } of ctx.where("charges", { membershipId: guest.id })) {
      if (hostId === oldId) saveCharge(ctx, id, { hostId: memberId, payerId: memberId });
    }
    for (const { id } of ctx.where("shares", { membershipId: guest.id })) {
      ctx.update("shares", id, { hostId: memberId });
    }
  }
}

export const moneyFollowsLinks = whenSaved("memberships", (ctx, person, before) => {
  const memberId = person.linkedTo;
  if (!memberId || !before || before.linkedTo) return;
  merges.add(ctx);
  ctx.preload([
    query("shares", { membershipId: person.id }),
    query("charges", { membershipId: person.id }),
    query("charges", { membershipId: memberId }),
    query("pixCards", { payerId: person.id }),
  ]);
  for (const { id } of ctx.where("pixCards", { payerId: person.id })) {
    ctx.update("pixCards", id, { payerId: memberId });
  }
  // Made anew, since only its removal takes a row off the former host's phone.
  for (const share of ctx.where("shares", { membershipId: person.id })) {
    ctx.remove("shares", share.id);
    ctx.append("shares", { ...share, membershipId: memberId, hostId: null });
  }
  passGuestsOn(ctx, person.id, memberId);
  const owns = ctx.where("charges", { membershipId: memberId });
  for (const charge of ctx.where("charges", { membershipId: person.id })) {
    const own = owns.find((each) => occasionOf(each) === occasionOf(charge));
    if (own) keepOne(ctx, own, charge);
    else saveCharge(ctx, charge.id, { membershipId: memberId, payerId: memberId });
  }
});
