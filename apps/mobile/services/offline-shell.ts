/** An installed app already holds its own code; see the `.web.ts` twin. */
export function keepShellOffline(): void {}
