export { MAX_MESSAGE_LENGTH } from "./send";
export * from "./views";
