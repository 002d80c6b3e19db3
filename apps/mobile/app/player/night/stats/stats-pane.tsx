import { archiveView, CATEGORIES, rankingView, seasonsView } from "@pelada/core";
import type { Category, Season } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { Pane } from "@/component/screen";
import { useStatus } from "@/data/status";
import { readView, useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { PeriodPicker } from "./period-picker";
import { Ranking } from "./ranking";

export function StatsPane({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const seasons = useView(seasonsView, groupId);
  const loading = useStatus((status) => status.loadingHistory && status.online);
  const [latest] = seasons;

  if (latest) return <Stats groupId={groupId} seasons={seasons} latest={latest} />;
  return (
    <Pane>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState
          picture="kick"
          title={t("night.stats.empty")}
          text={t("night.stats.emptyText")}
        />
      )}
    </Pane>
  );
}

type Props = { groupId: string; seasons: Season[]; latest: Season };

function Stats({ groupId, seasons, latest }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const partial = useStatus((status) => status.loadingHistory);
  const [chosen, setChosen] = useState<number | null>(null);
  const [sessionId, setSessionId] = useState<string | null>(null);
  const [category, setCategory] = useState<Category>("goals");
  const { season, nights } = seasons.find((each) => each.season === chosen) ?? latest;
  const lines = useView(rankingView, groupId, { season, sessionId, category });

  function chooseSeason(year: number) {
    startTransition(() => {
      setChosen(year);
      setSessionId(null);
    });
  }

  function nightName(id: string | null) {
    const night = nights.find((each) => each.id === id);
    return night ? dayAndMonth(night.date) : t("night.stats.allNights");
  }

  function openArchive() {
    if (readView(archiveView, groupId).open) navigation.navigate("SeasonArchive", { groupId });
    else navigation.navigate("Paywall");
  }

  const filters = (
    <>
      {partial && <Banner text={t("night.stats.partial")} />}
      <View className="flex-row flex-wrap gap-2">
        <PeriodPicker
          label={t("night.stats.season")}
          options={seasons.map((each) => each.season)}
          nameOf={String}
          value={season}
          onChange={chooseSeason}
        />
        <PeriodPicker
          label={t("night.stats.night")}
          options={[null, ...nights.map(({ id }) => id)]}
          nameOf={nightName}
          value={sessionId}
          onChange={setSessionId}
        />
        {sessionId !== null && (
          <Button
            small
            variant="outline"
            icon="trophy-outline"
            title={t("night.summary.title")}
            onPress={() => navigation.navigate("NightSummary", { groupId, sessionId })}
          />
        )}
      </View>
      <ChoiceChips
        hideLabel
        label={t("night.stats.category")}
        options={CATEGORIES.map((value) => ({ value, label: t(`night.stats.totals.${value}`) }))}
        value={category}
        onChange={setCategory}
      />
    </>
  );
  const links = (
    <View className="pt-3">
      <Button
        variant="text"
        icon="archive-outline"
        title={t("night.archive.open")}
        onPress={openArchive}
      />
    </View>
  );

  return (
    <Pane scroll={false}>
      <Ranking lines={lines} category={category} above={filters} below={links} />
    </Pane>
  );
}
