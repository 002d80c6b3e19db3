import { must } from "../testing/play";
import type { Play } from "../testing/play";
import type { notices } from "./topic";

export const noticesPlay: Play<typeof notices> = {
  moves: {
    seeNotices({ db, userId, dice, newId }) {
      // A notice may have expired by the time that its mark arrives.
      return { ids: [dice.pick(db.where("notices", { userId }))?.id ?? newId()] };
    },
    muteReminder: ({ dice }) => ({ kind: "reminder_list_open", muted: dice.chance(60) }),
    setUrgentByContact: ({ dice }) => ({ on: dice.chance(50) }),
    setCalendarKey: ({ dice, newId }) => ({ key: dice.chance(70) ? newId() : null }),
  },
  check(db) {
    for (const { createdAt, seenAt } of db.where("notices", {})) {
      must(seenAt === null || seenAt >= createdAt, "a notice is seen after it is made");
    }
    for (const { id, muted } of db.where("noticeSettings", {})) {
      must(db.get("users", id)?.deletedAt === null, "a deleted account keeps no settings");
      must(new Set(muted).size === muted.length, "a reminder is muted once");
    }
  },
};
