import type { Topic } from "../engine/topic";
import { edits, eraseEdits } from "./edits";
import { archiveGroup } from "./group";
import { answerGroupOffer, offerGroup } from "./handover";
import { joinGroup, replaceInviteLink } from "./invite";
import { allowBack, leaveGroup, removeMember, setBilling, setRating, setRole } from "./members";
import {
  eraseNotices,
  muteReminder,
  setCalendarKey,
  setRemindersByMail,
  setUrgentByContact,
} from "./notice-settings";
import { editProfile, membershipsFollowProfile, saveProfile } from "./profile";
import { markNamesakes } from "./namesakes";
import { groups, memberships, users } from "./rows";
import { takeovers } from "./takeovers";

export const people = {
  tables: { users, groups, memberships, edits, takeovers },
  commands: {
    saveProfile,
    editProfile,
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
    setRemindersByMail,
    setCalendarKey,
  },
  reactions: [eraseEdits, membershipsFollowProfile, markNamesakes, eraseNotices],
  timers: [],
} satisfies Topic;
