import { formatMoney, type Figures } from "@pelada/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";

/** `cents` is null until all that it adds up has arrived. */
type KittyProps = { cents: number | null; note?: string; corner?: ReactNode; children?: ReactNode };

export function KittyCard({ cents, note, corner, children }: KittyProps) {
  const { t } = useTranslation();
  return (
    <Card outline="blue">
      <View className="flex-row items-start">
        <View accessible className="flex-1">
          <Text variant="label" color="muted">
            {t("money.kitty")}
          </Text>
          <Text variant="display" color={cents === null ? "muted" : cents < 0 ? "danger" : "ink"}>
            {cents === null ? "…" : formatMoney(cents)}
          </Text>
          {!!note && <Text variant="caption">{note}</Text>}
        </View>
        {corner}
      </View>
      {children}
    </Card>
  );
}

type MonthProps = { month: Figures & { balance: number }; children?: ReactNode };

export function MonthCard({ month: { expected, received, spent, balance }, children }: MonthProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <ValueRow label={t("money.expected")} value={formatMoney(expected)} />
      <ValueRow label={t("money.received")} value={formatMoney(received)} color="going" />
      <ValueRow label={t("money.expenses")} value={formatMoney(spent)} />
      <ValueRow
        total
        label={t("money.balance")}
        value={formatMoney(balance)}
        color={balance < 0 ? "danger" : "ink"}
      />
      {children}
    </Card>
  );
}
