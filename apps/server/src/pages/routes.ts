import { callRoute } from "./call/routes";
import { gameRoutes } from "./game/routes";
import { keeperRoute } from "./keeper/routes";
import { readRoute } from "./message/read";
import { stopRoute } from "./message/stop";
import { payRoute } from "./pay/routes";
import type { PageRoute } from "./site";

/** Every light page. */
export const PAGE_ROUTES: PageRoute[] = [
  ...gameRoutes,
  payRoute,
  readRoute,
  stopRoute,
  callRoute,
  keeperRoute,
];
