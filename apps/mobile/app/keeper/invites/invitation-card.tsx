import type { InviteDetail } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { useUnreadMessages } from "@/app/shared/chat/use-unread";
import { ActionButton } from "@/app/shared/keepers/invite-actions";
import { InviteGame } from "@/app/shared/keepers/invite-game";
import { InviteSheets } from "@/app/shared/keepers/invite-sheets";
import { NextStep } from "@/app/shared/keepers/next-step";

/** A new invite, or a booked game that changed. */
export function InvitationCard({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteId = detail.invite.id;
  const count = useUnreadMessages(inviteId);
  return (
    <Card outline="green">
      <InviteGame detail={detail} />
      <NextStep detail={detail} />
      {detail.actions.includes("counterOffer") && (
        <ActionButton action="counterOffer" detail={detail} variant="text" />
      )}
      <InviteSheets detail={detail} />
      <Button
        variant="text"
        icon="chatbubble-outline"
        title={count > 0 ? t("chat.unread", { count }) : t("keeperMode.invites.open")}
        onPress={() => navigation.navigate("Invite", { inviteId })}
      />
    </Card>
  );
}
