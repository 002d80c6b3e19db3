import type { Upgrade } from "../upgrade";
import { attendance } from "./attendance";
import { chat } from "./chat";
import { keepers } from "./keepers";
import { lists } from "./lists";
import { money } from "./money";
import { night } from "./night";
import { notices } from "./notices";
import { people } from "./people";
import { schedule } from "./schedule";

/** From 0.1.0. They run in this order. */
export const TO_2: Upgrade[] = [
  people,
  schedule,
  attendance,
  lists,
  night,
  money,
  keepers,
  chat,
  notices,
];
