import { dropTail, takeNextTap, touchLanded, touchLifted } from "./second-tap";

const CONTROL = '[role="button"], [role="checkbox"], [role="radio"], [role="tab"]';
/** A touch this soon after a scroll may be meant to stop it. */
const STILL_MS = 250;
const LONGEST_TAP_MS = 500;

const watching = { capture: true, passive: true };

const spotOf = ({ clientX: x, clientY: y, timeStamp: at }: PointerEvent) => ({ x, y, at });

export function watchTaps(): void {
  dropSecondTaps();
  actOnLifting();
}

function dropSecondTaps(): void {
  const landed = (event: PointerEvent) => {
    const target = event.target as Element;
    touchLanded(spotOf(event), target.closest(CONTROL) ?? target);
    // A double tap on typed text selects a word.
    if (target.matches("textarea, input:not([type=checkbox])")) takeNextTap();
  };
  const drop = (event: Event) => {
    event.preventDefault();
    event.stopImmediatePropagation();
  };
  addEventListener("pointerdown", landed, watching);
  addEventListener("pointerup", (event) => touchLifted(spotOf(event)), watching);
  // With its default prevented, a touch makes no click and focuses no field.
  addEventListener(
    "touchend",
    (event) => event.cancelable && dropTail() && event.preventDefault(),
    { capture: true, passive: false },
  );
  // For a mouse, the system counts the clicks at the speed that its user has set.
  addEventListener("click", (event) => dropTail() && event.detail > 1 && drop(event), true);
}

/**
 * Makes a control act as the finger lifts, as it does on a phone. Left alone, a browser first
 * plays the tap again as a mouse, with hover, focus and three hit tests: a third of the time to
 * paint. A touch that moves, lingers or lands beside a control is still the browser's to judge.
 */
function actOnLifting(): void {
  let scrolledAt = -Infinity;
  let landedAt: number | null = null;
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
    if (landedAt === null || !event.cancelable || event.defaultPrevented) return;
    if (landedAt - scrolledAt < STILL_MS || event.timeStamp - landedAt > LONGEST_TAP_MS) return;
    const control = (event.target as Element).closest<HTMLElement>(CONTROL);
    if (!control) return;
    event.preventDefault();
    control.click();
  });
}
