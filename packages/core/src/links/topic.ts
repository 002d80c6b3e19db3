import type { Topic } from "../engine/topic";
import {
  endPayLinks,
  erasePayLinks,
  expirePayLinks,
  freeName,
  linksEndWithTheirSender,
  linksFollowAccount,
  makeAnswerLink,
  makePayLink,
} from "./person-links";
import { heldNames, personLinks } from "./rows";
import { giveNameBack, takeOverName } from "./take-name";

export const links = {
  tables: { heldNames, personLinks },
  commands: { makeAnswerLink, makePayLink, endPayLinks, freeName, takeOverName, giveNameBack },
  reactions: [linksFollowAccount, linksEndWithTheirSender, erasePayLinks],
  timers: [expirePayLinks],
} satisfies Topic;
