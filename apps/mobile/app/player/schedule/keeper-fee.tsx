import { formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";

export function KeeperFee({ cents, refundCents = 0 }: { cents: number; refundCents?: number }) {
  const { t } = useTranslation();
  if (refundCents > 0) {
    const figures = { fee: formatMoney(cents), amount: formatMoney(refundCents) };
    return (
      <Banner
        tone="warn"
        text={t(cents > 0 ? "bookings.pix.backLessFee" : "bookings.pix.back", figures)}
      />
    );
  }
  if (cents === 0) return null;
  return <Banner tone="warn" text={t("schedule.cancel.fee", { amount: formatMoney(cents) })} />;
}
