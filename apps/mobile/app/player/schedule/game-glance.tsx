import { glanceView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/component/icon-button";
import { Pill } from "@/component/pill";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { GameFacts } from "./game-facts";
import { Asleep } from "./no-game";
import { RisenFees } from "./risen-fees";
import { useOpening } from "./use-opening";
import { cancelledText } from "@/app/shared/schedule/wording";

type Props = { groupId: string; sessionId: string; dark?: boolean };

/** Heads Groups and the game's list, above the answer buttons. */
export function GameGlance({ groupId, sessionId, dark }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glance = useView(glanceView, sessionId);
  useOpening(groupId);
  if (!glance) return null;
  const { skipped } = glance;
  const toSchedule = (
    <IconButton
      icon="calendar-outline"
      color={dark ? "sky" : "primary"}
      label={t("schedule.glance.openSchedule")}
      caption={t("schedule.title")}
      onPress={() => navigation.navigate("Schedule", { groupId, sessionId }, { pop: true })}
    />
  );

  return (
    <View className="gap-1.5">
      <GameFacts glance={glance} dark={dark} corner={toSchedule} saysOpening={false} />
      {skipped && (
        <Pill
          tone="danger"
          icon="close-circle"
          text={`${shortDate(skipped.date)} · ${cancelledText(skipped)}`}
        />
      )}
      <RisenFees groupId={groupId} />
      <Asleep groupId={groupId} dark={dark} />
    </View>
  );
}
