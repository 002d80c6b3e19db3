import type { Topic } from "../engine/topic";
import { aliases, eraseOtherNames } from "./aliases";
import { applyPastedList } from "./apply";
import { linkPerson } from "./link";
import { addNameOnlyMembers, renamePerson } from "./name-only";

export const lists = {
  tables: { aliases },
  commands: { addNameOnlyMembers, renamePerson, linkPerson, applyPastedList },
  reactions: [eraseOtherNames],
  timers: [],
} satisfies Topic;
