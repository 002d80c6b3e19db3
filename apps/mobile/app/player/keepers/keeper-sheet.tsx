import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Loading } from "@/component/loading";
import { SectionTitle } from "@/component/section-title";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useKeeperReviews } from "@/data/keeper-search";
import { monthTitle } from "@/locales/dates";
import { ChooseButton, RatingAndPlace } from "./keeper-card";
import type { Candidate } from "./keeper-card";
import { KeeperFigures } from "@/app/shared/keepers/keeper-figures";
import { OfferWeekly } from "@/app/shared/keepers/offer-weekly";
import { Rating } from "@/app/shared/keepers/rating";

function Ratings({ groupId, keeper }: { groupId: string; keeper: Candidate }) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useKeeperReviews(groupId, keeper.id);
  const retry = { label: t("common.retry"), onPress: () => void refetch() };
  return (
    <>
      <SectionTitle
        title={t("keepers.profile.comments")}
        right={
          <Text variant="caption">{t("keepers.profile.raters", { count: keeper.raters })}</Text>
        }
      />
      {!data &&
        (isError ? (
          <Banner tone="warn" text={t("keepers.profile.failed")} action={retry} />
        ) : (
          <Loading />
        ))}
      {data?.ratings.map(({ month, ...rating }, index) => (
        <View key={index} className="gap-1 border-t border-line pt-2">
          <Rating {...rating} when={monthTitle(month)} />
        </View>
      ))}
    </>
  );
}

type Props = {
  groupId: string;
  sessionId: string;
  keeper: Candidate;
  onChoose: (keeper: Candidate) => void;
  onClose: () => void;
};

export function KeeperSheet({ groupId, sessionId, keeper, onChoose, onClose }: Props) {
  const { name, nickname, bio } = keeper;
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
      <KeeperFigures keeper={keeper} />
      <OfferWeekly groupId={groupId} sessionId={sessionId} keeper={keeper} />
      {keeper.ratingCount > 0 && <Ratings groupId={groupId} keeper={keeper} />}
    </Sheet>
  );
}
