import { hasNoAccount } from "../../lists/link";
import { pastePreview } from "../../lists/preview";
import { reconcile } from "../../lists/reconcile";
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
      const someone = () => dice.pick(roster(db, groupId))?.name ?? "";
      const text = [
        `1. ${dice.pick(NAMES)}\n2. Ivo (amigo do ${someone()})\n3. ${someone()}`,
        dice.chance(50) ? `Goleiros\n1. ${someone()}\nEspera\n1. ${someone()}` : "",
        `Fora\n1. ${place.person.name ?? ""}`,
      ].join("\n");
      const preview = pastePreview({ db, userId, now }, text, groupId, sessionId);
      const choice = { person: place.person };
      const entries = preview.entries.map((line) => (dice.chance(20) ? { ...line, choice } : line));
      // Most of those who are missing stay, or no list would ever fill.
      const kept = preview.everyone.flatMap(({ person }) => (dice.chance(70) ? person.id : []));
      const { people, order } = reconcile({ ...preview, entries }, newId, new Set(kept));
      return { groupId, sessionId, people, order };
    },
    setPosition(turn) {
      const person = turn.place && someoneWithNoAccount(turn, turn.place.group.id);
      const position = turn.dice.chance(50) ? ("GK" as const) : null;
      return person && { groupId: person.groupId, membershipId: person.id, position };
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
