import { averageRating } from "@pelada/core";
import type { RatedEntrant } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { Draggable, Seats } from "./drag";
import { Shirt, teamName } from "./shirt";
import type { useDraw } from "./use-draw";
import { playerName } from "./player-name";

type Props = { draw: ReturnType<typeof useDraw>; playersPerTeam: number };

export function DrawBoard({ draw, playersPerTeam }: Props) {
  const { t } = useTranslation();
  const [seats] = useState(() => new Seats());
  const [lifted, setLifted] = useState<string | null>(null);

  function seat({ id, person, keeper }: RatedEntrant) {
    const [name, picked, locked] = [
      playerName(person),
      draw.picked === id,
      draw.locked.includes(id),
    ];
    return (
      <View key={id} style={{ zIndex: Number(lifted === id) }}>
        <Draggable
          id={id}
          seats={seats}
          onLift={() => setLifted(id)}
          onDrop={(on) => draw.swap(id, on)}
        >
          <View className={`flex-row items-center rounded-lg ${picked ? "bg-primary" : "bg-page"}`}>
            <Pressable
              role="checkbox"
              aria-checked={picked}
              aria-label={name}
              onPress={() => seats.justDragged || draw.tap(id)}
              className="min-h-11 flex-1 justify-center px-2 active:opacity-60"
            >
              <Text variant="label" color={picked ? "white" : "ink"} numberOfLines={keeper ? 1 : 2}>
                {name}
              </Text>
              {keeper && (
                <Text variant="tiny" color={picked ? "white" : "muted"}>
                  {t("night.keeper")}
                </Text>
              )}
            </Pressable>
            {keeper && (
              <IconButton
                icon={locked ? "lock-closed" : "lock-open-outline"}
                color={picked ? "white" : locked ? "primary" : "muted"}
                label={t(locked ? "night.draw.unlock" : "night.draw.lock", { name })}
                onPress={() => draw.toggleLock(id)}
              />
            )}
          </View>
        </Draggable>
      </View>
    );
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {draw.players.map((team, shirt) => (
        <View
          key={shirt}
          className="w-1/2 p-1"
          style={{ zIndex: Number(team.some(({ id }) => id === lifted)) }}
        >
          <View
            role="group"
            aria-label={t("night.team", { team: teamName(shirt) })}
            className="grow gap-1 rounded-2xl border border-line bg-card p-2"
          >
            <Shirt shirt={shirt} />
            <Text variant="caption" className="text-center">
              {t("night.draw.average", {
                value: averageRating(team).toFixed(1).replace(".", t("night.decimalMark")),
              })}
              {team.length < playersPerTeam &&
                ` · ${t("night.short", { count: playersPerTeam - team.length })}`}
            </Text>
            {team.map(seat)}
          </View>
        </View>
      ))}
    </View>
  );
}
