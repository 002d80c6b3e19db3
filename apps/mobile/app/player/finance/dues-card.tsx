import { formatMoney, unpaidCardView, type Dues } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { ChargeCard } from "./charge-card";
import { StatusPill } from "./status-pill";

/** What the user owes one group, and the way to pay it. */
export function DuesCard({ dues, title }: { dues: Dues; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shownCardId, showCard] = useState<string | null>(null);
  const { group, me, chargeIds, openCents, claimedCents, creditCents } = dues;
  const groupId = group.id;

  function pay() {
    const cardId = readView(unpaidCardView, me.id, chargeIds) ?? newId();
    if (!act("postPixCard", { groupId, cardId, chargeIds })) return;
    // Someone who left has no chat, so their card opens in place.
    if (me.active) navigation.navigate("GroupHome", { groupId, tab: "chat" }, { pop: true });
    else showCard(cardId);
  }

  return (
    <Card outline="green">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {dues.late && <StatusPill status="late" />}
        {openCents + claimedCents === 0 && (
          <Text variant="label" color="going">
            {t("money.upToDate")}
          </Text>
        )}
      </View>
      {creditCents > 0 && (
        <ValueRow label={t("money.credit")} value={formatMoney(creditCents)} color="going" />
      )}
      {dues.guestCredits.map(({ guest, cents }) => (
        <ValueRow
          key={guest.id}
          label={t("money.creditOf", { name: nameOf(guest) })}
          value={formatMoney(cents)}
          color="going"
        />
      ))}
      {claimedCents > 0 && (
        <ValueRow label={t("money.cardStates.claimed")} value={formatMoney(claimedCents)} />
      )}
      {openCents > 0 && <ValueRow label={t("money.toPay")} value={formatMoney(openCents)} />}
      {openCents > 0 &&
        !group.archived &&
        (group.pixKey ? (
          <Button
            variant="outline"
            icon="qr-code-outline"
            title={t("money.payWithPix")}
            onPress={pay}
          />
        ) : (
          <Text variant="caption">{t("refusals.no_pix_key")}</Text>
        ))}
      {shownCardId !== null && (
        <Sheet title={group.name} onClose={() => showCard(null)}>
          <ChargeCard groupId={groupId} cardId={shownCardId} />
        </Sheet>
      )}
    </Card>
  );
}
