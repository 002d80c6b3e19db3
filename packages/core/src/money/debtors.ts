import type { Context } from "../engine/context";
import { whenSaved } from "../engine/topic";

/** Someone who left is shown the group's Pix key only while they, or a guest of theirs, owe. */
function noteDebt(ctx: Context, membershipId: string): void {
  const person = ctx.get("memberships", membershipId);
  if (person?.kind !== "member" || person.active) return;
  const owes = [person, ...ctx.where("memberships", { hostId: person.id })].some(({ id }) =>
    ctx
      .where("charges", { membershipId: id, owed: true })
      .some(({ payerId }) => payerId === person.id),
  );
  ctx.update("memberships", person.id, { leftOwing: owes });
}

export const debtsOfLeavers = [
  whenSaved("memberships", (ctx, person, before) => {
    if (before?.active && !person.active) noteDebt(ctx, person.id);
  }),
  whenSaved("charges", (ctx, charge, before) => {
    if (charge.owed !== before?.owed) noteDebt(ctx, charge.payerId);
  }),
];
