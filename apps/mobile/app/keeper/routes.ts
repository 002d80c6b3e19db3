export const keeperRoutes = {};
