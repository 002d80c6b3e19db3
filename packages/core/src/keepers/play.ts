import type { Play } from "../testing/play";
import type { keepers } from "./topic";

export const keepersPlay: Play<typeof keepers> = { moves: {} };
