import type { Charge, Membership } from "@pelada/core";
import { t } from "i18next";
import { dayAndMonth, monthTitle } from "@/locales/dates";
import { nameOf } from "@/locales/names";

/** "Diária 13/05", with the guest's name when it is their host who reads it. */
export function chargeTitle(charge: Charge, guest: Membership | null = null): string {
  const title =
    charge.kind === "daily"
      ? t("money.dailyOf", { date: dayAndMonth(charge.date) })
      : t("money.monthlyOf", { month: monthTitle(charge.period) });
  return guest ? `${title} (${nameOf(guest)})` : title;
}
