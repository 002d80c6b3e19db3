import type { Upgrade } from "../upgrade";

export const keepers: Upgrade = {
  rows: {
    keeperProfiles: (row) => ({
      ...row,
      otherCities: [],
      pageKey: null,
      payBefore: false,
      yearsInGoal: null,
      heightCm: null,
      pitches: [],
      contestedNoShows: 0,
    }),
    ownerRecords: (row) => ({ ...row, contestedNoShows: 0 }),
    invites: (row) => ({
      ...row,
      ownerRecord: row.ownerRecord && { ...row.ownerRecord, contestedNoShows: 0 },
      organizerName: null,
      city: "",
      was: null,
      weeklyId: null,
      monthly: false,
      payBefore: false,
      counterCents: null,
      freeUntil: null,
      keeperPhone: null,
      groupPhone: null,
      groupPhoneBy: null,
    }),
  },
};
