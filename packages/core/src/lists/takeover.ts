import { dequal } from "dequal/lite";
import { passAnswers, returnAnswers } from "../attendance/linking";
import { giveUpPlaces } from "../attendance/reactions";
import type { Context } from "../engine/context";
import { whenSaved } from "../engine/topic";
import { DEFAULT_RATING } from "../people/rows";
import type { Membership } from "../people/rows";
import { takeoverBy } from "../people/takeovers";
import type { Takeover } from "../people/takeovers";

/** What admins set on the name carries over, unless they have since set it on the account. */
export function carryStanding(ctx: Context, name: Membership, member: Membership): void {
  ctx.update("memberships", member.id, {
    ...(member.rating === DEFAULT_RATING && { rating: name.rating }),
    ...(name.active && member.billing === "daily" && { billing: name.billing, days: name.days }),
    ...(name.position === "GK" && member.position === null && { position: name.position }),
  });
}

/** Unless it `moves`, this only asks an admin. */
export function takeOver(ctx: Context, name: Membership, member: Membership, moves: boolean): void {
  const { billing, days, position } = member;
  if (moves) {
    carryStanding(ctx, name, member);
    ctx.update("memberships", name.id, { active: false });
  }
  ctx.insert("takeovers", {
    ...{ id: name.id, groupId: name.groupId, memberId: member.id, moved: moves },
    was: { billing, days, position },
    answers: moves ? passAnswers(ctx, name, member) : [],
  });
}

/** Whatever an admin has set on the account since then stays. */
export function undoTakeover(ctx: Context, { id, memberId, moved, was, answers }: Takeover): void {
  ctx.remove("takeovers", id);
  if (!moved) return;
  const [name, member] = [ctx.need("memberships", id), ctx.need("memberships", memberId)];
  const paysAsName = dequal([member.billing, member.days], [name.billing, name.days]);
  ctx.update("memberships", memberId, {
    ...(member.rating !== null && member.rating === name.rating && { rating: DEFAULT_RATING }),
    ...(member.active && paysAsName && { billing: was.billing, days: was.days }),
    ...(member.position === "GK" && name.position === "GK" && { position: was.position }),
  });
  if (name.barred) return;
  returnAnswers(ctx, ctx.update("memberships", id, { active: true }), member, answers);
}

export const leaversGiveNamesBack = whenSaved("memberships", (ctx, person, before) => {
  if (person.kind !== "member" || person.active || !before?.active) return;
  const takeover = takeoverBy(ctx, person);
  if (!takeover) return;
  undoTakeover(ctx, takeover);
  giveUpPlaces(ctx, person);
});
