import type { Invite } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { Stars } from "@/component/stars";
import { Text } from "@/component/text";

type Props = Pick<Invite, "stars" | "comment" | "reply"> & { disputed: boolean; when?: string };

export function Rating({ stars, comment, reply, disputed, when }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Stars value={stars ?? 0} />
        <Text variant="caption" numberOfLines={1} className="flex-1 text-right">
          {when}
        </Text>
      </View>
      {!!comment && <Text>{comment}</Text>}
      {disputed && <Pill tone="warn" text={t("keepers.state.disputed")} />}
      {!!reply && <Text variant="caption">{t("keepers.profile.reply", { reply })}</Text>}
    </>
  );
}
