import type { Context } from "../engine/context";
import { whenErased } from "../people/erasure";
import { asOf, dueCents, end, happen } from "./lifecycle";
import type { Invite } from "./rows";
import { saveInvite } from "./save";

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
  for (const invite of ctx.where("invites", { keeperId })) {
    const blank = { keeperName: null, pix: null, comment: null, reply: null };
    saveInvite(ctx, { ...settled(givenUp(asOf(invite, ctx.now), ctx.now), ctx.now), ...blank });
  }
  for (const { id } of ctx.where("ownerBlocks", { keeperId })) ctx.remove("ownerBlocks", id);
  for (const { id } of ctx.where("keeperTies", { keeperId })) ctx.remove("keeperTies", id);
  ctx.remove("keeperProfiles", keeperId);
}

export const eraseFromMarketplace = whenErased((ctx, userId) => {
  eraseKeeper(ctx, userId);
  for (const { id } of ctx.where("invites", { ratedBy: userId })) {
    ctx.update("invites", id, { comment: null, ratedBy: null });
  }
});
