import type { RefusalCode } from "../engine/refusal";
import type { CommandName } from "../rulebook";
import type { Backend } from "./backend";
import { Phone } from "./phone";

/** A made-up user who acts straight on the server, or through a phone. */
export class Person {
  /** Filled into every input that leaves them out: the group, the game, their own membership. */
  defaults: { groupId?: string; sessionId?: string; membershipId?: string } = {};

  private constructor(
    private readonly backend: Backend,
    readonly name: string,
    readonly contact: string,
    readonly userId: string,
  ) {}

  static async signUp(backend: Backend, key: string, profile: object = {}): Promise<Person> {
    const contact = `${key.toLowerCase()}@example.com`;
    const fields = { ...PROFILE, name: key, ...profile };
    const person = new Person(backend, fields.name, contact, await backend.account(contact));
    await person.do("saveProfile", fields);
    return person;
  }

  /** Their membership in the group of `defaults`. */
  get id(): string {
    return this.defaults.membershipId ?? "";
  }

  /** Null when the server accepts it. */
  async try(command: CommandName, input: object = {}): Promise<RefusalCode | null> {
    const { service, clock } = this.backend;
    const op = {
      id: this.backend.newId(),
      command,
      input: { ...this.defaults, ...input },
      actedAt: clock.now(),
    };
    const [result] = await service.push(this.userId, [op]);
    return result?.refusal?.code ?? null;
  }

  async do(command: CommandName, input: object = {}): Promise<void> {
    const code = await this.try(command, input);
    if (code) throw new Error(`${this.name}'s ${command} was refused: ${code}`);
  }

  /** A new phone of theirs, already synced. */
  phone(): Promise<Phone> {
    return new Phone(this.backend, this.userId, this.defaults).sync();
  }
}

export const PROFILE = {
  nickname: "",
  position: "MID",
  city: "São Paulo",
  state: "SP",
  lat: null,
  lng: null,
  isGoalkeeperFreelancer: false,
  language: "pt",
} as const;
