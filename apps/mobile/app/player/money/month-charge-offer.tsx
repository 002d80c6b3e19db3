import { formatMoney, monthOfferView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { monthTitle } from "@/locales/dates";

export function MonthChargeOffer({
  groupId,
  membershipId,
}: {
  groupId: string;
  membershipId: string;
}) {
  const { t } = useTranslation();
  const offer = useView(monthOfferView, groupId, membershipId);
  if (!offer) return null;
  const charge = () => {
    if (!act("chargeMonth", { groupId, membershipId, period: offer.period })) return;
    showToast({ text: t("money.offer.done"), tone: "success" });
  };
  return (
    <Banner
      icon="cash"
      text={t("money.offer.text", { month: monthTitle(offer.period) })}
      action={{
        label: t("money.offer.charge", { amount: formatMoney(offer.cents) }),
        onPress: charge,
      }}
    />
  );
}
