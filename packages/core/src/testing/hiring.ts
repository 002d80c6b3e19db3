import type { InviteAction } from "../keepers/actions";
import { inviteDetail } from "../keepers/invite-views";
import { KEEPER_DEFAULTS } from "../keepers/profile";
import type { KeeperProfileFields } from "../keepers/profile";
import type { KeeperSlot } from "../keepers/rows";
import type { Person } from "./person";
import type { Quinta } from "./quinta";

/** A made-up keeper in São Paulo, free on Thursday evenings. The key is an example address. */
export function keeperFields(name: string, own: Partial<KeeperProfileFields> = {}) {
  return {
    ...KEEPER_DEFAULTS,
    priceCents: 4590,
    city: "São Paulo",
    state: "SP",
    pixKey: `pix.${name.toLowerCase()}@example.com`,
    payeeName: `${name} Exemplo`,
    slots: [{ weekday: 4, from: "18:00", to: "23:00" }],
    ...own,
  } satisfies KeeperProfileFields;
}

/** Quinta FC's dealings with K1 (R$ 45,90), K2 (R$ 50,00) and K3 (R$ 40,30), on any backend. */
export async function withKeepers(fc: Quinta, k1Fields: Partial<KeeperProfileFields> = {}) {
  async function keeper(name: string, own: Partial<KeeperProfileFields> = {}) {
    const person = await fc.stranger(name, { position: "GK" });
    await person.do("saveKeeperProfile", keeperFields(name, own));
    return person;
  }

  /** The invite as this person's phone shows it. */
  async function seenBy(person: Person, inviteId: string) {
    const { rows: db, userId } = await person.phone();
    return inviteDetail({ db, userId, now: fc.backend.clock.now() }, inviteId);
  }

  /** Gives the id of the keeper's open invite. */
  async function invite(to: Person, own: { slot?: KeeperSlot; sessionId?: string } = {}) {
    const keepers = [{ keeperId: to.userId, priceSeenCents: 1_000_000 }];
    await fc.p(1).do("inviteKeepers", { slot: 1, keepers, ...own });
    const sessionId = own.sessionId ?? fc.sessionId;
    const [sent] = (await to.phone()).rows.where("invites", { sessionId, booking: "sent" });
    return sent?.id ?? "";
  }

  /** Taps an action with the figures on that person's screen, and gives the refusal, if any. */
  async function attempt(person: Person, action: InviteAction, inviteId: string, extra = {}) {
    const shown = (await seenBy(person, inviteId))?.inputs[action];
    return person.try(action, { inviteId, ...shown, ...extra });
  }

  async function tap(person: Person, action: InviteAction, inviteId: string, extra = {}) {
    const refusal = await attempt(person, action, inviteId, extra);
    if (refusal) throw new Error(`${person.name}'s ${action} was refused: ${refusal}`);
  }

  async function book(person: Person, own: Parameters<typeof invite>[1] = {}) {
    const inviteId = await invite(person, own);
    await tap(person, "acceptInvite", inviteId);
    return inviteId;
  }

  const k1 = await keeper("K1", k1Fields);
  const k2 = await keeper("K2", { priceCents: 5000 });
  const k3 = await keeper("K3", { priceCents: 4030 });
  return { k1, k2, k3, keeper, seenBy, invite, attempt, tap, book };
}

export type Hiring = Awaited<ReturnType<typeof withKeepers>>;

/** A made-up client of a keeper's own. */
export const OWN_CLIENT = {
  client: "Turma do Zeca",
  venueName: "Quadra do bairro",
  startTime: "20:00",
  durationMin: 60,
  priceCents: 7000,
  weekly: true,
};

/** Offers R$ 40,00 a game, paid by the month. Gives the id of the invite, and of the booking to be. */
export async function offerWeekly(fc: Quinta, to: Person, own: object = {}) {
  await fc
    .p(1)
    .do("offerWeeklyBooking", { keeperId: to.userId, priceCents: 4000, monthly: true, ...own });
  const waiting = (await to.phone()).rows.where("invites", { booking: "sent" });
  return waiting.find(({ weeklyId }) => weeklyId !== null)?.id ?? "";
}
