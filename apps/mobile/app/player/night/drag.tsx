import { useState, type ReactNode } from "react";
import { Animated, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SIDEWAYS = 8;
const HOLD_MS = 250;

type Box = { x: number; y: number; width: number; height: number };

/** The places that a player can be dragged from and dropped on. */
export class Seats {
  readonly views = new Map<string, View>();
  private readonly boxes = new Map<string, Box>();
  /** A browser ends a drag with a click, which must not count as a tap. */
  justDragged = false;

  touch(): void {
    this.justDragged = false;
  }

  lift(): void {
    this.justDragged = true;
    this.boxes.clear();
    for (const [id, view] of this.views) {
      view.measureInWindow((x, y, width, height) => this.boxes.set(id, { x, y, width, height }));
    }
  }

  /** Whose seat the middle of a dragged player is over. */
  drop(id: string, dx: number, dy: number): string | undefined {
    setTimeout(() => this.touch(), HOLD_MS);
    const from = this.boxes.get(id);
    if (!from) return undefined;
    const [x, y] = [from.x + from.width / 2 + dx, from.y + from.height / 2 + dy];
    const under = ([, box]: [string, Box]) =>
      x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
    return [...this.boxes].find(under)?.[0];
  }
}

type Props = {
  id: string;
  seats: Seats;
  onLift: () => void;
  onDrop: (on: string) => void;
  children: ReactNode;
};

/** A drag starts sideways or after a hold, which leaves an upward swipe to scroll the page. */
export function Draggable({ id, seats, onLift, onDrop, children }: Props) {
  const [offset] = useState(() => new Animated.ValueXY());
  const pan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onBegin(() => seats.touch())
      .onStart(() => {
        seats.lift();
        onLift();
      })
      .onUpdate(({ translationX: x, translationY: y }) => offset.setValue({ x, y }))
      .onEnd(({ translationX, translationY }, completed) => {
        offset.setValue({ x: 0, y: 0 });
        const on = seats.drop(id, translationX, translationY);
        if (completed && on) onDrop(on);
      });
  const drag = Gesture.Race(
    pan().activeOffsetX([-SIDEWAYS, SIDEWAYS]),
    pan().activateAfterLongPress(HOLD_MS),
  );

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false}>
        <View
          collapsable={false}
          ref={(view) => {
            if (view) seats.views.set(id, view);
            else seats.views.delete(id);
          }}
        >
          <Animated.View style={{ transform: offset.getTranslateTransform() }}>
            {children}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
