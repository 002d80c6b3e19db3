export { acceptedLines, canBeGuest, changesSomething, newAnswerOf } from "./accept";
export { MAX_LIST_PEOPLE, MAX_NAME_LENGTH } from "./limits";
export { personName } from "./name-only";
export type { ListAnswer } from "./parse";
export { pastePreview } from "./preview";
export type { Candidate, Choice, Preview, PreviewLine } from "./preview";
export { sharedListView } from "./share";
export * from "./views";
