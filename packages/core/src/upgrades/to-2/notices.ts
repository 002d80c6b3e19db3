import type { Upgrade } from "../upgrade";

export const notices: Upgrade = {};
