/** A phone already acts as the finger lifts; see the `.web.ts` twin. */
export function actOnLifting(): void {}
