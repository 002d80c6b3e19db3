import { guestsView, wouldLoseTurnView } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { afterPaint } from "@/data/looks";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";

type Who = { groupId: string; sessionId: string; membershipId: string };

async function askAboutGuests({ groupId, sessionId, membershipId }: Who): Promise<void> {
  const guests = readView(guestsView, sessionId, membershipId);
  const count = guests.length;
  if (count === 0) return;
  const takeOff = await askToConfirm({
    title: t("attendance.dropOut.guests.title", { count, names: guests.map(nameOf).join(", ") }),
    text: t("attendance.dropOut.guests.text", { count }),
    confirm: t("attendance.person.takeOff"),
    cancel: t("attendance.dropOut.guests.keep"),
  });
  if (!takeOff) return;
  for (const { id } of guests)
    act("answer", { groupId, sessionId, membershipId: id, going: false });
}

/**
 * Asks first if the place would pass to someone else, and afterwards about any guests. `name` is
 * for anyone but the user.
 */
export function dropOut(who: Who, drop: () => boolean, name?: string): void {
  const leave = () => {
    if (drop()) afterPaint(() => void askAboutGuests(who));
  };
  const loses = readView(wouldLoseTurnView, who.sessionId, who.membershipId);
  if (!loses) {
    leave();
    return;
  }
  void askToConfirm({
    title: t(`attendance.dropOut.${loses}.${name ? "theirs" : "own"}`, { name }),
    text: t(`attendance.dropOut.${loses}.text`),
    confirm: t(`attendance.dropOut.${loses}.confirm`),
    cancel: t("common.back"),
    danger: true,
  }).then((sure) => sure && leave());
}
