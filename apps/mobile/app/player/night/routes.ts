export const nightRoutes = {};
