import { playingDaysView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Icon } from "@/component/icon";
import { ListRow } from "@/component/list-row";
import { Text } from "@/component/text";
import { readView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { weekdayShort } from "@/locales/dates";
import { nameOf } from "@/locales/names";

export function ratingText(rating: number): string {
  return rating.toFixed(1).replace(".", currentLanguage() === "pt" ? "," : ".");
}

/** " (Qui)" for someone who is a regular on only some of the group's days. */
function onlyOn({ groupId, billing, days }: Membership): string {
  if (!days || billing === "daily") return "";
  const all = readView(playingDaysView, groupId);
  const own = all.filter(({ id }) => days.includes(id)).map(({ weekday }) => weekdayShort(weekday));
  return own.length > 0 && own.length < all.length ? ` (${own.join(", ")})` : "";
}

export function standingOf(person: Membership): string {
  const { kind, role, billing, position } = person;
  return [
    kind === "member" ? t(`members.roles.${role}`) : t("members.noAccount"),
    t(`members.billing.${billing}`) + onlyOn(person),
    ...(position ? [t(`members.positions.${position}`)] : []),
  ].join(" · ");
}

interface Props {
  person: Membership;
  isMe: boolean;
  /** Set while several are being selected. */
  checked?: boolean;
  onOpen: (membershipId: string) => void;
}

export const MemberRow = memo(function MemberRow({ person, isMe, checked, onOpen }: Props) {
  const { t } = useTranslation();
  const name = nameOf(person);
  return (
    <ListRow
      left={<Avatar name={name} />}
      title={isMe ? t("members.you", { name }) : name}
      subtitle={standingOf(person)}
      onPress={() => onOpen(person.id)}
      checked={checked}
      right={
        checked === undefined &&
        person.rating !== null && (
          <View className="flex-row items-center gap-1">
            <Icon name="star" size={14} color="gold" />
            <Text variant="label">{ratingText(person.rating)}</Text>
          </View>
        )
      }
    />
  );
});
