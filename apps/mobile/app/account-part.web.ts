import { lazy } from "react";

const load = () => import("./account").then(({ Account }) => ({ default: Account }));

// Most of the app is in this part. It downloads while a newcomer is signing in.
const early = load().catch(() => null);

export const Account = lazy(async () => (await early) ?? load());
