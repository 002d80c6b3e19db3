import type { opSubjectView } from "@pelada/core";
import { t } from "i18next";
import { shortDate } from "@/locales/dates";

const NAMES_SHOWN = 3;

/** "Henrique · qui, 13/05 · Quinta FC". */
export function subjectText({ names, date, group }: ReturnType<typeof opSubjectView>): string {
  const others = names.length - NAMES_SHOWN;
  const people = [
    names.slice(0, NAMES_SHOWN).join(", "),
    others > 0 && t("sync.more", { count: others }),
  ];
  return [people.filter(Boolean).join(" "), date && shortDate(date), group]
    .filter(Boolean)
    .join(" · ");
}
