import { expect, it } from "vitest";
import { runStep, stepOf } from "../sync/step";
import { callFor, quinta, withKeepers } from "../testing";
import { CALL_STATES, offerIdOf, stateOf } from "./rows";

const WORDS = {
  take: "takeCall",
  offer: "offerOnCall",
  withdraw: "withdrawOffer",
  edit: "openCall",
  close: "closeCall",
  accept: "acceptOffer",
  decline: "declineOffer",
};

// How a call gets there | its state | what K1 may do | what another keeper may | what an admin may.
const TABLE = `
  | open | take offer | take offer | edit close
  choosing | open | offer | offer | edit close
  offer | open | take offer withdraw | take offer | edit close accept decline
  choosing offer | open | offer withdraw | offer | edit close accept decline
  offer withdraw | open | take offer | take offer | edit close
  offer decline | open | take offer | take offer | edit close
  offer move | open | take offer | take offer | edit close
  offer bookedElsewhere | open | | take offer | edit close
  blocked | open | | take offer | edit close
  take | filled | | |
  offer accept | filled | | |
  offer byInvite | filled | | |
  take release | filled | | |
  offer close | closed | | | close
  offer cancelGame | closed | | | close
  offer cancelGame restoreGame | closed | | | close
  offer kickOff | closed | | | close`
  .trim()
  .split("\n")
  .map((line) => line.split("|").map((cell) => cell.trim()));

const words = (cell) => cell.split(" ").filter(Boolean);

it("covers every state of a call", () => {
  expect(new Set(TABLE.map(([, state]) => state))).toEqual(new Set(CALL_STATES));
});

it.each(TABLE)(
  "after '%s', a call is %s and allows its keeper [%s], another [%s] and admins [%s]",
  async (path, state, keeperMay, otherMay, adminMay) => {
    const fc = await quinta({ players: 3 });
    const { k1, k2, k3, book, invite, tap } = await withKeepers(fc);
    await fc.at("13/05 18:40");
    const choosing = path.includes("choosing");
    const call = await callFor(fc, { choosing });
    const { callId } = call;
    const input = () => ({
      ...{ ...fc.db.get("sessions", fc.sessionId), sessionId: fc.sessionId },
      ...{ callId, offerId: offerIdOf(callId, k1.userId), slot: 1, choosing, listed: true },
      ...{ priceCents: 6500, priceSeenCents: 6000, cents: 7000, centsSeen: 999_999 },
    });
    const steps = {
      choosing: () => undefined,
      move: () => fc.p(1).do("changeGame", { changes: { durationMin: 120 } }),
      bookedElsewhere: () => book(k1, { slot: 2 }),
      blocked: async () => tap(k1, "blockOtherSide", await invite(k1)),
      byInvite: () => book(k3),
      release: () => tap(fc.p(1), "cancelInvite", fc.db.where("invites", {})[0].id),
      cancelGame: () => fc.p(1).do("cancelGame", { reason: "Chuva" }),
      restoreGame: () => fc.p(1).do("restoreGame"),
      kickOff: () => fc.at("13/05 20:00"),
    };
    for (const word of words(path)) {
      const who = ["take", "offer", "withdraw"].includes(word) ? k1 : fc.p(1);
      await (steps[word]?.() ?? (word in WORDS && who.do(WORDS[word], input())));
    }
    const now = fc.backend.clock.now();
    expect(stateOf(fc.db.get("calls", callId), now)).toBe(state);

    function isTaken({ userId }, command) {
      const op = { id: fc.backend.newId(), command, input: input(), actedAt: now };
      const mark = fc.db.mark;
      const refusal = runStep(stepOf(op, userId), fc.db, () => true, { now, guessing: false });
      expect(refusal?.code).not.toBe("invalid");
      fc.db.undo(mark);
      return refusal === null;
    }
    const actors = [
      [k1, keeperMay],
      [k2, otherMay],
      [fc.p(3), otherMay],
      [fc.p(1), adminMay],
      [fc.p(2), adminMay],
    ];
    for (const [who, may] of actors) {
      expect(Object.keys(WORDS).filter((word) => isTaken(who, WORDS[word]))).toEqual(words(may));
    }
  },
);
