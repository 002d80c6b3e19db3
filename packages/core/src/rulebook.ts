import type { z } from "zod";
import { attendance } from "./attendance/topic";
import { chat } from "./chat/topic";
import type { Tables } from "./engine/table";
import type { Topic } from "./engine/topic";
import { keepers } from "./keepers/topic";
import { lists } from "./lists/topic";
import { match } from "./match/topic";
import { money } from "./money/topic";
import { notices } from "./notices/topic";
import { people } from "./people/topic";
import { schedule } from "./schedule/topic";

const topics: Topic[] = [people, schedule, attendance, lists, money, keepers, match, chat, notices];

export const tables: Tables = {
  ...people.tables,
  ...schedule.tables,
  ...attendance.tables,
  ...lists.tables,
  ...money.tables,
  ...keepers.tables,
  ...match.tables,
  ...chat.tables,
  ...notices.tables,
};

export const commands = {
  ...people.commands,
  ...schedule.commands,
  ...attendance.commands,
  ...lists.commands,
  ...money.commands,
  ...keepers.commands,
  ...match.commands,
  ...chat.commands,
  ...notices.commands,
};

export const reactions = topics.flatMap((topic) => topic.reactions);
export const timers = topics.flatMap((topic) => topic.timers);

export type CommandName = keyof typeof commands;
export type InputOf<Name extends CommandName> = z.input<(typeof commands)[Name]["input"]>;
