import { KEEPER_DEFAULTS, keeperProfileFields, ownKeeperProfile } from "@pelada/core";
import type { KeeperProfileFields } from "@pelada/core";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

export function changeKeeperProfile(changes: Partial<KeeperProfileFields>): boolean {
  const fields = { ...KEEPER_DEFAULTS, ...readView(ownKeeperProfile), ...changes };
  // Parsing rounds the position before it leaves the phone.
  return act("saveKeeperProfile", keeperProfileFields.parse(fields));
}
