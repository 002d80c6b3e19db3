import type { Upgrade } from "../upgrade";

export const night: Upgrade = {};
