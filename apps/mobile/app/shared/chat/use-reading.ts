import { conversationView, openingView, unreadView } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { AppState } from "react-native";
import { dispatch } from "@/data/ops";
import { useStatus } from "@/data/status";
import { readView, useView } from "@/data/views";
import { Shown } from "./shown";
import { useScrolling } from "./use-scrolling";
import { useUnreadMessages } from "./use-unread";

/** The numbers of the messages drawn. With neither, the latest few. */
type Stretch = { from: number | null; to: number | null };
const LATEST: Stretch = { from: null, to: null };

/** Which of a conversation's messages are drawn, where its list stands, and what has been read. */
export function useReading(groupId: string, channelId: string) {
  // Messages may be here before the mark that says that they were read.
  const loading = useStatus((status) => status.loadingHistory);
  const opening = useView(openingView, channelId);
  const unread = loading ? null : opening;
  const [stretch, draw] = useState<Stretch>(unread ?? LATEST);
  /** The line above the first unread message. Each turn lays it out anew, to be scrolled to. */
  const [line, setLine] = useState(unread && { number: unread.first, turn: 0 });
  const [behind, setBehind] = useState(false);
  const [shown] = useState(() => new Shown());

  const view = useView(conversationView, channelId, stretch.from, stretch.to);
  const { from, earlier, later } = view;
  const showLater = later ? () => startTransition(() => draw(later)) : undefined;
  const scrolling = useScrolling({
    lastId: view.lines.at(-1)?.id,
    opensAtLine: line !== null,
    onMove: shown.moved,
    onLeaveEnd: () => draw((drawn) => (drawn.from === null ? { from, to: null } : drawn)),
    showLater,
  });

  // The same function from one message to the next, so that its button is not drawn again.
  const { holdPlace } = scrolling;
  const showEarlier = useCallback(() => {
    const { earlier: from } = readView(conversationView, channelId, stretch.from, stretch.to);
    if (from === null) return;
    holdPlace();
    startTransition(() => draw({ from, to: stretch.to }));
  }, [channelId, stretch, holdPlace]);

  function showUnread() {
    if (!unread) return;
    shown.setSkipped(false);
    scrolling.awaitLine();
    draw(unread);
    setLine({ number: unread.first, turn: (line?.turn ?? 0) + 1 });
  }

  function showLatest() {
    draw(LATEST);
    setLine(null);
    scrolling.toEnd();
  }

  // Several may arrive at once, as when the signal returns, and must not be scrolled past.
  const count = useUnreadMessages(channelId);
  const countBefore = useRef(count);
  const onSeveral = useEffectEvent(() => !behind && scrolling.isAtEnd() && showUnread());
  useLayoutEffect(() => {
    if (count > Math.max(countBefore.current, 1)) onSeveral();
    countBefore.current = count;
  }, [count]);

  const lastUnread = () => readView(unreadView, channelId).upTo;
  const read = (upTo: number) => dispatch("readChat", { groupId, channelId, upTo });
  const readShown = useEffectEvent(async (first: number) => {
    // What arrives while the phone is in a pocket has not been read.
    if (AppState.currentState === "background") return;
    const upTo = await shown.upTo(first);
    const all = upTo !== null && upTo >= lastUnread();
    // The strip that is about to appear takes room, and the list is then looked at again.
    if (upTo !== null && (all || behind)) read(upTo);
    if (all) scrolling.leaveLine();
    setBehind(!all);
  });
  const first = useIsFocused() ? unread?.first : undefined;
  useEffect(() => {
    if (first === undefined) return;
    const stop = shown.watch(() => void readShown(first));
    const returning = AppState.addEventListener("change", shown.moved);
    return () => {
      stop();
      returning.remove();
    };
  }, [first, shown]);
  if (behind && !unread) setBehind(false);

  return {
    lines: view.lines,
    line,
    shown,
    scrolling,
    /** Unread messages are out of sight. */
    behind,
    showUnread,
    showLater,
    showEarlier: earlier === null ? undefined : showEarlier,
    onSent: () => {
      shown.setSkipped(behind);
      showLatest();
    },
    readAll: () => {
      read(Math.max(lastUnread(), unread?.first ?? 1));
      showLatest();
    },
  };
}
