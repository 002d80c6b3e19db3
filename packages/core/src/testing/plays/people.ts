import { BILLINGS, POSITIONS } from "../../people/rows";
import type { people } from "../../people/topic";
import { must } from "../play";
import type { Play, Turn } from "../play";

const ofGroup = ({ place }: Turn) => place && { groupId: place.group.id };

function ofPerson<Extra extends object>({ place }: Turn, extra: Extra) {
  return place && { groupId: place.group.id, membershipId: place.person.id, ...extra };
}

export const peoplePlay: Play<typeof people> = {
  moves: {
    saveProfile: ({ db, userId, dice }) => {
      const user = db.get("users", userId);
      return (
        user && {
          ...user,
          nickname: dice.pick(["", "Zé", "Tiquinho"]),
          position: dice.pick(POSITIONS),
        }
      );
    },
    editProfile: ({ dice }) => ({
      changes: dice.pick([{ nickname: dice.pick(["", "Zé"]) }, { language: "en" }]),
    }),
    archiveGroup: ({ place, dice }) =>
      place && { groupId: place.group.id, archived: dice.chance(10) },
    joinGroup: ({ inviteCode }) => ({ code: inviteCode }),
    replaceInviteLink: (turn) => (turn.dice.chance(20) ? ofGroup(turn) : null),
    setRole: (turn) => ofPerson(turn, { role: turn.dice.pick(["coadmin", "player"] as const) }),
    setBilling: (turn) => ofPerson(turn, { billing: turn.dice.pick(BILLINGS) }),
    setRating: (turn) => ofPerson(turn, { rating: turn.dice.between(2, 10) / 2 }),
    removeMember: (turn) => (turn.dice.chance(30) ? ofPerson(turn, {}) : null),
    allowBack: (turn) => ofPerson(turn, {}),
    leaveGroup: (turn) => (turn.dice.chance(15) ? ofGroup(turn) : null),
    offerGroup: (turn) => ofPerson(turn, {}),
    answerGroupOffer: ({ place, dice }) =>
      place?.group.heirId ? { groupId: place.group.id, accept: dice.chance(70) } : null,
    muteReminder: ({ dice }) => ({ kind: "reminder_list_open", muted: dice.chance(60) }),
    setRemindersByMail: ({ dice }) => ({ on: dice.chance(50) }),
    setUrgentByContact: ({ dice }) => ({ on: dice.chance(50) }),
    setCalendarKey: ({ dice, newId }) => ({ key: dice.chance(70) ? newId() : null }),
  },
  check(db) {
    for (const { id, ownerId } of db.where("groups", {})) {
      const owners = db.where("memberships", { groupId: id, role: "owner" });
      must(owners.length === 1 && owners[0]?.userId === ownerId, "a group has one owner");
    }
  },
};
