import type { Context } from "../engine/context";

/**
 * What a page asks of the rules, all or nothing. No device can send one: the right to it is a
 * link's secret, which each errand checks again under the group's lock.
 */
export function errand(
  groupId: string,
  userId: string,
  ...phases: ((ctx: Context<string>) => void)[]
) {
  return {
    seed: userId,
    userId,
    scopes: [groupId],
    reads: [],
    phases: phases as ((ctx: Context) => void)[],
  };
}
