import { toCallView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { useView } from "@/data/views";
import { callOnWhatsApp } from "./call";
import type { Whom } from "./call";

type Props = { groupId: string; sessionId: string; only?: Whom };

/** For an admin, whose players may have no app to be told in. */
export function CallButtons({ groupId, sessionId, only }: Props) {
  const { t } = useTranslation();
  const toCall = useView(toCallView, groupId, sessionId);
  const wanted: Whom[] = only ? [only] : ["promoted", "silent"];
  const calls = wanted.filter((whom) => toCall?.[whom].length);
  if (!toCall || calls.length === 0) return null;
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
          onPress={() => callOnWhatsApp(toCall.game, whom)}
        />
      ))}
    </View>
  );
}
