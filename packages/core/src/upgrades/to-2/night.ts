import { asSeenBy } from "../../sync/step";
import type { Upgrade } from "../upgrade";

export const night: Upgrade = {
  rows: {
    matches: (match) => ({
      ...match,
      kickOffIds: [],
      rivalId: null,
      scorerId: null,
      scorerPhoneId: null,
      offIds: [],
      calledOffAt: null,
    }),
    matchEvents: (event) => ({ ...event, twinOf: null, recordedBy: null }),
  },
  // For every topic: the game's date that a record was made for, and the link of a new group.
  op: (op, { db, userId }) => asSeenBy({ db, userId }, op),
};
