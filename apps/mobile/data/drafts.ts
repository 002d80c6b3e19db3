import { useCallback, useEffect } from "react";
import { create } from "zustand";
import { readFromTab, writeToTab } from "@/services/tab-storage";
import { useStatus } from "./status";

type Draft<Value> = [Value, (value: Value) => void];

const useDrafts = create<Record<string, unknown>>(() => ({ ...(readFromTab("drafts") as object) }));
useDrafts.subscribe((drafts) => writeToTab("drafts", drafts));

/** Another tab can change who is signed in. */
const keyOf = (name: string) => `${useStatus.getState().account?.userId ?? ""}/${name}`;

export const recallDraft = (name: string): unknown => useDrafts.getState()[keyOf(name)];
export const keepDraft = (name: string, value: unknown) =>
  useDrafts.setState({ [keyOf(name)]: value });
export const forgetDrafts = () => useDrafts.setState({}, true);

/** Closing a form, saved or discarded, ends its draft. A reload closes nothing. */
export function useDraftUntilClosed(name: string): void {
  useEffect(() => {
    const key = keyOf(name);
    return () => {
      // Nor does another tab's taking over, though it takes every screen away.
      if (useStatus.getState().phase !== "otherTab") useDrafts.setState({ [key]: undefined });
    };
  }, [name]);
}

/** Like `useDraft`, but it also waits while its screen is closed, as a half-written message does. */
export function useLastingDraft<Value>(name: string, blank: Value): Draft<Value> {
  const kept = useDrafts((drafts) => drafts[keyOf(name)]) as Value | undefined;
  const write = useCallback((value: Value) => keepDraft(name, value), [name]);
  return [kept === undefined ? blank : kept, write];
}

/** `useState` for what a person types, which survives a reload. `name` holds the ids it is about. */
export function useDraft<Value>(name: string, blank: Value): Draft<Value> {
  useDraftUntilClosed(name);
  return useLastingDraft(name, blank);
}
