import { BRAZIL_ZONES, parseCoordinates, zoneOfState } from "@pelada/core";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { FormField } from "@/component/form-field";
import { zoneName } from "@/locales/zones";
import { askPosition } from "@/services/location";
import { hasMap, PinMap } from "@/services/pin-map";
import { pinText } from "./values";
import type { Part } from "./values";

const BRAZIL = { center: { lat: -14.2, lng: -51.9 }, spanKm: 4000 };

/** The map, the phone's position and pasted text all fill the same field. */
export function Whereabouts({ control, onlyDay }: Part) {
  const { t } = useTranslation();
  const { field: typedPin } = useController({ control, name: "pin" });
  const { field: zone } = useController({ control, name: "zone" });
  const { state } = useWatch({ control, name: "town" });
  const [fix, setFix] = useState<"none" | "waiting" | "refused">("none");
  const pin = parseCoordinates(typedPin.value);
  const usualZone = state && zoneOfState(state);

  async function locate() {
    setFix("waiting");
    const found = await askPosition();
    setFix(found ? "none" : "refused");
    if (found) typedPin.onChange(pinText(found));
  }

  return (
    <>
      {hasMap && (
        <PinMap
          label={t("people.form.map")}
          {...(pin ? { center: pin, pins: [{ id: "venue", ...pin }] } : BRAZIL)}
          onPick={(position) => typedPin.onChange(pinText(position))}
        />
      )}
      <FormField
        control={control}
        name="pin"
        label={t("people.form.pin")}
        hint={t(fix === "refused" ? "people.form.notLocated" : "people.form.pinHint")}
        placeholder={t("people.form.pinExample")}
        icon="pin-outline"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="outline"
        icon="locate"
        title={t("people.form.here")}
        loading={fix === "waiting"}
        onPress={() => void locate()}
      />
      {!onlyDay && (
        <ChoiceChips
          label={t("people.form.zone")}
          hint={t("people.form.zoneHint")}
          options={BRAZIL_ZONES.map((value) => ({ value, label: zoneName(value) }))}
          value={zone.value ?? usualZone}
          onChange={(chosen) => zone.onChange(chosen === usualZone ? null : chosen)}
        />
      )}
    </>
  );
}
