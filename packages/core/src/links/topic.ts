import type { Topic } from "../engine/topic";
import {
  endPayLinks,
  erasePayLinks,
  expirePayLinks,
  freeName,
  linksFollowAccount,
  makeAnswerLink,
  makePayLink,
} from "./person-links";
import { heldNames, personLinks } from "./rows";

export const links = {
  tables: { heldNames, personLinks },
  commands: { makeAnswerLink, makePayLink, endPayLinks, freeName },
  reactions: [linksFollowAccount, erasePayLinks],
  timers: [expirePayLinks],
} satisfies Topic;
