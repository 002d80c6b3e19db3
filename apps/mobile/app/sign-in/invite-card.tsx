import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Banner } from "@/component/banner";
import { Card } from "@/component/card";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { prefer } from "@/data/preferences";
import { useInvitePreview } from "@/data/sign-in";
import { weeklySlots } from "@/locales/dates";

const dismiss = () => prefer({ invite: null });

/** All that a link tells someone who has not signed in. */
export function InviteCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const group = useInvitePreview(code);
  if (group === null) {
    return (
      <Banner
        tone="error"
        title={t("people.join.invalid")}
        text={t("people.refusals.invite_invalid")}
        action={{ label: t("common.tabs.groups"), onPress: dismiss }}
      />
    );
  }
  // The card has its height from the start, so that the form does not move under a thumb.
  return (
    <Card outline="blue" className="min-h-28 justify-center">
      <View className="flex-row items-center gap-3">
        {group && <Avatar name={group.name} size={48} />}
        <View className="flex-1">
          <Text variant="caption">{t("signIn.invited")}</Text>
          <View className="flex-row items-center">
            <View className="flex-1">{group && <Text variant="heading">{group.name}</Text>}</View>
            <View className="-my-2.5 -mr-3">
              <IconButton icon="close" label={t("signIn.dismissInvite")} onPress={dismiss} />
            </View>
          </View>
          {group && (
            <Text variant="caption" color="ink">
              {t(`people.gameTypes.${group.gameType}`)} · {weeklySlots(group.days)}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}
