import type { z } from "zod";
import { attendance } from "./attendance/topic";
import { chat } from "./chat/topic";
import type { Tables } from "./engine/table";
import type { Topic } from "./engine/topic";
import { keepers } from "./keepers/topic";
import { links } from "./links/topic";
import { lists } from "./lists/topic";
import { market } from "./market/topic";
import { money } from "./money/topic";
import { night } from "./night/topic";
import { notices } from "./notices/topic";
import { people } from "./people/topic";
import { schedule } from "./schedule/topic";

const topics: Topic[] = [
  people,
  schedule,
  attendance,
  lists,
  money,
  links,
  keepers,
  market,
  night,
  chat,
  notices,
];

export const tables: Tables = {
  ...people.tables,
  ...schedule.tables,
  ...attendance.tables,
  ...lists.tables,
  ...money.tables,
  ...links.tables,
  ...keepers.tables,
  ...market.tables,
  ...night.tables,
  ...chat.tables,
  ...notices.tables,
};

export const commands = {
  ...people.commands,
  ...schedule.commands,
  ...attendance.commands,
  ...lists.commands,
  ...money.commands,
  ...links.commands,
  ...keepers.commands,
  ...market.commands,
  ...night.commands,
  ...chat.commands,
  ...notices.commands,
};

export const reactions = topics.flatMap((topic) => topic.reactions);
export const furtherReads = topics.flatMap((topic) => topic.reads ?? []);
export const timers = topics.flatMap((topic) => topic.timers);

/** What a membership lets its user see of its group. */
export { viewerOf } from "./people/viewer";

/** Which rows a device leaves on its disk. */
export { filings } from "./overview/filing";

export type CommandName = keyof typeof commands;
export type InputOf<Name extends CommandName> = z.input<(typeof commands)[Name]["input"]>;
