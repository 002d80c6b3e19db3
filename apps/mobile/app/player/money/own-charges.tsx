import { ownChargesView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { EmptyState } from "@/component/empty-state";
import { ListRow } from "@/component/list-row";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { chargeAmount, chargeTitle } from "./charge-text";
import { StatusPill } from "./status-pill";

type Props = {
  payerId: string;
  period: string;
  /** Something follows it, so an empty month takes one line. */
  brief: boolean;
};

export function OwnCharges({ payerId, period, brief }: Props) {
  const { t } = useTranslation();
  const charges = useView(ownChargesView, payerId, period);
  if (charges.length === 0) {
    if (brief) return <Text variant="caption">{t("money.nothingThisMonth")}</Text>;
    return (
      <EmptyState
        picture="coins"
        title={t("money.nothingThisMonth")}
        text={t("money.howCharged")}
      />
    );
  }
  return (
    <Card flush>
      {charges.map(({ charge, status, guest }) => (
        <ListRow
          key={charge.id}
          title={chargeTitle(charge, guest)}
          subtitle={chargeAmount(charge)}
          right={(charge.kind !== "refund" || status !== "paid") && <StatusPill status={status} />}
        />
      ))}
    </Card>
  );
}
