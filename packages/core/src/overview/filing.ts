import { pageOf } from "../chat/rows";
import type { Filings } from "../engine/filing";
import type { Sight } from "../engine/query";
import { DAY } from "../engine/time";
import { balanceOf, figuresOf } from "../money/figures";
import type { Entries } from "../money/figures";
import { periodOf } from "../money/ledger";
import type { Charge } from "../money/rows";
import { NOTICES_KEPT_FOR } from "../notices/inbox";

/** Enough to count the unread and to open at the first of them. */
const PAGES_AT_HAND = 5;

const monthOf = (instant: number) => periodOf(new Date(instant).toISOString());

const ofMonth = ({ period }: { period: string }, _: Sight, since: string) =>
  period < since ? period : null;

function ofGame({ sessionId }: { sessionId: string }, sight: Sight, since: string) {
  const game = sight.db.get("sessions", sessionId);
  return game?.closed ? ofMonth({ period: periodOf(game.date) }, sight, since) : null;
}

/** The ranking opens on the season's. */
const ofSeason: typeof ofGame = (row, sight, since) =>
  ofGame(row, sight, `${since.slice(0, 4)}-01`);

/** A notice reads them, to tell whether it still holds. */
const pastItsNotices: typeof ofGame = (row, sight) =>
  ofGame(row, sight, monthOf(sight.now - NOTICES_KEPT_FOR));

/** In the month that it was paid, by any zone's calendar. A refund is among the kitty's sums. */
function ofCharge({ owed, kind, period, paidAt }: Charge, sight: Sight, since: string) {
  if (owed || kind === "refund") return null;
  const paidIn = monthOf((paidAt ?? 0) + DAY);
  return ofMonth({ period: paidIn > period ? paidIn : period }, sight, since);
}

const worth = (entries: Partial<Entries>) => balanceOf(figuresOf(entries));

/** The tables that grow by several rows a week. The others are always at hand. */
export const filings: Filings = {
  attendances: { folder: pastItsNotices, by: ["groupId", "sessionId", "membershipId"] },
  logLines: { folder: ofGame, by: ["sessionId"] },
  teams: { folder: ofGame, by: ["sessionId"] },
  matches: { folder: ofSeason, by: ["groupId", "sessionId"] },
  matchEvents: { folder: ofSeason, by: ["groupId", "sessionId", "matchId"] },
  charges: {
    folder: ofCharge,
    by: ["groupId", "sessionId", "membershipId", "payerId", "period", "owed", "kind"],
  },
  payments: {
    folder: ofMonth,
    by: ["groupId", "membershipId", "period"],
    worth: (payment) => worth({ payments: [payment] }),
  },
  expenses: {
    folder: ofMonth,
    by: ["groupId", "period"],
    worth: (expense) => worth({ expenses: [expense] }),
  },
  incomes: {
    folder: ofMonth,
    by: ["groupId", "period"],
    worth: (income) => worth({ incomes: [income] }),
  },
  shares: {
    folder({ chargeId }, sight, since) {
      if (chargeId === null) return null;
      const charge = sight.db.get("charges", chargeId);
      return charge ? ofCharge(charge, sight, since) : "earlier";
    },
    by: ["paymentId", "chargeId", "membershipId", "spare"],
  },
  messages: {
    folder({ channelId, page }, { db }) {
      const latest = pageOf(db.get("channels", channelId)?.count ?? 0);
      return page <= latest - PAGES_AT_HAND ? `${channelId}/${page}` : null;
    },
    by: ["channelId", "page", "authorId"],
  },
};
