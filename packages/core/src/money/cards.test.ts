import { describe, expect, it } from "vitest";
import { quintaWithBooks } from "../testing/quinta-with-books";
import { pixCardsView, pixCardView } from "./card-views";
import { ownDebtsView } from "./own-views";

async function withCard() {
  const fc = await quintaWithBooks();
  await fc.checkIn(fc.p(13));
  const card = await fc.postCard(fc.p(13));
  return { fc, card, shown: () => pixCardView(fc.sight(), fc.groupId, card.cardId) };
}

const sightOf = async (person) => ({
  db: (await person.phone()).rows,
  userId: person.userId,
  now: 0,
});

describe("a Pix card", () => {
  it("counts as nothing until an admin confirms it, and once if two do", async () => {
    const { fc, card, shown } = await withCard();
    await fc.p(13).do("claimPixCard", card);
    expect([fc.statesOf(fc.p(13)), fc.month().received]).toEqual([["claimed"], 0]);
    expect(await fc.p(13).try("confirmPixCard", card)).toBe("not_allowed");

    for (const admin of fc.range(1, 2)) await admin.do("confirmPixCard", card);
    expect([fc.statesOf(fc.p(13)), fc.month().received]).toEqual([["paid"], 1250]);
    expect(shown()).toMatchObject({ state: "paid", cents: 1250 });
    expect(fc.db.where("notices", { kind: "charge_claimed" })).toHaveLength(2);
    expect(fc.db.where("notices", { kind: "claim_confirmed" })).toHaveLength(1);
  });

  it("can be rejected, and claimed again", async () => {
    const { fc, card, shown } = await withCard();
    await fc.p(13).do("claimPixCard", card);
    await fc.p(2).do("rejectPixCard", card);
    expect([fc.statesOf(fc.p(13)), shown().state]).toEqual([["open"], "rejected"]);
    await fc.p(13).do("claimPixCard", card);
    expect(shown().state).toBe("claimed");
  });

  it("counts once an admin finds it in the bank, though another did not", async () => {
    const { fc, card, shown } = await withCard();
    await fc.p(13).do("claimPixCard", card);
    const phone = await fc.p(1).phone();
    phone.tap("confirmPixCard", card);
    await fc.p(2).do("rejectPixCard", card);
    await phone.sync();
    expect([shown().state, fc.month().received]).toEqual(["paid", 1250]);
    expect(await fc.p(2).try("rejectPixCard", card)).toBe("claim_answered");
  });

  it("keeps its claim through a cancellation, and confirming it makes credit", async () => {
    const { fc, card, shown } = await withCard();
    await fc.p(13).do("claimPixCard", card);
    await fc.p(1).do("cancelGame");
    expect(shown()).toMatchObject({ state: "claimed", cents: 1250 });
    await fc.p(1).do("confirmPixCard", card);
    expect([fc.creditOf(fc.p(13)), fc.month().received]).toEqual([1250, 1250]);
  });

  it.each(["before", "after"])("is one payment with a Pix marked %s the claim", async (order) => {
    const { fc, card, shown } = await withCard();
    if (order === "after") await fc.p(13).do("claimPixCard", card);
    await fc.p(1).do("markPaid", { method: "pix", charges: card.charges });
    if (order === "before") await fc.p(13).do("claimPixCard", card);
    await fc.p(2).try("confirmPixCard", card);
    expect([shown().state, fc.month().received]).toEqual(["paid", 1250]);
  });

  it("reaches only its payer and the admins, like the charge itself", async () => {
    const { fc, card } = await withCard();
    const seen = [];
    for (const n of [2, 13, 14]) {
      const sight = await sightOf(fc.p(n));
      seen.push([pixCardsView(sight, fc.groupId).length, sight.db.where("charges", {}).length]);
    }
    expect(seen).toEqual([
      [1, 1],
      [1, 1],
      [0, 0],
    ]);
    expect(await fc.p(14).try("claimPixCard", card)).toBe("not_allowed");
    const theirs = { cardId: fc.backend.newId(), chargeIds: [card.charges[0].chargeId] };
    expect(await fc.p(14).try("postPixCard", theirs)).toBe("not_found");
  });

  it("uses a changed key, and says so", async () => {
    const { fc, shown } = await withCard();
    expect(shown().keyChanged).toBe(false);
    await fc.p(1).do("editGroup", { changes: { pixKey: "novo@example.com" } });
    expect(shown()).toMatchObject({ keyChanged: true, group: { pixKey: "novo@example.com" } });
  });

  it("lets a host pay for themselves and their guest together", async () => {
    const fc = await quintaWithBooks();
    const guest = { id: fc.backend.newId() };
    await fc
      .p(1)
      .do("addGuest", { guestId: guest.id, name: "Zé", hostId: fc.p(13).id, checkedIn: true });
    await fc.checkIn(fc.p(13));
    expect(ownDebtsView(await sightOf(fc.p(13)))).toMatchObject([{ openCents: 2500 }]);

    const card = await fc.postCard(fc.p(13));
    await fc.p(13).do("claimPixCard", card);
    await fc.p(1).do("confirmPixCard", card);
    expect([guest, fc.p(13)].map(fc.statesOf)).toEqual([["paid"], ["paid"]]);
  });

  it("lets someone who was removed see and pay their debt", async () => {
    const fc = await quintaWithBooks();
    await fc.checkIn(fc.p(13));
    await fc.p(1).do("removeMember", { membershipId: fc.p(13).id });
    expect(ownDebtsView(await sightOf(fc.p(13)))).toMatchObject([
      { openCents: 1250, group: { name: "Quinta FC", pixKey: "tesoureiro@example.com" } },
    ]);

    const card = await fc.postCard(fc.p(13));
    await fc.p(13).do("claimPixCard", card);
    await fc.p(1).do("confirmPixCard", card);
    expect(ownDebtsView(await sightOf(fc.p(13)))).toEqual([]);
  });
});
