import { addMonths, formatMoney, monthSummaryView, periodOf } from "@pelada/core";
import type { Group } from "@pelada/core";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { useView } from "@/data/views";
import { monthTitle } from "@/locales/dates";
import { shareStatement } from "./statement-text";

const OFFERED_UNTIL_DAY = 7;

/** In a month's first days, the last one's statement is above the new month's debtors. */
export function ClosedMonth({ group, today }: { group: Group; today: string }) {
  if (Number(today.slice(8)) > OFFERED_UNTIL_DAY) return null;
  return (
    <Suspense>
      <Offer group={group} period={addMonths(periodOf(today), -1)} />
    </Suspense>
  );
}

function Offer({ group, period }: { group: Group; period: string }) {
  const { t } = useTranslation();
  const { expected, received, spent, balance } = useView(monthSummaryView, group.id, period);
  if (expected === 0 && received === 0 && spent === 0) return null;
  return (
    <Banner
      icon="calendar"
      text={t("money.statement.closed", {
        month: monthTitle(period),
        amount: formatMoney(balance),
      })}
      action={{
        label: t("money.statement.sendClosed"),
        onPress: () => shareStatement(group, period),
      }}
    />
  );
}
