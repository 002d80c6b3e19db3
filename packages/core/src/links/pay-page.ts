import { byId, query } from "../engine/query";
import type { Reader, ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { guestOn } from "../money/card-views";
import { claimPixCard, postPixCard } from "../money/cards";
import { centsOf, dueOn, oldestFirst, sumOf } from "../money/ledger";
import type { Charge } from "../money/rows";
import { asSeen, MAX_CHARGES } from "../money/seen";
import { actorWithNoAccount } from "../people/rows";
import { displayName } from "../people/views";
import { doorOf, linkBehind } from "./doors";
import type { Caller, Entrance } from "./doors";
import { errand } from "./errand";
import type { AskedCharge, PersonLink } from "./rows";

export function openChargesOf(db: Reader, payerId: string): Charge[] {
  const owed = db.where("charges", { payerId, owed: true });
  return owed
    .filter(({ state }) => state === "open")
    .sort(oldestFirst)
    .slice(0, MAX_CHARGES);
}

export const asAsked = (charge: Charge): AskedCharge => ({
  chargeId: charge.id,
  cents: dueOn(charge),
  payments: charge.paymentIds.length,
});

/** Who came: by a payment link, or from a game's page. */
export type PayCaller = Caller | { by: "pay"; secret: string; browser: string | null };

type Payer = Pick<PersonLink, "groupId" | "membershipId" | "asked"> & { id?: string };

const payerAt = ({ group, me, isProven }: Entrance): Payer | null =>
  me && isProven ? { groupId: group.id, membershipId: me.id, asked: [] } : null;

function payerBehind(db: ServerReader, now: number, caller: PayCaller): Payer | null {
  if (caller.by === "pay") return linkBehind(db, now, caller.secret, "pay");
  const door = doorOf(db, now, caller);
  return door && payerAt(door);
}

function duesOf(db: ServerReader, payerId: string) {
  db.preload([
    query("charges", { payerId, owed: true }),
    query("pixCards", { payerId, state: "rejected" }),
  ]);
  const open = openChargesOf(db, payerId);
  const claimed = db.where("charges", { payerId, owed: true }).filter(({ claimId }) => claimId);
  const denied = db.where("pixCards", { payerId, state: "rejected" }).flatMap((card) => card.claim);
  return {
    due: open.map(asAsked),
    dueCents: sumOf(open, dueOn),
    claimedCents: sumOf(claimed, dueOn),
    wasDenied: denied.some(({ chargeId }) => open.some(({ id }) => id === chargeId)),
  };
}

/** What a game's page says of its caller's debts. Null for whoever may not see them. */
export function duesAt(db: ServerReader, door: Entrance) {
  const payer = payerAt(door);
  return payer && duesOf(db, payer.membershipId);
}

/** Those of the lines that are this payer's, with their charges. A page's address may name any. */
function linesOf(db: ServerReader, payerId: string, asked: readonly AskedCharge[]) {
  db.preload(asked.map(({ chargeId }) => byId("charges", chargeId)));
  return [...new Map(asked.map((line) => [line.chargeId, line])).values()].flatMap((line) => {
    const charge = db.get("charges", line.chargeId);
    return charge?.payerId === payerId ? { ...line, charge } : [];
  });
}

type Line = ReturnType<typeof linesOf>[number];

/** They said that they paid it, or an admin has recorded that they did. */
const isAnswered = ({ charge, payments }: Line) =>
  charge.claimId !== null || (charge.paymentIds.length > payments && !charge.owed);

const isAsAsked = ({ charge, cents }: Line) => charge.state === "open" && dueOn(charge) === cents;

/**
 * All that a payment page shows. It goes on asking for what the payer was last shown (`shown`), or
 * else for what the admin's message said, and tells of any change beside it.
 */
export function payPageView(
  db: ServerReader,
  now: number,
  caller: PayCaller,
  shown?: AskedCharge[],
) {
  const link = payerBehind(db, now, caller);
  if (!link) return null;
  const { groupId, membershipId: payerId } = link;
  db.preload([
    byId("groups", groupId),
    byId("memberships", payerId),
    query("charges", { payerId, owed: true }),
    query("pixCards", { payerId, state: "rejected" }),
  ]);
  const [group, payer] = [db.get("groups", groupId), db.get("memberships", payerId)];
  if (!group || !payer) return null;
  const dues = duesOf(db, payerId);
  const standing = linesOf(db, payerId, shown ?? link.asked);
  const lines = standing.every(isAnswered) ? [] : standing;
  const { pixKey: key, payeeName, city } = group;
  return {
    groupName: group.name,
    payerName: displayName(payer),
    hasKey: key !== null,
    payee: key && dues.due.length > 0 ? { key, name: payeeName ?? "", city } : null,
    /** Empty once all that was asked has been answered. */
    asked: lines.map(({ charge, ...line }) => {
      const { kind, date, period, description } = charge;
      const guest = guestOn(db, charge);
      return { ...line, kind, date, period, description, guest: guest && displayName(guest) };
    }),
    askedCents: centsOf(lines),
    /** Whether paying what was asked is still right, though there may be more to pay. */
    holds: lines.every(isAsAsked),
    ...dues,
  };
}

export type PayPage = NonNullable<ReturnType<typeof payPageView>>;

/** "Já paguei" from a page: a Pix card and its claim, as the app would make them. */
export function claimErrand(
  db: ServerReader,
  now: number,
  caller: PayCaller,
  { cardId, asked }: { cardId: string; asked: AskedCharge[] },
) {
  const link = payerBehind(db, now, caller);
  if (!link) return null;
  const { id, groupId, membershipId } = link;
  return errand(groupId, actorWithNoAccount(membershipId), (ctx) => {
    if (payerBehind(ctx, ctx.now, caller)?.membershipId !== membershipId) refuse("not_found");
    const charges = linesOf(ctx, membershipId, asked).map(({ charge, cents, payments }) => ({
      ...asSeen(charge),
      cents,
      knew: charge.paymentIds.slice(0, payments),
    }));
    if (charges.length === 0) return;
    postPixCard.run(ctx, { groupId, cardId, chargeIds: charges.map(({ chargeId }) => chargeId) });
    claimPixCard.run(ctx, { groupId, cardId, charges });
    // A second tap claims nothing, and must leave no card in the chat.
    if (ctx.need("pixCards", cardId).state === "open") ctx.remove("pixCards", cardId);
    if (!id) return;
    ctx.update("personLinks", id, { asked: [] });
    // An admin sent this link to that person, so the browser that picked their name is theirs.
    const hold = ctx.get("heldNames", membershipId);
    if (hold?.how === "picked" && hold.browser === caller.browser)
      ctx.update("heldNames", hold.id, { how: "sent" });
  });
}
