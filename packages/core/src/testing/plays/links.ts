import type { links } from "../../links/topic";
import { chargingView } from "../../links/views";
import { namesOpenTo } from "../../lists/views";
import { roster } from "../../people/access";
import { must } from "../play";
import type { Play, Turn } from "../play";

const aboutSomeone = ({ place }: Turn) =>
  place && { groupId: place.group.id, membershipId: place.person.id };

export const linksPlay: Play<typeof links> = {
  moves: {
    makeAnswerLink({ db, dice, place, newId }) {
      const people = place ? roster(db, place.group.id) : [];
      const person = dice.pick(people.filter(({ kind }) => kind === "nameOnly"));
      return person && { groupId: person.groupId, membershipId: person.id, key: newId() };
    },
    makePayLink(turn) {
      const due = turn.place && chargingView(turn, turn.place.person.id);
      const key = turn.newId();
      return due && { groupId: due.group.id, membershipId: due.payer.id, asked: due.asked, key };
    },
    endPayLinks: aboutSomeone,
    freeName: aboutSomeone,
    takeOverName({ db, now, dice, place }) {
      const name = place && dice.pick(namesOpenTo(db, place.me, now));
      return name && { groupId: name.groupId, membershipId: name.id };
    },
    giveNameBack({ db, dice, place }) {
      const takeover = place && dice.pick(db.where("takeovers", { groupId: place.group.id }));
      return takeover && { groupId: takeover.groupId, membershipId: takeover.id };
    },
  },
  async setUp(fc) {
    const { p, backend } = fc;
    const people = ["Tadeu", "Binho"].map((name) => ({ id: backend.newId(), name, keeper: false }));
    await p(1).do("addNameOnlyMembers", { people });
    await p(1).do("chargeMonth", { membershipId: p(3).id, period: "2027-05" });
    return [await fc.admit(await fc.stranger("Tadeu Reis"))];
  },
  check(db) {
    for (const { id, memberId, moved } of db.where("takeovers", {})) {
      const name = db.get("memberships", id);
      must(
        name?.linkedTo === null && !(moved && name.active),
        "a name is taken over or on its own",
      );
      must(!!db.get("memberships", memberId)?.active, "only a member has a name taken over");
    }
    for (const { kind, membershipId } of db.where("personLinks", {})) {
      const person = db.get("memberships", membershipId);
      must(person?.linkedTo === null, "a link follows its person");
      must(kind === "pay" || person?.kind === "nameOnly", "no link answers for an account");
    }
  },
};
