import { inviteDetail } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Tabs } from "@/component/tabs";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { Conversation } from "../chat/conversation";
import { useUnreadMessages } from "../chat/use-unread";
import { SyncBadge } from "../sync/sync-badge";
import { InvitePane } from "./invite-pane";
import { hasPayment, InvitePayment } from "./invite-payment";
import { InviteSheets } from "./invite-sheets";
import { otherSideOf } from "./other-side";

const QUICK_REPLIES = ["first", "second", "third"] as const;

export function InviteScreen({ route }: StaticScreenProps<{ inviteId: string; tab?: "chat" }>) {
  const { t } = useTranslation();
  const { inviteId } = route.params;
  const detail = useView(inviteDetail, inviteId);
  const loading = useStatus((status) => status.loadingAdminHistory && status.online);
  const unread = useUnreadMessages(inviteId);
  const [tab, setTab] = useState<"invite" | "chat">(
    route.params.tab === "chat" ? "chat" : "invite",
  );

  const header = (subtitle?: string) => (
    <Header title={t("invite.title")} subtitle={subtitle} right={<SyncBadge />} />
  );
  if (!detail) {
    return (
      <Screen header={header()}>
        {loading ? <Loading /> : <EmptyState picture="keeper" title={t("invite.missing")} />}
      </Screen>
    );
  }
  const tabs = [
    { value: "invite" as const, label: t("invite.details") },
    { value: "chat" as const, label: t("invite.chat"), badge: unread },
  ];
  return (
    <Screen panes header={header(`${shortDate(detail.invite.date)} · ${otherSideOf(detail)}`)}>
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === "invite" ? <InvitePane detail={detail} /> : <InviteChat detail={detail} />}
      <InviteSheets detail={detail} />
    </Screen>
  );
}

function InviteChat({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const { invite, side, blocked } = detail;
  // The card moves down the chat whenever something happens to the booking or its payment.
  const card = {
    id: "pix",
    createdAt: invite.history.at(-1)?.at ?? invite.sentAt,
    node: <InvitePayment detail={detail} withCode inChat />,
  };
  return (
    <Conversation
      groupId={invite.groupId}
      channelId={invite.id}
      zone={invite.zone}
      cards={hasPayment(detail) ? [card] : []}
      quickReplies={QUICK_REPLIES.map((key) => t(`chat.quick.${side}.${key}`))}
      closed={blocked ? t("refusals.chat_blocked") : undefined}
      empty={t("chat.emptyInvite")}
    />
  );
}
