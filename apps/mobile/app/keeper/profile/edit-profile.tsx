import { zodResolver } from "@hookform/resolvers/zod";
import { cleanText, ownKeeperProfile, profileView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Fold } from "@/component/fold";
import { FormField } from "@/component/form-field";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { showToast } from "@/component/toast";
import { useDiscardGuard } from "@/component/use-discard-guard";
import { useView } from "@/data/views";
import { CityField } from "@/app/shared/input/city-field";
import { isPayeeRight, withPinChecked } from "@/app/shared/input/left-behind";
import { PixKeyField } from "@/app/shared/input/pix-key-field";
import { useFormDraft } from "@/data/form-draft";
import { About } from "./about";
import { changeKeeperProfile } from "./change-profile";
import { Hours } from "./hours";
import { OtherCities } from "./other-cities";
import { Terms } from "./terms";
import { keeperForm, typedFrom } from "./values";

/** `typed` names the fields that can be wrong, so that an error is never left folded away. */
const FOLDS = [
  {
    name: "when",
    title: "keeperMode.form.when",
    icon: "time-outline",
    Fields: Hours,
    typed: ["stretches"],
  },
  {
    name: "terms",
    title: "keeperMode.form.terms",
    icon: "options-outline",
    Fields: Terms,
    typed: [],
  },
  {
    name: "about",
    title: "bookings.profile.about",
    icon: "person-outline",
    Fields: About,
    typed: ["yearsInGoal", "heightCm", "bio"],
  },
] as const;

export function EditKeeperProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [keeper, user] = [useView(ownKeeperProfile), useView(profileView)];
  // One that began with a call is paused until it is filled in.
  const isDraft = keeper?.pixKey === "";
  const defaultValues = typedFrom(keeper, user);
  const form = useForm({
    resolver: zodResolver(keeperForm),
    defaultValues,
  });
  const { control, handleSubmit, formState } = form;
  useFormDraft("keeper-profile", form);
  const { field: place, fieldState } = useController({ control, name: "place" });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [unfolded, setUnfolded] = useState<Partial<Record<string, boolean>>>({});
  const save = handleSubmit(
    async (typed) => {
      if (!(await isPayeeRight(isDraft ? null : keeper, typed))) {
        form.setValue("payeeName", "", { shouldDirty: true });
        form.setError(
          "payeeName",
          { message: "keeperMode.form.needsPayee" },
          { shouldFocus: true },
        );
        return;
      }
      const fields = await withPinChecked(keeper ?? user, typed);
      if (!changeKeeperProfile({ ...fields, ...(isDraft && { paused: false }) })) return;
      allowLeaving();
      navigation.goBack();
    },
    (errors) => {
      const wrong = FOLDS.filter(({ typed }) => typed.some((field) => field in errors));
      if (wrong.length === 0) return;
      setUnfolded({ ...unfolded, ...Object.fromEntries(wrong.map(({ name }) => [name, true])) });
      showToast({ text: t("people.form.errors.some"), tone: "error" });
    },
  );
  const cityError =
    fieldState.error &&
    t(cleanText(place.value.city) ? "people.city.needsState" : "people.city.required");

  return (
    <Screen
      header={<Header title={t("keeperMode.form.title")} />}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <Card className="gap-4">
        <FormField
          control={control}
          name="priceCents"
          label={t("keepers.profile.price")}
          prefix="R$"
          inputMode="decimal"
          maxLength={20}
        />
        <CityField
          ref={place.ref}
          value={place.value}
          onChange={place.onChange}
          error={cityError}
        />
        <OtherCities control={control} />
        <PixKeyField control={control} name="pixKey" />
        <FormField
          control={control}
          name="payeeName"
          label={t("keeperMode.form.payee")}
          hint={t("keeperMode.form.payeeHint")}
          maxLength={60}
        />
      </Card>
      {FOLDS.map(({ name, title, icon, Fields }) => (
        <Fold
          key={name}
          icon={icon}
          title={t(title)}
          text={t(`keeperMode.form.${name}Text`)}
          open={!!unfolded[name]}
          onToggle={() => setUnfolded({ ...unfolded, [name]: !unfolded[name] })}
        >
          <Fields control={control} />
        </Fold>
      ))}
    </Screen>
  );
}
