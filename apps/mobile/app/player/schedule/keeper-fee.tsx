import { formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";

export function KeeperFee({ cents }: { cents: number }) {
  const { t } = useTranslation();
  if (cents === 0) return null;
  return <Banner tone="warn" text={t("schedule.cancel.fee", { amount: formatMoney(cents) })} />;
}
