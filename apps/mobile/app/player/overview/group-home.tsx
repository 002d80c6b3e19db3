import {
  groupView,
  isAloneView,
  nextGameIdView,
  playingDaysView,
  takeoversView,
} from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Pane, Screen } from "@/component/screen";
import { Tabs } from "@/component/tabs";
import { UntilRead } from "@/component/until-read";
import { useView } from "@/data/views";
import { weeklySlots } from "@/locales/dates";
import { GroupChatPane } from "./group-chat-pane";
import { useUnreadMessages } from "@/app/shared/chat/use-unread";
import { MoneyPane } from "../money/money-pane";
import { WhoAreYou } from "../lists/who-are-you";
import { GamePane } from "./game-pane";
import { MembersPane } from "./members/members-pane";
import { NoGame } from "../schedule/no-game";
import { StatsPane } from "../night/stats/stats-pane";
import { GroupMenu } from "./group-menu";
import { GroupOffer } from "../people/group-offer";
import { shareInvite } from "../people/invite-message";
import { NoGroup } from "../people/no-group";
import { SyncBadge } from "@/app/shared/sync/sync-badge";

const TABS = ["game", "stats", "finance", "chat", "members"] as const;

type Props = StaticScreenProps<{ groupId: string; tab?: (typeof TABS)[number] }>;

export function GroupHomeScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = params;
  const place = useView(groupView, groupId);
  const unread = useUnreadMessages(groupId);
  const takeovers = useView(takeoversView, groupId);
  if (!place?.me.active) return <NoGroup />;

  const { group, me } = place;
  const tab = TABS.find((name) => name === params.tab) ?? "game";
  return (
    <Screen panes header={<GroupHeader group={group} me={me} />}>
      <Tabs
        value={tab}
        onChange={(chosen) => navigation.setParams({ tab: chosen })}
        tabs={TABS.map((value) => ({
          value,
          label: t(`people.tabs.${value}`),
          badge: value === "chat" ? unread : value === "members" ? takeovers.length : 0,
        }))}
      />
      <UntilRead key={tab}>
        {tab === "game" && <GameTab group={group} me={me} />}
        {tab === "stats" && <StatsPane groupId={groupId} />}
        {tab === "finance" && <MoneyPane groupId={groupId} />}
        {tab === "chat" && <GroupChatPane groupId={groupId} />}
        {tab === "members" && <MembersPane group={group} me={me} />}
      </UntilRead>
    </Screen>
  );
}

const GroupHeader = memo(function GroupHeader({ group, me }: { group: Group; me: Membership }) {
  const { t } = useTranslation();
  const days = useView(playingDaysView, group.id);
  return (
    <Header
      title={group.name}
      subtitle={group.archived ? t("people.isArchived") : weeklySlots(days)}
      right={
        <>
          <SyncBadge />
          <View className="-mr-2 flex-row">
            {!group.archived && (
              <IconButton
                icon="share-social"
                color="primary"
                label={t("people.invite")}
                onPress={() => shareInvite(group)}
              />
            )}
            <GroupMenu group={group} me={me} />
          </View>
        </>
      }
    />
  );
});

function GameTab({ group, me }: { group: Group; me: Membership }) {
  const { t } = useTranslation();
  const groupId = group.id;
  const sessionId = useView(nextGameIdView, groupId);
  const alone = useView(isAloneView, groupId);
  return (
    <>
      {group.heirId === me.id && (
        <View className="px-4 pt-3">
          <GroupOffer group={group} />
        </View>
      )}
      <WhoAreYou me={me} />
      {alone && !group.archived && (
        <View className="px-4 pt-3">
          <Banner
            icon="people"
            text={t("members.alone")}
            action={{ label: t("members.sendInvite"), onPress: () => shareInvite(group) }}
          />
        </View>
      )}
      {sessionId ? (
        <GamePane key={sessionId} groupId={groupId} sessionId={sessionId} />
      ) : (
        <Pane>
          <NoGame groupId={groupId} />
        </Pane>
      )}
    </>
  );
}
