import { claimsView, formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { chargeTitle } from "./charge-text";
import { ClaimButtons } from "./claim-buttons";

export function Claims({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const claims = useView(claimsView, groupId);
  if (claims.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("money.claims")} />
      {claims.map(({ cardId, payer, cents, lines }) => (
        <Card key={cardId} outline="green">
          <View className="flex-row justify-between gap-2">
            <Text variant="strong" className="flex-1">
              {nameOf(payer)}
            </Text>
            <Text variant="strong">{formatMoney(cents)}</Text>
          </View>
          <Text variant="caption">
            {lines.map(({ charge, guest }) => chargeTitle(charge, guest)).join(", ")}
          </Text>
          <ClaimButtons {...{ groupId, cardId, cents }} name={nameOf(payer)} />
        </Card>
      ))}
    </>
  );
}
