import { doubtfulCashView, formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";

export function DoubtfulCash({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  return useView(doubtfulCashView, groupId).map(({ markId, payer, cents, first, second }) => (
    <Card key={markId} outline="green">
      <Text variant="strong">{t("money.doubt.title", { name: nameOf(payer) })}</Text>
      <Text variant="caption">
        {t("money.doubt.text", {
          first: nameOf(first),
          second: nameOf(second),
          amount: formatMoney(cents),
        })}
      </Text>
      <View className="flex-row gap-2">
        {[true, false].map((same) => (
          <Button
            key={String(same)}
            small
            variant="outline"
            className="flex-1"
            title={t(same ? "money.doubt.once" : "money.doubt.twice")}
            onPress={() => act("settleSecondMark", { groupId, markId, same })}
          />
        ))}
      </View>
    </Card>
  ));
}
