import type { Context } from "../engine/context";
import type { Reader } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { setKeeperExpense } from "../money/expenses";
import { dueCents, isOverdue } from "./lifecycle";
import type { KeeperRecord, OwnerRecord } from "./profile-rows";
import type { Invite } from "./rows";

// Both records are running totals: each change to an invite adds what it now counts for, less what
// it counted for before. No history is read, however long it grows.

type OwnerFigures = Omit<OwnerRecord, "id">;

export const NEW_KEEPER_RECORD: KeeperRecord = {
  ratingCount: 0,
  ratingSum: 0,
  raters: 0,
  gamesPlayed: 0,
  lateWithdrawals: 0,
  noShows: 0,
  contestedNoShows: 0,
};

export const NEW_OWNER_RECORD: OwnerFigures = {
  hired: 0,
  paid: 0,
  overdue: 0,
  disputed: 0,
  cancelledLate: 0,
  contestedNoShows: 0,
};

const IMAGINED_RATINGS = 5;
const IMAGINED_STARS = 4;

/** "Best": the average with five imagined 4s thrown in, so one 5 does not beat forty 4.8s. */
export function scoreOf({ ratingSum, ratingCount }: KeeperRecord): number {
  const stars = ratingSum + IMAGINED_RATINGS * IMAGINED_STARS;
  return Math.round((10_000 * stars) / (ratingCount + IMAGINED_RATINGS));
}

/** Until the group pays or gives way. A keeper who waives the fee has not settled who was right. */
const isContested = ({ noShowReport, inDispute, waived, keeperName }: Invite) =>
  keeperName !== null &&
  (noShowReport === "upheld" || (noShowReport === "contested" && (inDispute || waived)));

export function countsForKeeper(invite: Invite): Omit<KeeperRecord, "raters"> {
  return {
    ratingCount: Number(invite.stars !== null),
    ratingSum: invite.stars ?? 0,
    gamesPlayed: Number(invite.booking === "completed"),
    lateWithdrawals: Number(invite.booking === "withdrawn" && invite.late),
    noShows: Number(invite.noShowReport === "stands"),
    contestedNoShows: Number(isContested(invite)),
  };
}

export function countsForOwner(invite: Invite): OwnerFigures {
  const played = invite.booking === "completed";
  const paid = invite.paidCents > 0 && dueCents(invite) === 0;
  // A fee that was waived, or whose month has not fallen due, is not one that went unpaid.
  const unpaid = dueCents(invite) > 0 && (!invite.monthly || invite.pastDue);
  return {
    hired: Number(played && (paid || unpaid)),
    paid: Number(played && paid),
    contestedNoShows: Number(isContested(invite)),
    overdue: Number(isOverdue(invite)),
    disputed: Number(invite.inDispute),
    cancelledLate: Number(invite.booking === "cancelled" && invite.late),
  };
}

type Figures<Name extends string> = Record<Name, number>;

function moved<Name extends string>(
  total: Figures<NoInfer<Name>>,
  was: Figures<Name>,
  is: Figures<Name>,
) {
  const names = Object.keys(is) as Name[];
  const entries = names.map((name) => [name, total[name] + is[name] - was[name]]);
  return Object.fromEntries(entries) as Figures<Name>;
}

const same = (a: object, b: object) => JSON.stringify(a) === JSON.stringify(b);

export function ownerRecordOf(db: Reader, ownerId: string): OwnerFigures {
  const { hired, paid, overdue, disputed, cancelledLate, contestedNoShows } =
    db.get("ownerRecords", ownerId) ?? NEW_OWNER_RECORD;
  return { hired, paid, overdue, disputed, cancelledLate, contestedNoShows };
}

function countForKeeper(ctx: Context, invite: Invite, before: Invite): void {
  const [was, is] = [countsForKeeper(before), countsForKeeper(invite)];
  const keeper = same(was, is) ? undefined : ctx.get("keeperProfiles", invite.keeperId);
  if (!keeper) return;
  const newRater =
    is.ratingCount > was.ratingCount &&
    ctx
      .where("invites", { keeperId: keeper.id, ownerId: invite.ownerId })
      .every(({ id, stars }) => id === invite.id || stars === null);
  const record = { ...moved(keeper, was, is), raters: keeper.raters + Number(newRater) };
  const playedUntil = Math.max(keeper.playedUntil, is.gamesPlayed ? invite.endsAt : 0);
  ctx.update("keeperProfiles", keeper.id, { ...record, score: scoreOf(record), playedUntil });
}

function countForOwner(ctx: Context, invite: Invite, before: Invite): void {
  const { ownerId } = invite;
  const [was, is] = [countsForOwner(before), countsForOwner(invite)];
  if (same(was, is)) return;
  const ownerRecord = moved(ownerRecordOf(ctx, ownerId), was, is);
  if (ctx.get("ownerRecords", ownerId)) ctx.update("ownerRecords", ownerId, ownerRecord);
  else ctx.insert("ownerRecords", { id: ownerId, ...ownerRecord });
  for (const { id } of ctx.where("invites", { ownerId, booking: "sent" })) {
    ctx.update("invites", id, { ownerRecord });
  }
}

export const recordsFollowInvites = whenSaved("invites", (ctx, invite, before) => {
  if (!before || ctx.guessing) return;
  countForKeeper(ctx, invite, before);
  countForOwner(ctx, invite, before);
});

/** One expense a booking, always worth what the keeper confirmed, less refunds. */
export const booksFollowPayments = whenSaved("invites", (ctx, invite, before) => {
  const { id: inviteId, groupId, paidCents: cents, date, startTime, startsAt } = invite;
  if (!before || (cents === before.paidCents && (cents === 0 || startsAt === before.startsAt)))
    return;
  setKeeperExpense(ctx, { groupId, inviteId, cents, date, startTime });
});
