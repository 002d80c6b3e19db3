import { conversationView } from "@pelada/core";
import { Fragment, useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { Pane } from "@/component/screen";
import { Text } from "@/component/text";
import { useOps } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { KEYBOARD_SCROLLS } from "@/services/keyboard";
import { Bubble, FailedBubble, NewDay } from "./bubble";
import { Composer } from "./composer";
import type { ChannelProps } from "./composer";
import { useScrolling } from "./use-scrolling";
import { useReadMark } from "./use-unread";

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
  // Only the latest few are drawn, until the reader goes back: then the first one is pinned.
  const [pinned, pin] = useState<number | null>(null);
  const { lines, from, earlier } = useView(conversationView, channelId, pinned);
  const { list, props, toEnd, holdPlace } = useScrolling(lines.at(-1)?.id, () => pin(from));
  const ops = useOps("sendMessage").filter(({ input }) => input.channelId === channelId);
  useReadMark(groupId, channelId);
  const loading = useStatus((status) => status.loadingHistory && status.online);

  const since = earlier === null ? 0 : (lines[0]?.createdAt ?? 0);
  const entries: Entry[] = lines.map((line) => {
    const unsent = ops.some(({ input, state }) => input.id === line.id && state === "waiting");
    return {
      id: line.id,
      createdAt: line.createdAt,
      node: <Bubble {...line} unsent={unsent} zone={zone} />,
    };
  });
  // Messages keep the server's order even where an unsent one has an earlier time.
  for (const card of cards.filter(({ createdAt }) => createdAt >= since)) {
    const next = entries.findIndex(({ createdAt }) => createdAt > card.createdAt);
    entries.splice(next < 0 ? entries.length : next, 0, card);
  }

  function showEarlier() {
    holdPlace();
    pin(earlier);
  }

  function showLatest() {
    pin(null);
    toEnd();
  }

  return (
    <Pane
      scroll={false}
      footer={
        closed ? (
          <Text color="muted" className="text-center">
            {closed}
          </Text>
        ) : (
          <Composer {...channel} onSent={showLatest} />
        )
      }
    >
      <ScrollView
        ref={list}
        tabIndex={KEYBOARD_SCROLLS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, justifyContent: "flex-end", gap: 8, padding: 12 }}
        {...props}
      >
        {earlier !== null && (
          <Button variant="text" title={t("chat.earlier")} onPress={showEarlier} />
        )}
        {entries.length + ops.length === 0 &&
          (loading ? <Loading /> : <EmptyState title={t("chat.empty")} text={empty} />)}
        {entries.map(({ id, createdAt, node }, index) => (
          <Fragment key={id}>
            <NewDay at={createdAt} after={entries[index - 1]?.createdAt} zone={zone} />
            {node}
          </Fragment>
        ))}
        {ops.map((op) => op.state === "refused" && <FailedBubble key={op.id} op={op} />)}
      </ScrollView>
    </Pane>
  );
}
