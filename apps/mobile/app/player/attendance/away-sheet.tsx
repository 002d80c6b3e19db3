import { absencesView, addDays, AWAY_WITHIN_DAYS, localDate } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { DateField } from "@/component/date-field";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useFormDraft } from "@/data/form-draft";
import { act, dispatch, refusalText, serverNow } from "@/data/ops";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";

type Props = { group: Group; person: Membership; onClose: () => void };

export function AwaySheet({ group, person, onClose }: Props) {
  const { t } = useTranslation();
  const absences = useView(absencesView, group.id, person.id);
  const today = localDate(serverNow(), group.zone);
  const form = useForm({
    defaultValues: { firstDate: today, lastDate: "" },
  });
  const { control, handleSubmit, setError, formState } = form;
  useFormDraft(`away/${person.id}`, form);
  const firstDate = useWatch({ control, name: "firstDate" });

  const save = handleSubmit((range) => {
    const ids = { groupId: group.id, membershipId: person.id, absenceId: newId() };
    const { refusal } = dispatch("markAway", { ...ids, ...range });
    if (refusal) {
      setError("lastDate", { message: refusalText(refusal) });
      return;
    }
    onClose();
    showToast({ text: t("attendance.away.saved"), tone: "success" });
  });

  return (
    <Sheet
      title={t("attendance.away.title")}
      subtitle={nameOf(person)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button title={t("attendance.away.save")} onPress={() => void save()} />}
    >
      {absences.length > 0 && (
        <Card flush>
          {absences.map((absence) => {
            const [first, last] = [shortDate(absence.firstDate), shortDate(absence.lastDate)];
            const range = t("attendance.away.range", { first, last });
            return (
              <ListRow
                key={absence.id}
                title={range}
                action={
                  <IconButton
                    icon="trash-outline"
                    color="danger"
                    label={t("attendance.away.remove", { range })}
                    onPress={() => act("cancelAway", { groupId: group.id, absenceId: absence.id })}
                  />
                }
              />
            );
          })}
        </Card>
      )}
      <Text variant="caption">{t("attendance.away.hint")}</Text>
      {(["firstDate", "lastDate"] as const).map((name) => (
        <Controller
          key={name}
          name={name}
          control={control}
          rules={{ required: t("attendance.away.pick") }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`attendance.away.${name}`)}
              value={field.value || null}
              onChange={field.onChange}
              error={fieldState.error?.message}
              today={today}
              min={name === "lastDate" ? firstDate : today}
              max={addDays(today, AWAY_WITHIN_DAYS)}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
