import { profileFields, profileView } from "@pelada/core";
import type { InputOf } from "@pelada/core";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

export function changeProfile(changes: Partial<InputOf<"saveProfile">>): boolean {
  return act("saveProfile", profileFields.parse({ ...readView(profileView), ...changes }));
}
