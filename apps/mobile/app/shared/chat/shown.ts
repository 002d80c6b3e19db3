import type { View } from "react-native";

/** What flies past in a jump, or before the list is in place, is not looked at. */
const STILL_MS = 250;
/** A bubble's last line is only its time. */
const TIME_LINE = 24;

const edgesOf = (view: View) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** Which of other people's messages a conversation has shown its reader. */
export class Shown {
  private frame: View | null = null;
  private readonly bubbles = new Map<number, View>();
  private skipped = false;
  private onStill?: () => void;
  private timer?: ReturnType<typeof setTimeout>;

  readonly holdFrame = (view: View | null): void => {
    this.frame = view;
  };

  hold(number: number, view: View | null): void {
    if (view) this.bubbles.set(number, view);
    else this.bubbles.delete(number);
  }

  /** Calls back whenever the list comes to rest. Gives the way to stop. */
  watch(onStill: () => void): () => void {
    this.onStill = onStill;
    this.moved();
    return () => {
      this.onStill = undefined;
      clearTimeout(this.timer);
    };
  }

  readonly moved = (): void => {
    clearTimeout(this.timer);
    if (this.onStill) this.timer = setTimeout(this.onStill, STILL_MS);
  };

  /** Once the list has jumped over unread messages, being above the screen does not mean shown. */
  setSkipped(skipped: boolean): void {
    this.skipped = skipped;
  }

  /** The last message shown with no gap from the first unread, or null if that one was not. */
  async upTo(firstUnread: number): Promise<number | null> {
    if (!this.frame || !this.bubbles.has(firstUnread)) return null;
    const unread = [...this.bubbles].filter(([number]) => number >= firstUnread);
    const [frame, bubbles] = await Promise.all([
      edgesOf(this.frame),
      Promise.all(unread.map(async ([number, view]) => ({ number, ...(await edgesOf(view)) }))),
    ]);
    if (this.skipped && bubbles.some(({ bottom }) => bottom < frame.top)) return null;
    this.skipped = false;
    const shown = bubbles.filter(({ bottom }) => bottom - TIME_LINE <= frame.bottom);
    return shown.length > 0 ? Math.max(...shown.map(({ number }) => number)) : null;
  }
}
