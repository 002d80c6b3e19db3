import { randomUUID } from "node:crypto";
import { MINUTE, SIGN_IN_LIMITS } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { endOldContacts } from "../backup/old-contacts";
import { readRevocations } from "../backup/revocations";
import { createDeliveries } from "../notices/sending";
import { startTestServer } from "../testing/test-server";

const [PHONE, NEW_PHONE, MAIL] = ["+5511987654321", "+5521912345678", "ana@example.com"];

async function signedIn(contact = PHONE) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const askCode = (to) => server.call("POST", "/auth/code", { body: { contact: to } });
  async function set(person, to, code) {
    await askCode(to);
    const body = { contact: to, code: code?.(server.lastCode(to)) ?? server.lastCode(to) };
    return person.call("POST", "/me/contacts", { body });
  }
  const contacts = async (person) => (await person.call("GET", "/me")).body.contacts;
  return { server, ana: await server.signIn(contact), askCode, set, contacts };
}

const wrong = (code) => (code === "000000" ? "000001" : "000000");

test("an added address signs in to the same account, and a replaced number does not", async () => {
  const { server, ana, set } = await signedIn();
  expect((await set(ana, " Ana@Example.com ")).body).toMatchObject({
    contact: PHONE,
    contacts: { sms: PHONE, email: MAIL },
  });
  expect((await set(ana, "(21) 91234-5678")).body.contacts).toEqual({
    sms: NEW_PHONE,
    email: MAIL,
  });
  expect((await server.signIn(MAIL)).userId).toBe(ana.userId);
  expect((await server.signIn(NEW_PHONE)).userId).toBe(ana.userId);
  expect((await server.signIn(PHONE)).userId).not.toBe(ana.userId);
});

test("wrong codes change nothing, and count with those of signing in", async () => {
  const { ana, set, contacts, askCode, server } = await signedIn();
  expect((await set(ana, MAIL, wrong)).body.error).toBe("wrong_code");
  for (let tries = 1; tries < SIGN_IN_LIMITS.wrongTriesPerContact.max; tries++) {
    if (tries % 4 === 0) await askCode(MAIL);
    const body = { contact: MAIL, code: wrong(server.lastCode(MAIL)) };
    await ana.call("POST", "/me/contacts", { body });
  }
  expect((await set(ana, MAIL)).status).toBe(429);
  expect(await contacts(ana)).toEqual({ sms: PHONE, email: null });
});

test("another account's contact is refused, which only its code finds out", async () => {
  const { server, ana, set } = await signedIn();
  const bia = await server.signIn(NEW_PHONE);
  await set(bia, MAIL);
  for (const taken of [NEW_PHONE, MAIL]) {
    expect((await set(ana, taken, wrong)).body.error).toBe("wrong_code");
    expect((await set(ana, taken)).body.error).toBe("contact_taken");
  }
  await bia.call("DELETE", "/me");
  expect((await set(ana, MAIL)).status).toBe(200);
});

test("either of two contacts can go, and the last cannot", async () => {
  const { ana, set } = await signedIn(MAIL);
  await set(ana, PHONE);
  expect((await ana.call("DELETE", "/me/contacts/sms")).body.contact).toBe(MAIL);
  expect((await ana.call("DELETE", "/me/contacts/email")).body.error).toBe("only_contact");
});

test("urgent news goes to the phone and reminders to the address, whose links end with it", async () => {
  const { server, set } = await signedIn(MAIL);
  const fc = await foundQuinta(server.backend, { players: 2 });
  const player = await server.signIn(fc.p(2).contact);
  await set(player, PHONE);
  await fc.at("11/05 09:00");
  await fc.p(1).do("nudgeSilent");
  await fc.p(1).do("addCharges", {
    ...{ key: randomUUID(), description: "Churrasco", date: "2027-05-11" },
    people: [{ membershipId: fc.p(2).id, cents: 3000 }],
  });
  await fc.p(1).do("changeGame", { changes: { startTime: "21:00" } });
  const sent = [];
  const { sendDue, settled } = createDeliveries({
    ...{ ...server, dailyNoticeLimit: 100, origin: () => server.url },
    clock: () => server.clock() + 15 * MINUTE,
    senders: { channels: ["sms", "email"], send: async (message) => void sent.push(message) },
  });
  await sendDue().then(settled);
  const to = (contact) => sent.filter(({ address }) => address === contact).map(({ text }) => text);
  expect(to(PHONE)).toEqual([expect.stringContaining("passou")]);
  expect(to(fc.p(2).contact)).toEqual([expect.stringContaining("A turma quer saber")]);
  const links = to(fc.p(2).contact)[0].match(/http\S+/g);
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
  expect(await statuses()).toEqual([200, 200, 200]);
  await set(player, "outro@example.com");
  expect(await statuses()).toEqual([404, 404, 404]);
});

test("a restore ends a contact that was given up, and not one that was taken back", async () => {
  const { server, ana, set, contacts } = await signedIn();
  const { database, settings, clock } = server;
  await set(ana, MAIL);
  const [backedUp] = await database.query('select contact, "setAt" from accounts');
  await set(ana, NEW_PHONE);
  await set(ana, PHONE);
  const { revocations } = await readRevocations(settings.dataDir);
  await endOldContacts(database, revocations, clock());
  expect(await contacts(ana)).toEqual({ sms: PHONE, email: MAIL });

  await database.query('update accounts set contact = $1, "setAt" = $2', Object.values(backedUp));
  await endOldContacts(database, revocations, clock());
  expect(await contacts(ana)).toEqual({ sms: null, email: MAIL });
});
