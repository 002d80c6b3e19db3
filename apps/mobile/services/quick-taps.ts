/** A phone already acts as the finger lifts, and has `TapGuard`; see the `.web.ts` twin. */
export function watchTaps(): void {}
