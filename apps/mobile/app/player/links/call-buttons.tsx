import { toCallView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { useView } from "@/data/views";
import { dateAndTime } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

/** For an admin: texts for WhatsApp that name who came off the waitlist, and who has not answered. */
export function CallButtons({ groupId, sessionId }: { groupId: string; sessionId: string }) {
  const { t } = useTranslation();
  const toCall = useView(toCallView, groupId, sessionId);
  const calls = (["promoted", "silent"] as const).filter((whom) => toCall?.[whom].length);
  if (!toCall || calls.length === 0) return null;

  const call = (whom: (typeof calls)[number]) =>
    shareText(
      t(`links.call.${whom}Text`, {
        when: dateAndTime(toCall.game.date, toCall.game.startTime),
        names: toCall[whom].map((person) => nameOf(person)).join(", "),
        link: serverAddress + toCall.path,
      }),
    );
  return (
    <View className="flex-row flex-wrap gap-2">
      {calls.map((whom) => (
        <Button
          key={whom}
          small
          className="grow"
          variant="outline"
          color="going"
          icon="logo-whatsapp"
          title={t(`links.call.${whom}`)}
          onPress={() => void call(whom)}
        />
      ))}
    </View>
  );
}
