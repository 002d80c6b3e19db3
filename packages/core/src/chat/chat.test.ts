import { expect, it } from "vitest";
import { MINUTE } from "../engine";
import { Replica } from "../sync";
import { quinta, withKeepers } from "../testing";
import { conversationView, openingView, unreadInInvitesView, unreadView } from "./views";

const sightOf = ({ rows, userId }) => ({ db: rows, userId, now: 0 });

async function chatting() {
  const fc = await quinta({ players: 4 });
  await fc.at("12/05 09:00");
  const hiring = await withKeepers(fc);
  const inviteId = await hiring.invite(hiring.k1);
  const message = (channelId, text) => ({ id: fc.backend.newId(), channelId, text });
  const say = (person, channelId, text) => person.try("sendMessage", message(channelId, text));
  const view = async (person, channelId, from = 1) =>
    conversationView(sightOf(await person.phone()), channelId, from);
  const read = async (person, channelId) =>
    (await view(person, channelId)).lines.map(({ author, text }) => `${author}: ${text}`);
  return { ...fc, ...hiring, inviteId, message, say, view, read };
}

it("chat on a bad line: two offline messages, a restart and a lost answer give both admins exactly two", async () => {
  const { k1, k2, p, inviteId, message, read, backend } = await chatting();
  const phone = await k1.phone();
  phone.tap("sendMessage", message(inviteId, "Tem vestiário?"));
  phone.tap("sendMessage", message(inviteId, "Levo luva"));

  const restarted = new Replica(
    k1.userId,
    { rows: [], cursors: [], outbox: [...phone.outbox] },
    expect.unreachable,
  );
  await backend.service.sync({ ...restarted.request(), ops: restarted.request().ops.slice(0, 1) });
  restarted.receive(await backend.service.sync(restarted.request()));

  expect(restarted.outbox).toEqual([]);
  for (const admin of [p(1), p(2)])
    expect(await read(admin, inviteId)).toEqual(["K1: Tem vestiário?", "K1: Levo luva"]);
  for (const other of [p(3), k2])
    expect((await other.phone()).rows.where("messages", {})).toEqual([]);
});

it("keeps players out of an invite's chat, and keepers out of the group's", async () => {
  const { k1, k2, p, inviteId, groupId, say, read } = await chatting();
  expect([
    await say(p(3), inviteId, "Oi"),
    await say(k2, inviteId, "Oi"),
    await say(k1, groupId, "Oi"),
  ]).toEqual(["not_found", "not_found", "not_a_member"]);
  await say(p(2), inviteId, "Vem?");
  await say(p(2), groupId, "Chamei o goleiro");
  expect(await read(k1, inviteId)).toEqual(["Quinta FC: Vem?"]);
  expect(await read(k1, groupId)).toEqual([]);
});

it("shows a newcomer no earlier chat", async () => {
  const { p, groupId, say, read, at, admit, stranger } = await chatting();
  await say(p(3), groupId, "Antes");
  await at("12/05 10:00");
  const newcomer = await admit(await stranger("Nina"));
  await say(p(3), groupId, "Depois");
  expect(await read(newcomer, groupId)).toEqual(["P03: Depois"]);
});

it("stops both sides' messages while one has blocked the other", async () => {
  const { k1, p, inviteId, say, tap } = await chatting();
  await tap(k1, "blockOtherSide", inviteId);
  expect([await say(p(1), inviteId, "Oi"), await say(k1, inviteId, "Oi")]).toEqual([
    "chat_blocked",
    "chat_blocked",
  ]);
  await tap(k1, "unblockOtherSide", inviteId);
  expect(await say(p(1), inviteId, "Oi")).toBeNull();
});

it("takes 2,000 characters and 100 messages in five minutes, and pages them", async () => {
  const { p, groupId, say, view, at, backend } = await chatting();
  expect([await say(p(4), groupId, "a".repeat(2001)), await say(p(4), groupId, " \n ")]).toEqual([
    "invalid",
    "invalid",
  ]);
  for (let n = 1; n <= 100; n++) expect(await say(p(3), groupId, `${n}`)).toBeNull();
  expect(await say(p(3), groupId, "101")).toBe("chat_too_fast");
  await at(backend.clock.now() + 5 * MINUTE);
  expect(await say(p(3), groupId, "a".repeat(2000))).toBeNull();

  const latest = await view(p(1), groupId, null);
  const more = await view(p(1), groupId, latest.earlier);
  const all = await view(p(1), groupId, -18);
  expect([latest, more, all].map(({ lines, earlier }) => [lines[0].text, earlier])).toEqual([
    ["88", 68],
    ["68", 48],
    ["1", null],
  ]);
});

it("counts as unread what others wrote after the mark, on every phone of the reader's", async () => {
  const { p, groupId, say } = await chatting();
  for (const n of [3, 1, 4]) await say(p(n), groupId, "Bora");
  const unread = async () => unreadView(sightOf(await p(1).phone()), groupId).count;
  expect(await unread()).toBe(2);
  await p(1).do("readChat", { channelId: groupId, upTo: 999 });
  await say(p(3), groupId, "E aí?");
  expect(await unread()).toBe(1);
});

it("counts an invite's unread messages for the side that has not read them", async () => {
  const { p, k1, inviteId, say } = await chatting();
  for (const text of ["Oi", "Qual é a quadra?"]) await say(k1, inviteId, text);
  const unread = async (person, side) => unreadInInvitesView(sightOf(await person.phone()), side);
  expect([await unread(p(2), "group"), await unread(p(2), "keeper")]).toEqual([2, 0]);
  expect(await unread(k1, "keeper")).toBe(0);
});

it("still counts what is written in an invite that has closed", async () => {
  const { p, k1, inviteId, say, tap } = await chatting();
  await tap(k1, "declineInvite", inviteId);
  await say(k1, inviteId, "Hoje não dá, mas meu irmão pode");
  expect(unreadInInvitesView(sightOf(await p(2).phone()), "group")).toBe(1);
});

it("orders messages by their arrival, whatever a phone's clock says", async () => {
  const { p, groupId, message, say, read } = await chatting();
  const phone = await p(3).phone();
  phone.skew = -60 * MINUTE;
  phone.tap("sendMessage", message(groupId, "Escrita antes"));
  await say(p(4), groupId, "Chegou antes");
  await phone.sync();
  expect(await read(p(1), groupId)).toEqual(["P04: Chegou antes", "P03: Escrita antes"]);
});

it("takes the chat from someone who left", async () => {
  const { p, groupId, say, read } = await chatting();
  await say(p(3), groupId, "Bora");
  await p(4).do("leaveGroup");
  expect([await read(p(4), groupId), await say(p(4), groupId, "Oi")]).toEqual([[], "not_a_member"]);
});

it("erases a deleted account's texts and name, also on other phones", async () => {
  const { p, groupId, say, backend } = await chatting();
  await say(p(3), groupId, "Meu segredo");
  const phone = await p(4).phone();
  await backend.service.eraseAccount(p(3).userId);
  const { lines } = conversationView(sightOf(await phone.sync()), groupId, 1);
  expect(lines).toMatchObject([{ text: null, author: null }]);
});

it.each([-3, 0, 3, 40, 600])(
  "takes a long queue from a phone whose clock is %i minutes ahead",
  async (minutes) => {
    const { p, groupId, message, at, backend } = await chatting();
    const phone = await p(3).phone();
    phone.skew = minutes * MINUTE;
    for (let n = 1; n <= 150; n++) {
      backend.clock.set(backend.clock.now() + MINUTE / 6);
      expect(phone.tap("sendMessage", message(groupId, `${n}`))).toBeNull();
    }
    await at(backend.clock.now());
    expect((await phone.sync()).failed).toEqual([]);
  },
);

it("opens at the first unread message, with a few drawn and the rest to come", async () => {
  const { p, groupId, say } = await chatting();
  for (let n = 1; n <= 70; n++) await say(p(n <= 25 ? 1 : 3), groupId, `${n}`);
  const sight = sightOf(await p(1).phone());
  expect(openingView(sight, groupId)).toEqual({ first: 26, from: 25, to: 44 });
  const { lines, later } = conversationView(sight, groupId, 25, 44);
  expect([lines[0].text, lines.at(-1).text, later]).toEqual(["25", "44", { from: 25, to: 64 }]);
  expect(conversationView(sight, groupId, 25, 64).later).toEqual({ from: 25, to: null });

  const after = async (upTo) => {
    await p(1).do("readChat", { channelId: groupId, upTo });
    return openingView(sightOf(await p(1).phone()), groupId);
  };
  expect([await after(68), await after(70)]).toEqual([{ first: 69, from: 51, to: null }, null]);
});

it("lets an author delete their message, and an admin anyone's in the group's chat alone", async () => {
  const { p, k1, groupId, inviteId, message, read } = await chatting();
  async function deleted(author, channelId, by) {
    const { id, text } = message(channelId, "Oi");
    await author.do("sendMessage", { id, channelId, text });
    return by.try("deleteMessage", { id, channelId });
  }
  expect([
    await deleted(p(3), groupId, p(3)),
    await deleted(p(3), groupId, p(2)),
    await deleted(p(3), groupId, p(4)),
    await deleted(k1, inviteId, k1),
    await deleted(k1, inviteId, p(1)),
    await deleted(p(1), inviteId, k1),
  ]).toEqual([null, null, "not_allowed", null, "not_allowed", "not_allowed"]);
  expect(await read(p(4), groupId)).toEqual(["P03: null", "P03: null", "P03: Oi"]);
  expect(await read(p(2), inviteId)).toEqual(["K1: null", "K1: Oi", "P01: Oi"]);
});
