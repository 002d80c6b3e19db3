import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { readEach } from "../engine/read-each";
import type { Source } from "../engine/read-each";
import type { Change } from "../engine/row-set";
import { HOUR, MINUTE } from "../engine/time";
import type { Language } from "../input/language";
import { openChargesOf } from "../links/pay-page";
import { dueOn, sumOf } from "../money/ledger";
import { changedSince } from "../notices/facts";
import type { Facts } from "../notices/facts";
import { merged } from "../notices/merge";
import type { Told } from "../notices/merge";
import type { Line, News } from "../notices/message";
import { settingsOf } from "../notices/rows";
import type { Notice } from "../notices/rows";
import { plainTermsOf } from "../notices/terms";
import { membershipIdOf } from "../people/rows";
import { kindOf } from "./notice-kinds";

/** After downtime, news that is stale would only confuse. It is still in the inbox. */
const TIMES = {
  urgent: { unseenFor: MINUTE, staleAfter: HOUR },
  mail: { unseenFor: 15 * MINUTE, staleAfter: 12 * HOUR },
};
const timesOf = ({ urgent }: { urgent: boolean }) => TIMES[urgent ? "urgent" : "mail"];

/** A notice that waits to leave. A person's from one source, if as urgent, go as one message. */
export interface QueuedNotice {
  noticeId: string;
  userId: string;
  /** The group whose share of the allowance it spends, or else its person. */
  source: string;
  /** If not, it goes only by e-mail. */
  urgent: boolean;
  dueAt: number;
}

/** What to queue together with these changes. */
export function deliveriesOf(changes: readonly Change[]): QueuedNotice[] {
  return changes.flatMap(({ table, before, after }) => {
    if (table !== "notices" || before || !after) return [];
    const notice = after as Notice;
    const { id, userId, details, urgent, createdAt } = notice;
    if (!urgent && !kindOf(notice)?.mail) return [];
    const dueAt = createdAt + timesOf(notice).unseenFor;
    return { noticeId: id, userId, source: details.groupId ?? userId, urgent, dueAt };
  });
}

export interface Parcel {
  userId: string;
  source: string;
  urgent: boolean;
  /** Oldest first. */
  noticeIds: readonly string[];
}

export interface Dispatch extends News {
  /** The daily limits that it counts against for its person, besides those of every message. */
  limits: { name: string; perDay: number }[];
}

/** People act on a message, so it gives the game's time as it is when it leaves. */
function upToDate(db: Reader, facts: Facts): Facts {
  const { inviteId, sessionId, was } = facts;
  const game = inviteId ? db.get("invites", inviteId) : sessionId && db.get("sessions", sessionId);
  if (!game) return facts;
  const { date, startTime } = game;
  return { ...facts, date, startTime, was: was && changedSince(facts, game) };
}

function lineOf(db: Reader, { notice, kind }: Told, parcel: Parcel, language: Language): Line[] {
  const words = parcel.urgent ? kind.urgent : kind.mail;
  const action = parcel.urgent ? "see" : (kind.mail?.action ?? "see");
  const debts = action === "pay" && openChargesOf(db, membershipIdOf(parcel.source, parcel.userId));
  const facts = debts ? { cents: sumOf(debts, dueOn) } : upToDate(db, notice.details);
  const text = words?.[language](plainTermsOf(facts, language));
  return text ? [{ noticeId: notice.id, text, action }] : [];
}

/** What is still worth telling someone of these notices; null if nothing is. */
function dispatchOf(db: Reader, parcel: Parcel, now: number): Dispatch | null {
  const { userId, urgent, noticeIds } = parcel;
  const [user, settings] = [db.get("users", userId), settingsOf(db, userId)];
  if (!user || (urgent ? !settings.urgentByContact : settings.mailOff)) return null;
  const all = noticeIds.flatMap((id) => {
    const notice = db.get("notices", id);
    const kind = notice && kindOf(notice);
    return kind && now - notice.createdAt <= timesOf(parcel).staleAfter ? { notice, kind } : [];
  });
  const { language } = user;
  const news = merged(all).filter(
    ({ notice, kind }) => kind.holds?.(notice.details, { db, userId, now }) ?? true,
  );
  const [first, ...rest] = news.flatMap((told) => lineOf(db, told, parcel, language));
  if (!first) return null;
  const limits = [...new Set(news.map(({ kind }) => kind))].map(({ name, urgent }) =>
    urgent?.perDay ? { name, perDay: urgent.perDay } : null,
  );
  // Other news is not held back because it travels with a kind that has reached its limit.
  const isAllLimited = limits.every((limit) => limit !== null);
  return { language, lines: [first, ...rest], limits: isAllLimited ? limits : [] };
}

/** One for each parcel, from the server's rows as they are now. */
export function dispatchesOf(source: Source, parcels: readonly Parcel[], now: number) {
  const expected = parcels.flatMap(({ userId, noticeIds }) => [
    byId("users", userId),
    byId("noticeSettings", userId),
    ...noticeIds.map((id) => byId("notices", id)),
  ]);
  const rules = parcels.map((parcel) => (db: Reader) => dispatchOf(db, parcel, now));
  return readEach(source, expected, rules);
}
