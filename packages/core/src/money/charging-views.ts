import { hostOf } from "../attendance/list-views";
import { markOf } from "../attendance/record";
import type { Reader, Sight } from "../engine/query";
import { foldText } from "../input";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { byName } from "../people/views";
import { isDormant } from "../schedule/game";
import { weekdayOf } from "../schedule/local-time";
import { fineOf } from "./extras";
import { newestFirst } from "./figures";
import { periodAt, periodOf } from "./ledger";
import { addMonths, unchargedAmong } from "./monthly";
import type { Expense } from "./rows";

const RECENT_GAMES = 3;
const USUAL_EXPENSES = 3;

export const described = (db: Reader, person: Membership) => ({
  person,
  host: hostOf(db, person),
});

const gamesOf = (db: Reader, groupId: string) =>
  [...db.where("sessions", { groupId })].sort((a, b) => b.startsAt - a.startsAt);

/** Whom a new charge can be for: the roster, and whoever played in the last few games. */
export function chargeableView({ db }: Sight, groupId: string) {
  const people = new Set(roster(db, groupId));
  const games: { id: string; date: string; playerIds: string[] }[] = [];
  for (const { id, date, cancelledAt } of gamesOf(db, groupId)) {
    if (games.length === RECENT_GAMES) break;
    const players = db
      .where("attendances", { sessionId: id, checkedIn: true })
      .flatMap(({ membershipId }) => db.get("memberships", membershipId) ?? [])
      .filter(({ kind }) => kind !== "keeper");
    if (cancelledAt !== null || players.length === 0) continue;
    games.push({ id, date, playerIds: players.map((player) => player.id) });
    for (const player of players) people.add(player);
  }
  return { games, people: [...people].sort(byName).map((person) => described(db, person)) };
}

/** The month's no-shows and late drop-outs, newest first, if the group has a fine. */
export function missesView({ db, now }: Sight, groupId: string, period: string) {
  const cents = db.get("books", groupId)?.fineCents;
  if (!cents) return null;
  const games = gamesOf(db, groupId).filter(({ date }) => date.startsWith(period));
  const misses = games.flatMap((game) =>
    db
      .where("attendances", { sessionId: game.id })
      .flatMap((attendance) => {
        const mark = markOf(db, attendance, game, now);
        const person = db.get("memberships", attendance.membershipId);
        if (!person || !mark || mark === "played") return [];
        const fined = (fineOf(db, person.id, game.date)?.state ?? "void") !== "void";
        return { sessionId: game.id, date: game.date, person, mark, fined };
      })
      .sort((a, b) => byName(a.person, b.person)),
  );
  return { cents, misses };
}

/** The current month's fee, if this monthly member has not been charged for it. */
export function monthOfferView({ db, now }: Sight, groupId: string, membershipId: string) {
  const group = db.get("groups", groupId);
  const person = db.get("memberships", membershipId);
  if (!person?.active || !group?.monthlyFeeCents) return null;
  const period = periodAt(now, group.zone);
  const uncharged = unchargedAmong(db, groupId, period, [person]).length > 0;
  return uncharged ? { period, cents: group.monthlyFeeCents } : null;
}

/** The same, for the whole roster. */
export function unchargedMonthView({ db, now }: Sight, groupId: string) {
  const group = db.get("groups", groupId);
  if (!group?.monthlyFeeCents || isDormant(db, groupId)) return null;
  const period = periodAt(now, group.zone);
  const people = unchargedAmong(db, groupId, period, roster(db, groupId)).sort(byName);
  return people.length > 0 ? { period, cents: group.monthlyFeeCents, people } : null;
}

/** Whoever pays for this game, and whether they still have to. */
export function nightFeesView({ db }: Sight, sessionId: string) {
  return db
    .where("charges", { sessionId })
    .flatMap(({ membershipId, owed, state }) => {
      const person = db.get("memberships", membershipId);
      return person && (owed || state === "paid") ? { ...described(db, person), owed } : [];
    })
    .sort((a, b) => byName(a.person, b.person));
}

/** The latest of this month and the last, each once, without those that repeat by themselves. */
export function usualExpensesView({ db, now }: Sight, groupId: string, date: string) {
  const group = db.get("groups", groupId);
  if (!group) return [];
  const month = periodAt(now, group.zone);
  const seen = new Set(
    db.where("fixedExpenses", { groupId }).map((each) => foldText(each.description)),
  );
  const isNew = (name: string) => !seen.has(name) && !!seen.add(name);
  // Each playing day has its own court and price, often under the same name.
  const otherDay = (expense: Expense) => Number(weekdayOf(expense.date) !== weekdayOf(date));
  return [month, addMonths(month, -1)]
    .flatMap((period) => db.where("expenses", { groupId, period }))
    .sort((a, b) => otherDay(a) - otherDay(b) || newestFirst(a, b))
    .filter(
      ({ kind, deleted, description }) =>
        kind === "typed" && !deleted && isNew(foldText(description)),
    )
    .slice(0, USUAL_EXPENSES);
}

/** What was spent on a game's date, and its weekly day's biggest usual expense if not among that. */
export function courtRentView(sight: Sight, groupId: string, date: string, weeklyDate = date) {
  const spent = sight.db
    .where("expenses", { groupId, period: periodOf(date) })
    .filter((each) => each.kind === "typed" && !each.deleted && each.date === date);
  const [usual] = usualExpensesView(sight, groupId, weeklyDate)
    .filter((each) => each.date <= date && weekdayOf(each.date) === weekdayOf(weeklyDate))
    .sort((a, b) => b.amountCents - a.amountCents);
  const isEntered = spent.some(
    (each) => foldText(each.description) === foldText(usual?.description ?? ""),
  );
  return { spent, missing: usual && !isEntered ? usual : null };
}
