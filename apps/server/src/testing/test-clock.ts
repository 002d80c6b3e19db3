import type { Clock } from "../clock";

/** Monday 10 May 2027, 12:00 in São Paulo. */
const START = Date.parse("2027-05-10T12:00:00-03:00");

export interface TestClock extends Clock {
  set(instant: number | string): void;
  advance(milliseconds: number): void;
}

/** A clock that stands still until it is moved. Instants are milliseconds or ISO text. */
export function createTestClock(start: number | string = START): TestClock {
  let now = new Date(start).getTime();
  return Object.assign(() => now, {
    set: (instant: number | string) => void (now = new Date(instant).getTime()),
    advance: (milliseconds: number) => void (now += milliseconds),
  });
}
