export { currentGames, gameState, isDormant, nextGame } from "./game";
export type { GameState } from "./game";
export * from "./local-time";
export { CANCEL_CAUSES } from "./rows";
export type { Break, Session } from "./rows";
export * from "./views";
