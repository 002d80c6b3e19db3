import type { InputOf } from "@pelada/core";
import { act } from "@/data/ops";

export function changeProfile(changes: InputOf<"editProfile">["changes"]): boolean {
  return Object.keys(changes).length === 0 || act("editProfile", { changes });
}
