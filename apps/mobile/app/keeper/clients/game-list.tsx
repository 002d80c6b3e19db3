import { formatMoney } from "@pelada/core";
import type { InviteDetail, OutsideGame } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { BookingRow } from "@/app/shared/keepers/booking-list";
import { ClientGameSheet, stateOf } from "./client-game-sheet";

type Game = InviteDetail | OutsideGame;

const startOf = (game: Game) => ("invite" in game ? game.invite.startsAt : game.startsAt);

export const byStart = (...lists: Game[][]) => lists.flat().sort((a, b) => startOf(a) - startOf(b));

/** Bookings and own clients' games alike. Nothing, not even its title, when there are none. */
export function GameList({ games, title }: { games: Game[]; title?: string }) {
  const [opened, open] = useState<OutsideGame | null>(null);
  return (
    <>
      {games.length > 0 && !!title && <SectionTitle title={title} />}
      {games.length > 0 && (
        <Card>
          {games.map((game, index) => (
            <View
              key={"invite" in game ? game.invite.id : game.booking.id + game.date}
              className={index > 0 ? "border-t border-line pt-2" : ""}
            >
              {"invite" in game ? (
                <BookingRow detail={game} withGame />
              ) : (
                <ClientGameRow game={game} onPress={() => open(game)} />
              )}
            </View>
          ))}
        </Card>
      )}
      {opened && <ClientGameSheet opened={opened} onClose={() => open(null)} />}
    </>
  );
}

function ClientGameRow({ game, onPress }: { game: OutsideGame; onPress: () => void }) {
  const { t } = useTranslation();
  const { client, priceCents, startTime, venueName, weeks } = game.booking;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2 py-1 active:opacity-60"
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
}
