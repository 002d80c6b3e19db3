import type { Upgrade } from "../upgrade";

export const money: Upgrade = {};
