import { CATEGORIES } from "@pelada/core";
import type { Category, Ranked } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { memo } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, View } from "react-native";
import { Text } from "@/component/text";
import { playerName } from "../player-name";

const COLUMNS = [...CATEGORIES, "matches"] as const;

const FIRST_SCREENFUL = 8;

type RowProps = { line: Ranked; category: Category; t: TFunction };

const RankingRow = memo(function RankingRow({ line, category, t }: RowProps) {
  const navigation = useNavigation();
  const { person, rank } = line;
  const figures = COLUMNS.map((column) => t(`night.${column}`, { count: line[column] }));
  return (
    <Pressable
      role="button"
      aria-label={`${rank}. ${playerName(person)}: ${figures.join(", ")}`}
      onPress={() =>
        navigation.navigate("PlayerProfile", { groupId: person.groupId, membershipId: person.id })
      }
      className="min-h-12 flex-row items-center border-x border-b border-line bg-card px-2 active:bg-page"
    >
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} className="w-7">
        {line[category] > 0 ? rank : "–"}
      </Text>
      <Text variant="strong" numberOfLines={2} className="flex-1 leading-5">
        {playerName(person)}
      </Text>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant={column === category ? "heading" : "caption"}
          color={column === category ? "primary" : "muted"}
          maxFontSizeMultiplier={1.2}
          className="w-10 text-center"
        >
          {line[column]}
        </Text>
      ))}
    </Pressable>
  );
});

function ColumnHeads() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-center rounded-t-2xl bg-navy px-2 py-2.5">
      <Text variant="tiny" color="sky" className="flex-1 pl-7">
        {t("night.stats.player")}
      </Text>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="tiny"
          color="sky"
          maxFontSizeMultiplier={1.2}
          className="w-10 text-center"
        >
          {t(`night.stats.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

type Props = { lines: Ranked[]; category: Category; above: ReactElement; below?: ReactElement };

export function Ranking({ lines, category, above, below }: Props) {
  const { t } = useTranslation();
  return (
    // A season has some dozens of rows. FlashList would measure them before painting any.
    <FlatList
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={FIRST_SCREENFUL}
      data={lines}
      extraData={category}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => <RankingRow line={item} category={category} t={t} />}
      contentContainerStyle={{ padding: 16 }}
      ListHeaderComponent={
        <View className="gap-2">
          {above}
          <ColumnHeads />
        </View>
      }
      ListFooterComponent={below}
    />
  );
}
