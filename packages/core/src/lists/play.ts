import type { Play } from "../testing/play";
import type { lists } from "./topic";

export const listsPlay: Play<typeof lists> = { moves: {} };
