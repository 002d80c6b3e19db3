import { groupView, pixCardsView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { useView } from "@/data/views";
import { ChargeCard } from "../money/charge-card";
import { Conversation } from "@/app/shared/chat/conversation";

/** Older cards are left out: whatever still needs doing about them is in Finance. */
const CARDS_SHOWN = 12;

export function GroupChatPane({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const group = useView(groupView, groupId)?.group;
  const cards = useView(pixCardsView, groupId).slice(-CARDS_SHOWN);
  if (!group) return null;
  return (
    <Conversation
      groupId={groupId}
      channelId={groupId}
      zone={group.zone}
      cards={cards.map(({ id, createdAt }) => ({
        id,
        createdAt,
        node: <ChargeCard groupId={groupId} cardId={id} />,
      }))}
      closed={group.archived ? t("refusals.group_archived") : undefined}
      empty={t("chat.emptyGroup")}
    />
  );
}
