import { lullView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Icon, type IconName } from "@/component/icon";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { useOpening } from "./use-opening";
import { breakDates } from "@/app/shared/schedule/wording";

type Props = { groupId: string; dark?: boolean };

/** Stands where the next game would be, and says why there is none. */
export function NoGame({ groupId, dark }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lull = useView(lullView, groupId);
  useOpening(groupId);
  if (!lull) return null;

  if (lull.archived) {
    const text = t("schedule.lull.archivedText");
    return <Lull icon="archive" title={t("schedule.lull.archived")} text={text} dark={dark} />;
  }
  if (lull.asleep) return <Asleep groupId={groupId} dark={dark} />;
  const { onBreak } = lull;
  const dates = onBreak && breakDates(onBreak);
  return (
    <Lull
      icon={dates ? "pause-circle" : "calendar-clear"}
      title={t(dates ? "schedule.lull.onBreak" : "schedule.lull.none")}
      text={dates ? t("schedule.lull.breakDates", dates) : t("schedule.lull.noneText")}
      dark={dark}
    >
      <Button
        variant={dark ? "primary" : "outline"}
        icon="calendar-outline"
        title={t("schedule.lull.openSchedule")}
        onPress={() => navigation.navigate("Schedule", { groupId })}
      />
    </Lull>
  );
}

/** Nothing while the group is awake. Its last games outlast its falling asleep. */
export function Asleep({ groupId, dark }: Props) {
  const { t } = useTranslation();
  const lull = useView(lullView, groupId);
  if (!lull?.asleep || lull.archived) return null;
  const wake = () => {
    if (act("wakeGroup", { groupId }))
      showToast({ text: t("schedule.lull.woken"), tone: "success" });
  };
  const text = t("schedule.lull.asleepText");

  return (
    <Lull
      icon="moon"
      title={t("schedule.lull.asleep")}
      text={lull.admin ? text : `${text} ${t("schedule.lull.askAdmin")}`}
      dark={dark}
    >
      {lull.admin && <Button title={t("schedule.lull.wake")} onPress={wake} />}
    </Lull>
  );
}

type LullProps = {
  icon: IconName;
  title: string;
  text: string;
  dark?: boolean;
  children?: React.ReactNode;
};

function Lull({ icon, title, text, dark, children }: LullProps) {
  return (
    <View className="gap-3 py-2">
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={32} color={dark ? "sky" : "pending"} />
        <View className="flex-1">
          <Text variant="heading" color={dark ? "white" : "ink"}>
            {title}
          </Text>
          <Text variant="caption" color={dark ? "mist" : "muted"}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
