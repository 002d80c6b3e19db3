import { GAME_TYPES } from "@pelada/core";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "@/component/chip";
import { FieldFrame } from "@/component/field-frame";
import { FormField } from "@/component/form-field";
import type { KeeperControl } from "./values";

/** What a keeper can show before anyone has hired them. */
export function About({ control }: { control: KeeperControl }) {
  const { t } = useTranslation();
  const { field: pitches } = useController({ control, name: "pitches" });
  const chosen = pitches.value ?? [];
  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField
            control={control}
            name="yearsInGoal"
            label={t("bookings.profile.years")}
            inputMode="numeric"
            maxLength={10}
          />
        </View>
        <View className="flex-1">
          <FormField
            control={control}
            name="heightCm"
            label={t("bookings.profile.height")}
            placeholder="1,85"
            inputMode="decimal"
            maxLength={10}
          />
        </View>
      </View>
      <FieldFrame label={t("bookings.profile.pitches")}>
        <ChipRow wrap>
          {GAME_TYPES.map((pitch) => (
            <Chip
              key={pitch}
              label={t(`people.gameTypes.${pitch}`)}
              selected={chosen.includes(pitch)}
              onPress={() =>
                pitches.onChange(
                  GAME_TYPES.filter((each) => chosen.includes(each) !== (each === pitch)),
                )
              }
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormField
        control={control}
        name="bio"
        label={t("keeperMode.form.bio")}
        hint={t("common.optional")}
        multiline
        maxLength={280}
      />
    </>
  );
}
