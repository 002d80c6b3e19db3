import { describe, expect, it } from "vitest";
import { LANGUAGES } from "../input/language";
import { asEmail, asSms } from "../notices/message";
import { isReminder } from "../notices/rows";
import { plainTermsOf, termsOf } from "../notices/terms";
import { withKeepers } from "../testing/hiring";
import { quinta } from "../testing/quinta";
import { dispatchesOf } from "./deliveries";
import { inboxView, wordingView } from "./inbox";
import { NOTICE_KINDS } from "./notice-kinds";

const ORIGIN = "https://pelada.example";

async function tuesday() {
  const fc = await quinta({ players: 4 });
  await fc.at("11/05 09:00");
  const source = {
    fetch: async (queries) =>
      queries.flatMap(({ table, match }) =>
        fc.db.where(table, match).map((row) => ({ table, row })),
      ),
    report: expect.unreachable,
  };
  // In the order of making, which the rows do not keep.
  const made = [];
  const handed = new Set();
  const note = () => made.push(...fc.db.where("notices", { urgent: true }).map(({ id }) => id));
  /** What would go to them now, of the notices that have not had their turn. */
  async function due({ userId }) {
    note();
    const noticeIds = [...new Set(made)].filter(
      (id) => !handed.has(id) && fc.db.get("notices", id).userId === userId,
    );
    for (const id of noticeIds) handed.add(id);
    const [dispatch] = await dispatchesOf(
      source,
      [{ userId, source: fc.groupId, urgent: true, noticeIds }],
      fc.backend.clock.now(),
    );
    return dispatch;
  }
  return {
    ...fc,
    due,
    lines: async (person) => (await due(person))?.lines.map(({ text }) => text) ?? [],
    async owner(...ops) {
      for (const [command, input] of ops) {
        await fc.p(1).do(command, input);
        note();
      }
    },
  };
}

const change = (changes) => ["changeGame", { changes }];
const BREAK = { from: "2027-05-13", to: "2027-05-26" };
const ARCHIVE = ["archiveGroup", { archived: true }];

describe("a message", () => {
  it.each([
    [[["cancelGame"], ["restoreGame"]], []],
    [
      [
        ["takeBreak", BREAK],
        ["endBreak", { date: BREAK.to }],
      ],
      [],
    ],
    [[["takeBreak", BREAK], ["restoreGame"]], []],
    [[ARCHIVE, ["archiveGroup", { archived: false }]], []],
    [[change({ startTime: "21:00" }), change({ startTime: "20:00" })], []],
    [
      [["cancelGame"], ["restoreGame"], ["cancelGame"]],
      ["O jogo de qui 13/05 20:00 foi cancelado"],
    ],
    [[change({ venueName: "Zé" }), ["cancelGame"]], ["O jogo de qui 13/05 20:00 foi cancelado"]],
    [[["takeBreak", BREAK]], ["Pausa: sem jogo de 13/05 a 26/05"]],
    [[ARCHIVE], ["Grupo arquivado: sem jogo a partir de qui 13/05 20:00"]],
    [
      [change({ startTime: "21:00" }), change({ date: "2027-05-12" }), change({ venueName: "Zé" })],
      ["O jogo de qui 13/05 20:00 passou para qua 12/05 21:00, em outro local"],
    ],
    [
      [change({ date: "2027-05-15" }), change({ date: "2027-05-16" })],
      ["O jogo de qui 13/05 20:00 passou para dom 16/05 20:00"],
    ],
    [
      [change({ startTime: "21:00", venueName: "Zé" }), change({ startTime: "20:00" })],
      ["Mudou o local do jogo de qui 13/05 20:00"],
    ],
  ])("says only what %j comes to", async (ops, expected) => {
    const fc = await tuesday();
    await fc.owner(...ops);
    expect(await fc.lines(fc.p(3))).toEqual(expected);
  });

  it("says that a game is back on to someone who was told that it was off", async () => {
    const fc = await tuesday();
    await fc.owner(["cancelGame"]);
    await fc.due(fc.p(3));
    await fc.owner(["restoreGame"]);
    expect(await fc.lines(fc.p(3))).toEqual([expect.stringMatching(/^Vai ter jogo qui 13\/05/)]);
  });

  it("says “you are in” only to those who still are, and nothing of a place won and lost", async () => {
    const fc = await tuesday();
    await fc.owner(change({ capacity: 2 }));
    await fc.confirm(...fc.people);
    await fc.owner(change({ capacity: 4 }), change({ capacity: 3 }));
    expect(await fc.lines(fc.p(3))).toContain("Você entrou na lista de qui 13/05 20:00");
    expect(await fc.lines(fc.p(4))).toEqual(["Mudou o jogo de qui 13/05 20:00"]);
  });

  it("tells of a keeper's acceptance on the day, and not before", async () => {
    const fc = await tuesday();
    const { k1, k2, book } = await withKeepers(fc);
    await fc.at("12/05 23:00");
    await book(k1);
    expect(await fc.lines(fc.p(2))).toEqual([]);
    await fc.at("13/05 08:00");
    await book(k2, { slot: 2 });
    expect(await fc.lines(fc.p(2))).toEqual(["O goleiro aceitou o jogo de qui 13/05 20:00"]);
  });

  it("tells the other side once of a booking's unread messages within 3 h of its game", async () => {
    const fc = await tuesday();
    const { k1, book } = await withKeepers(fc);
    const channelId = await book(k1);
    const say = (person) =>
      person.do("sendMessage", { id: fc.backend.newId(), channelId, text: "Qual quadra?" });
    const told = () => fc.db.where("notices", { kind: "booking_message" });
    const NEWS = ["Mensagem nova sobre o gol de qui 13/05 20:00"];
    await fc.at("13/05 16:59");
    await say(k1);
    expect(told()).toEqual([]);

    await fc.at("13/05 17:01");
    await say(k1);
    await say(k1);
    expect(told()).toHaveLength(2);
    await fc.p(1).do("readChat", { channelId, upTo: 3 });
    expect(await fc.lines(fc.p(1))).toEqual([]);
    expect(await fc.lines(fc.p(2))).toEqual(NEWS);

    await say(k1);
    expect(await fc.lines(fc.p(1))).toEqual(NEWS);
    await say(fc.p(1));
    expect(await fc.lines(k1)).toEqual(NEWS);
    expect(await fc.lines(fc.p(2))).toEqual([]);
    await fc.at("13/05 23:00");
    await fc.p(2).do("readChat", { channelId, upTo: 5 });
    await say(k1);
    expect(told()).toHaveLength(4);
  });

  it("tells of a booking's message that is still unread three hours before the game", async () => {
    const fc = await tuesday();
    const { k1, invite, tap } = await withKeepers(fc);
    const channelId = await invite(k1);
    await tap(k1, "acceptInvite", channelId);
    const say = (person) =>
      person.do("sendMessage", {
        groupId: fc.groupId,
        channelId,
        id: fc.backend.newId(),
        text: "?",
      });
    const told = () => fc.db.where("notices", { kind: "booking_message" }).map((n) => n.userId);
    await say(k1);
    await fc.p(1).do("readChat", { channelId, upTo: 1 });
    await say(fc.p(1));
    await fc.owner(change({ startTime: "20:30" }));
    await fc.at("13/05 17:29");
    expect(told()).toEqual([]);
    await fc.at("13/05 17:30");
    expect(told()).toEqual([k1.userId]);
    expect(await fc.lines(k1)).toContain("Mensagem nova sobre o gol de qui 13/05 20:30");
  });

  it("holds several pieces of news: all in an e-mail, and what fits in an SMS", async () => {
    const fc = await tuesday();
    const { k1, invite } = await withKeepers(fc);
    for (const week of [1, 2, 3]) await invite(k1, { sessionId: fc.weekly(week) });
    const dispatch = await fc.due(k1);
    expect(asEmail(dispatch, { read: ORIGIN, stop: ORIGIN }).text.match(/convite/g)).toHaveLength(
      3,
    );
    expect(asSms(dispatch, ORIGIN)).toMatch(
      /^Pelada: Voce tem um convite para o gol em qui \S+ 20:00, por R\$ \S+\. Mais 2 no link\. \S+$/,
    );
  });
});

describe("every kind", () => {
  const LONGEST = {
    ...{ date: "2027-05-15", startTime: "20:00", venueName: "Quadra do Zé", cents: 9_999_999 },
    ...{ from: "2027-05-15", to: "2027-05-29", was: { date: "2027-05-22", venueName: "Zé" } },
  };
  const inBoth = NOTICE_KINDS.flatMap((kind) => LANGUAGES.map((language) => ({ kind, language })));

  it("that is urgent says when, in one GSM-7 segment with a link of 56 characters", () => {
    const link = "https://".padEnd(56, "x");
    for (const { kind, language } of inBoth.filter(({ kind }) => kind.urgent)) {
      const line = { text: kind.urgent[language](plainTermsOf(LONGEST, language)) };
      const sms = asSms({ language, lines: [line, ...Array(9).fill(line)] }, link);
      expect(sms).toMatch(/^[A-Za-z0-9 $.,:/'()?!-]{1,160}$/);
      expect(sms).toMatch(/15\/05|May 15/);
      expect(sms).not.toMatch(/Ze\b/);
    }
  });

  it("has words for a notice that lacks its game's date", () => {
    for (const { kind, language } of inBoth) {
      const terms = termsOf({ cents: 100 }, {}, language);
      expect(Object.values(terms)).not.toContain(undefined);
      expect(kind[language](terms, {})).toMatch(/[.?]$/);
    }
  });

  it("has a name of its own, which says whether it is a reminder", () => {
    expect(new Set(NOTICE_KINDS.map(({ name }) => name)).size).toBe(NOTICE_KINDS.length);
    for (const { name, reminder } of NOTICE_KINDS) expect(isReminder(name), name).toBe(!!reminder);
  });
});

it("a notice keeps the date that it was sent about, and a change says old and new", async () => {
  const fc = await tuesday();
  await fc.owner(["cancelGame"], ["restoreGame"]);
  await fc.owner(change({ date: "2027-05-14", venueName: "Zé", capacity: 12 }));
  const sight = { db: fc.db, userId: fc.p(3).userId, now: fc.backend.clock.now() };
  const said = (kind, language) =>
    wordingView(
      sight,
      inboxView(sight).find((each) => each.kind === kind),
      language,
    ).text;
  expect(said("game_cancelled", "pt")).toBe("O jogo de qui., 13/05 às 20:00 foi cancelado.");
  expect(said("game_changed", "en")).toMatch(
    /^The game changed: Fri, May 14 at 20:00, Zé, 12 places\. Before: Thu, May 13 at 20:00, .+, 15 places\.$/,
  );
});
