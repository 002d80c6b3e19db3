import { archiveView, CATEGORIES, leadersOf, rankingView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { Ranking } from "./ranking";
import { playerName } from "../player-name";

export function SeasonArchiveScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = route.params;
  const { open, seasons } = useView(archiveView, groupId);
  const loading = useStatus((status) => status.loadingHistory && status.online);
  const [chosen, setChosen] = useState<number | null>(null);
  const season = chosen ?? seasons[0];
  const header = <Header title={t("night.archive.title")} />;

  if (open && season !== undefined) {
    return (
      <Screen header={header} scroll={false}>
        <FinalTable
          groupId={groupId}
          seasons={seasons}
          season={season}
          onChange={(year) => startTransition(() => setChosen(year))}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {loading ? (
        <Loading />
      ) : open ? (
        <EmptyState title={t("night.archive.empty")} text={t("night.archive.emptyText")} />
      ) : (
        <EmptyState title={t("night.archive.pro")} text={t("night.archive.proText")}>
          <Button
            title={t("night.archive.seePro")}
            onPress={() => navigation.navigate("Paywall")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

type Props = {
  groupId: string;
  seasons: number[];
  season: number;
  onChange: (season: number) => void;
};

function FinalTable({ groupId, seasons, season, onChange }: Props) {
  const { t } = useTranslation();
  const lines = useView(rankingView, groupId, { season, sessionId: null, category: "goals" });
  const honours = CATEGORIES.flatMap((category) => {
    const { count, people } = leadersOf(lines, category);
    return count > 0 ? [{ category, count, names: people.map(playerName) }] : [];
  });
  const above = (
    <>
      <ChoiceChips
        hideLabel
        label={t("night.stats.season")}
        options={seasons.map((value) => ({ value, label: String(value) }))}
        value={season}
        onChange={onChange}
      />
      {honours.length > 0 && (
        <Card outline="blue">
          {honours.map(({ category, count, names }) => (
            <View key={category}>
              <Text variant="caption">
                {`${t(`night.summary.${category}`)} · ${t(`night.${category}`, { count })}`}
              </Text>
              <Text variant="strong">{names.join(", ")}</Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
  return <Ranking lines={lines} category="goals" above={above} />;
}
