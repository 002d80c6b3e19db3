import { formatMoney } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { useUnreadMessages } from "../chat/use-unread";
import { otherSideOf } from "./other-side";
import { StatePill } from "./state-pill";

/** `byDate` is for a list in which the other side is always the same. */
type RowProps = { detail: InviteDetail; withGame?: boolean; byDate?: boolean };

/** One invite, for either side. It opens the invite. */
export function BookingRow({ detail, withGame, byDate }: RowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invite, side, state, next, amountCents } = detail;
  const count = useUnreadMessages(invite.id);
  const onlyChat = count > 0 && (next === null || next === "replyToRating");
  const when = `${shortDate(invite.date)} · ${invite.startTime}`;
  const place = side === "keeper" ? invite.venueName : invite.groupName;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate("Invite", { inviteId: invite.id, ...(onlyChat && { tab: "chat" }) })
      }
      className="min-h-14 flex-row items-center gap-2 py-1 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {byDate ? when : otherSideOf(detail)}
          </Text>
          {amountCents > 0 && <Text variant="label">{formatMoney(amountCents)}</Text>}
        </View>
        {withGame && (
          <Text variant="caption" numberOfLines={1}>
            {`${when} · ${place}`}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatePill state={state} />
          {count > 0 && <Pill tone="done" icon="chatbubble" text={t("chat.unread", { count })} />}
          {next && next !== "replyToRating" && (
            <Text variant="label" color="action">
              {t(`invite.toDo.${next}`)}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="steel" />
    </Pressable>
  );
}

export const without = (details: InviteDetail[], others: InviteDetail[]) =>
  details.filter(({ invite }) => !others.some((other) => other.invite.id === invite.id));

type Props = { details: InviteDetail[]; title?: string; right?: ReactNode };

/** Nothing, not even its title, when there are no invites. */
export function BookingList({ details, title, right }: Props) {
  if (details.length === 0) return null;
  return (
    <>
      {!!title && <SectionTitle title={title} right={right} />}
      <Card>
        {details.map((detail, index) => (
          <View key={detail.invite.id} className={index > 0 ? "border-t border-line pt-2" : ""}>
            <BookingRow detail={detail} withGame />
          </View>
        ))}
      </Card>
    </>
  );
}
