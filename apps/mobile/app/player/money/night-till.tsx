import { gameKeepers, groupTodayView, nightFeesView } from "@pelada/core";
import type { Session } from "@pelada/core";
import { Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { BookingList } from "@/app/shared/keepers/booking-list";
import { linesUnder } from "./charge-text";
import { CourtRent } from "./court-rent";
import { DebtAction } from "./debt-action";
import { EntrySheet } from "./entry-sheet";

/** What an admin settles before leaving the court. Whoever pays stays in place. */
export function NightTill({ game }: { game: Session }) {
  const { groupId, id: sessionId, date } = game;
  const { t } = useTranslation();
  const today = useView(groupTodayView, groupId);
  const fees = useView(nightFeesView, sessionId);
  const keepers =
    useView(gameKeepers, sessionId)?.slots.flatMap(({ booked }) => booked ?? []) ?? [];
  const [paidBefore] = useState(() => fees.flatMap(({ person, owed }) => (owed ? [] : person.id)));
  const [spending, setSpending] = useState(false);
  const rows = fees.filter(({ person, owed }) => owed || !paidBefore.includes(person.id));
  return (
    <>
      {rows.length > 0 && (
        <>
          <SectionTitle title={t("night.summary.toCollect")} />
          <Card flush>
            {rows.map((row) => (
              <ListRow
                key={row.person.id}
                title={nameOf(row.person)}
                subtitle={linesUnder(row)}
                action={<DebtAction {...{ groupId, sessionId }} membershipId={row.person.id} />}
              />
            ))}
          </Card>
        </>
      )}
      <BookingList details={keepers} title={t("keepers.game.hired")} />
      <Suspense>
        <CourtRent game={game} />
      </Suspense>
      <Button
        small
        variant="outline"
        icon="add"
        title={t("night.summary.addExpense")}
        onPress={() => setSpending(true)}
      />
      {spending && (
        <EntrySheet
          kind="expense"
          {...{ groupId, today, date }}
          onClose={() => setSpending(false)}
        />
      )}
    </>
  );
}
