import type { Reader, Sight } from "@pelada/core";
import { notifyManager, QueryClient } from "@tanstack/react-query";
import type { Device } from "./device";

/** How stale the time may be in a view that reads it. */
export const VIEW_TICK_MS = 10_000;

export const queryClient = new QueryClient();

// A tap's effect is rendered once, with the tap's other updates, and not after a timer.
notifyManager.setScheduler((notify) => notify());

export type Argument = string | number | boolean | null | undefined | object;
export type View<Args extends Argument[], Value> = (sight: Sight, ...args: Args) => Value;

export interface Look<Value> {
  value: Value;
  /** A new look if anything that this one read has changed. */
  again(): Look<Value> | null;
}

/** The `meta` of a query that holds a look. */
export interface Watcher {
  view: object;
  screen: { isFocused(): boolean } | undefined;
}

export function look<Args extends Argument[], Value>(
  device: Device,
  view: View<Args, Value>,
  args: Args,
): Look<Value> {
  const checks: (() => boolean)[] = [];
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
    value: view(sight, ...args),
    again: () => (checks.every((holds) => holds()) ? null : look(device, view, args)),
  };
}

function refresh(only: object | null): void {
  notifyManager.batch(() => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const { view, screen } = (query.meta ?? {}) as Partial<Watcher>;
      if (!view || (only && view !== only) || screen?.isFocused() === false) continue;
      try {
        const fresh = (query.state.data as Look<unknown>).again();
        if (fresh) queryClient.setQueryData(query.queryKey, fresh);
      } catch (error) {
        // It fails its screen, and not the tap or the answer that changed the rows.
        query.setState({ status: "error", error: error as Error });
      }
    }
  });
}

/**
 * Works out again only the views whose rows, or time, have changed. Those of a covered screen
 * wait until it shows, so that a tap pays for one screen however many lie beneath it.
 */
export const refreshViews = () => refresh(null);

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

let leading: object | null = null;

/** Shows a change of the rows. `alongside` updates whatever else the screens read. */
export function showChange(alongside: () => void): void {
  refresh(leading);
  if (leading) afterPaint(() => showChange(alongside));
  else alongside();
}

/**
 * For the taps that are made most often. What `change` does shows at once through this
 * view, and on the rest of the screen a frame later.
 */
export function showFirst<T>(view: View<never, unknown>, change: () => T): T {
  leading = view;
  try {
    return change();
  } finally {
    leading = null;
  }
}
