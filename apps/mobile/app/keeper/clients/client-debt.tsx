import { formatMoney } from "@pelada/core";
import type { OutsideDebt } from "@pelada/core";
import { View } from "react-native";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { Collect } from "./collect";

export function ClientDebt({ debt }: { debt: OutsideDebt }) {
  return (
    <Card>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {debt.client}
          </Text>
          <Text variant="label">{formatMoney(debt.cents)}</Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {debt.games.map(({ date }) => shortDate(date)).join(" · ")}
        </Text>
      </View>
      <Collect small debt={debt} />
    </Card>
  );
}
