import type { Topic } from "../engine/topic";
import { aliases, eraseOtherNames } from "./aliases";
import { applyPastedList } from "./apply";
import { linkPerson } from "./link";
import { listLinks, makeListLinks, replaceListLink, setListLinks } from "./list-link";
import { addNameOnlyMembers, renamePerson, setPosition } from "./name-only";
import { leaversGiveNamesBack } from "./takeover";

export const lists = {
  tables: { aliases, listLinks },
  commands: {
    addNameOnlyMembers,
    renamePerson,
    setPosition,
    linkPerson,
    applyPastedList,
    setListLinks,
    replaceListLink,
  },
  reactions: [eraseOtherNames, makeListLinks, leaversGiveNamesBack],
  timers: [],
} satisfies Topic;
