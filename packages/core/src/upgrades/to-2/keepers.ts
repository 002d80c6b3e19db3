import type { Upgrade } from "../upgrade";

export const keepers: Upgrade = {};
