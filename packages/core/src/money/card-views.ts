import type { Reader, Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { unanswered } from "./cards";
import { centsOf } from "./ledger";
import type { Charge, PixCard } from "./rows";
import { asSeen } from "./seen";

/** Whose charge it is, if not its payer's own. */
export const guestOn = (db: Reader, { membershipId, payerId }: Charge) =>
  membershipId === payerId ? null : (db.get("memberships", membershipId) ?? null);

/** The cards that the user may see in the group's chat, oldest first. */
export function pixCardsView({ db }: Sight, groupId: string) {
  return db
    .where("pixCards", { groupId })
    .map(({ id, payerId, createdAt }) => ({ id, payerId, createdAt }))
    .sort((a, b) => a.createdAt - b.createdAt);
}

export type CardState = "open" | "rejected" | "claimed" | "paid" | "nothingDue";

interface Line {
  charge: Charge;
  cents: number;
}

/** Until it is claimed, a card shows what its charges need now, not what they did when posted. */
function standingOf(db: Reader, card: PixCard): { state: CardState; lines: Line[] } {
  const charges = card.chargeIds.flatMap((id) => db.get("charges", id) ?? []);
  const linesOf = (lines: PixCard["claim"]) =>
    lines.flatMap(({ chargeId, cents }) => {
      const charge = db.get("charges", chargeId);
      return charge ? { charge, cents } : [];
    });
  if (card.state === "claimed") return { state: "claimed", lines: linesOf(unanswered(db, card)) };
  const open = charges.filter(({ state, payerId }) => state === "open" && payerId === card.payerId);
  if (open.length > 0) {
    return {
      state: card.state === "rejected" ? "rejected" : "open",
      lines: linesOf(open.map(asSeen)),
    };
  }
  if (card.state === "confirmed") return { state: "paid", lines: linesOf(card.claim) };
  const paid = charges.filter(({ state }) => state === "paid");
  if (paid.length === 0 || charges.some(({ owed }) => owed))
    return { state: "nothingDue", lines: [] };
  return { state: "paid", lines: paid.map((charge) => ({ charge, cents: charge.amountCents })) };
}

export function pixCardView(sight: Sight, groupId: string, cardId: string) {
  const { db } = sight;
  const card = db.get("pixCards", cardId);
  const place = groupView(sight, groupId);
  if (!card || !place) return null;
  const { group, me } = place;
  const { state, lines } = standingOf(db, card);
  return {
    state,
    cents: centsOf(lines),
    lines: lines.map((line) => ({ ...line, guest: guestOn(db, line.charge) })),
    payer: db.get("memberships", card.payerId) ?? null,
    group,
    keyChanged: card.keyVersion < (db.get("books", groupId)?.keyVersion ?? 0),
    canClaim: card.payerId === me.id,
    canAnswer: isAdmin(me),
  };
}

/** The user's card for exactly these charges, if one is waiting to be paid. */
export function unpaidCardView({ db }: Sight, payerId: string, chargeIds: string[]): string | null {
  const isIt = (card: PixCard) =>
    ["open", "rejected"].includes(card.state) && card.chargeIds.join() === chargeIds.join();
  return db.where("pixCards", { payerId }).find(isIt)?.id ?? null;
}
