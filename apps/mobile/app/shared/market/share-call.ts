import { callHeadline, callPath, todayIn } from "@pelada/core";
import type { CallFields, KeeperSlot, Session } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";
import { readView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { newId } from "@/services/ids";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function shareCall(
  game: Session,
  { id, priceCents, choosing }: CallFields & { id: string },
) {
  const headline = callHeadline(
    { ...game, priceCents },
    readView(todayIn, game.zone),
    currentLanguage(),
  );
  const link = serverAddress + callPath(id);
  void shareText(
    t(choosing ? "market.call.messageChoosing" : "market.call.message", { headline, link }),
  );
}

export function saveCall(game: Session, slot: KeeperSlot, callId: string, fields: CallFields) {
  return act("openCall", { groupId: game.groupId, sessionId: game.id, slot, callId, ...fields });
}

/** It does not wait for the server: a browser opens its share sheet only during the tap. */
export function openAndShare(game: Session, slot: KeeperSlot, fields: CallFields, id = newId()) {
  if (!saveCall(game, slot, id, fields)) return;
  shareCall(game, { ...fields, id });
  if (!useStatus.getState().online) showToast({ text: t("market.call.offline") });
}
