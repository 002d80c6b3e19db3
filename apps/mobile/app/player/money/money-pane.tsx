import { duesView, groupTodayView, isAdmin, periodOf } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Pane } from "@/component/screen";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { Claims } from "./claims";
import { DuesCard } from "./dues-card";
import { MonthBooks } from "./month-books";
import { MonthPicker } from "./month-picker";
import { OwnCharges } from "./own-charges";

export function MoneyPane({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dues = useView(duesView, groupId);
  const today = useView(groupTodayView, groupId);
  const incomplete = useStatus((status) => status.loadingHistory);
  const [period = periodOf(today), setPeriod] = useState<string>();
  if (!dues) return null;
  const { group, me } = dues;
  const admin = isAdmin(me);

  return (
    <Pane>
      {incomplete && <Banner text={t("money.stillLoading")} />}
      {admin && !group.archived && <Claims groupId={groupId} />}
      {(!admin || dues.openCents > 0) && <DuesCard dues={dues} title={t("money.yourDues")} />}
      <MonthPicker period={period} onChange={setPeriod} />
      {admin ? (
        <MonthBooks {...{ group, me, today, period }} onPeriod={setPeriod} />
      ) : (
        <OwnCharges payerId={me.id} period={period} />
      )}
    </Pane>
  );
}
