import { formatMoney, type Charge, type Membership } from "@pelada/core";
import { t } from "i18next";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";

/** "Diária 13/05", with the guest's name when it is their host who pays it. */
export function chargeTitle(charge: Charge, guest: Membership | null = null): string {
  const title =
    charge.kind === "daily"
      ? t("money.dailyOf", { date: dayAndMonth(charge.date) })
      : t("money.monthlyOf", { month: charge.period.split("-").reverse().join("/") });
  return guest ? `${title} (${nameOf(guest)})` : title;
}

/** Its amount, and what is left of it when credit paid a part. */
export function chargeAmount({ amountCents, paidCents, owed }: Charge): string {
  const amount = formatMoney(amountCents);
  if (!owed || paidCents === 0) return amount;
  return t("money.partlyPaid", { amount, due: formatMoney(amountCents - paidCents) });
}
