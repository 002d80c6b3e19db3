import {
  KEEPER_DEFAULTS,
  keeperProfileChanges,
  keeperProfileFields,
  ownKeeperProfile,
} from "@pelada/core";
import type { KeeperProfileFields } from "@pelada/core";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

export function changeKeeperProfile(changes: Partial<KeeperProfileFields>): boolean {
  const profile = readView(ownKeeperProfile);
  // Parsing rounds the position before it leaves the phone.
  return profile
    ? act("editKeeperProfile", { changes: keeperProfileChanges(profile, changes) })
    : act("saveKeeperProfile", keeperProfileFields.parse({ ...KEEPER_DEFAULTS, ...changes }));
}
