import { NavigationContext } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { use } from "react";
import { look } from "./looks";
import type { Argument, Look, View, Watcher } from "./looks";
import { currentDevice } from "./status";

const numbers = new WeakMap<object, number>();
let numbered = 0;

/** A query's key cannot hold a function or a screen itself. */
function numberOf(thing: object): number | undefined {
  if (!numbers.has(thing)) numbers.set(thing, ++numbered);
  return numbers.get(thing);
}

const valueOf = <Value>({ value }: Look<Value>) => value;

/**
 * What one of core's views shows now, kept up to date while its screen shows. `view` must be a
 * module's own function, not one made while rendering. Parts of the value that did not change keep
 * their identity.
 */
export function useView<Args extends Argument[], Value>(
  view: View<Args, Value>,
  ...args: Args
): Value {
  const screen = use(NavigationContext);
  const read = () => look(currentDevice(), view, args);
  return useQuery({
    queryKey: ["view", numberOf(view), screen && numberOf(screen), ...args],
    meta: { view, screen } satisfies Watcher,
    queryFn: read,
    initialData: read,
    select: valueOf<Value>,
    throwOnError: true,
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
