import { formatMoney, openCalls } from "@pelada/core";
import type { Call, GameKeepers, KeeperSlot } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { IconButton } from "@/component/icon-button";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useOps } from "@/data/ops";
import { useView } from "@/data/views";
import { CallSheet } from "./call-sheet";
import { OfferRow } from "./offer-row";
import { shareCall } from "./share-call";

function CallRow({
  call,
  onShare,
  onEdit,
}: {
  call: Call;
  onShare: () => void;
  onEdit: () => void;
}) {
  const { t } = useTranslation();
  const terms = [
    t(call.choosing ? "market.call.youChoose" : "market.call.firstWins"),
    call.listed && t("market.call.onBoard"),
  ];
  return (
    <View className="flex-row items-center rounded-xl bg-mint py-1 pl-3">
      <View className="flex-1">
        <Text variant="label" color="going">
          {t("market.call.open", { amount: formatMoney(call.priceCents).replace(" ", "\u00a0") })}
        </Text>
        <Text variant="caption">{terms.filter(Boolean).join(" · ")}</Text>
      </View>
      <IconButton
        icon="create-outline"
        color="going"
        label={t("market.call.edit")}
        onPress={onEdit}
      />
      <IconButton
        icon="share-social"
        color="going"
        label={t("market.call.again")}
        onPress={onShare}
      />
    </View>
  );
}

/** Whether a call for this game has not come back from the server yet. */
export function useCallBeingSent(sessionId: string): boolean {
  return useOps("openCall").some(
    ({ input, state }) => input.sessionId === sessionId && state !== "refused",
  );
}

/** A game's open calls with their offers or, if it has none, the way to open one. */
export function GameCalls({ keepers }: { keepers: GameKeepers }) {
  const { t } = useTranslation();
  const { game, slots, coming } = keepers;
  const calls = useView(openCalls, game.id);
  const sending = useCallBeingSent(game.id);
  const [sheet, setSheet] = useState<{ slot: KeeperSlot; call?: Call } | null>(null);
  const free = slots.find(({ room }) => room > 0);
  // A slot that lost its keeper has a button of its own.
  const offered = calls.length === 0 && !sending && coming < 2 && !slots.some(({ lost }) => lost);
  // Under a keeper's name, "call on WhatsApp" would read as a way to reach them.
  const isUnderAName = slots.some(({ booked, waiting }) => booked ?? waiting.length);
  const isFilled = slots.some(({ slot, booked }) => slot === sheet?.slot && booked);
  if (sheet && isFilled) setSheet(null);
  return (
    <>
      {calls.map(({ call, offers }) => (
        <View key={call.id} className="gap-2">
          <CallRow
            call={call}
            onShare={() => shareCall(game, call)}
            onEdit={() => setSheet({ slot: call.slot, call })}
          />
          {offers.map((offer) => (
            <OfferRow key={offer.id} offer={offer} />
          ))}
        </View>
      ))}
      {sending && <Pill text={t("market.call.sending")} icon="time-outline" />}
      {offered && free && (
        <Button
          small
          variant="outline"
          color="going"
          icon="logo-whatsapp"
          title={t(isUnderAName ? "market.call.another" : "market.call.start")}
          onPress={() => setSheet({ slot: free.slot })}
        />
      )}
      {sheet && <CallSheet keepers={keepers} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
