import type { Play } from "../testing/play";
import type { schedule } from "./topic";

export const schedulePlay: Play<typeof schedule> = { moves: {} };
