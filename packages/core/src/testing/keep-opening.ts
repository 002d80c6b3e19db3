import { when } from "./quinta";
import type { Quinta } from "./quinta";

/** For tests: like `fc.at`, for a group whose members open the app, so that it never sleeps. */
export async function keepOpening(fc: Quinta, until: string | number): Promise<void> {
  const moment = typeof until === "string" ? when(until) : until;
  fc.backend.clock.set(moment);
  await fc.p(1).do("openGroup");
  await fc.at(moment);
}
