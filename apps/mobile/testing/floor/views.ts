import { useEffect, useState } from "react";
import type { AnyView, Argument, View } from "../../data/looks";
import * as real from "../../data/views";

interface Shown {
  view: AnyView;
  args: Argument[];
  change: (next: (value: never) => unknown) => void;
}

const shown = new Set<Shown>();
const answers = new Map<AnyView, unknown>();

/** The real value, until a tap has changed it in the component's own state. */
export function useView<Args extends Argument[], Value>(view: View<Args, Value>, ...args: Args) {
  const value = real.useView(view, ...args);
  const [own, setOwn] = useState<{ value: Value } | null>(null);
  useEffect(() => {
    const change: Shown["change"] = (next) =>
      setOwn({ value: next((own ?? { value }).value as never) as Value });
    const entry = { view: view as unknown as AnyView, args, change };
    shown.add(entry);
    return () => void shown.delete(entry);
  });
  return (own ?? { value }).value;
}

/** What a handler asks before it acts is worked out only once. */
export function readView<Args extends Argument[], Value>(view: View<Args, Value>, ...args: Args) {
  const key = view as unknown as AnyView;
  if (!answers.has(key)) answers.set(key, real.readView(view, ...args));
  return answers.get(key) as Value;
}

/** Sets the state of the components that show this view, with this first argument if one is given. */
export function change<Args extends Argument[], Value>(
  view: View<Args, Value>,
  next: (value: NonNullable<Value>) => Value,
  about?: string,
): void {
  for (const each of shown) {
    const isMeant = about === undefined || each.args[0] === about;
    if (each.view === (view as unknown) && isMeant) each.change(next);
  }
}
