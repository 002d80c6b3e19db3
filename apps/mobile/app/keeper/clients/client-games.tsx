import { formatMoney } from "@pelada/core";
import type { OutsideGame } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { stateOf } from "./client-game-sheet";

type Props = { games: OutsideGame[]; title?: string; onOpen: (game: OutsideGame) => void };

/** Games for a keeper's own clients. Nothing, not even its title, when there are none. */
export function ClientGames({ games, title, onOpen }: Props) {
  const { t } = useTranslation();
  if (games.length === 0) return null;
  return (
    <>
      {!!title && <SectionTitle title={title} />}
      <Card>
        {games.map((game, index) => {
          const { id, client, priceCents, startTime, venueName, weeks } = game.booking;
          return (
            <Pressable
              key={id + game.date}
              role="button"
              onPress={() => onOpen(game)}
              className={`min-h-14 flex-row items-center gap-2 py-1 active:opacity-60 ${index > 0 ? "border-t border-line pt-3" : ""}`}
            >
              <View className="flex-1 gap-1">
                <View className="flex-row items-center gap-2">
                  <Text variant="strong" numberOfLines={1} className="flex-1">
                    {client}
                  </Text>
                  <Text variant="label">{formatMoney(priceCents)}</Text>
                </View>
                <Text variant="caption" numberOfLines={1}>
                  {[shortDate(game.date), startTime, venueName].filter(Boolean).join(" · ")}
                </Text>
                <View className="flex-row flex-wrap gap-2">
                  <Pill {...stateOf(game)} />
                  {weeks === null && <Pill icon="repeat" text={t("bookings.outside.weekly")} />}
                </View>
              </View>
              <Icon name="chevron-forward" size={18} color="steel" />
            </Pressable>
          );
        })}
      </Card>
    </>
  );
}
