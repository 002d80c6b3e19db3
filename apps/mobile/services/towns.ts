/** Brazil's towns are a part of the bundle that is only run once someone types a city. */
export const loadTowns = () => import("@pelada/core/towns");
