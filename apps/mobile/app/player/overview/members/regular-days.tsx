import { playingDaysView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/component/chip";
import { FieldFrame } from "@/component/field-frame";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { weekdayShort } from "@/locales/dates";

/** In a group with several days: on which of them someone monthly or exempt is a regular. */
export function RegularDays({ person }: { person: Membership }) {
  const { t } = useTranslation();
  const { groupId, billing } = person;
  const all = useView(playingDaysView, groupId);
  const chosen = all.map(({ id }) => id).filter((id) => person.days?.includes(id) ?? true);
  if (all.length < 2 && chosen.length > 0) return null;

  function toggle(id: string) {
    const days = chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id];
    if (days.length === 0) {
      showToast({ text: t("members.lastDay") });
      return;
    }
    act("setBilling", {
      groupId,
      membershipId: person.id,
      billing,
      days: days.length === all.length ? null : days,
    });
  }

  return (
    <FieldFrame
      label={t("members.days")}
      hint={billing === "monthly" ? t("members.daysHint") : undefined}
    >
      <ChipRow wrap>
        {all.map((day) => (
          <Chip
            key={day.id}
            label={t("people.weekly", { weekday: weekdayShort(day.weekday), time: day.startTime })}
            selected={chosen.includes(day.id)}
            onPress={() => toggle(day.id)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
