import { averageStars, formatMoney } from "@pelada/core";
import type { FoundKeeper } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Card } from "@/component/card";
import { Button } from "@/component/button";
import { Icon } from "@/component/icon";
import { IconButton } from "@/component/icon-button";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";

export interface Candidate extends FoundKeeper {
  /** Null unless location is allowed and the keeper gave a position. */
  km: number | null;
  favourite: boolean;
  chosen: boolean;
  asked: boolean;
}

export interface CandidateActions {
  onOpen: (keeper: Candidate) => void;
  onChoose: (keeper: Candidate) => void;
  onFavour: (keeper: Candidate) => void;
}

const oneDecimal = (value: number, language: string) =>
  value.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export function RatingAndPlace({ keeper }: { keeper: Candidate }) {
  const { t, i18n } = useTranslation();
  const stars = averageStars(keeper);
  const unrated = keeper.yearsInGoal
    ? t("bookings.profile.yearsOf", { count: keeper.yearsInGoal })
    : t("keepers.profile.new");
  const rating =
    stars === null
      ? unrated
      : `${oneDecimal(stars, i18n.language)} (${t("keepers.profile.ratings", { count: keeper.ratingCount })})`;
  const place =
    keeper.km === null
      ? keeper.city
      : t("keepers.find.km", { km: oneDecimal(keeper.km, i18n.language) });
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <View className="shrink flex-row items-center gap-1">
        <Icon name={stars === null ? "star-outline" : "star"} size={14} color="gold" />
        <Text variant="caption" className="shrink">
          {rating}
        </Text>
      </View>
      <View className="shrink flex-row items-center gap-1">
        <Icon name="location-outline" size={14} color="muted" />
        <Text variant="caption" className="shrink">
          {place}
        </Text>
      </View>
    </View>
  );
}

export function ChooseButton({
  keeper,
  onChoose,
}: { keeper: Candidate } & Pick<CandidateActions, "onChoose">) {
  const { t } = useTranslation();
  if (keeper.asked) return <Pill text={t("keepers.find.asked")} />;
  return (
    <Button
      small
      variant={keeper.chosen ? "going" : "outline"}
      color="going"
      icon={keeper.chosen ? "checkmark" : "add"}
      title={t(keeper.chosen ? "keepers.find.chosen" : "keepers.find.choose")}
      label={t(keeper.chosen ? "keepers.find.chosenName" : "keepers.find.chooseName", {
        name: keeper.name,
      })}
      onPress={() => onChoose(keeper)}
    />
  );
}

export function KeeperCard({
  keeper,
  onOpen,
  onChoose,
  onFavour,
}: { keeper: Candidate } & CandidateActions) {
  const { t } = useTranslation();
  const { name, favourite, hiredBefore, priceCents, lateCancelPercent: percent } = keeper;
  return (
    <Card outline={keeper.chosen ? "green" : "plain"}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          accessibilityHint={t("keepers.profile.open", { name })}
          onPress={() => onOpen(keeper)}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <Avatar name={name} size={44} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <RatingAndPlace keeper={keeper} />
          </View>
        </Pressable>
        <IconButton
          icon={favourite ? "heart" : "heart-outline"}
          color={favourite ? "danger" : "muted"}
          label={t(favourite ? "keepers.find.unfavourite" : "keepers.find.favourite", { name })}
          onPress={() => onFavour(keeper)}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{formatMoney(priceCents)}</Text>
          {hiredBefore && (
            <Text variant="caption" color="going">
              {t("keepers.find.hiredBefore")}
            </Text>
          )}
        </View>
        <ChooseButton keeper={keeper} onChoose={onChoose} />
      </View>
      {keeper.payBefore && <Text variant="caption">{t("bookings.profile.payBefore")}</Text>}
      {percent > 0 && <Text variant="caption">{t("keepers.profile.termShort", { percent })}</Text>}
    </Card>
  );
}
