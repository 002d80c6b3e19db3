import { toCallView } from "@pelada/core";
import type { Session } from "@pelada/core";
import { t } from "i18next";
import { readView } from "@/data/views";
import { dateAndTime } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export type Whom = "promoted" | "silent";

/** A text for WhatsApp that names who came off the waitlist, or who has not answered. */
export function callOnWhatsApp({ groupId, id }: Pick<Session, "groupId" | "id">, whom: Whom): void {
  const toCall = readView(toCallView, groupId, id);
  if (!toCall) return;
  void shareText(
    t(`links.call.${whom}Text`, {
      when: dateAndTime(toCall.game.date, toCall.game.startTime),
      names: toCall[whom].map((person) => nameOf(person)).join(", "),
      link: serverAddress + toCall.path,
    }),
  );
}
