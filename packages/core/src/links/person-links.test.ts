import { expect, test } from "vitest";
import { secretIdFrom, secretOf } from "../engine/secrets";
import { quintaWithPastes } from "../testing/pastes";
import { answerErrand } from "./answering";
import { doorOf } from "./doors";
import { groupLinksView, linksSentByView } from "./views";

/** The owner sends Nuno his link, and the co-admin sends Tadeu his, who answers by it. */
async function sentByTwo() {
  const club = await quintaWithPastes({ players: 3 });
  const { service, newId } = club.backend;
  await club.apply(club.preview("1. Tadeu\n2. Nuno"));
  async function send(admin, name) {
    const [{ id: membershipId }] = club.db.where("memberships", { name });
    const key = newId();
    await admin.do("makeAnswerLink", { key, membershipId });
    const secret = secretOf(secretIdFrom(key));
    return { by: "person", secret, userId: null, browser: name, membershipId };
  }
  const [nuno, tadeu] = [await send(club.p(1), "Nuno"), await send(club.p(2), "Tadeu")];
  const given = { going: true, revision: 0, sawPromotion: false };
  await service.attempt(await service.look((db, now) => answerErrand(db, now, tadeu, given)));
  const works = async (caller) => !!(await service.look((db, now) => doorOf(db, now, caller)));
  const sight = { db: club.db, now: club.backend.clock.now() };
  const waiting = () => groupLinksView(sight, club.groupId).lapsed.map(({ name }) => name);
  return { ...club, nuno, tadeu, send, works, sight, waiting };
}

test("no admin's phone gets a link's secret", async () => {
  const club = await sentByTwo();
  const held = JSON.stringify((await club.p(2).phone()).rows.where("personLinks", {}));
  expect(held).toContain(club.nuno.membershipId);
  expect(held.replaceAll("-", "")).not.toContain(club.nuno.secret);
});

test.each([
  ["is demoted", ({ p }) => p(1).do("setRole", { membershipId: p(2).id, role: "player" })],
  ["is removed", ({ p }) => p(1).do("removeMember", { membershipId: p(2).id })],
  ["leaves", ({ p }) => p(2).do("leaveGroup")],
  ["deletes his account", ({ p, backend }) => backend.service.eraseAccount(p(2).userId)],
])("when a co-admin %s, only the links that he sent end", async (_, loseRank) => {
  const club = await sentByTwo();
  const { nuno, tadeu } = club;
  const asked = [{ chargeId: club.backend.newId(), cents: 100, payments: 0 }];
  const key = club.backend.newId();
  await club.p(2).do("makePayLink", { key, membershipId: nuno.membershipId, asked });
  expect(linksSentByView(club.sight, club.p(2).id)).toMatchObject({
    answering: [{ name: "Tadeu" }],
    hasPayLinks: true,
  });
  expect(club.db.get("heldNames", tadeu.membershipId).how).toBe("sent");

  await loseRank(club);
  expect([await club.works(nuno), await club.works(tadeu)]).toEqual([true, false]);
  expect(club.db.where("personLinks", { kind: "pay" })).toEqual([]);
  expect(club.db.get("heldNames", tadeu.membershipId).how).toBe("picked");
  expect(club.db.where("notices", { kind: "links_ended" })).toMatchObject([
    { userId: club.p(1).userId, details: { lapsed: 1 } },
  ]);
  expect(club.waiting()).toEqual(["Tadeu"]);

  expect(await club.works(await club.send(club.p(1), "Tadeu"))).toBe(true);
  expect(club.waiting()).toEqual([]);
});
