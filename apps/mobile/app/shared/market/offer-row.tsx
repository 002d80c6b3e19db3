import { averageStars, formatMoney } from "@pelada/core";
import type { Offer } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Button } from "@/component/button";
import { askToConfirm, showGoodNews } from "@/component/dialog";
import { Text } from "@/component/text";
import { act, dispatch, useOps } from "@/data/ops";

export function OfferRow({ offer }: { offer: Offer }) {
  const { t, i18n } = useTranslation();
  const { id: offerId, groupId, cents, keeper } = offer;
  const { name, ratingCount, gamesPlayed, lateCancelPercent: percent } = keeper;
  const amount = formatMoney(cents);
  const pending = useOps("acceptOffer", "declineOffer").find(
    ({ input, state }) => input.offerId === offerId && state !== "refused",
  );
  const stars = averageStars(keeper)?.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
  const record = [
    stars ? `★ ${stars} (${ratingCount})` : t("keepers.profile.new"),
    gamesPlayed > 0 && t("market.offer.games", { count: gamesPlayed }),
    ...(["lateWithdrawals", "noShows"] as const).map(
      (mark) => keeper[mark] > 0 && `${t(`keepers.profile.${mark}`)}: ${keeper[mark]}`,
    ),
    keeper.payBefore && t("bookings.profile.payBefore"),
    percent > 0 && t("keepers.profile.termShort", { percent }),
  ];

  async function accept() {
    const refusal = await dispatch("acceptOffer", { groupId, offerId, centsSeen: cents }).verdict;
    if (!refusal) showGoodNews({ title: t("market.offer.booked", { name }) });
  }

  async function decline() {
    const question = {
      title: t("market.offer.declineTitle"),
      text: t("market.offer.declineText", { name }),
    };
    if (await askToConfirm({ ...question, confirm: t("market.offer.decline"), danger: true }))
      act("declineOffer", { groupId, offerId });
  }

  return (
    <View className="gap-2 border-t border-line pt-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={36} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{record.filter(Boolean).join(" · ")}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          small
          variant="text"
          color="danger"
          title={t("market.offer.decline")}
          label={t("market.offer.declineName", { name })}
          disabled={!!pending}
          onPress={() => void decline()}
        />
        <Button
          small
          variant="going"
          title={t("market.offer.accept", { amount })}
          label={t("market.offer.acceptName", { name, amount })}
          disabled={!!pending}
          loading={pending?.command === "acceptOffer"}
          onPress={() => void accept()}
        />
      </View>
    </View>
  );
}
