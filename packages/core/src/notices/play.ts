import type { Play } from "../testing/play";
import type { notices } from "./topic";

export const noticesPlay: Play<typeof notices> = { moves: {} };
