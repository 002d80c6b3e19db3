import {
  duesView,
  groupTodayView,
  isAdmin,
  openBooksView,
  periodOf,
  type Dues,
} from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { AdminBooks } from "./admin-books";
import { DuesCard } from "./dues-card";
import { Entries } from "./entries";
import { MonthPicker } from "./month-picker";
import { OwnCharges } from "./own-charges";
import { KittyCard, MonthCard } from "./totals";

export function MoneyPane({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dues = useView(duesView, groupId);
  const today = useView(groupTodayView, groupId);
  const incomplete = useStatus((status) => status.loadingAdminHistory);
  if (!dues) return null;
  const Books = isAdmin(dues.me) ? AdminBooks : PlayerBooks;
  return (
    <Pane>
      {incomplete && <Banner text={t("money.stillLoading")} />}
      <Books dues={dues} today={today} />
    </Pane>
  );
}

function PlayerBooks({ dues, today }: { dues: Dues; today: string }) {
  const { t } = useTranslation();
  const groupId = dues.group.id;
  const [period = periodOf(today), setPeriod] = useState<string>();
  const books = useView(openBooksView, groupId, period);
  return (
    <>
      <DuesCard dues={dues} title={t("money.yourDues")} />
      {books && <KittyCard cents={books.kittyCents} />}
      <MonthPicker period={period} onChange={setPeriod} />
      <OwnCharges payerId={dues.me.id} period={period} brief={books !== null} />
      {books && (
        <>
          <SectionTitle title={t("money.groupBooks")} />
          <MonthCard month={books.month} />
          <SectionTitle title={t("money.expense.list")} />
          <Entries kind="expense" groupId={groupId} entries={books.month.expenses} />
        </>
      )}
    </>
  );
}
