import { formatMoney } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { Badge } from "@/component/badge";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { useUnreadMessages } from "../player/chat/use-unread";
import { StatePill } from "../player/hire/state-pill";

function Booking({ detail: { invite, state, dueCents } }: { detail: InviteDetail }) {
  const navigation = useNavigation();
  const unread = useUnreadMessages(invite.id);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Invite", { inviteId: invite.id })}
      className="flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {invite.groupName}
          </Text>
          <Text variant="label">
            {formatMoney(dueCents || invite.paidCents || invite.priceCents)}
          </Text>
        </View>
        <Text
          variant="caption"
          numberOfLines={1}
        >{`${shortDate(invite.date)} · ${invite.startTime} · ${invite.venueName}`}</Text>
        <StatePill state={state} />
      </View>
      <Badge count={unread} />
      <Icon name="chevron-forward" size={18} color="steel" />
    </Pressable>
  );
}

/** Invites as their keeper sees them. Each opens its own screen. */
export function BookingList({ details }: { details: InviteDetail[] }) {
  return (
    <Card>
      {details.map((detail, index) => (
        <View key={detail.invite.id} className={index > 0 ? "border-t border-line pt-2" : ""}>
          <Booking detail={detail} />
        </View>
      ))}
    </Card>
  );
}
