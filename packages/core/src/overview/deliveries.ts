import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { readEach } from "../engine/read-each";
import type { Source } from "../engine/read-each";
import type { Change } from "../engine/row-set";
import { HOUR, MINUTE } from "../engine/time";
import { noticePath } from "../notices/addresses";
import { changedSince } from "../notices/facts";
import type { Facts } from "../notices/facts";
import { merged } from "../notices/merge";
import type { News } from "../notices/message";
import { settingsOf } from "../notices/rows";
import type { Notice } from "../notices/rows";
import { plainTermsOf } from "../notices/terms";
import { kindOf } from "./notice-kinds";

const UNSEEN_FOR = MINUTE;
/** After downtime, news this old would only confuse. It is still in the inbox. */
const STALE_AFTER = HOUR;

/** A notice that waits to leave by SMS or e-mail. A person's from one source go as one message. */
export interface QueuedNotice {
  noticeId: string;
  userId: string;
  /** The group whose share of the allowance it spends, or else its person. */
  source: string;
  dueAt: number;
}

/** What to queue together with these changes. */
export function deliveriesOf(changes: readonly Change[]): QueuedNotice[] {
  return changes.flatMap(({ table, before, after }) => {
    if (table !== "notices" || before || !after) return [];
    const { id, userId, details, urgent, createdAt } = after as Notice;
    const source = details.groupId ?? userId;
    return urgent ? { noticeId: id, userId, source, dueAt: createdAt + UNSEEN_FOR } : [];
  });
}

export interface Parcel {
  userId: string;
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

/** What is still worth telling someone of these notices; null if nothing is. */
function dispatchOf(db: Reader, { userId, noticeIds }: Parcel, now: number): Dispatch | null {
  const user = db.get("users", userId);
  if (!user || !settingsOf(db, userId).urgentByContact) return null;
  const all = noticeIds.flatMap((id) => {
    const notice = db.get("notices", id);
    const kind = notice && kindOf(notice);
    return kind && now - notice.createdAt <= STALE_AFTER ? { notice, kind } : [];
  });
  const { language } = user;
  const news = merged(all).filter(
    ({ notice, kind }) => kind.holds?.(notice.details, { db, userId, now }) ?? true,
  );
  const [first, ...rest] = news.flatMap(({ notice, kind }) => {
    const text = kind.urgent?.[language](plainTermsOf(upToDate(db, notice.details), language));
    return text ? { text, path: noticePath(notice.id) } : [];
  });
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
