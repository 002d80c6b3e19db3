import type { Reader } from "../engine/query";
import type { Topic } from "../engine/topic";
import type { Group, Membership } from "../people/rows";
import type { CommandName, InputOf } from "../rulebook";
import type { Session } from "../schedule/rows";
import type { Person } from "./person";
import type { Quinta } from "./quinta";

export class Dice {
  constructor(private readonly next: () => number) {}

  /** Both ends included. */
  between(min: number, max: number): number {
    return min + (this.next() % (max - min + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<const Options extends readonly [unknown, ...unknown[]]>(options: Options): Options[number];
  pick<T>(options: readonly T[]): T | undefined;
  pick<T>(options: readonly T[]): T | undefined {
    return options[this.between(0, Math.max(options.length - 1, 0))];
  }
}

/** What one simulated user sees when choosing what to do. */
export interface Turn {
  db: Reader;
  userId: string;
  now: number;
  dice: Dice;
  newId: () => string;
  /** The link that someone sent them. */
  inviteCode: string;
  /** Missing for those who are in no group. Mostly the next game; any person of the group. */
  place?: { group: Group; me: Membership; game?: Session; person: Membership };
}

/**
 * A topic's part in the simulation. It must have a move for each of the topic's commands: an
 * input that this user might send now, or null.
 */
export interface Play<T extends Topic = Topic> {
  moves: {
    [Name in keyof T["commands"] & CommandName]: (turn: Turn) => InputOf<Name> | null | undefined;
  };
  /** Drops what its moves remember of the run before. */
  forget?(): void;
  /** Runs when the topic is in focus, and gives any further people who take turns. */
  setUp?(fc: Quinta): Promise<Person[]>;
  /** Throws if the server's rows break one of the topic's rules. Runs after every turn. */
  check?(db: Reader, now: number): void;
}

export function must(holds: boolean, rule: string): void {
  if (!holds) throw new Error(`Broken: ${rule}`);
}
