import { formatMoney, ownKeeperProfile } from "@pelada/core";
import type { KeeperProfile, Sight } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Stars } from "@/component/stars";
import { SwitchRow } from "@/component/switch-row";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { prefer } from "@/data/preferences";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { KeeperScreen } from "../keeper-screen";
import { changeKeeperProfile } from "./change-profile";
import { NoProfile } from "./no-profile";

const RATINGS_SHOWN = 10;

function latestRated({ db, userId }: Sight) {
  const rated = db.where("invites", { keeperId: userId }).filter(({ stars }) => stars !== null);
  return rated.sort((a, b) => b.startsAt - a.startsAt).slice(0, RATINGS_SHOWN);
}

export function KeeperProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useView(ownKeeperProfile);
  const rated = useView(latestRated);
  return (
    <KeeperScreen title={t("keepers.profile.title")}>
      {profile ? <Summary profile={profile} /> : <NoProfile />}
      <Card flush>
        <ListRow
          icon="swap-horizontal"
          title={t("keepers.profile.playerMode")}
          onPress={() => prefer({ mode: "player" })}
        />
        <ListRow
          icon="settings-outline"
          title={t("common.tabs.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Card>
      {rated.length > 0 && <SectionTitle title={t("hire.profile.comments")} />}
      {rated.map(({ id, stars, comment, reply, groupName, date }) => (
        <Card key={id} onPress={() => navigation.navigate("Invite", { inviteId: id })}>
          <Stars value={stars ?? 0} />
          {!!comment && <Text>{comment}</Text>}
          <Text variant="caption">{`${groupName} · ${dayAndMonth(date)}`}</Text>
          {!!reply && <Text variant="caption">{t("hire.profile.reply", { reply })}</Text>}
        </Card>
      ))}
    </KeeperScreen>
  );
}

function Summary({ profile }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, city, state, ratingCount: count, ratingSum } = profile;
  return (
    <Card outline="green">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {count > 0 && <Stars value={ratingSum / count} />}
          <Text variant="caption">{`${city}, ${state} · ${count > 0 ? t("hire.profile.ratings", { count }) : t("hire.profile.new")}`}</Text>
        </View>
      </View>
      <ValueRow label={t("hire.profile.price")} value={formatMoney(profile.priceCents)} />
      <ValueRow label={t("hire.profile.played")} value={String(profile.gamesPlayed)} />
      <ValueRow label={t("hire.profile.lateWithdrawals")} value={String(profile.lateWithdrawals)} />
      <ValueRow label={t("hire.profile.noShows")} value={String(profile.noShows)} />
      <SwitchRow
        label={t("keepers.profile.pause")}
        hint={t("keepers.profile.pauseHint")}
        value={profile.paused}
        onChange={(paused) => changeKeeperProfile({ paused })}
      />
      <Button
        variant="outline"
        title={t("keepers.profile.edit")}
        onPress={() => navigation.navigate("EditKeeperProfile")}
      />
    </Card>
  );
}
