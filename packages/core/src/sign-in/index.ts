export * from "./api";
export * from "./codes";
export * from "./limits";
