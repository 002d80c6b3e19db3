import { namesakeMarks } from "../../people/namesakes";
import type { Membership } from "../../people/rows";
import type { Upgrade } from "../upgrade";

export const people: Upgrade = {
  rows: {
    users: (user) => ({ ...user, chosenLanguage: user.language === "en" ? "en" : null }),
    memberships(person, old) {
      if (person.kind === "guest") return { ...person, days: null, namesake: null };
      const group = old.where("memberships", {
        groupId: person.groupId,
      }) as unknown as Membership[];
      return {
        ...person,
        days: null,
        namesake: namesakeMarks(person, group).get(person.id) ?? null,
      };
    },
  },
};
