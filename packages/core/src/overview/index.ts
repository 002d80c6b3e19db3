export * from "./deliveries";
export * from "./glance";
export * from "./groups";
export * from "./inbox";
export type { InvitePreview } from "./invite-preview";
export * from "./previews";
export * from "./op-subject";
export * from "./to-do";
