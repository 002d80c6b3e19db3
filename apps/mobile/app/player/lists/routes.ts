export const listsRoutes = {};
