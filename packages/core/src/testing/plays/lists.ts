import { acceptedLines } from "../../lists/accept";
import { hasNoAccount } from "../../lists/link";
import { pastePreview } from "../../lists/preview";
import type { lists } from "../../lists/topic";
import { roster } from "../../people/access";
import { must } from "../play";
import type { Play, Turn } from "../play";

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
    applyPastedList({ db, userId, now, place, dice, newId }) {
      if (!place?.game) return null;
      const [groupId, sessionId] = [place.group.id, place.game.id];
      const text = `1. ${dice.pick(NAMES)}\n2. Ivo (convidado)\nFora\n1. ${place.person.name ?? ""}`;
      const { entries } = pastePreview({ db, userId, now }, text, groupId, sessionId);
      const known = { person: place.person, answered: null };
      const lines = entries.map((line) => (dice.chance(20) ? { ...line, choice: known } : line));
      const people = acceptedLines(lines, newId);
      return people.length > 0 ? { groupId, sessionId, people } : null;
    },
    setListLinks: ({ place, dice }) =>
      place && { groupId: place.group.id, enabled: dice.chance(70) },
    replaceListLink: ({ place, newId }) =>
      place?.game && { groupId: place.group.id, sessionId: place.game.id, key: newId() },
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
      must(!!db.get("memberships", linkedTo), "a link leads to someone");
    }
  },
};
