import type { Invite } from "../../keepers/rows";
import type { Session } from "../../schedule/rows";
import type { Upgrade } from "../upgrade";

const whenAndWhere = ({ date, startTime, venueName }: Invite | Session) => ({
  date,
  startTime,
  venueName,
});

export const notices: Upgrade = {
  rows: {
    noticeSettings: (settings) => ({ ...settings, mailOff: false }),
    // A game's date, time and venue are a notice's facts only if it cannot have changed since.
    notices(notice, old) {
      const { details, createdAt } = notice;
      const game = old.get("sessions", details.sessionId ?? "") as Session | undefined;
      const invite = old.get("invites", details.inviteId ?? "") as Invite | undefined;
      const inviteChanged = invite?.history.some(
        ({ event, at }) => (event === "changed" || event === "acceptedChange") && at >= createdAt,
      );
      const known = {
        ...(game?.revision === 0 && whenAndWhere(game)),
        ...(invite && !inviteChanged && whenAndWhere(invite)),
      };
      return { ...notice, details: { ...details, ...known } };
    },
  },
};
