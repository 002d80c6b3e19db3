// towns.ts is left out because its list is big: import it as "@pelada/core/towns".
export * from "./contact";
export * from "./coordinates";
export * from "./date-words";
export * from "./height";
export * from "./invite-link";
export type { Language } from "./language";
export * from "./money";
export * from "./phone";
export * from "./pix-code";
export * from "./pix-key";
export * from "./states";
export { cleanMultilineText, cleanText, foldText } from "./text";
export * from "./time";
