import { formatMoney, statementView } from "@pelada/core";
import type { Group, MonthStatement } from "@pelada/core";
import { t } from "i18next";
import { readView } from "@/data/views";
import { dayAndMonth, monthTitle } from "@/locales/dates";
import { shareText } from "@/services/sharing";
import { entryTitle } from "./charge-text";

const line = (label: string, cents: number) => `${label}: ${formatMoney(cents)}`;

/** A month for the group's WhatsApp, where stars make bold. It says nothing of who owes. */
function statementText(groupName: string, period: string, month: MonthStatement): string {
  const expenses = [...month.expenses]
    .reverse()
    .map((each) => `- ${line(`${dayAndMonth(each.date)} ${entryTitle(each)}`, each.amountCents)}`);
  return [
    groupName,
    `*${t("money.statement.title", { month: monthTitle(period) })}*`,
    "",
    line(t("money.statement.before"), month.before),
    line(t("money.expected"), month.expected),
    line(t("money.received"), month.received),
    line(t("money.expenses"), month.spent),
    ...expenses,
    line(t("money.statement.balance"), month.balance),
    "",
    `*${line(t("money.statement.after"), month.after)}*`,
  ].join("\n");
}

/** For a month that is on screen, and so in memory. */
export const shareStatement = ({ id, name }: Group, period: string) =>
  void shareText(statementText(name, period, readView(statementView, id, period)));
