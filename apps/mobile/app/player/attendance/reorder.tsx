import type { GameList, Listed } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Chip, ChipRow } from "@/component/chip";
import { FieldFrame } from "@/component/field-frame";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { nameOf } from "@/locales/names";

type Props = { list: GameList; listed: Listed; onDone: () => void };

/** An admin's say over the order: up the waitlist, or a swap between it and the list. */
export function Reorder({ list, listed, onDone }: Props) {
  const { t } = useTranslation();
  const [swapping, setSwapping] = useState(false);
  const { person, side, status } = listed;
  const waits = status === "waitlist";
  if (!waits && status !== "confirmed") return null;
  const ids = { groupId: list.group.id, sessionId: list.game.id };
  const waiting = list.waitlist.filter((each) => each.side === side);
  const others = waits ? list.confirmed.filter((each) => each.side === side).reverse() : waiting;
  const ahead = waits ? waiting.slice(0, waiting.indexOf(listed)) : [];

  function moveUp(other: Listed) {
    if (!act("moveUpWaitlist", { ...ids, membershipId: person.id, otherId: other.person.id }))
      return;
    onDone();
    showToast({
      text: t("attendance.order.moved", { name: nameOf(person), position: other.position }),
    });
  }

  function swap(other: Listed) {
    const [entering, leaving] = waits ? [person, other.person] : [other.person, person];
    if (!act("swapPlaces", { ...ids, membershipId: entering.id, otherId: leaving.id })) return;
    onDone();
    showToast({
      text: t("attendance.order.swapped", { entering: nameOf(entering), leaving: nameOf(leaving) }),
    });
  }

  return (
    <>
      {ahead.length > 0 && (
        <FieldFrame label={t("attendance.order.aheadOf")}>
          <ChipRow>
            {ahead.map((other) => (
              <Chip
                key={other.person.id}
                tone="warn"
                label={`${other.position ?? ""}. ${nameOf(other.person)}`}
                onPress={() => moveUp(other)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {swapping ? (
        <FieldFrame label={t(waits ? "attendance.order.inPlaceOf" : "attendance.order.placeTo")}>
          <ChipRow wrap>
            {others.map((other) => (
              <Chip
                key={other.person.id}
                tone="action"
                label={nameOf(other.person)}
                onPress={() => swap(other)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      ) : (
        others.length > 0 && (
          <Button
            variant="outline"
            icon="swap-vertical"
            title={t("attendance.order.swap")}
            onPress={() => setSwapping(true)}
          />
        )
      )}
    </>
  );
}
