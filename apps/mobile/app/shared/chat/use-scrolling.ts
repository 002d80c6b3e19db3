import { useCallback, useLayoutEffect, useRef } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

const NEAR_THE_END = 80;
/** Later messages are added about a screen before the reader gets to them. */
const READ_AHEAD = 600;

interface Place {
  end: boolean;
  /** Where the list rests until its reader moves it. */
  line: number | "awaited" | null;
  height: number;
  growingAbove: boolean;
}

interface Options {
  lastId: string | undefined;
  /** It opens at a line, which calls `restAt` once it is laid out, and not at its end. */
  opensAtLine: boolean;
  onMove: () => void;
  onLeaveEnd: () => void;
  /** Given while there are later messages than those drawn. */
  showLater?: () => void;
}

/** Keeps a conversation at its end while its reader is there, and still while they read back. */
export function useScrolling({ lastId, opensAtLine, onMove, onLeaveEnd, showLater }: Options) {
  const list = useRef<ScrollView>(null);
  const at = useRef<Place>({
    end: !opensAtLine,
    line: opensAtLine ? "awaited" : null,
    height: 0,
    growingAbove: false,
  });
  function follow() {
    const { end, line } = at.current;
    if (typeof line === "number") list.current?.scrollTo({ y: line, animated: false });
    else if (end) list.current?.scrollToEnd({ animated: false });
  }
  // A message that arrives as another is dropped may leave the content's size as it was.
  useLayoutEffect(() => follow(), [lastId]);

  function go(place: Partial<Place>) {
    Object.assign(at.current, place);
    follow();
    onMove();
  }

  const props: ScrollViewProps = {
    onLayout: () => go({}),
    onContentSizeChange(_, height) {
      const { growingAbove, height: before } = at.current;
      if (growingAbove) list.current?.scrollTo({ y: height - before, animated: false });
      go({ height, growingAbove: false });
    },
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const { growingAbove, height, line } = at.current;
      onMove();
      // Content that grew or shrank moves the offset too, and is not the reader's doing.
      if (growingAbove || line === "awaited" || Math.abs(contentSize.height - height) > 1) return;
      const furthest = contentSize.height - layoutMeasurement.height;
      if (line !== null && Math.abs(Math.min(line, furthest) - contentOffset.y) <= 1) return;
      const below = furthest - contentOffset.y;
      Object.assign(at.current, { line: null, end: !showLater && below < NEAR_THE_END });
      if (below < READ_AHEAD) showLater?.();
      if (!at.current.end) onLeaveEnd();
    },
  };
  return {
    list,
    props,
    isAtEnd: () => at.current.end,
    toEnd: () => (at.current.end ? onMove() : go({ end: true, line: null })),
    awaitLine: () => go({ end: false, line: "awaited" }),
    restAt: (y: number) => {
      if (at.current.line !== null) go({ line: Math.max(y, 0) });
    },
    /** Everything from the line on fits the screen, so new messages are followed again. */
    leaveLine() {
      if (at.current.line !== null) Object.assign(at.current, { end: true, line: null });
    },
    /** Call it at the top, before adding earlier messages, so that those on screen do not move. */
    holdPlace: useCallback(() => {
      Object.assign(at.current, { end: false, line: null, growingAbove: true });
    }, []),
  };
}
