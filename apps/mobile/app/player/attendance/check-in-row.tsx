import { arrivalView, attendanceIdOf, hasPlayedView, localTime } from "@pelada/core";
import type { AtTheDoor } from "@pelada/core";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { rehearse } from "@/data/rehearsal";
import { readView, useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { DebtAction } from "../money/debt-action";
import { LeavingSheet } from "./leaving-sheet";
import { mayCheckIn } from "./may-check-in";
import { traitsOf } from "./words";

type Props = { row: AtTheDoor; sessionId: string; zone: string };

/** A browser then lays out one row for a tap, not the page, and paints only those in sight. */
const LAID_OUT_ALONE = "web:h-[4.0625rem] web:[contain:strict] web:[content-visibility:auto]";

const Name = memo(function Name({ children }: { children: string }) {
  return (
    <Text variant="heading" numberOfLines={1}>
      {children}
    </Text>
  );
});

/** Watches its own arrival, so that a tap redraws this row and no other. */
export const CheckInRow = memo(function CheckInRow({ row, sessionId, zone }: Props) {
  const { t } = useTranslation();
  const { person, status } = row;
  const attendanceId = useMemo(() => attendanceIdOf(sessionId, person.id), [sessionId, person.id]);
  const arrivedAt = useView(arrivalView, attendanceId);
  const [leaving, setLeaving] = useState(false);
  const here = arrivedAt !== null;
  const ids = { groupId: person.groupId, sessionId, membershipId: person.id };
  const name = nameOf(person);
  const traits = traitsOf(row);
  const state = here
    ? t("attendance.door.arrived", { time: localTime(arrivedAt, zone) })
    : status !== "hired" && t(`attendance.person.status.${status}`);

  const set = (checkedIn: boolean) =>
    act("checkIn", { ...ids, checkedIn }, { showFirst: arrivalView });
  const checkOut = () => {
    if (!set(false)) return;
    const action = { label: t("common.undo"), onPress: () => set(true) };
    showToast({ text: t("attendance.door.undone", { name }), action });
  };
  const toggle = async () => {
    if (!here) {
      if (await mayCheckIn(sessionId, [person.id])) set(true);
    } else if (readView(hasPlayedView, sessionId, person.id)) setLeaving(true);
    else checkOut();
  };

  // One line of detail in either state keeps the height, so the rows below never move.
  return (
    <View
      className={`flex-row items-center border-b border-line ${LAID_OUT_ALONE} ${here ? "bg-mint" : "bg-card"}`}
    >
      <Pressable
        role="checkbox"
        aria-checked={here}
        aria-label={[name, ...traits].join(", ")}
        accessibilityHint={state || undefined}
        onTouchStart={() => rehearse("checkIn", { ...ids, checkedIn: !here })}
        onPress={() => void toggle()}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2 active:opacity-60"
      >
        <Icon
          name={here ? "checkmark-circle" : "ellipse-outline"}
          size={34}
          color={here ? "going" : "steel"}
        />
        <View className="flex-1">
          <Name>{name}</Name>
          <Text variant="caption" color={here ? "going" : "muted"} numberOfLines={1}>
            {(here ? [state, ...traits] : traits.length > 0 ? traits : [state]).join(" · ")}
          </Text>
        </View>
      </Pressable>

      <DebtAction {...ids} />
      {leaving && (
        <LeavingSheet
          {...{ person, sessionId }}
          onCheckOut={checkOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </View>
  );
});
