// Written from the table "Links that need no account" of docs/privacy.md.
import { randomUUID } from "node:crypto";
import { callPath, keeperPagePath, PAGES_ROOT, secretIdFrom } from "@pelada/core";
import { callFor, OWN_CLIENT, withKeepers } from "@pelada/core/testing";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { makeMessageLink } from "../notices/message-links";
import { Browser } from "../testing/browser";
import { linkedGroup } from "../testing/linked-group";
import { startTestServer } from "../testing/test-server";
import { PAGE_ROUTES } from "./routes";

const FACTS = {
  group: /Quinta FC/,
  when: /13\/05/,
  venue: /Arena Lapa/,
  answered: /P02|Convidadinho/,
  silentWithAccount: /P03|P01/,
  freeName: /Livre/,
  ownName: /Zeca/,
  ownDebt: /Churrasco|31[,.]11/,
  othersDebt: /Caneca|42[,.]22/,
  fees: /12,50|60,00/,
  pixKey: /tesoureiro|Beto Exemplo/,
  contact: /p0\d@example|k1@example/,
  pin: /23\.5|46\.7/,
  notice: /quer saber se você vai/,
  callPrice: /R\$.77/,
  offer: /88,88/,
  keeper: /\bK1\b|Paredão|45,90/,
  keepersGames: /20\/05|Turma do bairro|Quadra do bairro/,
};
const LIST = ["group", "when", "venue", "answered", "ownName"];
/** For each link: what its holder sees, and what a chat's preview of it does. */
const SHOWN = {
  list: [[...LIST, "freeName"], ["when"]],
  personal: [[...LIST, "ownDebt"], ["when"]],
  pay: [["group", "ownName", "ownDebt", "pixKey"], []],
  message: [["group", "when", "venue", "notice"], ["when"]],
  stop: [[], []],
  call: [["group", "when", "venue", "callPrice"], ["when"]],
  keeper: [["keeper"], []],
};
/** It ends each text that a user types here. */
const TAG = "<i>";

let server, fc, paths, picker;
beforeAll(async () => {
  server = await startTestServer();
  fc = await linkedGroup(server.backend, ["Zeca", `Livre${TAG}`], {
    group: { guestsAllowed: true, name: `Quinta FC${TAG}`, venueName: `Arena Lapa${TAG}` },
  });
  await fc.confirm(fc.p(2));
  await fc.p(2).do("addGuest", { guestId: randomUUID(), name: `Convidadinho${TAG}` });
  for (const [description, membershipId, cents] of [
    [`Churrasco${TAG}`, fc.ids.Zeca, 3111],
    ["Caneca", fc.p(2).id, 4222],
  ]) {
    const people = [{ membershipId, cents }];
    await fc.owner.do("addCharges", { key: randomUUID(), description, date: "2027-05-11", people });
  }
  const list = await fc.listPath();
  picker = await (await new Browser(server.url).open(list)).press("Vou", { person: fc.ids.Zeca });

  const { k1, k2, book } = await withKeepers(fc, {
    lat: -23.51194,
    lng: -46.72481,
    bio: `Paredão${TAG}`,
  });
  const pageKey = randomUUID();
  await k1.do("setKeeperPage", { key: pageKey });
  await book(k1, { sessionId: fc.weekly(2) });
  const own = { ...OWN_CLIENT, client: "Turma do bairro", date: "2027-05-15" };
  await k1.do("addOutsideBooking", { ...own, bookingId: randomUUID() });
  const call = await callFor(fc, { priceCents: 7700 });
  expect(await call.offer(k2, 8888)).toBeNull();

  await fc.owner.do("nudgeSilent");
  const { userId, rows } = await fc.p(3).phone();
  const noticeIds = rows.where("notices", { userId }).map(({ id }) => id);
  const sent = { userId, noticeIds, urgent: false, sentAt: server.clock() };
  const secret = await makeMessageLink(server.database, sent);
  paths = {
    list,
    personal: await fc.personalPath(fc.ids.Zeca),
    pay: await fc.payPath(fc.ids.Zeca),
    message: `/p/a/${secret}`,
    stop: `/p/parar/${secret}`,
    call: callPath(call.callId),
    keeper: keeperPagePath(secretIdFrom(pageKey)),
  };
});
afterAll(() => server.close());

/** The facts that the markup holds. Secrets, others' ids and users' tags are never allowed. */
async function factsIn({ html }) {
  const { key } = (await fc.rows()).get("listLinks", fc.groupId);
  const secrets = Object.values(paths).map((path) => path.slice(-16));
  const people = fc.people.flatMap(({ id, userId }) => [id, userId]);
  for (const never of [TAG, fc.inviteCode, key, ...people]) expect(html).not.toContain(never);
  expect(secrets.filter((secret) => html.includes(secret))).toEqual([]);
  const markup = html.replace(/<svg.*<\/svg>/s, "");
  return Object.keys(FACTS).filter((fact) => FACTS[fact].test(markup));
}
const read = (path, headers) => new Browser(server.url, headers).open(path);
const sorted = (facts) => [...facts].sort();

const cut = (path) => [path.slice(0, path.lastIndexOf("/")), path.slice(path.lastIndexOf("/"))];

it("has a link to every page", () => {
  expect(sorted(Object.keys(SHOWN).map((link) => `${cut(paths[link])[0]}/:secret`))).toEqual(
    sorted(PAGE_ROUTES.map(({ path }) => PAGES_ROOT + path)),
  );
});

describe("whoever holds", () => {
  it.each(Object.keys(SHOWN))("a %s link sees only its part", async (link) => {
    const page = await read(paths[link]);
    expect(page.status).toBe(200);
    expect(sorted(await factsIn(page))).toEqual(sorted(SHOWN[link][0]));
  });

  it("a name that they picked sees no money", async () => {
    expect(sorted(await factsIn(await picker.open(paths.list)))).toEqual(sorted(LIST));
  });
});

it("shows a stranger nothing, whether a secret is nearly right or is another page's", async () => {
  const all = Object.values(paths);
  const guesses = [
    ...all.map((path) => path.slice(0, -1) + (path.endsWith("0") ? "1" : "0")),
    ...all.map((path) => path.slice(0, -1)),
    ...all
      .flatMap((a) => all.map((b) => cut(a)[0] + cut(b)[1]))
      .filter((path) => !all.includes(path)),
    paths.list.split(".")[0],
  ];
  const nothing = await read("/p/nada");
  expect(await factsIn(nothing)).toEqual([]);
  for (const guess of guesses) {
    expect(await read(guess), guess).toMatchObject({ status: 404, html: nothing.html });
  }
});

it("gives a previewer no name or amount, and puts none in a page's head", async () => {
  for (const [link, path] of Object.entries(paths)) {
    const [, allowed] = SHOWN[link];
    for (const agent of ["WhatsApp/2.24.1 A", "facebookexternalhit/1.1", "TelegramBot"]) {
      expect(await factsIn(await read(path, { "user-agent": agent }))).toEqual(allowed);
    }
    const [head] = (await read(path)).html.split("</head>");
    expect(await factsIn({ html: head })).toEqual(allowed);
  }
});

it("changes nothing when a link is opened", async () => {
  const versions = () => server.database.query("select id, version from scopes order by id");
  const before = await versions();
  for (const path of Object.values(paths)) {
    await read(`${path}?going=0&want=keep`);
    await picker.open(path);
    await fetch(server.url + path, { method: "HEAD" });
  }
  expect(await versions()).toEqual(before);
});
