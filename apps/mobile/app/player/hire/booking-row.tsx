import { formatMoney } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { StatePill } from "./state-pill";

/** One invite as the group sees it. It opens the invite. */
export function BookingRow({ detail, withGame }: { detail: InviteDetail; withGame?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invite, state, dueCents } = detail;
  const name = invite.keeperName ?? t("hire.game.formerKeeper");
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Invite", { inviteId: invite.id })}
      className="min-h-14 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Avatar name={name} />
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="label">
            {formatMoney(dueCents || invite.paidCents || invite.priceCents)}
          </Text>
        </View>
        {withGame && (
          <Text variant="caption" numberOfLines={1}>
            {`${shortDate(invite.date)} · ${invite.groupName}`}
          </Text>
        )}
        <StatePill state={state} />
      </View>
      <Icon name="chevron-forward" size={18} color="steel" />
    </Pressable>
  );
}
