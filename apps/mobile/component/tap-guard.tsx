import type { ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { touchLanded, touchLifted } from "@/services/second-tap";

const spotOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  at: nativeEvent.timestamp,
});

function screenTouch(event: GestureResponderEvent): boolean {
  // Claiming the touch instead would keep iOS from scrolling, should it become a swipe.
  if (touchLanded(spotOf(event), event.nativeEvent.target)) event.stopPropagation();
  return false;
}

/** Keeps the tail of a double tap from every control inside, those of sheets and dialogs too. */
export function TapGuard({ children }: { children: ReactNode }) {
  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={screenTouch}
      onTouchEnd={(event) => touchLifted(spotOf(event))}
    >
      {children}
    </View>
  );
}
