import type { Upgrade } from "../upgrade";

export const attendance: Upgrade = {};
