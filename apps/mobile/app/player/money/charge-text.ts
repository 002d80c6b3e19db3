import { expenseTitle, formatMoney, type Charge, type Membership } from "@pelada/core";
import { t } from "i18next";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";

/** "Diária 13/05", with the guest's name when it is their host who pays it. */
export function chargeTitle(charge: Charge, guest: Membership | null = null): string {
  const title = t(`money.titles.${charge.kind}`, {
    date: dayAndMonth(charge.date),
    month: charge.period.split("-").reverse().join("/"),
  });
  return [charge.description, title, guest && `(${nameOf(guest)})`].filter(Boolean).join(" ");
}

/** Its amount, and what is left of it when a part was paid. */
export function chargeAmount({ amountCents, paidCents, owed }: Charge): string {
  const amount = formatMoney(amountCents);
  if (paidCents === 0 || paidCents === amountCents) return amount;
  if (!owed) return t("money.paidPart", { amount, paid: formatMoney(paidCents) });
  return t("money.partlyPaid", { amount, due: formatMoney(amountCents - paidCents) });
}

export const entryTitle = (entry: Parameters<typeof expenseTitle>[0]) =>
  expenseTitle(entry, t("money.expense.keeper"));

/** A row's lines under a name: whose guest they are, then their figures. */
export function linesUnder({ host }: { host: Membership | null }, figures = ""): string {
  return [host && t("money.guestOf", { name: nameOf(host) }), figures].filter(Boolean).join("\n");
}
