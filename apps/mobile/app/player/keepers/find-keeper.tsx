import { gameKeepers, KEEPER_SORTS, openCalls } from "@pelada/core";
import type { FoundKeeper, GameKeepers, KeeperSlot } from "@pelada/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { askKeepers } from "@/app/shared/keepers/ask-keepers";
import { CallSheet } from "@/app/shared/market/call-sheet";
import { hasMap } from "@/services/pin-map";
import { KeeperCard } from "./keeper-card";
import type { Candidate } from "./keeper-card";
import { KeeperMap } from "./keeper-map";
import { KeeperSheet } from "./keeper-sheet";
import { NoAnswer, NoKeepers } from "./no-keepers";
import { useCandidates } from "./use-candidates";
import { useSlot } from "./use-slot";
import type { OpenSlots } from "./use-slot";

type SearchProps = { keepers: GameKeepers; open: OpenSlots };

function Search({ keepers, open }: SearchProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game, group } = keepers;
  const [calling, setCalling] = useState<KeeperSlot | null>(null);
  const [picked, setChosen] = useState<FoundKeeper[]>([]);
  const [onMap, setOnMap] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const { slot, room, choose, takenBy, ifMeant } = useSlot(keepers, open);
  const calls = useView(openCalls, game.id);
  const call = calls.find((each) => each.call.slot === slot)?.call;
  const chosen = picked.slice(0, room);
  const { search, candidates, sort, sortBy, venue, phone, denied, locate } = useCandidates(
    keepers,
    chosen,
  );
  const opened = candidates.find(({ id }) => id === openId);
  const { fetchNextPage } = search;
  const mapLacksSome = onMap && search.hasNextPage && !search.isFetching && !search.isError;
  const pagesIn = search.dataUpdatedAt;
  useEffect(() => {
    if (mapLacksSome) void fetchNextPage();
  }, [mapLacksSome, pagesIn, fetchNextPage]);
  const center =
    (venue && { ...venue, name: game.venueName }) ??
    (phone && { ...phone, name: t("keepers.find.you") });

  const onOpen = ({ id }: Candidate) => setOpenId(id);
  const onFavour = ({ id, favourite }: Candidate) =>
    act("favourKeeper", { groupId: group.id, keeperId: id, favourite: !favourite });

  function onChoose(keeper: Candidate) {
    if (keeper.chosen) setChosen(chosen.filter(({ id }) => id !== keeper.id));
    else if (chosen.length < room) setChosen([...chosen, keeper]);
    else showToast({ text: t("keepers.find.full") });
  }

  function leave() {
    // In a browser, a sheet that is still closing would take "back" for itself.
    if (navigation.canGoBack()) navigation.dispatch(StackActions.pop());
    else navigation.navigate("Game", { groupId: group.id, sessionId: game.id });
  }

  const onSlot = (work: (meant: KeeperSlot) => void) =>
    void ifMeant((meant) => {
      work(meant);
      leave();
    });
  const invite = () => onSlot((meant) => askKeepers(game, meant, chosen));

  const subtitle = `${shortDate(game.date)} · ${game.startTime} · ${game.venueName}`;
  const banner = !!takenBy && (
    <Banner tone="warn" text={t("market.search.filled", { name: takenBy })} />
  );
  if (search.data?.keepers.length === 0 && calling !== slot) {
    return (
      <NoKeepers {...{ keepers, call, subtitle, banner, onSlot }} anyHere={search.data.anyHere} />
    );
  }

  const header = (
    <Header
      title={t("keepers.find.title")}
      subtitle={subtitle}
      right={
        (hasMap || venue) && (
          <IconButton
            variant="square"
            icon={onMap ? "list" : "map-outline"}
            label={t(onMap ? "keepers.find.showList" : "keepers.find.showMap")}
            onPress={() => setOnMap(!onMap)}
          />
        )
      }
    />
  );
  const footer =
    chosen.length > 0 ? (
      <Button title={t("keepers.find.invite", { count: chosen.length })} onPress={invite} />
    ) : (
      <>
        {candidates.length > 0 && (
          <Text variant="caption" className="text-center">
            {t("keepers.find.hint", { count: room })}
          </Text>
        )}
        <Button
          variant="outline"
          color="going"
          icon="logo-whatsapp"
          title={t("market.call.start")}
          onPress={() => void ifMeant(setCalling)}
        />
      </>
    );
  const controls = (
    <View className="gap-2 pb-3">
      {banner}
      {open.length > 1 && (calls.length > 0 || open.some(({ waiting }) => waiting.length > 0)) && (
        <ChoiceChips
          label={t("keepers.find.slot")}
          hideLabel
          options={open.map((each) => ({
            value: each.slot,
            label: t("keepers.find.slotName", { slot: each.slot }),
            icon: each.waiting.length > 0 ? "time-outline" : undefined,
          }))}
          value={slot}
          onChange={choose}
        />
      )}
      <ChoiceChips
        label={t("keepers.find.sort")}
        hideLabel
        options={KEEPER_SORTS.map((value) => ({ value, label: t(`keepers.find.${value}`) }))}
        value={sort}
        onChange={(wanted) => void sortBy(wanted)}
      />
      {denied && <Banner text={t("keepers.find.denied", { city: group.city })} />}
      {!phone && !denied && candidates.length > 0 && (
        <Button
          small
          variant="text"
          icon="navigate-outline"
          className="self-start"
          title={t("keepers.find.askLocation")}
          onPress={() => void locate()}
        />
      )}
      {onMap && candidates.length > 0 && (
        <KeeperMap keepers={candidates} center={center} onOpen={onOpen} />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer} scroll={false}>
      <FlashList
        data={candidates}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ padding: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={controls}
        ListEmptyComponent={<NoAnswer search={search} />}
        ListFooterComponent={
          search.hasNextPage ? (
            <Button
              variant="outline"
              title={t(search.isFetchNextPageError ? "common.retry" : "keepers.find.more")}
              loading={search.isFetchingNextPage}
              onPress={() => void search.fetchNextPage()}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <View className="pb-3">
            <KeeperCard keeper={item} onOpen={onOpen} onChoose={onChoose} onFavour={onFavour} />
          </View>
        )}
      />
      {calling === slot && (
        <CallSheet {...{ keepers, slot, call }} onShared={leave} onClose={() => setCalling(null)} />
      )}
      {opened && (
        <KeeperSheet
          groupId={group.id}
          sessionId={game.id}
          keeper={opened}
          onChoose={onChoose}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}

export function FindKeeperScreen({
  route,
}: StaticScreenProps<{ groupId: string; sessionId: string }>) {
  const { t } = useTranslation();
  const keepers = useView(gameKeepers, route.params.sessionId);
  const loading = useStatus((status) => status.online && !status.hasPulled);
  const [first, ...others] = keepers?.slots.filter(({ room }) => room > 0) ?? [];
  if (keepers && first) return <Search keepers={keepers} open={[first, ...others]} />;
  const text = t(keepers?.slots.length ? "keepers.find.closedText" : "keepers.find.adminsOnly");
  return (
    <Screen header={<Header title={t("keepers.find.title")} />}>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState picture="keeper" title={t("keepers.find.closed")} text={text} />
      )}
    </Screen>
  );
}
