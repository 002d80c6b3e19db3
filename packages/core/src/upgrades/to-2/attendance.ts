import type { Upgrade } from "../upgrade";

export const attendance: Upgrade = {
  rows: {
    attendances: (attendance, old) => ({
      ...attendance,
      answeredAt: null,
      byDefault: false,
      wentHome: false,
      inGoal: old.get("memberships", attendance.membershipId)?.position === "GK",
    }),
    logLines: (line) => ({ ...line, undone: false }),
  },
};
