import type { Topic } from "../engine/topic";
import { archiveGroup } from "./group";
import { answerGroupOffer, offerGroup } from "./handover";
import { joinGroup, replaceInviteLink } from "./invite";
import { allowBack, leaveGroup, removeMember, setBilling, setRating, setRole } from "./members";
import { eraseNotices, muteReminder, setCalendarKey, setUrgentByContact } from "./notice-settings";
import { membershipsFollowProfile, saveProfile } from "./profile";
import { markNamesakes } from "./namesakes";
import { groups, memberships, users } from "./rows";

export const people = {
  tables: { users, groups, memberships },
  commands: {
    saveProfile,
    archiveGroup,
    joinGroup,
    replaceInviteLink,
    setRole,
    setBilling,
    setRating,
    removeMember,
    allowBack,
    leaveGroup,
    offerGroup,
    answerGroupOffer,
    muteReminder,
    setUrgentByContact,
    setCalendarKey,
  },
  reactions: [membershipsFollowProfile, markNamesakes, eraseNotices],
  timers: [],
} satisfies Topic;
