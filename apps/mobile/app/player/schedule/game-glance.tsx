import { glanceView } from "@pelada/core";
import type { Glance } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/component/icon";
import { IconButton } from "@/component/icon-button";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { openInMaps } from "@/services/maps-app";
import { Asleep } from "./no-game";
import { useOpening } from "./use-opening";
import { cancelledText, dayTitle, detailsText, zoneText } from "./wording";

type Props = {
  groupId: string;
  sessionId: string;
  dark?: boolean;
  /** Takes the place of the button that opens the schedule. */
  corner?: React.ReactNode;
};

export function GameGlance({ groupId, sessionId, dark, corner }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glance = useView(glanceView, sessionId);
  useOpening(groupId);
  if (!glance) return null;
  const { game, today, endTime, state, skipped } = glance;
  const zone = zoneText(game);

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text
            variant={dark ? "title" : "heading"}
            color={dark ? "white" : "ink"}
            className={state === "cancelled" ? "line-through" : ""}
          >
            {dayTitle(game.date, today)} · {game.startTime}
          </Text>
          <Text variant="caption" color={dark ? "mist" : "muted"}>
            {[t("schedule.glance.until", { time: endTime }), zone].filter(Boolean).join(" · ")}
          </Text>
        </View>
        {corner === undefined ? (
          <IconButton
            icon="calendar-outline"
            color={dark ? "sky" : "primary"}
            label={t("schedule.glance.openSchedule")}
            onPress={() => navigation.navigate("Schedule", { groupId, sessionId }, { pop: true })}
          />
        ) : (
          corner
        )}
      </View>
      <VenueLink glance={glance} dark={dark} />
      <Status glance={glance} />
      {skipped && corner === undefined && (
        <View className="mt-1.5">
          <Pill
            tone="danger"
            icon="close-circle"
            text={`${shortDate(skipped.date)} · ${cancelledText(skipped)}`}
          />
        </View>
      )}
      <Asleep groupId={groupId} dark={dark} />
    </View>
  );
}

function VenueLink({ glance: { game, city }, dark }: { glance: Glance; dark?: boolean }) {
  const { t } = useTranslation();
  const { venueName: name, lat, lng } = game;
  const color = dark ? "sky" : "action";
  const open = () =>
    openInMaps({ name, city, lat, lng }).catch(() =>
      showToast({ text: t("schedule.glance.mapFailed"), tone: "error" }),
    );

  return (
    <Pressable
      role="link"
      aria-label={t("schedule.glance.openMap", { venue: name })}
      onPress={() => void open()}
      className="min-h-[44px] max-w-full flex-row items-center gap-1.5 self-start active:opacity-70"
    >
      <Icon name="location" size={18} color={color} />
      <Text variant="strong" color={color} numberOfLines={2} className="shrink">
        {name}
      </Text>
      <Icon name="open-outline" size={14} color={color} />
    </Pressable>
  );
}

function Status({ glance }: { glance: Glance }) {
  const { t } = useTranslation();
  const { game, state, holiday, confirmed, waiting, opens } = glance;
  const ahead = state !== "cancelled" && state !== "finished";
  const was = ahead ? detailsText(game.was) : "";
  const counted = ahead && (state !== "scheduled" || confirmed > 0);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {state === "cancelled" && (
        <Pill tone="danger" icon="close-circle" text={cancelledText(game)} />
      )}
      {state === "finished" && (
        <Pill tone="done" icon="flag" text={t("schedule.glance.finished")} />
      )}
      {state === "playing" && (
        <Pill tone="going" icon="football" text={t("schedule.glance.playing")} />
      )}
      {counted && (
        <Pill
          tone="going"
          icon="people"
          text={t("schedule.glance.count", { confirmed, capacity: game.capacity })}
        />
      )}
      {counted && waiting > 0 && (
        <Pill tone="warn" text={t("schedule.glance.waiting", { count: waiting })} />
      )}
      {state === "scheduled" && (
        <Pill
          icon="time"
          text={t("schedule.glance.opens", { date: shortDate(opens.date), time: opens.time })}
        />
      )}
      {!!was && (
        <Pill
          tone="warn"
          icon="swap-horizontal"
          text={t("schedule.glance.was", { details: was })}
        />
      )}
      {game.ordinal === null && <Pill tone="done" icon="add" text={t("schedule.glance.extra")} />}
      {!!holiday && (
        <Pill tone="action" icon="star" text={t("schedule.glance.holiday", { name: holiday })} />
      )}
    </View>
  );
}
