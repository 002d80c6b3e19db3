import { LATE_CANCEL_PERCENTS, roundCoordinate } from "@pelada/core";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "@/component/chip";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import { showToast } from "@/component/toast";
import { askPosition } from "@/services/location";
import type { KeeperControl } from "./values";

export function Terms({ control }: { control: KeeperControl }) {
  const { t } = useTranslation();
  const { field: gap } = useController({ control, name: "gapMin" });
  const { field: term } = useController({ control, name: "lateCancelPercent" });
  const { field: payBefore } = useController({ control, name: "payBefore" });
  const { field: lat } = useController({ control, name: "lat" });
  const { field: lng } = useController({ control, name: "lng" });
  const { field: radius } = useController({ control, name: "radiusKm" });

  async function sharePosition(on: boolean) {
    const position = on ? await askPosition() : null;
    if (on && !position) showToast({ text: t("keeperMode.form.noPosition"), tone: "error" });
    lat.onChange(position && roundCoordinate(position.lat));
    lng.onChange(position && roundCoordinate(position.lng));
  }

  return (
    <>
      <ChoiceChips
        label={t("keepers.profile.term")}
        hint={t("keeperMode.form.termHint")}
        options={LATE_CANCEL_PERCENTS.map((value) => ({
          value,
          label: value ? `${value}%` : t("keepers.profile.noFee"),
        }))}
        value={term.value}
        onChange={term.onChange}
      />
      <SwitchRow
        label={t("bookings.profile.payBefore")}
        hint={t("bookings.profile.payBeforeHint")}
        value={!!payBefore.value}
        onChange={payBefore.onChange}
      />
      <Stepper
        label={t("keeperMode.form.gap")}
        value={gap.value}
        onChange={gap.onChange}
        min={0}
        max={240}
        step={15}
        format={(minutes) => `${minutes} min`}
      />
      <SwitchRow
        label={t("keeperMode.form.position")}
        hint={t("keeperMode.form.positionHint")}
        value={lat.value !== null}
        onChange={(on) => void sharePosition(on)}
      />
      {lat.value !== null && (
        <Stepper
          label={t("keeperMode.form.radius")}
          value={radius.value}
          onChange={radius.onChange}
          min={5}
          max={100}
          step={5}
          format={(km) => `${km} km`}
        />
      )}
    </>
  );
}
