import { formatMoney, formatPixKey, ownKeeperProfile, pixCodeOf, pixOf } from "@pelada/core";
import type { OutsideDebt, OutsideGame } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { shareText } from "@/services/sharing";

export const markGame = ({ booking, week }: OutsideGame, mark: OutsideGame["mark"]) =>
  act("markOutsideGame", { bookingId: booking.id, week, mark });

type Props = { debt: OutsideDebt; small?: boolean; onReceived?: () => void };

/** "Cobrar" and "Recebi", for one or several games of a keeper's own client. */
export function Collect({ debt: { client: name, games, cents }, small, onReceived }: Props) {
  const { t } = useTranslation();
  const amount = formatMoney(cents);

  function request() {
    const profile = readView(ownKeeperProfile);
    const payee = profile && pixOf(profile);
    if (!payee) {
      showToast({ text: t("bookings.outside.needsKey"), tone: "error" });
      return;
    }
    const date = games.map((game) => dayAndMonth(game.date)).join(", ");
    const code = pixCodeOf({ ...payee, cents, description: t("invite.paymentOf", { date }) });
    // WhatsApp copies a message whole, so the key is there for whoever cannot paste the code.
    void shareText(
      t("bookings.outside.requestText", { date, amount, code, key: formatPixKey(payee.key) }),
    );
  }

  function receive() {
    if (!games.every((game) => markGame(game, "paid"))) return;
    const undo = () => games.forEach((game) => markGame(game, "open"));
    showToast({
      text: t("bookings.outside.received", { amount, name }),
      tone: "success",
      action: { label: t("common.undo"), onPress: undo },
    });
    onReceived?.();
  }

  return (
    <View className="flex-row gap-2">
      <Button
        small={small}
        className="flex-1"
        variant="outline"
        icon="share-social-outline"
        title={t("keepers.action.chaseKeeperPayment")}
        label={t("bookings.outside.chaseName", { name })}
        onPress={request}
      />
      <Button
        small={small}
        className="flex-1"
        variant="going"
        title={t("keepers.action.confirmKeeperPayment")}
        label={t("bookings.outside.receiveName", { name })}
        onPress={receive}
      />
    </View>
  );
}
