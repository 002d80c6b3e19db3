import type { Glance } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { shortDate, withTime } from "@/locales/dates";
import { openInMaps } from "@/services/maps-app";
import { cancelledText, dayTitle, detailsText, zoneText } from "@/app/shared/schedule/wording";

type Props = {
  glance: Glance;
  dark?: boolean;
  /** The control beside the date. */
  corner: React.ReactNode;
  /** False where the answer buttons below already say when the list opens. */
  saysOpening?: boolean;
};

/** When and where a game is, and how it stands. */
export function GameFacts({ glance, dark, corner, saysOpening = true }: Props) {
  const { t } = useTranslation();
  const { game, today, endTime, state } = glance;
  const notes = [t("schedule.glance.until", { time: endTime }), zoneText(game)];

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text
            variant={dark ? "title" : "heading"}
            color={dark ? "white" : "ink"}
            className={state === "cancelled" ? "line-through" : ""}
          >
            {withTime(dayTitle(game.date, today), game.startTime)}
          </Text>
          <Text variant="caption" color={dark ? "mist" : "muted"}>
            {notes.filter(Boolean).join(" · ")}
          </Text>
        </View>
        {corner}
      </View>
      <VenueLink glance={glance} dark={dark} />
      <Status glance={glance} saysOpening={saysOpening} />
    </View>
  );
}

function VenueLink({ glance: { game, city }, dark }: { glance: Glance; dark?: boolean }) {
  const { t } = useTranslation();
  const { venueName: name, lat, lng } = game;
  const color = dark ? "sky" : "action";
  const open = () => openInMaps({ name, city, lat, lng });

  return (
    <Pressable
      role="link"
      aria-label={t("schedule.glance.openMap", { venue: name })}
      onPress={() => void open()}
      className="min-h-[44px] max-w-full flex-row items-center gap-1.5 self-start py-1.5 active:opacity-70"
    >
      <Icon name="location" size={18} color={color} />
      <Text variant="strong" color={color} numberOfLines={2} className="shrink">
        {name}
      </Text>
      <Icon name="open-outline" size={14} color={color} />
    </Pressable>
  );
}

function Status({ glance, saysOpening }: { glance: Glance; saysOpening: boolean }) {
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
          text={t("schedule.glance.count", {
            confirmed,
            capacity: game.capacity + game.keeperPlaces,
          })}
        />
      )}
      {counted && waiting > 0 && (
        <Pill tone="warn" text={t("schedule.glance.waiting", { count: waiting })} />
      )}
      {state === "scheduled" && saysOpening && (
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
