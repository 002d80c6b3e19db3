// All that the app needs before sign-in, which a browser downloads without the rest of the rules.
export { Boxed } from "./engine/filing";
export * from "./input/contact";
export * from "./input/date-words";
export * from "./input/invite-link";
export * from "./input/phone";
export * from "./sign-in/api";
