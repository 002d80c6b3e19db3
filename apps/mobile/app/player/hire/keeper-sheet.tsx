import { formatMoney } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Loading } from "@/component/loading";
import { Pill } from "@/component/pill";
import { SectionTitle } from "@/component/section-title";
import { Sheet } from "@/component/sheet";
import { Stars } from "@/component/stars";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { useKeeperReviews } from "@/data/keeper-search";
import { monthTitle } from "@/locales/dates";
import { ChooseButton, RatingAndPlace } from "./keeper-card";
import type { Candidate } from "./keeper-card";

function Ratings({ groupId, keeper }: { groupId: string; keeper: Candidate }) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useKeeperReviews(groupId, keeper.id);
  const retry = { label: t("common.retry"), onPress: () => void refetch() };
  return (
    <>
      <SectionTitle
        title={t("hire.profile.comments")}
        right={<Text variant="caption">{t("hire.profile.raters", { count: keeper.raters })}</Text>}
      />
      {!data &&
        (isError ? (
          <Banner tone="warn" text={t("hire.profile.failed")} action={retry} />
        ) : (
          <Loading />
        ))}
      {data?.ratings.map(({ stars, month, comment, reply, disputed }, index) => (
        <View key={index} className="gap-1 border-t border-line pt-2">
          <View className="flex-row items-center justify-between">
            <Stars value={stars} />
            <Text variant="caption">{monthTitle(month)}</Text>
          </View>
          {!!comment && <Text>{comment}</Text>}
          {disputed && <Pill tone="warn" text={t("hire.profile.disputed")} />}
          {!!reply && <Text variant="caption">{t("hire.profile.reply", { reply })}</Text>}
        </View>
      ))}
    </>
  );
}

type Props = {
  groupId: string;
  keeper: Candidate;
  onChoose: (keeper: Candidate) => void;
  onClose: () => void;
};

export function KeeperSheet({ groupId, keeper, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { name, nickname, bio, lateCancelPercent: percent } = keeper;
  const mark = (label: string, count: number) => (
    <ValueRow label={label} value={String(count)} color={count > 0 ? "danger" : undefined} />
  );
  function chooseAndClose() {
    onClose();
    onChoose(keeper);
  }
  return (
    <Sheet
      title={name}
      subtitle={nickname || undefined}
      onClose={onClose}
      footer={<ChooseButton keeper={keeper} onChoose={chooseAndClose} />}
    >
      <RatingAndPlace keeper={keeper} />
      {!!bio && <Text>{bio}</Text>}
      <View className="gap-1">
        <ValueRow label={t("hire.profile.price")} value={formatMoney(keeper.priceCents)} />
        <ValueRow
          label={t("hire.profile.term")}
          value={percent > 0 ? `${percent}%` : t("hire.profile.noFee")}
        />
        <ValueRow label={t("hire.profile.played")} value={String(keeper.gamesPlayed)} />
        {mark(t("hire.profile.lateWithdrawals"), keeper.lateWithdrawals)}
        {mark(t("hire.profile.noShows"), keeper.noShows)}
      </View>
      {keeper.ratingCount > 0 && <Ratings groupId={groupId} keeper={keeper} />}
    </Sheet>
  );
}
