import type { GroupFields } from "@pelada/core";
import { useState } from "react";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Fold } from "@/component/fold";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { showToast } from "@/component/toast";
import { useDiscardGuard } from "@/component/use-discard-guard";
import { isPayeeRight, withPinChecked } from "@/app/shared/input/left-behind";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { useFormDraft } from "@/data/form-draft";
import { Essentials } from "./essentials";
import { Fees } from "./fees";
import { Format } from "./format";
import { HouseRules } from "./house-rules";
import { ListRules, ListTimes } from "./list-rules";
import { useGroupForm } from "./values";
import type { Draft, Part } from "./values";
import { Whereabouts } from "./whereabouts";

/** `typed` names the fields that can be wrong, so that an error is never left folded away. */
const FOLDS = [
  { name: "list", icon: "people-outline", Fields: ListRules, typed: [] },
  {
    name: "fees",
    icon: "cash-outline",
    Fields: Fees,
    typed: ["monthlyFeeCents", "dailyFeeCents", "pixKey", "payeeName"],
  },
  { name: "format", icon: "football-outline", Fields: Format, typed: [] },
  { name: "times", icon: "time-outline", Fields: ListTimes, typed: ["opensTime", "deadlineTime"] },
  { name: "rules", icon: "list-outline", Fields: HouseRules, typed: [] },
  { name: "whereabouts", icon: "map-outline", Fields: Whereabouts, typed: ["pin"] },
] as const;

interface Props {
  title: string;
  action: string;
  draft: Draft;
  groupId?: string;
  /** Makes it the form of this one of the group's days, or of a "new" one. */
  day?: string;
  first?: ReactNode;
  /** Shown below the essentials. */
  more?: (part: Part) => ReactNode;
  last?: ReactNode;
  /** Calls `allowLeaving` once the fields are saved, before it navigates. */
  onSave: (fields: GroupFields, allowLeaving: () => void) => void | Promise<void>;
}

export function GroupForm({
  title,
  action,
  draft,
  groupId = "new",
  day,
  first,
  more,
  last,
  onSave,
}: Props) {
  const { t } = useTranslation();
  const form = useGroupForm(draft);
  const { control, formState, handleSubmit, setError, setValue } = form;
  useFormDraft(`group/${groupId}/${day ?? ""}`, form);
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [unfolded, setUnfolded] = useState<Partial<Record<string, boolean>>>({
    list: groupId === "new",
  });
  const part = { control, onlyDay: !!day };
  const folds = FOLDS.filter(({ name }) => !day || name !== "rules");
  const texts = day ? "dayText" : "text";
  const pin = useWatch({ control, name: "pin" });
  const { dirtyFields } = formState;
  const pinLeftBehind = !!pin && dirtyFields.venueName && !dirtyFields.pin;

  const save = handleSubmit(
    async (fields) => {
      if (await isPayeeRight(draft, fields))
        return onSave(await withPinChecked(draft, fields), allowLeaving);
      setUnfolded({ ...unfolded, fees: true });
      setValue("payeeName", "", { shouldDirty: true });
      setError("payeeName", { message: "people.form.errors.payee" }, { shouldFocus: true });
    },
    (errors) => {
      const wrong = FOLDS.filter(({ typed }) => typed.some((field) => field in errors));
      setUnfolded({ ...unfolded, ...Object.fromEntries(wrong.map(({ name }) => [name, true])) });
      showToast({ text: t("people.form.errors.some"), tone: "error" });
    },
  );

  return (
    <Screen
      header={<Header title={title} right={<SyncBadge />} />}
      footer={<Button title={action} onPress={() => void save()} />}
    >
      {first}
      <Essentials {...part} />
      {more?.(part)}
      {pinLeftBehind && (
        <Banner
          tone="warn"
          text={t("people.form.oldPin")}
          action={{
            label: t("people.form.removePin"),
            onPress: () => setValue("pin", "", { shouldDirty: true }),
          }}
        />
      )}
      <SectionTitle title={t("people.form.optional")} />
      {folds.map(({ name, icon, Fields }) => (
        <Fold
          key={name}
          icon={icon}
          title={t(`people.form.folds.${name}.title`)}
          text={t(
            name === "list" || name === "times" || name === "rules"
              ? `people.form.folds.${name}.text`
              : `people.form.folds.${name}.${texts}`,
          )}
          open={!!unfolded[name]}
          onToggle={() => setUnfolded({ ...unfolded, [name]: !unfolded[name] })}
        >
          <Fields {...part} />
        </Fold>
      ))}
      {last}
    </Screen>
  );
}
