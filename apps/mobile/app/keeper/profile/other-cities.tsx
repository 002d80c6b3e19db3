import { MAX_OTHER_CITIES } from "@pelada/core";
import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { IconButton } from "@/component/icon-button";
import { CityField } from "@/app/shared/input/city-field";
import type { KeeperControl } from "./values";

function OtherCity({
  control,
  index,
  onRemove,
}: {
  control: KeeperControl;
  index: number;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `otherCities.${index}.place` });
  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <CityField
          ref={field.ref}
          label={t("market.cities.label", { number: index + 2 })}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error && t("people.city.needsState")}
        />
      </View>
      <View className="pt-7">
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t("market.cities.remove", { number: index + 2 })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function OtherCities({ control }: { control: KeeperControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "otherCities" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <OtherCity key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_OTHER_CITIES && (
        <Button
          small
          variant="text"
          icon="add"
          className="self-start"
          title={t("market.cities.add")}
          onPress={() =>
            append(
              { place: { city: "", state: null } },
              { focusName: `otherCities.${fields.length}.place` },
            )
          }
        />
      )}
    </>
  );
}
