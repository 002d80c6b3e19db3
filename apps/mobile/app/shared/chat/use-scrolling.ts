import { useLayoutEffect, useRef } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

const NEAR_THE_END = 80;

/** Keeps a conversation at its end while its reader is there, and still while they read back. */
export function useScrolling(lastId: string | undefined, onLeaveEnd: () => void) {
  const list = useRef<ScrollView>(null);
  const at = useRef({ end: true, height: 0, growingAbove: false });
  const follow = () => at.current.end && list.current?.scrollToEnd({ animated: false });
  // A message that arrives as another is dropped may leave the content's size as it was.
  useLayoutEffect(() => void follow(), [lastId]);

  const props: ScrollViewProps = {
    onLayout: follow,
    onContentSizeChange(_, height) {
      const { growingAbove, height: before } = at.current;
      if (growingAbove) list.current?.scrollTo({ y: height - before, animated: false });
      else follow();
      Object.assign(at.current, { height, growingAbove: false });
    },
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      // Content that grew or shrank moves the offset too, and is not the reader's doing.
      if (at.current.growingAbove || Math.abs(contentSize.height - at.current.height) > 1) return;
      const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
      at.current.end = below < NEAR_THE_END;
      if (!at.current.end) onLeaveEnd();
    },
  };
  return {
    list,
    props,
    toEnd: () => {
      at.current.end = true;
      follow();
    },
    /** Call it at the top, before adding earlier messages, so that those on screen do not move. */
    holdPlace: () => {
      Object.assign(at.current, { end: false, growingAbove: true });
    },
  };
}
