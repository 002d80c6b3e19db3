import { zodResolver } from "@hookform/resolvers/zod";
import { cleanText, POSITIONS, profileFields, roundCoordinate } from "@pelada/core";
import type { User } from "@pelada/core";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { FormField } from "@/component/form-field";
import { askPosition } from "@/services/location";
import type { Position } from "@/services/position";
import { CityField } from "../input/city-field";
import type { City } from "../input/city-field";
import { typed } from "../input/typed";

const { shape } = profileFields;

/** The city may stay empty: it is asked for when it is first needed. */
const profileForm = z
  .object({
    name: typed(shape.name, "settings.profile.nameRequired"),
    nickname: typed(shape.nickname, "common.invalid"),
    position: shape.position,
    town: z.custom<City>().refine(({ city, state }) => !cleanText(city) || state),
    spot: z.custom<Position | null>(),
  })
  .transform(({ town, spot, ...person }) => ({
    ...person,
    city: town.state ? town.city : null,
    state: town.state,
    lat: spot?.lat ?? null,
    lng: spot?.lng ?? null,
  }));

export function useProfileForm(user: User | null) {
  return useForm({
    resolver: zodResolver(profileForm),
    defaultValues: {
      name: user?.name ?? "",
      nickname: user?.nickname ?? "",
      position: user?.position ?? "MID",
      town: { city: user?.city ?? "", state: user?.state ?? null },
      spot:
        user && user.lat !== null && user.lng !== null ? { lat: user.lat, lng: user.lng } : null,
    },
  });
}

interface Props {
  form: ReturnType<typeof useProfileForm>;
  dark?: boolean;
}

export function ProfileFields({ form: { control }, dark }: Props) {
  const { t } = useTranslation();
  const { field: position } = useController({ control, name: "position" });
  const { field: spot } = useController({ control, name: "spot" });
  const {
    field: { ref: focusTown, value: town, onChange: setTown },
    fieldState,
  } = useController({ control, name: "town" });
  const [fix, setFix] = useState<"none" | "waiting" | "refused">("none");

  async function locate() {
    setFix("waiting");
    const found = await askPosition();
    setFix(found ? "none" : "refused");
    if (found) spot.onChange({ lat: roundCoordinate(found.lat), lng: roundCoordinate(found.lng) });
  }

  const hint = spot.value ? "located" : fix === "refused" ? "notLocated" : null;
  return (
    <>
      <FormField
        {...{ control, dark }}
        name="name"
        label={t("settings.profile.name")}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        maxLength={60}
      />
      <FormField
        {...{ control, dark }}
        name="nickname"
        label={t("settings.profile.nickname")}
        placeholder={t("settings.profile.nicknameHint")}
        icon="shirt-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={24}
      />
      <ChoiceChips
        wrap
        dark={dark}
        label={t("settings.profile.position")}
        options={POSITIONS.map((value) => ({ value, label: t(`members.positions.${value}`) }))}
        value={position.value}
        onChange={position.onChange}
      />
      <View>
        <CityField
          dark={dark}
          ref={focusTown}
          value={town}
          onChange={setTown}
          hint={hint ? t(`settings.profile.${hint}`) : undefined}
          error={fieldState.error && t("people.city.needsState")}
        />
        <Button
          small
          variant="text"
          color={dark ? "sky" : "primary"}
          icon={spot.value ? "close-circle-outline" : "locate"}
          title={t(spot.value ? "settings.profile.forgetLocation" : "settings.profile.locate")}
          loading={fix === "waiting"}
          onPress={() => (spot.value ? spot.onChange(null) : void locate())}
          className="-ml-2 self-start"
        />
      </View>
    </>
  );
}
