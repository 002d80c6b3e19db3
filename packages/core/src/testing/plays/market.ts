import { secretIdFrom } from "../../engine/secrets";
import { townsOf } from "../../keepers/availability";
import { holdsSlot } from "../../keepers/lifecycle";
import { KEEPER_DEFAULTS } from "../../keepers/profile";
import { KEEPER_SLOTS } from "../../keepers/rows";
import type { market } from "../../market/topic";
import { isClientGroup } from "../../people/rows";
import { addDays, localDate } from "../../schedule/local-time";
import { withKeepers } from "../hiring";
import { must } from "../play";
import type { Play, Turn } from "../play";

/** The links that have been shared, with what their pages showed. */
let shared: { callId: string; revision: number; endsAt: number }[] = [];
let pageKeys: string[] = [];

const anOffer = ({ db, dice }: Turn) => dice.pick(db.where("offers", {}));
const aLink = ({ dice }: Turn) => dice.pick(shared.slice(-4));

export const marketPlay: Play<typeof market> = {
  forget() {
    [shared, pageKeys] = [[], []];
  },
  async setUp(fc) {
    const otherCities = [{ city: "Osasco", state: "SP" as const }];
    const { k1, k2, k3 } = await withKeepers(fc, { slots: KEEPER_DEFAULTS.slots, otherCities });
    const [key, callId, sessionId] = [fc.backend.newId(), fc.backend.newId(), fc.weekly(2)];
    await k1.do("setKeeperPage", { key });
    await fc.p(1).do("openCall", {
      callId,
      sessionId,
      slot: 1,
      priceCents: 6000,
      choosing: true,
      listed: true,
    });
    const { revision = 0, endsAt = 0 } =
      (await fc.p(1).phone()).rows.get("sessions", sessionId) ?? {};
    for (const keeper of [k2, k3])
      await keeper.do("offerOnCall", { callId, revision, endsAt, cents: 7000 });
    [shared, pageKeys] = [[{ callId, revision, endsAt }], [secretIdFrom(key)]];
    return [k1, k2, k3, await fc.stranger("Newcomer")];
  },
  moves: {
    openCall({ place, db, dice, newId }) {
      if (!place?.game || place.me.role === "player") return null;
      const { id: sessionId, groupId, revision, endsAt } = place.game;
      const edited = dice.chance(30) ? dice.pick(db.where("calls", { sessionId })) : undefined;
      const callId = edited?.id ?? newId();
      shared.push({ callId, revision, endsAt });
      const terms = {
        priceCents: dice.pick([4593, 6000]),
        choosing: dice.chance(30),
        listed: dice.chance(50),
      };
      return {
        groupId,
        sessionId,
        callId,
        slot: edited?.slot ?? dice.pick(KEEPER_SLOTS),
        ...terms,
      };
    },
    closeCall({ db, dice }) {
      const call = dice.pick(db.where("calls", { state: "open" }));
      return call && dice.chance(20) ? { groupId: call.groupId, callId: call.id } : null;
    },
    takeCall(turn) {
      const link = aLink(turn);
      return link && { ...link, priceSeenCents: 4593 };
    },
    offerOnCall(turn) {
      const link = aLink(turn);
      return link && { ...link, cents: turn.dice.pick([5000, 7000]) };
    },
    withdrawOffer(turn) {
      const offer = anOffer(turn);
      return offer && turn.dice.chance(30) ? { callId: offer.callId } : null;
    },
    acceptOffer(turn) {
      const offer = anOffer(turn);
      return offer && { groupId: offer.groupId, offerId: offer.id, centsSeen: offer.cents };
    },
    declineOffer(turn) {
      const offer = anOffer(turn);
      return offer && turn.dice.chance(30) ? { groupId: offer.groupId, offerId: offer.id } : null;
    },
    setKeeperPage({ db, userId, dice, newId }) {
      if (!db.get("keeperProfiles", userId) || dice.chance(80)) return null;
      const key = dice.chance(70) ? newId() : null;
      if (key) pageKeys.push(secretIdFrom(key));
      return { key };
    },
    askKeeper({ dice, now }) {
      const pageKey = dice.pick(pageKeys);
      if (!pageKey || dice.chance(60)) return null;
      return {
        ...{
          pageKey,
          priceSeenCents: 5000,
          gameType: "futsal",
          city: dice.pick(["São Paulo", "Osasco"]),
        },
        date: addDays(localDate(now, "America/Sao_Paulo"), dice.between(0, 2)),
        ...{ startTime: dice.pick(["09:00", "20:00"]), durationMin: 60, venueName: "Quadra do Zé" },
      };
    },
  },
  check(db) {
    for (const call of db.where("calls", { state: "open" })) {
      const { sessionId, slot } = call;
      const game = db.get("sessions", sessionId);
      must(
        !db.where("invites", { sessionId, slot }).some(holdsSlot),
        "a filled slot has no open call",
      );
      must(
        game?.cancelledAt === null && game.startsAt === call.startsAt,
        "a call follows its game",
      );
      must(
        db.where("calls", { sessionId, slot, listed: true }).length <= 1,
        "a slot is listed once",
      );
    }
    for (const { callId, keeperId, startsAt } of db.where("offers", {})) {
      const call = db.get("calls", callId);
      must(
        call?.state === "open" && call.startsAt === startsAt,
        "an offer is for an open call, as it is",
      );
      must(!!db.get("keeperProfiles", keeperId), "an offer has a keeper");
    }
    for (const keeper of db.where("keeperProfiles", {})) {
      const rows = db.where("keeperTowns", { keeperId: keeper.id, priceCents: keeper.priceCents });
      must(
        rows.length === townsOf(keeper).length - 1,
        "a keeper can be found in each of their cities",
      );
    }
    for (const { id: groupId } of db.where("groups", {}).filter(isClientGroup)) {
      must(db.where("memberships", { groupId, active: true }).length <= 1, "a client stays alone");
    }
  },
};
