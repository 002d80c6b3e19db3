import { claimsView, formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { askToConfirm, showGoodNews } from "@/component/dialog";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

type Props = { groupId: string; cardId: string; name: string; cents: number };

export function ClaimButtons({ groupId, cardId, name, cents }: Props) {
  const { t } = useTranslation();
  function confirm() {
    if (!act("confirmPixCard", { groupId, cardId })) return;
    const text = t("money.confirmedText", { name, amount: formatMoney(cents) });
    // At a month's turn there is a row of these, and a dialog for each would double the taps.
    if (readView(claimsView, groupId).some((claim) => claim.cardId !== cardId))
      showToast({ text, tone: "success" });
    else showGoodNews({ title: t("money.confirmed"), text });
  }
  async function reject() {
    const sure = await askToConfirm({
      title: t("money.rejectTitle"),
      text: t("money.rejectText", { name, amount: formatMoney(cents) }),
      confirm: t("money.reject"),
      cancel: t("common.back"),
      danger: true,
    });
    if (sure) act("rejectPixCard", { groupId, cardId });
  }
  return (
    <View className="flex-row gap-2">
      <Button
        small
        variant="outline"
        color="danger"
        className="flex-1"
        title={t("money.reject")}
        label={t("money.rejectFrom", { name })}
        onPress={() => void reject()}
      />
      <Button
        small
        variant="going"
        className="flex-1"
        title={t("common.confirm")}
        label={t("money.confirmFrom", { name })}
        onPress={confirm}
      />
    </View>
  );
}
