import type { Context } from "../engine/context";
import { whenErased } from "../people/erasure";
import { asOf, dueCents, end, happen } from "./lifecycle";
import type { Invite } from "./rows";
import { saveInvite } from "./save";
import { endWeekly } from "./weekly";

function givenUp(invite: Invite, now: number): Invite {
  if (invite.booking === "sent") return end(invite, "declined", now);
  if (invite.booking !== "accepted") return invite;
  return end(invite, invite.checkedIn || now >= invite.endsAt ? "completed" : "withdrawn", now);
}

/** Nobody is left to say "received", so what was open is waived. A refund due stays due. */
function settled(invite: Invite, now: number): Invite {
  const due = dueCents(invite);
  if (due === 0 && invite.claimedCents === 0 && !invite.inDispute) return invite;
  const patch = { owedCents: invite.owedCents - due, claimedCents: 0, inDispute: false };
  return happen(invite, "waived", now, { ...patch, waived: true }, due || invite.claimedCents);
}

function eraseKeeper(ctx: Context, keeperId: string): void {
  for (const weekly of ctx.where("weeklyBookings", { keeperId, active: true }))
    endWeekly(ctx, weekly);
  for (const { id } of ctx.where("outsideBookings", { keeperId }))
    ctx.remove("outsideBookings", id);
  for (const invite of ctx.where("invites", { keeperId })) {
    const blank = { keeperName: null, pix: null, keeperPhone: null, comment: null, reply: null };
    saveInvite(ctx, { ...settled(givenUp(asOf(invite, ctx.now), ctx.now), ctx.now), ...blank });
  }
  for (const { id } of ctx.where("ownerBlocks", { keeperId })) ctx.remove("ownerBlocks", id);
  for (const { id } of ctx.where("keeperTies", { keeperId })) ctx.remove("keeperTies", id);
  ctx.remove("keeperProfiles", keeperId);
}

export const eraseFromMarketplace = whenErased((ctx, userId) => {
  eraseKeeper(ctx, userId);
  for (const { id } of ctx.where("invites", { ownerId: userId })) {
    ctx.update("invites", id, { organizerName: null });
  }
  for (const { id } of ctx.where("invites", { groupPhoneBy: userId })) {
    ctx.update("invites", id, { groupPhone: null, groupPhoneBy: null });
  }
  for (const { id } of ctx.where("invites", { ratedBy: userId })) {
    ctx.update("invites", id, { comment: null, ratedBy: null });
  }
});
