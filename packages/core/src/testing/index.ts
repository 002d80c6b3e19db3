export { memoryBackend, repeatableIds } from "./backend";
export type { Backend } from "./backend";
export { Person, PROFILE } from "./person";
export { Phone } from "./phone";
export { Dice } from "./play";
export { foundQuinta, quinta, QUINTA_FC, when } from "./quinta";
export type { Quinta, QuintaOptions } from "./quinta";
export { PLAYS, simulate } from "./simulation";
export { createStandIn } from "./stand-in";
