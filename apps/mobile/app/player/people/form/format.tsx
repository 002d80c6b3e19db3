import { capacityOf, GAME_TYPES } from "@pelada/core";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "@/component/chip";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import { duration } from "@/locales/dates";
import type { Part } from "./values";

export function Format({ control, onlyDay }: Part) {
  const { t } = useTranslation();
  const { field: gameType } = useController({ control, name: "gameType" });
  const { field: minutes } = useController({ control, name: "durationMin" });
  const { field: perTeam } = useController({ control, name: "playersPerTeam" });
  const { field: capacity } = useController({ control, name: "capacity" });
  const { field: every } = useController({ control, name: "everyWeeks" });
  const threeTeams = capacityOf({ capacity: null, playersPerTeam: perTeam.value });
  return (
    <>
      {!onlyDay && (
        <ChoiceChips
          wrap
          label={t("people.form.gameType")}
          options={GAME_TYPES.map((value) => ({ value, label: t(`people.gameTypes.${value}`) }))}
          value={gameType.value}
          onChange={gameType.onChange}
        />
      )}
      <Stepper
        label={t("people.form.duration")}
        value={minutes.value}
        onChange={minutes.onChange}
        min={15}
        max={720}
        step={15}
        format={duration}
      />
      {!onlyDay && (
        <Stepper
          label={t("people.form.playersPerTeam")}
          value={perTeam.value}
          onChange={perTeam.onChange}
          min={3}
          max={11}
        />
      )}
      <Stepper
        label={t("people.form.capacity")}
        hint={t("people.form.capacityHint")}
        value={capacity.value ?? threeTeams}
        onChange={(places) => capacity.onChange(places === threeTeams ? null : places)}
        min={2}
        max={200}
      />
      <SwitchRow
        label={t("people.form.everyOtherWeek")}
        value={every.value === 2}
        onChange={(on) => every.onChange(on ? 2 : 1)}
      />
    </>
  );
}
