import type { Upgrade } from "../upgrade";

export const keepers: Upgrade = {
  rows: {
    keeperProfiles: (row) => ({ ...row, otherCities: [], pageKey: null }),
    invites: (row) => ({ ...row, freeUntil: null }),
  },
};
