import { averageStars, citiesOf, groupsBlocked, latestRated, ownKeeperProfile } from "@pelada/core";
import type { KeeperProfile } from "@pelada/core";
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
import { prefer } from "@/data/preferences";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { BookingList } from "@/app/shared/keepers/booking-list";
import { KeeperFigures } from "@/app/shared/keepers/keeper-figures";
import { Rating } from "@/app/shared/keepers/rating";
import { KeeperScreen } from "../frame/keeper-screen";
import { changeKeeperProfile } from "./change-profile";
import { NoProfile } from "./no-profile";
import { OwnPage } from "./own-page";

export function KeeperProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useView(ownKeeperProfile);
  const rated = useView(latestRated);
  const blocked = useView(groupsBlocked);
  return (
    <KeeperScreen title={t("keeperMode.profile.title")}>
      {profile ? <Summary profile={profile} /> : <NoProfile />}
      {!!profile?.pixKey && <OwnPage profile={profile} />}
      <Card flush>
        <ListRow
          icon="swap-horizontal"
          title={t("keeperMode.profile.playerMode")}
          onPress={() => prefer({ mode: "player" })}
        />
        <ListRow
          icon="settings-outline"
          title={t("common.tabs.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Card>
      {rated.length > 0 && (
        <SectionTitle
          title={t("keepers.profile.comments")}
          right={
            <Text variant="caption">{t("keepers.profile.raters", { count: profile?.raters })}</Text>
          }
        />
      )}
      {rated.map(({ id, inDispute, groupName, date, ...rating }) => (
        <Card key={id} onPress={() => navigation.navigate("Invite", { inviteId: id })}>
          <Rating {...rating} disputed={inDispute} when={`${dayAndMonth(date)} · ${groupName}`} />
        </Card>
      ))}
      <BookingList title={t("keepers.tab.blocked")} details={blocked} />
    </KeeperScreen>
  );
}

function Summary({ profile }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, ratingCount: count } = profile;
  const cities = citiesOf(profile).map(({ city }) => city);
  const stars = averageStars(profile);
  return (
    <Card outline="green">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={56} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {stars !== null && <Stars value={stars} />}
          <Text variant="caption">{`${cities.join(", ")} · ${count > 0 ? t("keepers.profile.ratings", { count }) : t("keepers.profile.new")}`}</Text>
        </View>
      </View>
      {!!profile.bio && <Text>{profile.bio}</Text>}
      <KeeperFigures keeper={profile} />
      <SwitchRow
        label={t("keeperMode.profile.pause")}
        hint={t("keeperMode.profile.pauseHint")}
        value={profile.paused}
        onChange={(paused) => changeKeeperProfile({ paused })}
      />
      <Button
        variant="outline"
        title={t("keeperMode.profile.edit")}
        onPress={() => navigation.navigate("EditKeeperProfile")}
      />
    </Card>
  );
}
