/** From the lifting of one tap to the landing of the next. Nobody aims at something new so soon. */
const DOUBLE_TAP_MS = 350;
/** How far a finger drifts. Less than the 44 points from one control to the next. */
const SAME_SPOT = 28;

export interface Spot {
  x: number;
  y: number;
  /** When the system felt it, which on a busy phone is well before the app hears of it. */
  at: number;
}

interface Touch extends Spot {
  target: unknown;
  /** Null while it is down, and for good if it became a swipe. */
  liftedAt: number | null;
  isTail: boolean;
  repeats: boolean;
}

let latest: Touch | null = null;

const isNear = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y) < SAME_SPOT;

/**
 * True if this touch is the tail of a double tap, which nothing may take: whatever is under it has
 * just acted, or has just come there.
 */
export function touchLanded(spot: Spot, target: unknown): boolean {
  const before = latest;
  const isTail =
    before?.liftedAt != null &&
    spot.at - before.liftedAt < DOUBLE_TAP_MS &&
    isNear(before, spot) &&
    !(before.repeats && before.target === target);
  latest = { ...spot, target, liftedAt: null, isTail, repeats: false };
  return isTail;
}

export function touchLifted(spot: Spot): void {
  if (latest && isNear(latest, spot)) latest.liftedAt = spot.at;
}

/** For a control that is made to be tapped again and again, as it acts. */
export function takeNextTap(): void {
  if (latest) latest.repeats = true;
}

/** True once for a tail, so that a key or a screen reader that comes next is not taken for one. */
export function dropTail(): boolean {
  if (!latest?.isTail) return false;
  latest.isTail = false;
  return true;
}
