import { asSeen, formatMoney, hasRank, unpaidCardView, type Dues } from "@pelada/core";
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
import { markPaid, offerUndo } from "./mark-paid";
import { StatusPill } from "./status-pill";

/** What the user owes one group, and the way to pay it. */
export function DuesCard({ dues, title }: { dues: Dues; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shownCardId, showCard] = useState<string | null>(null);
  const { group, me, openCharges, openCents, claimedCents, creditCents } = dues;
  const groupId = group.id;
  const payable = openCents > 0;
  // The group's key is usually the organizer's own, and they need send no Pix to themselves.
  const owner = hasRank(me, "owner");

  function pay() {
    const chargeIds = openCharges.map(({ id }) => id);
    const cardId = readView(unpaidCardView, me.id, chargeIds) ?? newId();
    if (!act("postPixCard", { groupId, cardId, chargeIds })) return;
    // Someone who left has no chat, and an archived group's is closed, so the card opens in place.
    if (me.active && !group.archived)
      navigation.navigate("GroupHome", { groupId, tab: "chat" }, { pop: true });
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
      {payable && owner && (
        <Button
          variant="outline"
          icon="checkmark"
          title={t("money.markOwnPaid")}
          onPress={() => markPaid(groupId, openCharges.map(asSeen), "cash", offerUndo)}
        />
      )}
      {payable && !!group.pixKey && (
        <Button
          variant={owner ? "text" : "outline"}
          icon="qr-code-outline"
          title={t("money.payWithPix")}
          onPress={pay}
        />
      )}
      {payable && !group.pixKey && (
        <Text variant="caption">{t(owner ? "money.addPixKey" : "refusals.no_pix_key")}</Text>
      )}
      {shownCardId !== null && (
        <Sheet title={group.name} onClose={() => showCard(null)}>
          <ChargeCard groupId={groupId} cardId={shownCardId} />
        </Sheet>
      )}
    </Card>
  );
}
