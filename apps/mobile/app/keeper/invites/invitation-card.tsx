import { formatMoney, MINUTE } from "@pelada/core";
import type { Invite, InviteDetail, Sight } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { showGoodNews } from "@/component/dialog";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { act, dispatch, useOps } from "@/data/ops";
import { useView } from "@/data/views";
import { duration, longDate, timeLeft } from "@/locales/dates";
import { useUnreadMessages } from "../../player/chat/use-unread";
import { StatePill } from "../../player/hire/state-pill";

const leftUntil = ({ now }: Sight, instant: number | null) => instant && timeLeft(instant - now);

function OwnerRecord({ record }: { record: NonNullable<Invite["ownerRecord"]> }) {
  const { t } = useTranslation();
  const marks = (["overdue", "disputed", "cancelledLate"] as const).filter(
    (mark) => record[mark] > 0,
  );
  return (
    <View className="gap-1 border-t border-line pt-2">
      <Text variant="caption">
        {t("keepers.invites.record", { count: record.hired, paid: record.paid })}
      </Text>
      {marks.map((mark) => (
        <Pill
          key={mark}
          tone="danger"
          icon="alert-circle"
          text={t(`keepers.invites.${mark}`, { count: record[mark] })}
        />
      ))}
    </View>
  );
}

/** A new invite, or a booked game that changed. Accepting shows nothing until the server says so. */
export function InvitationCard({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invite, inputs, state } = detail;
  const left = useView(leftUntil, detail.expiresAt);
  const unread = useUnreadMessages(invite.id);
  const [yes, no] = invite.change
    ? (["acceptChange", "refuseChange"] as const)
    : (["acceptInvite", "declineInvite"] as const);
  const sending = useOps(yes, no).some(
    (op) => op.input.inviteId === invite.id && op.state !== "refused",
  );
  const when = `${longDate(invite.date)} · ${invite.startTime}`;

  async function accept() {
    if (await dispatch(yes, inputs[yes]).verdict) return;
    showGoodNews({ title: t("keepers.invites.booked"), text: `${invite.groupName}\n${when}` });
  }

  return (
    <Card outline="green">
      <View className="flex-row gap-2">
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {invite.groupName}
        </Text>
        <Text variant="heading" color="going">
          {formatMoney(invite.priceCents)}
        </Text>
      </View>
      <View>
        <Text variant="strong">{when}</Text>
        <Text color="muted">
          {[
            invite.venueName,
            t(`groups.gameTypes.${invite.gameType}`),
            duration((invite.endsAt - invite.startsAt) / MINUTE),
          ].join(" · ")}
        </Text>
      </View>
      {left ? (
        <Pill tone="warn" icon="time-outline" text={t("keepers.invites.left", { left })} />
      ) : (
        <StatePill state={state} />
      )}
      {invite.ownerRecord && <OwnerRecord record={invite.ownerRecord} />}
      {sending ? (
        <Pill tone="pending" icon="cloud-upload-outline" text={t("keepers.invites.sending")} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="outline"
            color="danger"
            title={t("hire.action.declineInvite")}
            onPress={() => act(no, inputs[no])}
          />
          <Button
            className="flex-1"
            variant="going"
            title={t("hire.action.acceptInvite")}
            onPress={() => void accept()}
          />
        </View>
      )}
      <Button
        variant="text"
        icon="chatbubble-outline"
        title={t("keepers.invites.open", { count: unread })}
        onPress={() => navigation.navigate("Invite", { inviteId: invite.id })}
      />
    </Card>
  );
}
