import { gameKeepers } from "@pelada/core";
import type { GameKeepers as Keepers, SlotStanding } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { GameCalls } from "../market/game-calls";
import { Trial } from "../market/trial";
import { useSlotsBeingAsked } from "./ask-keepers";
import { BookingRow } from "./booking-list";
import { InviteAgain } from "./invite-again";
import { otherSideOf } from "./other-side";
import { Replacement } from "./replacement";

type SlotProps = { keepers: Keepers; standing: SlotStanding; sending: boolean };

function Slot({ keepers, standing, sending }: SlotProps) {
  const { t } = useTranslation();
  const { booked, waiting, lost, calledOff, nobodyCame } = standing;
  if (booked)
    return (
      <>
        <BookingRow detail={booked} />
        <Trial invite={booked.invite} />
      </>
    );
  if (sending) return <Pill text={t("keepers.game.sending")} icon="time-outline" />;
  if (lost) {
    const name = otherSideOf(lost);
    return (
      <>
        <Banner tone="error" text={t("keepers.game.lost", { name })} />
        <Replacement keepers={keepers} standing={standing} />
      </>
    );
  }
  if (calledOff.length > 0) return <InviteAgain game={keepers.game} standing={standing} />;
  if (nobodyCame) return <Banner tone="warn" text={t("keepers.game.nobodyCame")} />;
  return waiting.map((detail) => <BookingRow key={detail.invite.id} detail={detail} />);
}

/** A card's body: who is coming, each slot's invites, and the way to the search. */
export function KeeperSlots({ keepers }: { keepers: Keepers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game, slots, hired, coming } = keepers;
  const sending = useSlotsBeingAsked(game.id);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name="hand-left" color={coming < 2 ? "warn" : "going"} />
        <Text variant="label" className="min-w-[30%] flex-1">
          {t("keepers.game.coming", { count: coming })}
        </Text>
        {slots.some(({ room }) => room > 0) && (
          <Button
            small
            variant={coming < 2 ? "action" : "outline"}
            color="action"
            title={t("keepers.game.find")}
            onPress={() =>
              navigation.navigate("FindKeeper", { groupId: game.groupId, sessionId: game.id })
            }
          />
        )}
      </View>
      {slots.map((standing) => (
        <Slot
          key={standing.slot}
          keepers={keepers}
          standing={standing}
          sending={sending.includes(standing.slot)}
        />
      ))}
      <GameCalls keepers={keepers} />
      {slots.length === 0 &&
        hired.map((person) => (
          <Text key={person.id} variant="caption">
            {`${t("keepers.game.hired")}: ${nameOf(person)}`}
          </Text>
        ))}
    </>
  );
}

export function GameKeepers({ groupId, sessionId }: { groupId: string; sessionId: string }) {
  const keepers = useView(gameKeepers, sessionId);
  if (keepers?.group.id !== groupId || keepers.game.cancelledAt !== null) return null;
  // A player has no slots and a past game no room, and the list counts the group's own keepers.
  const hiring = keepers.slots.some(({ booked, waiting, room }) => booked ?? waiting.length + room);
  if (!hiring && keepers.hired.length === 0) return null;
  return (
    <Card>
      <KeeperSlots keepers={keepers} />
    </Card>
  );
}
