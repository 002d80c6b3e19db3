import type { Play } from "../testing/play";
import type { match } from "./topic";

export const matchPlay: Play<typeof match> = { moves: {} };
