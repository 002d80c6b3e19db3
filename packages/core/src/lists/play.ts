import { roster } from "../people/access";
import { must } from "../testing/play";
import type { Play, Turn } from "../testing/play";
import { hasNoAccount } from "./link";
import type { lists } from "./topic";

const NAMES = ["Zé", "Tadeu", "Binho", "Pago", "Caio Prado"] as const;

const someoneWithNoAccount = ({ db, dice }: Turn, groupId: string) =>
  dice.pick(db.where("memberships", { groupId }).filter(hasNoAccount));

export const listsPlay: Play<typeof lists> = {
  moves: {
    addNameOnlyMembers: ({ place, dice, newId }) =>
      place && {
        groupId: place.group.id,
        people: [{ id: newId(), name: dice.pick(NAMES), keeper: dice.chance(20) }],
      },
    renamePerson(turn) {
      const person = turn.place && someoneWithNoAccount(turn, turn.place.group.id);
      return (
        person && { groupId: person.groupId, membershipId: person.id, name: turn.dice.pick(NAMES) }
      );
    },
    linkPerson(turn) {
      const person = turn.place && someoneWithNoAccount(turn, turn.place.group.id);
      const member = person && turn.dice.pick(roster(turn.db, person.groupId));
      return member && { groupId: person.groupId, membershipId: person.id, memberId: member.id };
    },
  },
  check(db) {
    for (const { linkedTo, active } of db.where("memberships", {})) {
      if (!linkedTo) continue;
      must(!active, "a linked person is off the roster");
      must(db.get("memberships", linkedTo)?.kind === "member", "a link leads to an account");
    }
  },
};
