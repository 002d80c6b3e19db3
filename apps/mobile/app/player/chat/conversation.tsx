import { conversationView, localDate, unreadView } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { Fragment, useEffect, useRef, useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState, ScrollView } from "react-native";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { Pane } from "@/component/screen";
import { Text } from "@/component/text";
import { dispatch, useOps } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { longDate } from "@/locales/dates";
import { KEYBOARD_SCROLLS } from "@/services/keyboard";
import { Bubble, FailedBubble } from "./bubble";
import { Composer } from "./composer";
import type { ChannelProps } from "./composer";

/** The latest page may hold a single message. */
const FIRST_PAGES = 2;
const NEAR_THE_END = 80;

interface Entry {
  id: string;
  createdAt: number;
  node: ReactNode;
}

interface Props extends ChannelProps {
  zone: string;
  /** Shown among the messages, by their time. */
  cards: Entry[];
  /** Why nothing more can be written, if so. */
  closed?: string;
  empty: string;
}

/** A group's chat and an invite's alike. */
export function Conversation({ zone, cards, closed, empty, ...channel }: Props) {
  const { t } = useTranslation();
  const { groupId, channelId } = channel;
  const [pages, setPages] = useState(FIRST_PAGES);
  const { lines, hasEarlier } = useView(conversationView, channelId, pages);
  const ops = useOps("sendMessage").filter(({ input }) => input.channelId === channelId);
  const loading = useStatus((status) => status.loadingHistory && status.online);
  useReadMark(groupId, channelId);

  const since = hasEarlier ? (lines[0]?.createdAt ?? 0) : 0;
  const entries: Entry[] = lines.map((line) => {
    const unsent = ops.some(({ input, state }) => input.id === line.id && state === "waiting");
    return {
      id: line.id,
      createdAt: line.createdAt,
      node: <Bubble line={line} unsent={unsent} zone={zone} />,
    };
  });
  // Messages keep the server's order even where an unsent one has an earlier time.
  for (const card of cards.filter(({ createdAt }) => createdAt >= since)) {
    const next = entries.findIndex(({ createdAt }) => createdAt > card.createdAt);
    entries.splice(next < 0 ? entries.length : next, 0, card);
  }
  const days = entries.map(({ createdAt }) => localDate(createdAt, zone));

  const list = useRef<ScrollView>(null);
  const atEnd = useRef(true);
  const follow = () => atEnd.current && list.current?.scrollToEnd({ animated: false });
  const height = useRef(0);
  const heightBeforePaging = useRef<number | null>(null);
  function showEarlier() {
    heightBeforePaging.current = height.current;
    setPages(pages + 1);
  }
  // An earlier page goes above what is being read, without moving it.
  function resized(_: number, newHeight: number) {
    const before = heightBeforePaging.current;
    if (before === null) follow();
    else list.current?.scrollTo({ y: newHeight - before, animated: false });
    heightBeforePaging.current = null;
    height.current = newHeight;
  }
  const lastOwn = lines.findLast(({ mine }) => mine)?.id;
  useEffect(() => {
    atEnd.current = true;
    list.current?.scrollToEnd({ animated: false });
  }, [lastOwn]);

  return (
    <Pane
      scroll={false}
      footer={
        closed ? (
          <Text color="muted" className="text-center">
            {closed}
          </Text>
        ) : (
          <Composer {...channel} />
        )
      }
    >
      <ScrollView
        ref={list}
        tabIndex={KEYBOARD_SCROLLS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: "flex-end", gap: 8, padding: 12 }}
        onContentSizeChange={resized}
        onLayout={follow}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          atEnd.current =
            contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END;
        }}
      >
        {hasEarlier && <Button variant="text" title={t("chat.earlier")} onPress={showEarlier} />}
        {entries.length + ops.length === 0 &&
          (loading ? <Loading /> : <EmptyState title={t("chat.empty")} text={empty} />)}
        {entries.map(({ id, node }, index) => (
          <Fragment key={id}>
            {days[index] !== days[index - 1] && (
              <Text variant="caption" className="text-center">
                {longDate(days[index] ?? "")}
              </Text>
            )}
            {node}
          </Fragment>
        ))}
        {ops.map((op) => op.state === "refused" && <FailedBubble key={op.id} op={op} />)}
      </ScrollView>
    </Pane>
  );
}

function useReadMark(groupId: string, channelId: string): void {
  const { count, upTo } = useView(unreadView, channelId);
  const unseen = useIsFocused() && count > 0;
  useEffect(() => {
    if (!unseen) return;
    // What arrives while the phone is in a pocket has not been read.
    const read = () => {
      if (AppState.currentState !== "background")
        dispatch("readChat", { groupId, channelId, upTo });
    };
    read();
    const returning = AppState.addEventListener("change", read);
    return () => returning.remove();
  }, [unseen, groupId, channelId, upTo]);
}
