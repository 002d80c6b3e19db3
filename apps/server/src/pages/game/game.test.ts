import { randomUUID } from "node:crypto";
import { attendanceIdOf, idOfSecret, membershipIdOf, NEW_NAMES_A_DAY } from "@pelada/core";
import { PROFILE, requestOf } from "@pelada/core/testing";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { Browser } from "../../testing/browser";
import { linkedGroup } from "../../testing/linked-group";
import { startTestServer } from "../../testing/test-server";
import { PAGE_LIMITS } from "../site";

let server, fc, path;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  fc = await linkedGroup(server.apart(), ["Zé", "Tadeu"], { group: { capacity: 4 } });
  path = await fc.listPath();
});

const visit = (at = path, headers = {}) => new Browser(server.url, headers).open(at);
const asZe = async () => (await visit()).press("Vou", { person: fc.ids["Zé"] });
const statusOf = async (id) =>
  (await fc.rows()).get("attendances", attendanceIdOf(fc.sessionId, id))?.status;
const namesOnRoster = async () =>
  (await fc.rows()).where("memberships", { groupId: fc.groupId, active: true }).map((m) => m.name);

async function signIn(browser, button, contact = `${randomUUID()}@example.com`) {
  await (await browser.press(button)).press("Receber código", { contact });
  return browser.press("Confirmar", { code: server.lastCode(contact) });
}

it("remembers a picked name, for this game and the next", async () => {
  const ze = await asZe();
  expect(ze.text).toContain("Zé, você vai? Você está na lista.");
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
  await fc.at("18/05 09:00");
  await (await ze.open(await fc.listPath(fc.weekly(2)))).press("Não vou");
  expect(ze.text).toContain("Não vão (1) Zé (você)");
});

it("takes a typed name for the one on the list, and adds any other as text", async () => {
  await (await visit()).press("Vou", { typed: "  ze " });
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
  const name = `<img src=x> "&'`;
  const other = await (await visit()).press("Vou", { typed: name });
  expect(other.text).toContain(`${name}, você vai?`);
  expect(other.html).not.toContain("<img");
  expect(await namesOnRoster()).toHaveLength(6);
});

it("keeps a name for its account or browser, and a browser to one name", async () => {
  const ze = await asZe();
  const second = await visit();
  expect(second.html).not.toContain(fc.ids["Zé"]);
  const tries = [
    { person: fc.ids["Zé"] },
    { typed: "ZÉ" },
    { person: fc.p(2).id },
    { typed: "p02" },
  ];
  for (const as of tries) {
    expect((await second.press("Não vou", { typed: "", ...as })).text).toContain("já tem dono");
  }
  await ze.press("Vou", { person: fc.ids.Tadeu });
  expect([await statusOf(fc.ids["Zé"]), await statusOf(fc.ids.Tadeu)]).toEqual([
    "confirmed",
    undefined,
  ]);

  await fc.owner.do("freeName", { membershipId: fc.ids["Zé"] });
  expect((await ze.open()).text).toContain("Quem é você?");
  await second.press("Vou", { person: fc.ids["Zé"], typed: "" });
  expect(second.text).toContain("Zé, você vai?");
});

it("gives one name to one of two who race, and adds one for a double tap", async () => {
  const racers = await Promise.all([asZe(), asZe()]);
  expect(racers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const twice = await visit();
  await Promise.all([1, 2].map(() => twice.press("Vou", { typed: "Binho" })));
  expect(twice.status).toBe(200);
  expect((await namesOnRoster()).filter((name) => name === "Binho")).toHaveLength(1);
});

it("says what is missing, and keeps what was typed", async () => {
  const browser = await visit();
  expect((await browser.press("Vou")).text).toContain("Toque no seu nome");
  await browser.press("Vou", { typed: "a".repeat(200) });
  expect(browser.formOf("Vou").typed).toHaveLength(200);
  browser.cookies.clear();
  expect((await browser.press("Vou", { typed: "Binho" })).text).toContain("não guarda cookies");
  expect(await namesOnRoster()).toHaveLength(5);
});

it("puts a new keeper in a keeper's place", async () => {
  fc = await linkedGroup(server.apart(), [], { group: { keeperPlaces: 2 } });
  const keeper = await visit(await fc.listPath());
  await keeper.press("Vou", { typed: "Paredes", keeper: "1" });
  expect(keeper.text).toMatch(/Confirmados \(0.* Goleiros \(1\) Paredes/);
});

it("stops adding names past a day's limit", async () => {
  for (let n = 0; n < NEW_NAMES_A_DAY; n++)
    await (await visit()).press("Não vou", { typed: `N${n}` });
  expect((await (await visit()).press("Vou", { typed: "Mais um" })).text).toContain("nomes demais");
  server.clock.advance(60_000);
}, 120_000);

it("refuses a form that another site sent", async () => {
  const ze = await asZe();
  const form = ze.formOf("Não vou");
  const strangersSeal = (await visit()).formOf("Vou").seal;
  expect((await ze.open(path, { ...form, seal: strangersSeal })).status).toBe(403);
  expect((await ze.open(path, form, { "sec-fetch-site": "same-site" })).status).toBe(403);
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
});

it("shows the waitlist, asks before giving up a place, and tells of a promotion", async () => {
  await fc.confirm(...fc.people);
  const ze = await asZe();
  const tadeu = await (await visit()).press("Vou", { person: fc.ids.Tadeu });
  expect(tadeu.text).toContain("Você é o 1º da lista de espera.");
  expect((await ze.press("Não vou")).text).toContain("Liberar sua vaga?");
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
  await ze.press("Liberar a vaga");
  await tadeu.open();
  expect((await tadeu.open()).text).toContain("Abriu uma vaga");
  expect((await tadeu.press("Vou")).text).toContain("Você está na lista.");
});

it("stops taking answers at the start, and showing the game a week later", async () => {
  const ze = await asZe();
  const stale = ze.formOf("Não vou");
  await fc.at("13/05 20:00");
  expect((await ze.open(path, stale)).text).toContain("já fechou");
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
  await fc.at("20/05 19:59");
  expect((await ze.open()).text).toContain("Zé (você)");
  await fc.at("20/05 20:00");
  expect((await visit()).status).toBe(404);
  expect((await ze.open()).text).not.toContain("13/05");
});

it("ends with its own replacement, the invite link's, or the group's switch", async () => {
  const nextWeek = await fc.listPath(fc.weekly(2));
  await fc.owner.do("replaceListLink", { key: randomUUID() });
  expect([(await visit()).status, (await visit(nextWeek)).status]).toEqual([404, 200]);
  await fc.owner.do("replaceInviteLink");
  expect((await visit(nextWeek)).status).toBe(404);

  const [fresh, personal] = [await fc.listPath(), await fc.personalPath(fc.ids["Zé"])];
  expect((await visit(fresh)).status).toBe(200);
  await fc.owner.do("setListLinks", { enabled: false });
  expect([(await visit(fresh)).status, (await visit(personal)).status]).toEqual([404, 404]);
  expect(await fc.listPath()).toMatch(/^\/j\//);
});

it("answers for the person of a personal link, in any browser, until the name is freed", async () => {
  const impostor = await asZe();
  const personal = await fc.personalPath(fc.ids["Zé"]);
  const ze = await (await visit(personal)).press("Não vou");
  expect((await ze.open(path)).text).toContain("Zé, você vai?");
  expect((await impostor.open()).text).toContain("Quem é você?");

  const forgetful = await visit(personal);
  forgetful.cookies.clear();
  await forgetful.press("Vou");
  expect(await statusOf(fc.ids["Zé"])).toBe("confirmed");
  await fc.at("14/05 09:00");
  expect((await visit(personal)).text).toContain("20/05");
  await fc.owner.do("freeName", { membershipId: fc.ids["Zé"] });
  expect((await visit(personal)).status).toBe(404);
});

it("lets nobody make a link at the address of one that was ended", async () => {
  const personal = await fc.personalPath(fc.ids["Zé"]);
  await fc.owner.do("freeName", { membershipId: fc.ids["Zé"] });
  const key = idOfSecret(personal.split("/").at(-1));
  await fc.owner.try("makeAnswerLink", { key, membershipId: fc.ids.Tadeu });
  expect((await visit(personal)).status).toBe(404);
});

it("leads from a personal link's old form to the next game, and answers for neither", async () => {
  await fc.confirm(fc.p(2));
  const ze = await visit(await fc.personalPath(fc.ids["Zé"]));
  const stale = ze.formOf("Vou");
  await fc.at("26/05 09:00");
  for (const game of [stale.game, randomUUID()]) {
    await ze.open(ze.path, { ...stale, game });
    expect(ze.text).toMatch(/27\/05.*Confirmados \(0/);
  }
});

it("stops one person's changes past an hour's limit, and nobody else's", async () => {
  const ze = await asZe();
  for (let n = 1; n < PAGE_LIMITS.changed.max; n++) await ze.press(n % 2 ? "Não vou" : "Vou");
  const again = ze.formOf("Vou");
  expect((await ze.open(path, again)).status).toBe(429);
  expect((await (await visit()).press("Vou", { person: fc.ids.Tadeu })).status).toBe(200);
  server.clock.advance(PAGE_LIMITS.changed.windowMs);
  expect((await ze.open(path, again)).status).toBe(200);
}, 120_000);

it("lets nobody who was removed answer", async () => {
  const ze = await asZe();
  const stale = ze.formOf("Vou");
  await fc.owner.do("removeMember", { membershipId: fc.ids["Zé"] });
  expect((await ze.open(path, { ...stale, typed: "Outro" })).text).toContain("tirou você");
  expect(await namesOnRoster()).toHaveLength(4);
});

it("signs a member in with a code, and then answers as them from any site's link", async () => {
  const contact = (
    await server.database.query("select contact from accounts where id = $1", [fc.p(3).userId])
  )[0].contact;
  const browser = await (await visit()).press("Já tenho conta: entrar");
  expect((await browser.press("Receber código", { contact: "?" })).text).toContain("com DDD");
  await browser.press("Receber código", { contact });
  const wrong = server.lastCode(contact) === "000000" ? "000001" : "000000";
  expect((await browser.press("Confirmar", { code: wrong })).text).toContain("Código errado");
  await browser.press("Confirmar", { code: server.lastCode(contact) });
  await (await browser.open(path, undefined, { "sec-fetch-site": "cross-site" })).press("Vou");
  expect(await statusOf(fc.p(3).id)).toBe("confirmed");
});

it("asks a new account for its name, and puts it in the group when it answers", async () => {
  const browser = await signIn(await visit(), "Já tenho conta: entrar");
  await browser.press("Confirmar", { name: "Caio Prado" });
  expect(await namesOnRoster()).not.toContain("Caio Prado");
  expect((await browser.press("Vou")).text).toContain("Confirmados (1/4) Caio Prado (você)");
});

it("keeps the name and place of someone who signs in on the page", async () => {
  const ze = await asZe();
  await fc.confirm(fc.p(2));
  await signIn(ze, "Entrar e guardar meu nome");
  expect(ze.text).toContain("Confirmados (2/4) Zé (você) P02");
  const rows = await fc.rows();
  expect(rows.where("heldNames", {})).toEqual([]);
  expect(rows.where("notices", { kind: "name_taken_over" })).toHaveLength(1);
});

it("gives a picked name's money only once an admin confirms", async () => {
  const membershipId = fc.ids["Zé"];
  const debt = { key: randomUUID(), description: "Churrasco", date: "2027-05-11" };
  await fc.owner.do("addCharges", { ...debt, people: [{ membershipId, cents: 3000 }] });
  await signIn(await asZe(), "Entrar e guardar meu nome");
  const debtor = async () => (await fc.rows()).where("charges", {})[0].membershipId;
  expect(await debtor()).toBe(membershipId);
  const { memberId } = (await fc.rows()).get("takeovers", membershipId);
  await fc.owner.do("linkPerson", { membershipId, memberId });
  expect(await debtor()).toBe(memberId);
});

it("links at once a name that the browser added, or that a personal link vouches for", async () => {
  await signIn(await (await visit()).press("Vou", { typed: "Caio" }), "Entrar e guardar meu nome");
  const ze = await asZe();
  await (await ze.open(await fc.personalPath(fc.ids["Zé"]))).press("Vou");
  await signIn(await ze.open(path), "Entrar e guardar meu nome");
  const rows = await fc.rows();
  expect(rows.where("takeovers", {})).toEqual([]);
  expect(rows.where("notices", { kind: "name_kept" })).toHaveLength(2);
});

it("keeps them too for someone who signs up in the app, but not for an earlier member", async () => {
  const inApp = async (browser, { userId, token }, command, input) => {
    const cookie = [...browser.cookies].map((pair) => pair.join("=")).join("; ");
    const body = requestOf(userId, [{ id: randomUUID(), command, input, actedAt: server.clock() }]);
    await server.call("POST", "/sync", { token, body, headers: { cookie } });
  };
  const ze = await asZe();
  server.clock.advance(1000);
  const account = await server.signIn(`${randomUUID()}@example.com`);
  await inApp(ze, account, "saveProfile", { ...PROFILE, name: "José" });
  expect(await statusOf(membershipIdOf(fc.groupId, account.userId))).toBe("confirmed");

  server.clock.advance(1000);
  const friend = await (await visit()).press("Vou", { person: fc.ids.Tadeu });
  await inApp(friend, account, "joinGroup", { code: fc.inviteCode });
  expect(await namesOnRoster()).toContain("Tadeu");
});

it("leads whoever holds a name from an old game's link to the next, and nobody else", async () => {
  const [ze, stranger] = [await asZe(), await visit()];
  await fc.at("18/05 09:00");
  expect((await stranger.open()).text).not.toContain("20/05");
  await (await ze.open(path)).follow("Próximo: qui., 20/05 às 20:00");
  expect((await ze.press("Vou")).text).toMatch(/20\/05.*Você está na lista/);

  await fc.at("25/05 09:00");
  expect((await ze.open(path)).text).toMatch(/27\/05.*Zé, você vai\?/);
  expect((await stranger.open()).status).toBe(404);
  await fc.owner.do("replaceListLink", { sessionId: fc.weekly(3), key: randomUUID() });
  expect((await ze.open(path)).status).toBe(404);
});

it("lets someone with no account bring a guest, within the group's rules", async () => {
  const ze = await asZe();
  expect(ze.text).not.toContain("convidado");
  await fc.owner.do("editGroup", { changes: { guestsAllowed: true } });
  const form = (await ze.open()).formOf("Pôr na lista");
  const bring = (guest) => ze.open(path, { ...form, guest });
  await Promise.all([bring("Primo"), bring(" primo ")]);
  expect((await bring("Outro")).text).toMatch(/só um convidado.*Confirmados \(2\/4\)/);
  const nobody = await visit();
  await nobody.open(path, { ...nobody.formOf("Vou"), want: "guest", guest: "De ninguém" });

  await ze.press("Não vou");
  expect(ze.text).toContain("seu convidado continua na lista");
  expect((await ze.press("Tirar")).text).toContain("Confirmados (0/4)");

  await fc.at("18/05 09:00");
  await (await ze.open(await fc.listPath(fc.weekly(2)))).press("Vou");
  await ze.press(/Levar .rimo de novo/.exec(ze.text)[0]);
  expect(ze.text).toContain("Confirmados (2/4)");
  const guests = (await fc.rows()).where("memberships", { groupId: fc.groupId, kind: "guest" });
  expect(guests).toMatchObject([{ hostId: fc.ids["Zé"] }]);
});

it("tells of a new time as well as of a promotion", async () => {
  await fc.confirm(...fc.people);
  await fc.owner.do("answer", { membershipId: fc.ids.Tadeu, going: true });
  const ze = await asZe();
  await fc.p(3).do("answer", { going: false });
  await fc.owner.do("changeGame", { changes: { startTime: "21:00" } });
  expect((await ze.open()).text).toMatch(/Abriu uma vaga.*a hora ou o local mudou/);
});

it("leads to the week's other game from either kind of link, and tells of one that is off", async () => {
  await fc.owner.do("addGame", { id: randomUUID(), date: "2027-05-15", startTime: "09:00" });
  await fc.at("13/05 09:00");
  const personal = await fc.personalPath(fc.ids.Tadeu);
  const tadeu = await visit(personal);
  for (const browser of [await asZe(), tadeu]) {
    await (await browser.follow("sáb 15/05 09:00 Responder")).press("Vou");
    expect(browser.text).toMatch(/Sáb., 15\/05.*Você está na lista.*qui 13\/05/);
  }
  const saved = tadeu.path;
  expect((await visit()).text).not.toContain("15/05");

  await fc.owner.do("cancelGame", { reason: "Chuva" });
  expect((await visit(personal)).text).toContain("Não tem jogo qui., 13/05. Motivo: Chuva");
  await fc.at("16/05 09:00");
  expect((await tadeu.open(saved)).path).toBe(personal);
});
