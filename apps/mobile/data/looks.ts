import { Boxed } from "@pelada/core/signed-out";
import type { Reader, Sight } from "@pelada/core";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { Device } from "./device";

/** How stale the time may be in a view that reads it. */
export const VIEW_TICK_MS = 10_000;

export type Argument = string | number | boolean | null | undefined | object;
export type View<Args extends Argument[], Value> = (sight: Sight, ...args: Args) => Value;
export type AnyView = View<never, unknown>;

interface Look<Value> {
  value: Value;
  /** A new look if anything that this one read has changed. */
  again(): Look<Value> | null;
}

export function look<Args extends Argument[], Value>(
  device: Device,
  view: View<Args, Value>,
  args: Args,
): Look<Value> {
  const { replica } = device;
  const checks = [() => device.replica === replica];
  function watched<T>(read: (db: Reader) => T): T {
    const seen = read(device.replica.rows);
    checks.push(() => read(device.replica.rows) === seen);
    return seen;
  }
  const now = device.now();
  const sight: Sight = {
    userId: device.userId,
    db: {
      get: (table, id) => watched((db) => db.get(table, id)),
      where: (table, match) => watched((db) => db.where(table, match)),
    },
    get now() {
      checks.push(() => Math.abs(device.now() - now) < VIEW_TICK_MS / 2);
      return now;
    },
  };
  return {
    value: replica.see(sight, (whole) => view(whole, ...args)),
    again: () => (checks.every((holds) => holds()) ? null : look(device, view, args)),
  };
}

/** A screen that asks for history waits, in its `Suspense`, for the disk. */
const lookOrSuspend: typeof look = (device, view, args) => {
  try {
    return look(device, view, args);
  } catch (error) {
    throw error instanceof Boxed ? device.open(error.boxes) : error;
  }
};

interface Subject<Args extends Argument[], Value> {
  device: Device;
  view: View<Args, Value>;
  args: Args;
  screen: { isFocused(): boolean } | undefined;
}

/** One view on one screen, as a store for `useSyncExternalStore`. */
interface Watch<Value> {
  device: Device;
  subscribe: (listener: () => void) => () => void;
  read: () => Value;
  refresh(only?: AnyView): void;
}

/** Those that React listens to. */
const watched = new Set<Watch<unknown>>();
/** Those that are fit for one more component to join, by their keys. */
const joinable = new Map<string, Watch<unknown>>();

function startWatch<Args extends Argument[], Value>(
  key: string,
  { device, view, args, screen }: Subject<Args, Value>,
): Watch<Value> {
  const listeners = new Set<() => void>();
  let latest = lookOrSuspend(device, view, args);
  let { value } = latest;
  let failure: { error: unknown } | null = null;

  function lookAgain(): void {
    const [valueBefore, failureBefore] = [value, failure];
    try {
      const fresh = latest.again();
      if (fresh) [latest, value] = [fresh, replaceEqualDeep(value, fresh.value)];
      failure = null;
    } catch (error) {
      // What is on show stays until the disk has answered, which refreshes every view.
      if (error instanceof Boxed && !device.unreadable) void device.open(error.boxes);
      // It fails its screen, and not the tap or the answer that changed the rows.
      else failure = { error };
    }
    if (value === valueBefore && failure === failureBefore) return;
    for (const listener of listeners) listener();
  }

  const watch: Watch<Value> = {
    device,
    subscribe(listener) {
      listeners.add(listener);
      // The rows may have changed since the render.
      if (!watched.has(watch) && joinable.get(key) !== watch) lookAgain();
      watched.add(watch);
      joinable.set(key, watch);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) watched.delete(watch);
      };
    },
    read() {
      if (failure) throw failure.error;
      return value;
    },
    refresh(only) {
      if ((!only || only === view) && screen?.isFocused() !== false) lookAgain();
    },
  };
  joinable.set(key, watch);
  return watch;
}

/** Components that give the same `key` share one run of the view. */
export function watchView<Args extends Argument[], Value>(
  key: string,
  subject: Subject<Args, Value>,
): Watch<Value> {
  const watch = joinable.get(key);
  return watch?.device === subject.device ? (watch as Watch<Value>) : startWatch(key, subject);
}

/**
 * Works out again only the views whose rows, or time, have changed. Those of a covered screen
 * wait until it shows, so that a tap pays for one screen however many lie beneath it.
 */
export function refreshViews(only?: AnyView): void {
  for (const [key, watch] of joinable) if (!watched.has(watch)) joinable.delete(key);
  for (const watch of watched) watch.refresh(only);
}

const following: (() => void)[] = [];

/** All that waits for the same paint is rendered together. */
export function afterPaint(update: () => void): void {
  following.push(update);
  requestAnimationFrame(() =>
    setTimeout(() => {
      for (const each of following.splice(0)) each();
    }),
  );
}
