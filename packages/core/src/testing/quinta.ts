import { GROUP_DEFAULTS } from "../schedule/group";
import type { GroupFields } from "../schedule/group";
import { groupIdOf, membershipIdOf } from "../people/rows";
import { instantOf } from "../schedule/local-time";
import { weeklyGameId } from "../schedule/series";
import { memoryBackend } from "./backend";
import type { Backend } from "./backend";
import { Person } from "./person";

/** A made-up group. The Pix key is an example address. */
export const QUINTA_FC: GroupFields = {
  ...GROUP_DEFAULTS,
  name: "Quinta FC",
  weekday: 4,
  startTime: "20:00",
  durationMin: 90,
  venueName: "Arena Lapa",
  lat: -23.5226,
  lng: -46.7029,
  city: "São Paulo",
  state: "SP",
  zone: "America/Sao_Paulo",
  monthlyFeeCents: 6000,
  dailyFeeCents: 1250,
  pixKey: "tesoureiro@example.com",
  payeeName: "Beto Exemplo",
};

/** "13/05 20:00", "13/05 19:59:59" or "06/01/2028 20:00". The year is 2027 unless given. */
export function when(text: string, zone = QUINTA_FC.zone): number {
  const [date = "", time = "00:00"] = text.split(" ");
  const [day = "", month = "", year = "2027"] = date.split("/");
  return instantOf(`${year}-${month}-${day}`, time, zone);
}

export interface QuintaOptions {
  players?: number;
  group?: Partial<GroupFields>;
  /** When the group is made. */
  founded?: number;
  /** Which weekly game is "the game", from 0. */
  game?: number;
  /** Profile fields for player n, from 1. */
  profile?: (n: number) => object;
}

/**
 * Quinta FC, made on 03/05: P01 owns it, P02 is a co-admin, P01–P12 are monthly and P13–P28 daily.
 * "The game" is the second, on Thursday 13/05.
 */
export async function foundQuinta(backend: Backend, options: QuintaOptions = {}) {
  const { players = 28, founded = when("03/05 09:00"), game = 1, profile } = options;
  const fields = { ...QUINTA_FC, ...options.group };
  backend.clock.set(founded);
  const people: Person[] = [];
  for (let n = 1; n <= players; n++) {
    people.push(await Person.signUp(backend, `P${String(n).padStart(2, "0")}`, profile?.(n)));
  }
  const p = (n: number): Person => {
    const person = people[n - 1];
    if (!person) throw new Error(`There is no player ${n}`);
    return person;
  };
  const key = backend.newId();
  const groupId = groupIdOf(p(1).userId, key);
  const sessionId = weeklyGameId(groupId, game);
  await p(1).do("createGroup", { ...fields, key });
  const inviteCode = (await p(1).phone()).rows.get("groups", groupId)?.inviteCode ?? "";

  const admit = async (person: Person) => {
    person.defaults = { groupId, sessionId, membershipId: membershipIdOf(groupId, person.userId) };
    await person.do("joinGroup", { code: inviteCode });
    return person;
  };
  for (const person of people) await admit(person);
  for (const { id } of people.slice(0, 12)) {
    await p(1).do("setBilling", { membershipId: id, billing: "monthly" });
  }
  if (players > 1) await p(1).do("setRole", { membershipId: p(2).id, role: "coadmin" });

  const range = (from: number, to: number) => people.slice(from - 1, to);
  /** Moves the clock, and sweeps. */
  const at = async (time: string | number) => {
    backend.clock.set(typeof time === "string" ? when(time, fields.zone) : time);
    await backend.service.sweep();
  };
  const confirm = async (...who: Person[]) => {
    for (const person of who) await person.do("answer", { going: true });
  };
  return {
    backend,
    groupId,
    sessionId,
    inviteCode,
    people,
    p,
    range,
    at,
    confirm,
    admit,
    weekly: (ordinal: number) => weeklyGameId(groupId, ordinal),
    /** Someone with an account who is not in the group, but aims their ops at it. */
    async stranger(name: string, own: object = {}) {
      const person = await Person.signUp(backend, name, own);
      person.defaults = { groupId, sessionId };
      return person;
    },
    /** On 11/05, P01–P15 confirm in that order, and P16 and P17 wait. */
    async fullList() {
      await at("11/05 09:00");
      await confirm(...range(1, 17));
    },
  };
}

export type Quinta = Awaited<ReturnType<typeof foundQuinta>>;

/** Quinta FC in memory. `db` reads every row on its server. */
export async function quinta(options?: QuintaOptions) {
  const backend = memoryBackend();
  return { ...(await foundQuinta(backend, options)), db: backend.store.rows };
}
