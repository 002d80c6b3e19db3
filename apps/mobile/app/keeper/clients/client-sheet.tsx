import { zodResolver } from "@hookform/resolvers/zod";
import {
  keeperToday,
  moneyText,
  nextOnWeekday,
  outsideFields,
  ownKeeperProfile,
  parseDuration,
  parseMoney,
  parseTime,
  recentClients,
} from "@pelada/core";
import type { OutsideGame } from "@pelada/core";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";
import { Button } from "@/component/button";
import { Chip, ChipRow, ChoiceChips } from "@/component/chip";
import { DateField } from "@/component/date-field";
import { FormField } from "@/component/form-field";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { useFormDraft } from "@/data/form-draft";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { duration } from "@/locales/dates";
import { newId } from "@/services/ids";
import { typed } from "@/app/shared/input/typed";

const rules = outsideFields.shape;

const clientForm = outsideFields.pick({ date: true, weekly: true }).extend({
  client: typed(rules.client, "bookings.outside.needsClient"),
  venueName: typed(rules.venueName, "bookings.outside.longVenue"),
  startTime: typed(rules.startTime, "keeperMode.form.badTime", parseTime),
  durationMin: typed(rules.durationMin, "bookings.outside.badDuration", parseDuration),
  priceCents: typed(rules.priceCents, "keeperMode.form.badPrice", parseMoney),
});

type Typed = z.input<typeof clientForm>;

const typedFrom = (booking: OutsideGame["booking"]) => ({
  client: booking.client,
  venueName: booking.venueName,
  startTime: booking.startTime,
  durationMin: duration(booking.durationMin),
  priceCents: moneyText(booking.priceCents),
});

/** A new game, or else a change to `game`. With no `date`, a past client brings their weekday. */
type Props = { date?: string; game?: OutsideGame; onClose: () => void };

export function ClientSheet({ date, game, onClose }: Props) {
  const { t } = useTranslation();
  const today = useView(keeperToday);
  const usualCents = useView(ownKeeperProfile)?.priceCents ?? 0;
  const recent = useView(recentClients);
  const isSeries = !!game && game.booking.weeks !== 1;
  const blank = { client: "", venueName: "", startTime: "", durationMin: "1h" };
  const defaultValues: Typed = {
    ...(game ? typedFrom(game.booking) : { ...blank, priceCents: moneyText(usualCents) }),
    date: date ?? today,
    weekly: isSeries,
  };
  const form = useForm({ resolver: zodResolver(clientForm), defaultValues });
  useFormDraft(game ? `own-client/${game.booking.id}/${game.week}` : "own-client", form);
  const { control, handleSubmit, formState, setValue } = form;
  const { field: weekly } = useController({ control, name: "weekly" });
  const { field: day } = useController({ control, name: "date" });
  const isNamed = useWatch({ control, name: "client" }) !== "";
  const save = handleSubmit((fields) => {
    const saved = game
      ? act("editOutsideBooking", {
          ...fields,
          bookingId: game.booking.id,
          week: game.week,
          newId: newId(),
        })
      : act("addOutsideBooking", { ...fields, bookingId: newId() });
    if (saved) onClose();
  });

  function repeat(booking: OutsideGame["booking"]) {
    if (!date && day.value === today) day.onChange(nextOnWeekday(booking.date, today));
    for (const [name, text] of Object.entries(typedFrom(booking))) {
      setValue(name as keyof Typed, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Sheet
      title={t("bookings.outside.title")}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      {isSeries && (
        <ChoiceChips
          hideLabel
          wrap
          label={t("bookings.outside.reach")}
          options={(["following", "onlyThis"] as const).map((value) => ({
            value,
            label: t(`bookings.outside.${value}`),
          }))}
          value={weekly.value ? "following" : "onlyThis"}
          onChange={(reach) => weekly.onChange(reach === "following")}
        />
      )}
      {!game && !isNamed && recent.length > 0 && (
        <ChipRow>
          {recent.map((booking) => (
            <Chip
              key={booking.id}
              icon="repeat"
              label={booking.client}
              onPress={() => repeat(booking)}
            />
          ))}
        </ChipRow>
      )}
      <FormField
        control={control}
        name="client"
        label={t("bookings.outside.client")}
        maxLength={60}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <DateField
            label={t("bookings.outside.date")}
            today={today}
            value={day.value}
            onChange={day.onChange}
          />
        </View>
        <FormField
          className="flex-1"
          control={control}
          name="startTime"
          label={t("bookings.outside.time")}
          placeholder="20h"
          maxLength={20}
        />
      </View>
      <View className="flex-row gap-3">
        <FormField
          className="flex-1"
          control={control}
          name="priceCents"
          label={t("keepers.profile.price")}
          prefix="R$"
          inputMode="decimal"
          maxLength={20}
        />
        <FormField
          className="flex-1"
          control={control}
          name="durationMin"
          label={t("bookings.outside.duration")}
          maxLength={20}
        />
      </View>
      {!isSeries && (
        <SwitchRow
          label={t("bookings.outside.weekly")}
          value={weekly.value}
          onChange={weekly.onChange}
        />
      )}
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
