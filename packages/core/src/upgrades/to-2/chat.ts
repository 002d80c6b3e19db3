import type { Upgrade } from "../upgrade";

export const chat: Upgrade = {};
