import { describe, expect, it } from "vitest";
import { quinta } from "../testing";
import { inboxView, wordingView } from "./inbox";

async function toldTo(fc, person) {
  const { rows: db, userId } = await person.phone();
  const sight = { db, userId, now: fc.backend.clock.now() };
  return inboxView(sight).map((notice) => wordingView(sight, notice, "pt").text);
}

describe("when a co-admin deletes their account", () => {
  const CONTACT = "+5511987654321";
  const OTHER_KEY = "caixa@example.com";

  async function keyAfter(group, names = { 2: "Carlos Silva" }) {
    const profile = (n) => (names[n] ? { name: names[n] } : {});
    const fc = await quinta({ players: 3, group, profile });
    await fc.backend.service.eraseAccount(fc.p(2).userId, CONTACT);
    const { pixKey, payeeName } = fc.db.get("groups", fc.groupId);
    return { pixKey, payeeName, told: await toldTo(fc, fc.p(1)) };
  }

  it.each([
    [CONTACT, "Carlos Silva"],
    [CONTACT, "Caixa da pelada"],
    [OTHER_KEY, "CARLOS EDUARDO DA SILVA"],
  ])("the key %s, of %s, is cleared and the owner told", async (pixKey, payeeName) => {
    expect(await keyAfter({ pixKey, payeeName })).toEqual({
      pixKey: null,
      payeeName: null,
      told: [expect.stringContaining("a chave foi apagada")],
    });
  });

  it.each([
    ["Carlos Souza", { 2: "Carlos Silva" }],
    ["Carlos Souza", { 2: "Carlos" }],
    ["Carlos Silva", { 1: "Carlos Silva", 2: "Carlos Silva" }],
  ])("a key of %s stays in a group of %o", async (payeeName, names) => {
    const group = { pixKey: OTHER_KEY, payeeName };
    expect(await keyAfter(group, names)).toEqual({ ...group, told: [] });
  });
});

describe("an offer of the group", () => {
  async function offered() {
    const fc = await quinta({ players: 3 });
    await fc.p(1).do("offerGroup", { membershipId: fc.p(3).id });
    return fc;
  }

  it("that is accepted tells both that the key is cleared", async () => {
    const fc = await offered();
    await fc.p(3).do("answerGroupOffer", { accept: true });
    expect(await toldTo(fc, fc.p(1))).toEqual([
      "P03 aceitou e agora organiza Quinta FC. A chave Pix foi apagada.",
    ]);
    expect(await toldTo(fc, fc.p(3))).toContainEqual(expect.stringContaining("cadastre a sua"));
  });

  it.each([
    ["answerGroupOffer", { accept: false }],
    ["leaveGroup", {}],
  ])("that ends with %s tells the owner", async (command, input) => {
    const fc = await offered();
    await fc.p(3).do(command, input);
    expect(await toldTo(fc, fc.p(1))).toEqual([
      "P03 não vai assumir Quinta FC. Você continua organizando.",
    ]);
  });
});

it("someone who is removed is told once, unless they had already left", async () => {
  const fc = await quinta({ players: 4 });
  await fc.p(4).do("leaveGroup");
  for (const n of [3, 3, 4]) await fc.p(2).do("removeMember", { membershipId: fc.p(n).id });
  expect(await toldTo(fc, fc.p(3))).toEqual(["Um admin removeu você de Quinta FC."]);
  expect(await toldTo(fc, fc.p(4))).toEqual([]);
});
