export * from "./deliveries";
export * from "./glance";
export * from "./groups";
export * from "./inbox";
export * from "./previews";
