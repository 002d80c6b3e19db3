import { outsideGame, ownKeeperProfile, pixOf } from "@pelada/core";
import type { OutsideGame } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { PixCard } from "@/component/pix-card";
import { Sheet } from "@/component/sheet";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dateAndTime, dayAndMonth, duration } from "@/locales/dates";
import { ClientSheet } from "./client-sheet";
import { Collect, markGame } from "./collect";

const TONES = { booked: "going", open: "warn", paid: "done", skipped: "pending" } as const;

export function stateOf({ mark, over }: OutsideGame) {
  const state = mark === "open" && !over ? "booked" : mark;
  return { text: t(`bookings.outside.${state}`), tone: TONES[state] };
}

export function ClientGameSheet({ opened, onClose }: { opened: OutsideGame; onClose: () => void }) {
  const { week, date } = opened;
  const game = useView(outsideGame, opened.booking.id, week);
  const profile = useView(ownKeeperProfile);
  const [editing, setEditing] = useState(false);
  if (!game) return null;
  if (editing) return <ClientSheet date={date} game={game} onClose={onClose} />;
  const { id: bookingId, client, priceCents: cents, startTime, durationMin, weeks } = game.booking;
  const markAs = (mark: OutsideGame["mark"]) => () => markGame(game, mark) && onClose();
  const ending = t(weeks === 1 ? "bookings.outside.remove" : "bookings.outside.end");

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
        cents={cents}
        description={t("invite.paymentOf", { date: dayAndMonth(date) })}
        payee={game.mark === "open" && profile ? pixOf(profile) : null}
        state={stateOf(game)}
      />
      {game.mark === "open" ? (
        <>
          <Collect debt={{ client, cents, games: [game] }} onReceived={onClose} />
          <View className="flex-row gap-2">
            <Button
              className="flex-1"
              variant="text"
              title={t("bookings.outside.edit")}
              onPress={() => setEditing(true)}
            />
            {weeks !== 1 && (
              <Button
                className="flex-1"
                variant="text"
                title={t("bookings.outside.skip")}
                onPress={markAs("skipped")}
              />
            )}
          </View>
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
