import type { notices } from "../../notices/topic";
import { kindOf } from "../../overview/notice-kinds";
import { must } from "../play";
import type { Play } from "../play";

export const noticesPlay: Play<typeof notices> = {
  moves: {
    seeNotices({ db, userId, dice, newId }) {
      // A notice may have expired by the time that its mark arrives.
      return { ids: [dice.pick(db.where("notices", { userId }))?.id ?? newId()] };
    },
  },
  check(db) {
    for (const { kind, createdAt, seenAt } of db.where("notices", {})) {
      must(!!kindOf({ kind }), "each topic's kinds are listed in overview/notice-kinds.ts");
      must(seenAt === null || seenAt >= createdAt, "a notice is seen after it is made");
    }
    for (const { id, muted } of db.where("noticeSettings", {})) {
      must(db.get("users", id)?.deletedAt === null, "a deleted account keeps no settings");
      must(new Set(muted).size === muted.length, "a reminder is muted once");
    }
  },
};
