import fc from "fast-check";
import { expect, it } from "vitest";
import { Dice, Phone, Witness } from "../testing";
import { moneyPlay } from "../testing/plays/money";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { asSeen } from "./seen";

const { moves, check } = moneyPlay;
const OWN_MOVES = [
  ...["markPaid", "markPaid", "undoPayments", "waiveCharge", "payBack", "cancelCharges"],
  ...["confirmPixCard", "rejectPixCard"],
];

// The shared simulation spreads over every topic. This one keeps three people's money busy.
it("holds the books to the cent in any order of check-ins, claims, cancellations and repeats", async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat()))),
    async (numbers) => {
      const dice = new Dice(() => numbers.next().value);
      const club = await quintaWithBooks({ players: 4 });
      const { newId } = club.backend;
      const [guestId, payers] = [newId(), club.range(3, 4)];
      for (const { id } of payers)
        await club.p(1).do("setBilling", { membershipId: id, billing: "daily" });
      await club.p(1).do("addGuest", { guestId, name: "Zé", hostId: club.p(3).id });
      await club.p(1).do("editBooks", { changes: { open: true } });
      const witness = new Witness(club.db);
      const line = witness.beside(club.backend);
      const phones = await Promise.all(
        club.people.map(({ userId, defaults }) => new Phone(line, userId, defaults).sync()),
      );

      for (let turn = 0; turn < 150; turn++) {
        const n = dice.pick([1, 1, 1, 2, 2, 3, 4]);
        const phone = phones[n - 1];
        const move = (name) => [
          name,
          moves[name]({ db: phone.rows, dice, newId, place: { me: club.p(n) } }),
        ];
        const sessionId = club.weekly(dice.between(1, 3));
        const membershipId = dice.pick([guestId, ...payers.map(({ id }) => id)]);
        const checkIn = ["checkIn", { sessionId, membershipId, checkedIn: dice.chance(75) }];
        const [name, input] =
          n > 2
            ? move(dice.pick(["postPixCard", "claimPixCard"]))
            : dice.pick([
                ...[checkIn, checkIn, checkIn, ...OWN_MOVES.map(move)],
                [dice.pick(["cancelGame", "restoreGame", "restoreGame"]), { sessionId }],
                ["linkPerson", turn > 100 && { membershipId: guestId, memberId: club.p(4).id }],
              ]);
        if (input && !phone.tap(name, input)) witness.tapped(phone, phone.outbox.at(-1));
        // The other admin often marks the same money, without having heard.
        if (input && name === "markPaid" && dice.chance(50)) {
          const [other, [{ chargeId, cents }]] = [phones[2 - n], input.charges];
          const charge = other.rows.get("charges", chargeId);
          const too = charge && {
            ...input,
            markId: newId(),
            charges: [{ ...asSeen(charge), cents }],
          };
          if (too && !other.tap(name, too)) witness.tapped(other, other.outbox.at(-1));
        }
        if (dice.chance(20)) await phone.send();
        if (dice.chance(60)) await phone.sync();
        club.backend.clock.set(club.backend.clock.now() + 1000);
        check(club.db);
        witness.check();
        for (const { state } of club.db.where("charges", {})) seen.add(state);
      }

      for (const phone of phones) await phone.sync();
      check(club.db);
      witness.check();
      for (const { sessionId, membershipId } of club.db.where("attendances", { checkedIn: true })) {
        const isOn = club.db.get("sessions", sessionId).cancelledAt === null;
        // A waiver outlasts its game's cancellation.
        const standing = club.db
          .where("charges", { sessionId, membershipId })
          .filter(({ state }) => state !== "void" && (isOn || state !== "waived"));
        expect(standing).toHaveLength(isOn ? 1 : 0);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 25 });
  expect([...seen].sort()).toEqual(["claimed", "open", "paid", "void", "waived"]);
}, 120_000);
