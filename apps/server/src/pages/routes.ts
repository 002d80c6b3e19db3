import { gameRoutes } from "./game/routes";
import { payRoute } from "./pay/routes";
import type { PageRoute } from "./site";

/** Every light page. */
export const PAGE_ROUTES: PageRoute[] = [...gameRoutes, payRoute];
