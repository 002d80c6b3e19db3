import type { Reader, Sight } from "@pelada/core";
import { notifyManager, QueryClient, useQuery } from "@tanstack/react-query";
import type { Device } from "./device";
import { currentDevice } from "./status";

/** How stale the time may be in a view that reads it. */
export const VIEW_TICK_MS = 10_000;

export const queryClient = new QueryClient();

// A tap's effect is rendered once, with the tap's other updates, and not after a timer.
notifyManager.setScheduler((notify) => notify());

type Argument = string | number | boolean | null | undefined | object;
type View<Args extends Argument[], Value> = (sight: Sight, ...args: Args) => Value;

interface Look<Value> {
  value: Value;
  /** A new look if anything that this one read has changed. */
  again(): Look<Value> | null;
}

function look<Args extends Argument[], Value>(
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

/** Works out again only the views whose rows, or time, have changed. */
export function refreshViews(): void {
  notifyManager.batch(() => {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: ["view"] })) {
      const fresh = (query.state.data as Look<unknown> | undefined)?.again();
      if (fresh) queryClient.setQueryData(query.queryKey, fresh);
    }
  });
}

const viewIds = new Map<unknown, number>();
const valueOf = <Value>({ value }: Look<Value>) => value;

/**
 * What one of core's views shows now, kept up to date. `view` must be a module's own function, not
 * one made while rendering. Parts of the value that did not change keep their identity.
 */
export function useView<Args extends Argument[], Value>(
  view: View<Args, Value>,
  ...args: Args
): Value {
  if (!viewIds.has(view)) viewIds.set(view, viewIds.size);
  const read = () => look(currentDevice(), view, args);
  return useQuery({
    queryKey: ["view", viewIds.get(view), ...args],
    queryFn: read,
    initialData: read,
    select: valueOf<Value>,
    staleTime: Infinity,
    gcTime: 0,
    networkMode: "always",
  }).data;
}

/** A view's value at this moment, for a handler that needs it once. */
export function readView<Args extends Argument[], Value>(
  view: View<Args, Value>,
  ...args: Args
): Value {
  return look(currentDevice(), view, args).value;
}
