import type { Topic } from "../engine/topic";
import { eraseOtherNames } from "./aliases";
import { applyPastedList } from "./apply";
import { linkPerson } from "./link";
import { addNameOnlyMembers, renamePerson } from "./name-only";

export const lists = {
  tables: {},
  commands: { addNameOnlyMembers, renamePerson, linkPerson, applyPastedList },
  reactions: [eraseOtherNames],
  timers: [],
} satisfies Topic;
