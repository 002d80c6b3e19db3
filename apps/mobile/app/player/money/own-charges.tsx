import { ownChargesView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { EmptyState } from "@/component/empty-state";
import { ListRow } from "@/component/list-row";
import { useView } from "@/data/views";
import { chargeAmount, chargeTitle } from "./charge-text";
import { StatusPill } from "./status-pill";

export function OwnCharges({ payerId, period }: { payerId: string; period: string }) {
  const { t } = useTranslation();
  const charges = useView(ownChargesView, payerId, period);
  if (charges.length === 0) {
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
          right={<StatusPill status={status} />}
        />
      ))}
    </Card>
  );
}
