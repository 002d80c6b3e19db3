export { currentGames, gameState, nextGame } from "./game";
export type { GameState } from "./game";
export * from "./local-time";
export type { Session } from "./rows";
