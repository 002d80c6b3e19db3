import { guestChoicesView, guestName, answersTo, wouldWaitView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Chip, ChipRow } from "@/component/chip";
import { Field } from "@/component/field";
import { FieldFrame } from "@/component/field-frame";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { showToast } from "@/component/toast";
import { useFormDraft } from "@/data/form-draft";
import { act, dispatch, refusalText } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { HostChips } from "./host-chips";
import { mayCheckIn } from "./may-check-in";

const SUGGESTIONS = 8;

type Props = {
  groupId: string;
  sessionId: string;
  /** For someone who is already at the court: their name as far as it was typed. */
  walkIn?: string;
  onAdded?: () => void;
  onClose: () => void;
};

export function GuestSheet({ groupId, sessionId, walkIn, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const { hosts, earlier } = useView(guestChoicesView, groupId, sessionId);
  const form = useForm({
    defaultValues: { name: walkIn ?? "", hostId: null as string | null, keeper: false },
  });
  const { control, handleSubmit, setError, formState } = form;
  useFormDraft(`guest/${sessionId}`, form);
  const typed = useWatch({ control, name: "name" });
  const suggested = earlier.filter(({ person }) => answersTo(person, typed)).slice(0, SUGGESTIONS);
  const ids = { groupId, sessionId };
  const checkedIn = walkIn !== undefined;

  const mayAdd = async (inGoal: boolean) =>
    !checkedIn || (await mayCheckIn(sessionId, [{ inGoal }]));
  const added = (name: string, inGoal: boolean) => {
    onClose();
    onAdded?.();
    if (
      !checkedIn &&
      readView(wouldWaitView, sessionId, { billing: "daily", days: null }, inGoal)
    ) {
      showToast({ text: t("attendance.person.answeredWaiting", { name }) });
    } else showToast({ text: t("attendance.guest.added", { name }), tone: "success" });
  };
  const save = handleSubmit(async ({ name, hostId, keeper }) => {
    if (!(await mayAdd(keeper))) return;
    const { refusal } = dispatch("addGuest", {
      ...{ ...ids, name, checkedIn },
      guestId: newId(),
      hostId,
      position: keeper ? "GK" : null,
    });
    if (refusal) setError("name", { message: refusalText(refusal) });
    else added(name.trim(), keeper);
  });
  const bringBack = async (guest: Membership) => {
    const theirs = { ...ids, membershipId: guest.id };
    const { hostId, keeper } = form.getValues();
    const inGoal = keeper || guest.position === "GK";
    if (!(await mayAdd(inGoal))) return;
    // At the court they ask for no place, which could be refused by the time that there is a signal.
    const taken = checkedIn
      ? act("checkIn", { ...theirs, checkedIn })
      : act("answer", { ...theirs, going: true });
    if (!taken) return;
    if (hostId && hostId !== guest.hostId)
      act("setHost", { groupId, membershipId: guest.id, hostId });
    if (keeper) act("playInGoal", { ...theirs, inGoal: true });
    added(nameOf(guest), inGoal);
  };

  return (
    <Sheet
      title={t(hosts ? "attendance.guest.add" : "attendance.guest.bring")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          title={t(checkedIn ? "attendance.guest.saveHere" : "attendance.guest.save")}
          loading={formState.isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <Controller
        name="name"
        control={control}
        rules={{
          validate: (name) => guestName.safeParse(name).success || t("attendance.guest.nameError"),
        }}
        render={({ field, fieldState }) => (
          <Field
            autoFocus
            ref={field.ref}
            label={t("attendance.guest.name")}
            hint={hosts ? undefined : t("attendance.guest.ownHint")}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={() => void save()}
          />
        )}
      />
      {suggested.length > 0 && (
        <FieldFrame label={t("attendance.guest.earlier")}>
          <ChipRow>
            {suggested.map(({ person, host }) => (
              <Chip
                key={person.id}
                tone="action"
                icon="add"
                label={hosts && host ? `${nameOf(person)} (${nameOf(host)})` : nameOf(person)}
                onPress={() => void bringBack(person)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {hosts && (
        <Controller
          name="hostId"
          control={control}
          render={({ field }) => (
            <HostChips hosts={hosts} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <Controller
        name="keeper"
        control={control}
        render={({ field }) => (
          <SwitchRow
            label={t("attendance.guest.keeper")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
