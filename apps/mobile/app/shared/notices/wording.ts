import { formatMoney } from "@pelada/core";
import type { NoticeKind, Subject, SubjectRows } from "@pelada/core";
import { t } from "i18next";
import { dateAndTime, dayAndMonth, monthTitle } from "@/locales/dates";
import { nameOf } from "@/locales/names";

function inWords(value: unknown): unknown {
  if (typeof value !== "string") return value;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return dayAndMonth(value);
  return /^\d{4}-\d\d$/.test(value) ? monthTitle(value) : value;
}

export const groupNameOf = ({ group, invite }: SubjectRows) => group?.name ?? invite?.groupName;

/** A notice holds only ids, so its words come from the rows as they are now, or from stand-ins. */
export function noticeText(kind: NoticeKind, subject: Subject, rows: SubjectRows): string {
  const { person, invite } = rows;
  const game = invite ?? rows.game;
  const figures = Object.entries(subject).map(([name, value]) => [name, inWords(value)] as const);
  return t(`noticeKinds.${kind}`, t("notices.unknown"), {
    ...Object.fromEntries(figures),
    group: groupNameOf(rows) ?? t("notices.missing.group"),
    when: game ? dateAndTime(game.date, game.startTime) : t("notices.missing.when"),
    venue: game?.venueName ?? t("notices.missing.venue"),
    person: person ? nameOf(person) : t("notices.missing.person"),
    keeper: invite?.keeperName ?? t("notices.missing.keeper"),
    amount: subject.cents === undefined ? "" : formatMoney(subject.cents),
  });
}
