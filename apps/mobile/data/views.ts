import { Boxed } from "@pelada/core";
import { NavigationContext } from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { use, useMemo, useSyncExternalStore } from "react";
import { look, watchView } from "./looks";
import type { Argument, View } from "./looks";
import { currentDevice } from "./status";

const numbers = new WeakMap<object, number>();
let numbered = 0;

/** A key cannot hold a function or a screen itself. */
function numberOf(thing: object): number | undefined {
  if (!numbers.has(thing)) numbers.set(thing, ++numbered);
  return numbers.get(thing);
}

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
  const key = hashKey([numberOf(view), screen && numberOf(screen), ...args]);
  const { subscribe, read } = useMemo(
    () => watchView(key, { device: currentDevice(), view, args, screen }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The key stands for all of them.
    [key],
  );
  return useSyncExternalStore(subscribe, read);
}

/** A view's value at this moment, for a handler that needs it once. If it may read history, use `loadView`. */
export function readView<Args extends Argument[], Value>(
  view: View<Args, Value>,
  ...args: Args
): Value {
  const device = currentDevice();
  try {
    return look(device, view, args).value;
  } catch (error) {
    // So that the next tap works.
    if (error instanceof Boxed) void device.open(error.boxes);
    throw error;
  }
}

/** Like `readView`, once the history that it reads has come from the disk. */
export async function loadView<Args extends Argument[], Value>(
  view: View<Args, Value>,
  ...args: Args
): Promise<Value> {
  for (;;) {
    try {
      return look(currentDevice(), view, args).value;
    } catch (error) {
      if (!(error instanceof Boxed)) throw error;
      await currentDevice().open(error.boxes);
    }
  }
}
