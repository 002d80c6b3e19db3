import type { Upgrade } from "../upgrade";

export const attendance: Upgrade = {
  rows: {
    attendances: (attendance) => ({ ...attendance, answeredAt: null }),
    logLines: (line) => ({ ...line, undone: false }),
  },
};
