import { zodResolver } from "@hookform/resolvers/zod";
import { moneyText, outsideFields, parseDuration, parseMoney, parseTime } from "@pelada/core";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { FormField } from "@/component/form-field";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { useFormDraft } from "@/data/form-draft";
import { act } from "@/data/ops";
import { longDate } from "@/locales/dates";
import { newId } from "@/services/ids";
import { typed } from "@/app/shared/input/typed";

const rules = outsideFields.shape;

const clientForm = outsideFields.pick({ weekly: true }).extend({
  client: typed(rules.client, "bookings.outside.needsClient"),
  venueName: typed(rules.venueName, "bookings.outside.longVenue"),
  startTime: typed(rules.startTime, "keeperMode.form.badTime", parseTime),
  durationMin: typed(rules.durationMin, "bookings.outside.badDuration", parseDuration),
  priceCents: typed(rules.priceCents, "keeperMode.form.badPrice", parseMoney),
});

type Props = { date: string; usualCents: number; onClose: () => void };

export function NewClientSheet({ date, usualCents, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(clientForm),
    defaultValues: {
      client: "",
      venueName: "",
      startTime: "",
      durationMin: "1h",
      priceCents: moneyText(usualCents),
      weekly: false,
    },
  });
  useFormDraft("own-client", form);
  const { control, handleSubmit, formState } = form;
  const { field: weekly } = useController({ control, name: "weekly" });
  const save = handleSubmit((fields) => {
    if (act("addOutsideBooking", { ...fields, date, bookingId: newId() })) onClose();
  });
  return (
    <Sheet
      title={t("bookings.outside.title")}
      subtitle={longDate(date)}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <FormField
        control={control}
        name="client"
        label={t("bookings.outside.client")}
        maxLength={60}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField
            control={control}
            name="startTime"
            label={t("bookings.outside.time")}
            placeholder="20h"
            maxLength={20}
          />
        </View>
        <View className="flex-1">
          <FormField
            control={control}
            name="durationMin"
            label={t("bookings.outside.duration")}
            maxLength={20}
          />
        </View>
      </View>
      <FormField
        control={control}
        name="priceCents"
        label={t("keepers.profile.price")}
        prefix="R$"
        inputMode="decimal"
        maxLength={20}
      />
      <SwitchRow
        label={t("bookings.outside.weekly")}
        value={weekly.value}
        onChange={weekly.onChange}
      />
      <FormField
        control={control}
        name="venueName"
        label={t("bookings.outside.venue")}
        hint={t("bookings.outside.hint")}
        maxLength={80}
      />
    </Sheet>
  );
}
