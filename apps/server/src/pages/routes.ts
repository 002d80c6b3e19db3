import type { PageRoute } from "./site";

/** Every light page. */
export const PAGE_ROUTES: PageRoute[] = [];
