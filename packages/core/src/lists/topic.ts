import type { Topic } from "../engine/topic";
import { linkPerson } from "./link";
import { addNameOnlyMembers, renamePerson } from "./name-only";

export const lists = {
  tables: {},
  commands: { addNameOnlyMembers, renamePerson, linkPerson },
  reactions: [],
  timers: [],
} satisfies Topic;
