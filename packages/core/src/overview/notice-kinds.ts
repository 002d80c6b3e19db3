import { attendanceNotices } from "../attendance/notices";
import { chatNotices } from "../chat/notices";
import { keeperNotices } from "../keepers/notices";
import { weeklyNotices } from "../keepers/weekly-notices";
import { linkNotices } from "../links/notices";
import { marketNotices } from "../market/notices";
import { moneyNotices } from "../money/notices";
import { nightNotices } from "../night/notices";
import type { Kind } from "../notices/kind";
import { peopleNotices } from "../people/notices";
import { scheduleNotices } from "../schedule/notices";

export const NOTICE_KINDS: readonly Kind[] = [
  peopleNotices,
  scheduleNotices,
  attendanceNotices,
  nightNotices,
  moneyNotices,
  linkNotices,
  keeperNotices,
  marketNotices,
  weeklyNotices,
  chatNotices,
].flatMap((topic) => Object.values<Kind>(topic));

const byName = new Map(NOTICE_KINDS.map((kind) => [kind.name, kind]));

/** Undefined for a kind that only a newer server has. */
export const kindOf = (notice: { kind: string }) => byName.get(notice.kind);
