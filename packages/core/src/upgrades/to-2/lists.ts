import type { Upgrade } from "../upgrade";

export const lists: Upgrade = {};
