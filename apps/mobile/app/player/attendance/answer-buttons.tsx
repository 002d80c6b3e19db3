import { ownAnswerView } from "@pelada/core";
import type { OwnAnswer, QueuedOp } from "@pelada/core";
import { t } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import type { Color } from "@/component/colors";
import { Icon, type IconName } from "@/component/icon";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useAnnouncement } from "@/component/use-announcement";
import { act, isUnsent } from "@/data/ops";
import type { OpOf } from "@/data/ops";
import { rehearse, useRehearsal } from "@/data/rehearsal";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { dropOut } from "./drop-out";
import { momentText } from "./words";

type Standing = { text: string; icon: IconName; color: Color; hint?: string | false };

function standingOf(own: OwnAnswer, unsent: boolean): Standing {
  const waiting = unsent && t("attendance.own.sending");
  const opens = own.opensAt !== null && momentText(own.opensAt, own.zone);
  const by = own.deadlineAt !== null && momentText(own.deadlineAt, own.zone);
  if (own.checkedIn) {
    return { text: t("attendance.own.checkedIn"), icon: "football", color: "going", hint: waiting };
  }
  switch (own.status) {
    case "confirmed": {
      const ifNot =
        own.byDefault && t(by ? "attendance.own.sayNoBy" : "attendance.own.sayNo", { when: by });
      const hint = own.dropIsLate ? t("attendance.own.dropLate") : ifNot;
      return {
        text: t("attendance.own.confirmed"),
        icon: "checkmark-circle",
        color: "going",
        hint,
      };
    }
    case "waitlist": {
      const when = own.heldUntil !== null && momentText(own.heldUntil, own.zone);
      const text = t("attendance.own.waitlist", { position: own.position });
      const hint = when && t("attendance.own.held", { when });
      return { text, icon: "hourglass", color: "warn", hint };
    }
    case "sending":
      return { text: t("attendance.own.sending"), icon: "cloud-upload", color: "pending" };
    case "declined": {
      const text = t(own.away ? "attendance.own.away" : "attendance.own.declined");
      const reopens = !own.canConfirm && opens && t("attendance.own.opens", { when: opens });
      return { text, icon: "close-circle", color: "danger", hint: waiting || reopens };
    }
    default: {
      const ask = t(own.canDecline ? "attendance.own.none" : "attendance.own.closed");
      const text = opens ? t("attendance.own.opens", { when: opens }) : ask;
      const hint = own.willBeSeated
        ? t("attendance.own.sayNo")
        : !opens && by && t("attendance.own.answerBy", { when: by });
      return {
        text,
        icon: opens || !own.canDecline ? "time" : "help-circle",
        color: "muted",
        hint,
      };
    }
  }
}

function isAbout(op: QueuedOp, sessionId: string, membershipId: string | undefined): boolean {
  if (op.command !== "answer" && op.command !== "checkIn") return false;
  const { input } = op as OpOf<"answer" | "checkIn">;
  return input.sessionId === sessionId && input.membershipId === membershipId;
}

type Props = {
  groupId: string;
  sessionId: string;
  dark?: boolean;
  /** One more button for the same row. */
  children?: ReactNode;
};

export function AnswerButtons({ groupId, sessionId, dark = false, children }: Props) {
  const { t } = useTranslation();
  const own = useView(ownAnswerView, groupId, sessionId);
  const unsent = useStatus(({ outbox }) =>
    outbox.some((op) => isUnsent(op) && isAbout(op, sessionId, own?.membershipId)),
  );
  const standing = own && !own.off ? standingOf(own, unsent) : null;
  useAnnouncement(own?.status === "none" ? undefined : standing?.text);
  const mine = own && { groupId, sessionId, membershipId: own.membershipId };
  useRehearsal("answer", mine && (() => ({ ...mine, going: own.status !== "confirmed" })));
  if (!mine || !standing) return null;

  const { revision, status } = own;
  const saying = (going: boolean) => ({ ...mine, going, revision });
  const answer = (going: boolean) => act("answer", saying(going), { showFirst: ownAnswerView });
  const arrive = () => {
    if (!act("checkIn", { ...mine, checkedIn: true })) return;
    const onPress = () => act("checkIn", { ...mine, checkedIn: false });
    showToast({ text: t("attendance.own.arrived"), action: { label: t("common.undo"), onPress } });
  };
  const declined = status === "declined";
  const answers = own.canDecline && !own.checkedIn;

  return (
    <View className="gap-2">
      <View aria-live="polite" className="flex-row items-center gap-2">
        <Icon name={standing.icon} color={dark ? "sky" : standing.color} />
        <View className="flex-1">
          <Text variant="strong" color={dark ? "white" : "ink"}>
            {standing.text}
          </Text>
          {!!standing.hint && (
            <Text variant="caption" color={dark ? "mist" : "muted"}>
              {standing.hint}
            </Text>
          )}
        </View>
      </View>
      {(answers || own.canCheckIn || !!children) && (
        <View className="flex-row flex-wrap gap-2">
          {own.canCheckIn && (
            <Button
              className="grow"
              variant="going"
              title={t("attendance.own.arrive")}
              onPress={arrive}
            />
          )}
          {answers && !(own.canCheckIn && status === "confirmed") && (
            <Button
              className="min-w-[28%] grow"
              variant={declined ? "outline" : "going"}
              color={dark ? "white" : "going"}
              title={t("attendance.going")}
              // With a third button, the tick would push it onto a row of its own.
              icon={status === "confirmed" && !children ? "checkmark" : undefined}
              disabled={!own.canConfirm}
              onTouchStart={() => rehearse("answer", saying(true))}
              onPress={() => answer(true)}
            />
          )}
          {answers && (
            <Button
              className="min-w-[28%] grow"
              variant={declined ? "danger" : "outline"}
              color={dark ? "white" : "danger"}
              title={t("attendance.notGoing")}
              onTouchStart={() => rehearse("answer", saying(false))}
              onPress={() => dropOut(mine, () => answer(false))}
            />
          )}
          {children}
        </View>
      )}
    </View>
  );
}
