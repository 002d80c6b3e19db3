const CONTROL = '[role="button"], [role="checkbox"], [role="radio"], [role="tab"]';
/** A touch this soon after a scroll may be meant to stop it. */
const STILL_MS = 250;
const LONGEST_TAP_MS = 500;

/**
 * Makes a control act as the finger lifts, as it does on a phone. Left alone, a browser first
 * plays the tap again as a mouse, with hover, focus and three hit tests: a third of the time to
 * paint. A touch that moves, lingers or lands beside a control is still the browser's to judge.
 */
export function actOnLifting(): void {
  let scrolledAt = -Infinity;
  let landedAt: number | null = null;
  const watching = { capture: true, passive: true };
  const giveUp = () => (landedAt = null);

  addEventListener("scroll", ({ timeStamp }) => (scrolledAt = timeStamp), watching);
  addEventListener("touchmove", giveUp, watching);
  addEventListener("pointercancel", giveUp, watching);
  addEventListener(
    "touchstart",
    ({ touches, timeStamp }) => (landedAt = touches.length === 1 ? timeStamp : null),
    watching,
  );
  addEventListener("touchend", (event) => {
    if (landedAt === null || !event.cancelable) return;
    if (landedAt - scrolledAt < STILL_MS || event.timeStamp - landedAt > LONGEST_TAP_MS) return;
    const control = (event.target as Element).closest<HTMLElement>(CONTROL);
    if (!control) return;
    event.preventDefault();
    control.click();
  });
}
