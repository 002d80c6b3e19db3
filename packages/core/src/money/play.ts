import type { Play } from "../testing/play";
import type { money } from "./topic";

export const moneyPlay: Play<typeof money> = { moves: {} };
