import type { Upgrade } from "../upgrade";

export const schedule: Upgrade = {};
