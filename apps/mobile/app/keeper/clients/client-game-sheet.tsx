import { formatMoney, outsideGame, ownKeeperProfile, pixOf, pixCodeOf } from "@pelada/core";
import type { OutsideGame } from "@pelada/core";
import { t } from "i18next";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { PixCard } from "@/component/pix-card";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dateAndTime, dayAndMonth, duration } from "@/locales/dates";
import { shareText } from "@/services/sharing";

const TONES = { booked: "going", open: "warn", paid: "done", skipped: "pending" } as const;

export function stateOf({ mark, over }: OutsideGame) {
  const state = mark === "open" && !over ? "booked" : mark;
  return { text: t(`bookings.outside.${state}`), tone: TONES[state] };
}

export function ClientGameSheet({ opened, onClose }: { opened: OutsideGame; onClose: () => void }) {
  const { week, date } = opened;
  const game = useView(outsideGame, opened.booking.id, week);
  const profile = useView(ownKeeperProfile);
  if (!game) return null;
  const { id: bookingId, client, priceCents, startTime, durationMin, weeks } = game.booking;
  const payee = game.mark === "open" && profile ? pixOf(profile) : null;
  const description = t("invite.paymentOf", { date: dayAndMonth(date) });
  const markAs = (mark: OutsideGame["mark"]) => () =>
    act("markOutsideGame", { bookingId, week, mark }) && onClose();
  const ending = t(weeks === 1 ? "bookings.outside.remove" : "bookings.outside.end");

  function request(code: string) {
    const figures = { date: dayAndMonth(date), amount: formatMoney(priceCents), code };
    void shareText(t("bookings.outside.requestText", figures));
  }

  async function end() {
    onClose();
    const question = { title: `${ending}?`, text: t("bookings.outside.endText"), danger: true };
    if (await askToConfirm({ ...question, confirm: ending, cancel: t("common.back") }))
      act("endOutsideBooking", { bookingId, week });
  }

  return (
    <Sheet
      title={client}
      subtitle={`${dateAndTime(date, startTime)} · ${duration(durationMin)}`}
      onClose={onClose}
    >
      <PixCard
        folded
        cents={priceCents}
        description={description}
        payee={payee}
        state={stateOf(game)}
      />
      {game.mark === "open" ? (
        <>
          {payee ? (
            <Button
              icon="share-social-outline"
              title={t("bookings.outside.request")}
              onPress={() => request(pixCodeOf({ ...payee, cents: priceCents, description }))}
            />
          ) : (
            <Text variant="caption">{t("bookings.outside.needsKey")}</Text>
          )}
          <Button
            variant="going"
            title={t("keepers.action.confirmKeeperPayment")}
            onPress={markAs("paid")}
          />
          {weeks !== 1 && (
            <Button
              variant="outline"
              title={t("keepers.action.skipWeek")}
              onPress={markAs("skipped")}
            />
          )}
        </>
      ) : (
        <Button
          variant="outline"
          title={t(game.mark === "paid" ? "bookings.outside.unpay" : "bookings.outside.unskip")}
          onPress={markAs("open")}
        />
      )}
      {game.mark !== "paid" && (
        <Button variant="text" color="danger" title={ending} onPress={() => void end()} />
      )}
    </Sheet>
  );
}
