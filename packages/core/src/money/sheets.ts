import type { AttendanceStatus } from "../attendance/rows";
import type { Reader, Sight } from "../engine/query";
import { moneyText } from "../input";
import { rankingView, seasonsView } from "../night/stats";
import { personIn } from "../people/access";
import { byName, displayName } from "../people/views";
import { localDate, localTime } from "../schedule/local-time";
import { expectedFrom, paidBackBy } from "./figures";
import { statusOf } from "./ledger";
import type { ChargeStatus } from "./ledger";
import { expenseTitle } from "./expenses";

export const SHEETS = ["finance", "attendance", "statistics"] as const;
export type SheetName = (typeof SHEETS)[number];

export interface Sheet {
  rows: (string | number)[][];
  /** Whether its numbers are cents. */
  money: boolean;
}

const COLUMNS = {
  finance: ["date", "month", "entry", "person", "description", "status", "charged", "cash"],
  attendance: ["date", "venue", "person", "answer", "present", "arrival"],
  statistics: ["season", "person", "nights", "matches", "wins", "goals", "assists"],
} as const;

export type SheetWord =
  | (typeof COLUMNS)[SheetName][number]
  | ChargeStatus
  | AttendanceStatus
  | ("charge" | "payment" | "reversal" | "expense" | "monthly" | "daily" | "keeper")
  | ("fine" | "refund" | "income" | "opening")
  | ("byCash" | "byPix" | "yes" | "no" | "formerPlayer");

/** The sheets' fixed words, in the user's language. */
type Words = Record<SheetWord, string>;

const brazilian = (isoDate: string) => isoDate.split("-").reverse().join("/");

function nameIn(db: Reader, membershipId: string, words: Words): string {
  const person = db.get("memberships", membershipId);
  return (person && displayName(person)) ?? words.formerPlayer;
}

/**
 * One line an entry. "cash" sums to what the kitty holds. Summed by month, "charged" gives the
 * expected and "cash" the balance, so the opening balance is in no month.
 */
function financeRows({ db, now }: Sight, groupId: string, words: Words): Sheet["rows"] {
  const zone = db.get("groups", groupId)?.zone ?? "utc";
  const charges = db.where("charges", { groupId }).map((charge) => ({
    ...charge,
    cells: [
      charge.kind === "refund" ? words.refund : words.charge,
      nameIn(db, charge.membershipId, words),
      charge.kind === "extra" ? charge.description : words[charge.kind],
      words[statusOf(charge, now)],
      ...(charge.kind === "refund" ? ["", -paidBackBy(charge)] : [expectedFrom(charge), ""]),
    ],
  }));
  const payments = db.where("payments", { groupId }).map((payment) => ({
    ...payment,
    date: localDate(payment.createdAt, zone),
    cells: [
      payment.cents > 0 ? words.payment : words.reversal,
      nameIn(db, personIn(db, groupId, payment.membershipId).id, words),
      payment.method === "pix" ? words.byPix : words.byCash,
      ...["", "", payment.cents],
    ],
  }));
  const expenses = db.where("expenses", { groupId, deleted: false }).map((expense) => ({
    ...expense,
    cells: [words.expense, "", expenseTitle(expense, words.keeper), "", "", -expense.amountCents],
  }));
  const incomes = db.where("incomes", { groupId, deleted: false }).map((income) => ({
    ...income,
    cells: [words.income, "", income.description, "", "", income.amountCents],
  }));
  const opening = db.get("books", groupId)?.openingCents;
  const entries = [...charges, ...payments, ...incomes, ...expenses]
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .map(({ date, period, cells }) => [brazilian(date), brazilian(period), ...cells]);
  return opening ? [["", "", words.opening, "", "", "", "", opening], ...entries] : entries;
}

function attendanceRows({ db }: Sight, groupId: string, words: Words): Sheet["rows"] {
  return db
    .where("sessions", { groupId })
    .filter(({ cancelledAt }) => cancelledAt === null)
    .sort((a, b) => a.startsAt - b.startsAt)
    .flatMap((game) =>
      db
        .where("attendances", { sessionId: game.id })
        .map((attendance) => ({
          attendance,
          person: personIn(db, groupId, attendance.membershipId),
        }))
        .sort((a, b) => byName(a.person, b.person))
        .map(({ attendance: { status, checkedIn, arrivedAt }, person }) => [
          brazilian(game.date),
          game.venueName,
          nameIn(db, person.id, words),
          words[status],
          checkedIn ? words.yes : words.no,
          arrivedAt === null ? "" : localTime(arrivedAt, game.zone),
        ]),
    );
}

function statisticsRows(sight: Sight, groupId: string, words: Words): Sheet["rows"] {
  return seasonsView(sight, groupId).flatMap(({ season }) =>
    rankingView(sight, groupId, { season, sessionId: null, category: "goals" }).map(
      ({ person, nights, matches, wins, goals, assists }) => [
        season,
        nameIn(sight.db, person.id, words),
        ...[nights, matches, wins, goals, assists],
      ],
    ),
  );
}

const ROWS = { finance: financeRows, attendance: attendanceRows, statistics: statisticsRows };

/** A group's whole history of one kind, under its headings. */
export function sheetView(sight: Sight, groupId: string, name: SheetName, words: Words): Sheet {
  return {
    rows: [COLUMNS[name].map((column) => words[column]), ...ROWS[name](sight, groupId, words)],
    money: name === "finance",
  };
}

/** As a Brazilian Excel opens it: a byte order mark, semicolons and decimal commas. */
export async function csvOf({ rows, money }: Sheet): Promise<string> {
  // Few people export, so the library stays out of the first bundle. This build needs no Node.
  const { stringify } = await import("csv-stringify/browser/esm/sync");
  return stringify(rows, {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    escape_formulas: true,
    cast: { number: money ? moneyText : String },
  });
}
