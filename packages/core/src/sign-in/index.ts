export * from "./api";
export * from "./codes";
export * from "./downloads";
export * from "./limits";
