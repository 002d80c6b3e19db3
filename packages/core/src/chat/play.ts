import type { Play } from "../testing/play";
import type { chat } from "./topic";

export const chatPlay: Play<typeof chat> = { moves: {} };
