// Written from the table "Links that need no account" of docs/privacy.md.
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { Browser } from "../testing/browser";
import { linkedGroup } from "../testing/linked-group";
import { startTestServer } from "../testing/test-server";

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
  contact: /p0\d@example/,
  pin: /23\.52|46\.70/,
};
const LIST = ["group", "when", "venue", "answered", "ownName"];

let server, fc, paths, picker;
beforeAll(async () => {
  server = await startTestServer();
  fc = await linkedGroup(server.backend, ["Zeca", "Livre"], { group: { guestsAllowed: true } });
  await fc.confirm(fc.p(2));
  await fc.p(2).do("addGuest", { guestId: randomUUID(), name: "Convidadinho" });
  for (const [description, membershipId, cents] of [
    ["Churrasco", fc.ids.Zeca, 3111],
    ["Caneca", fc.p(2).id, 4222],
  ]) {
    const people = [{ membershipId, cents }];
    await fc.owner.do("addCharges", { key: randomUUID(), description, date: "2027-05-11", people });
  }
  const list = await fc.listPath();
  picker = await (await new Browser(server.url).open(list)).press("Vou", { person: fc.ids.Zeca });
  paths = {
    list,
    personal: await fc.personalPath(fc.ids.Zeca),
    pay: await fc.payPath(fc.ids.Zeca),
  };
});
afterAll(() => server.close());

/** The facts that the markup holds. Secrets and others' ids are never allowed. */
async function factsIn({ html }) {
  const { key } = (await fc.rows()).get("listLinks", fc.groupId);
  const secrets = Object.values(paths).map((path) => path.slice(-20));
  const people = fc.people.flatMap(({ id, userId }) => [id, userId]);
  for (const never of [fc.inviteCode, key, ...people]) expect(html).not.toContain(never);
  expect(secrets.filter((secret) => html.includes(secret))).toEqual([]);
  const markup = html.replace(/<svg.*<\/svg>/s, "");
  return Object.keys(FACTS).filter((fact) => FACTS[fact].test(markup));
}
const read = (path, headers) => new Browser(server.url, headers).open(path);
const sorted = (facts) => [...facts].sort();

describe("whoever holds", () => {
  it.each([
    ["list", [...LIST, "freeName"]],
    ["personal", LIST],
    ["pay", ["group", "ownName", "ownDebt", "pixKey"]],
  ])("a %s link sees only its part", async (link, allowed) => {
    expect(sorted(await factsIn(await read(paths[link])))).toEqual(sorted(allowed));
  });

  it("a name that they picked sees no money", async () => {
    expect(sorted(await factsIn(await picker.open(paths.list)))).toEqual(sorted(LIST));
  });
});

it("shows a stranger nothing, whether a secret is nearly right or is another page's", async () => {
  const all = Object.values(paths);
  const cut = (path) => [path.slice(0, path.lastIndexOf("/")), path.slice(path.lastIndexOf("/"))];
  const guesses = [
    ...all.map((path) => path.slice(0, -1) + (path.endsWith("0") ? "1" : "0")),
    ...all.map((path) => path.slice(0, -1)),
    ...all.flatMap((a) => all.flatMap((b) => (a === b ? [] : cut(a)[0] + cut(b)[1]))),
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
    const allowed = link === "pay" ? [] : ["when"];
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
