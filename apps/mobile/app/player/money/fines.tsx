import { formatMoney, missesView } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Pill } from "@/component/pill";
import { Sheet } from "@/component/sheet";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";

/** Offers the group's fine on a month's no-shows and late drop-outs. */
export function Fines({ groupId, period }: { groupId: string; period: string }) {
  const { t } = useTranslation();
  const offer = useView(missesView, groupId, period);
  const [open, setOpen] = useState(false);
  if (!offer?.misses.length) return null;
  const { cents, misses } = offer;
  const unfined = misses.filter(({ fined }) => !fined).length;

  return (
    <>
      <Card flush>
        <ListRow
          icon="flag-outline"
          title={t("money.fines.title")}
          subtitle={t("money.fines.unfined", { unfined, all: misses.length })}
          onPress={() => setOpen(true)}
        />
      </Card>
      <Sheet
        flush
        visible={open}
        title={t("money.fines.title")}
        subtitle={t("money.fines.hint", { amount: formatMoney(cents) })}
        onClose={() => setOpen(false)}
      >
        {misses.map(({ sessionId, date, person, mark, fined }) => (
          <ListRow
            key={sessionId + person.id}
            title={nameOf(person)}
            subtitle={t(`attendance.record.marks.${mark}`, { date: dayAndMonth(date) })}
            right={fined && <Pill text={t("money.fines.done")} tone="warn" />}
            action={
              !fined && (
                <Button
                  small
                  variant="outline"
                  title={t("money.fines.charge")}
                  label={t("money.fines.chargeOne", {
                    name: nameOf(person),
                    date: dayAndMonth(date),
                  })}
                  onPress={() =>
                    act("chargeFine", { groupId, sessionId, membershipId: person.id, cents })
                  }
                />
              )
            }
          />
        ))}
      </Sheet>
    </>
  );
}
