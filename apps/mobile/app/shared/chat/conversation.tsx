import { moderatesView } from "@pelada/core";
import { Fragment, memo, useImperativeHandle, useRef } from "react";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { Pane } from "@/component/screen";
import { Text } from "@/component/text";
import { useOps } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { KEYBOARD_SCROLLS } from "@/services/keyboard";
import { Bubble, FailedBubble, NewDay, UnreadLine } from "./bubble";
import { Composer } from "./composer";
import type { ChannelProps } from "./composer";
import { useReading } from "./use-reading";

type Reading = ReturnType<typeof useReading>;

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
  const messages = useRef<Pick<Reading, "onSent">>(null);
  return (
    <Pane
      scroll={false}
      footer={
        closed ? (
          <Text color="muted" className="text-center">
            {closed}
          </Text>
        ) : (
          <Composer {...channel} onSent={() => messages.current?.onSent()} />
        )
      }
    >
      <Messages ref={messages} {...channel} {...{ zone, cards, empty }} />
    </Pane>
  );
}

const SteadyButton = memo(Button);

type MessagesProps = Props & { ref: Ref<Pick<Reading, "onSent">> };

/** Apart from the pane around it, so that a new message redraws only the list. */
function Messages({ groupId, channelId, zone, cards, empty, ref }: MessagesProps) {
  const { t } = useTranslation();
  const reading = useReading(groupId, channelId);
  useImperativeHandle(ref, () => reading);
  const { lines, line, shown, showEarlier, showLater } = reading;
  const { list, props, restAt } = reading.scrolling;
  const moderates = useView(moderatesView, channelId);
  const ops = useOps("sendMessage").filter(({ input }) => input.channelId === channelId);
  const loading = useStatus((status) => status.loadingHistory && status.online);

  const since = showEarlier ? (lines[0]?.createdAt ?? 0) : 0;
  const until = showLater ? (lines.at(-1)?.createdAt ?? 0) : Infinity;
  const belowLine = lines.find(({ number }) => number === line?.number)?.id;
  const entries: Entry[] = lines.map((message) => {
    const { id, createdAt, mine, text } = message;
    const unsent = ops.some(({ input, state }) => input.id === id && state === "waiting");
    const deletable = text !== null && (mine || moderates);
    const place = { groupId, channelId, zone, shown, t };
    return { id, createdAt, node: <Bubble {...message} {...place} {...{ unsent, deletable }} /> };
  });
  // Messages keep the server's order even where an unsent one has an earlier time.
  for (const card of cards.filter(({ createdAt }) => createdAt >= since && createdAt <= until)) {
    const next = entries.findIndex(({ createdAt }) => createdAt > card.createdAt);
    entries.splice(next < 0 ? entries.length : next, 0, card);
  }

  return (
    <>
      <View ref={shown.holdFrame} collapsable={false} className="flex-1">
        <ScrollView
          ref={list}
          className="web:[contain:strict]"
          tabIndex={KEYBOARD_SCROLLS}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, justifyContent: "flex-end", gap: 8, padding: 12 }}
          {...props}
        >
          {showEarlier && (
            <SteadyButton variant="text" title={t("chat.earlier")} onPress={showEarlier} />
          )}
          {entries.length + ops.length === 0 &&
            (loading ? <Loading /> : <EmptyState title={t("chat.empty")} text={empty} />)}
          {entries.map(({ id, createdAt, node }, index) => (
            <Fragment key={id}>
              <NewDay at={createdAt} after={entries[index - 1]?.createdAt} {...{ zone, t }} />
              {id === belowLine && <UnreadLine key={line?.turn} onPlaced={restAt} />}
              {node}
            </Fragment>
          ))}
          {showLater && <Button variant="text" title={t("chat.later")} onPress={showLater} />}
          {ops.map((op) => op.state === "refused" && <FailedBubble key={op.id} op={op} />)}
        </ScrollView>
      </View>
      {reading.behind && (
        <View className="flex-row flex-wrap justify-between bg-primary-soft px-2">
          <Button
            small
            variant="text"
            color="done"
            title={t("chat.showUnread")}
            onPress={reading.showUnread}
          />
          <Button
            small
            variant="text"
            color="done"
            title={t("chat.readAll")}
            onPress={reading.readAll}
          />
        </View>
      )}
    </>
  );
}
