import type { Upgrade } from "../upgrade";

export const people: Upgrade = {};
