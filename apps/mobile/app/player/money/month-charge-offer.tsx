import { formatMoney, monthOfferView, unchargedMonthView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { askToConfirm } from "@/component/dialog";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { monthTitle } from "@/locales/dates";
import { nameOf } from "@/locales/names";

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

/** A group that starts after the 1st would otherwise charge its first month one person at a time. */
export function UnchargedMonth({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const offer = useView(unchargedMonthView, groupId);
  if (!offer) return null;
  const { period, cents, people } = offer;
  async function charge() {
    const names = people.map((person) => nameOf(person)).join(", ");
    const sure = await askToConfirm({
      title: t("money.offer.sure", { month: monthTitle(period) }),
      text: t("money.offer.each", { amount: formatMoney(cents), names }),
      confirm: t("money.offer.confirm"),
    });
    if (sure && people.every(({ id }) => act("chargeMonth", { groupId, membershipId: id, period })))
      showToast({ text: t("money.offer.done"), tone: "success" });
  }
  return (
    <Banner
      icon="cash"
      text={t("money.offer.all", { count: people.length })}
      action={{ label: t("money.offer.chargeAll"), onPress: () => void charge() }}
    />
  );
}
