import { getStates, type State } from "@brazilian-utils/brazilian-utils/get-states";
import { getTimezoneByState } from "@brazilian-utils/brazilian-utils/get-timezone-by-state";

export type StateCode = State["code"];

/** The 26 states and the Federal District, by name. */
export const STATES: readonly { code: StateCode; name: string }[] = getStates().map(
  ({ code, name }) => ({ code, name }),
);

export const STATE_CODES: readonly StateCode[] = STATES.map(({ code }) => code);

/** The zone of the state's capital. */
export function zoneOfState(state: StateCode): string {
  const zone = getTimezoneByState(state);
  if (!zone) throw new Error(`${state} is not a Brazilian state`);
  return zone;
}

/** Every IANA zone of Brazil: the capitals', and the three that hold no capital. */
export const BRAZIL_ZONES: readonly string[] = [
  ...new Set(STATE_CODES.map(zoneOfState)),
  "America/Eirunepe",
  "America/Noronha",
  "America/Santarem",
].sort();
