import { awaitsOpeningView } from "@pelada/core";
import { useEffect } from "react";
import { dispatch } from "@/data/ops";
import { readView, useView } from "@/data/views";

/** Showing a group is opening it, which keeps it from falling asleep. */
export function useOpening(groupId: string): void {
  const due = useView(awaitsOpeningView, groupId);
  useEffect(() => {
    // Read again: another part of the same screen may just have sent it.
    if (due && readView(awaitsOpeningView, groupId)) dispatch("openGroup", { groupId });
  }, [due, groupId]);
}
