import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@pelada/core";
import { foundQuinta, withKeepers } from "@pelada/core/testing";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { closeAccount } from "../sign-in/accounts";
import { Browser } from "../testing/browser";
import { startTestServer } from "../testing/test-server";
import { createDeliveries } from "./sending";

async function tuesday(options = {}) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const fc = await foundQuinta(server.backend, { players: 3, ...options });
  await fc.at("11/05 09:00");
  const sent = [];
  /** Time passes only for this sender, so the server's own finds nothing due. */
  async function after(ms = 15 * MINUTE, send = async (message) => void sent.push(message)) {
    const { sendDue, settled } = createDeliveries({
      ...server,
      clock: () => server.clock() + ms,
      dailyNoticeLimit: 100,
      origin: () => "",
      senders: { channels: ["email", "sms"], send },
    });
    await sendDue().then(settled);
    return sent.splice(0).filter(({ address }) => address === fc.p(2).contact);
  }
  await after();
  const pathIn = ({ text }, label) => new RegExp(`${label}: (\\S+)`).exec(text)[1];
  const follow = (mail, label, headers) =>
    new Browser(server.url, headers).open(pathIn(mail, label));
  const charge = (cents) =>
    fc.p(1).do("addCharges", {
      ...{ key: randomUUID(), description: "Churrasco", date: "2027-05-11" },
      people: [{ membershipId: fc.p(2).id, cents }],
    });
  async function nudged() {
    await fc.p(1).do("nudgeSilent");
    return (await after())[0];
  }
  return { ...fc, server, after, follow, charge, nudged };
}

describe("e-mail", () => {
  it("merges a nudge and two charges, each matter with its one link", async () => {
    const fc = await tuesday();
    await fc.charge(3000);
    await fc.p(1).do("nudgeSilent");
    await fc.charge(1250);
    expect(await fc.after(15 * MINUTE - 1)).toEqual([]);
    const [mail, ...others] = await fc.after();
    expect(others).toEqual([]);
    expect(mail.text.replace(/\/p\/\S+/g, "…").split("\n\n")).toEqual([
      "A turma quer saber se você vai qui 13/05 20:00.\nResponder: …",
      expect.stringMatching(/^Você tem R\$.42,50 a pagar na pelada\.\nPagar com Pix: …$/),
      "Parar de receber estes e-mails: …",
    ]);
    const page = await fc.follow(mail, "Pagar com Pix");
    expect((await page.press("Já paguei")).text).toMatch(/42,50/);
    expect((await fc.p(1).phone()).rows.where("charges", { state: "claimed" })).toHaveLength(2);
  });

  it("keeps no link of the tries that the mail server refused", async () => {
    const fc = await tuesday();
    const log = vi.spyOn(console, "error").mockReturnValue();
    onTestFinished(() => log.mockRestore());
    const count = async (table) =>
      (await fc.server.database.query(`select from "${table}"`)).length;
    const before = await count("messageLinks");
    await fc.charge(3000);
    const refuse = vi.fn().mockRejectedValue(new Error("421"));
    for (const minutes of [15, 20]) await fc.after(minutes * MINUTE, refuse);
    const [mail] = await fc.after(25 * MINUTE);
    expect(refuse).toHaveBeenCalledTimes(2);
    expect([await count("personLinks"), await count("messageLinks")]).toEqual([1, before + 1]);
    expect((await fc.follow(mail, "Pagar com Pix")).text).toContain("30,00");
  });

  it("leaves out what was answered meanwhile, and stops at three a day from a group", async () => {
    const fc = await tuesday();
    await fc.p(1).do("nudgeSilent");
    await fc.confirm(fc.p(2));
    expect(await fc.after()).toEqual([]);
    await fc.at("12/05 10:00");
    let count = 0;
    for (let time = 0; time < 5; time++) {
      await fc.charge(100);
      count += (await fc.after()).length;
    }
    expect(count).toBe(3);
    await fc.p(1).do("cancelGame");
    expect(await fc.after()).toHaveLength(1);
  });

  it("tells of a daily fee that was not paid at the court, and of a month's on the 1st", async () => {
    const fc = await tuesday();
    const feeNotices = async () =>
      (await fc.p(2).phone()).rows.where("notices", { kind: "reminder_fee_due" });
    await fc.p(1).do("setBilling", { membershipId: fc.p(2).id, billing: "daily" });
    await fc.at("13/05 20:00");
    await fc.p(1).do("checkIn", { membershipId: fc.p(2).id, checkedIn: true });
    expect(await feeNotices()).toEqual([]);
    await fc.at("14/05 10:00");
    expect((await fc.after())[0].text).toMatch(/R\$.12,50 a pagar/);
    await fc.p(1).do("setBilling", { membershipId: fc.p(2).id, billing: "monthly" });
    await fc.at("01/06 00:01");
    expect((await fc.after())[0].text).toMatch(/R\$.72,50 a pagar/);
  });

  it("stops in one tap, not by being opened, and can be had again", async () => {
    const fc = await tuesday();
    const page = await fc.follow(await fc.nudged(), "e-mails");
    expect((await page.press("Não quero mais receber")).text).toContain("não recebe mais");
    await fc.charge(100);
    expect(await fc.after()).toEqual([]);
    await page.press("Voltar a receber");
    await fc.charge(100);
    expect(await fc.after()).toHaveLength(1);
  });
});

describe("a message's link", () => {
  it("shows no other person, gives a previewer only the date, and changes nothing", async () => {
    const fc = await tuesday();
    await fc.confirm(fc.p(3));
    await fc.charge(3111);
    await fc.after();
    const mail = await fc.nudged();
    const versions = () => fc.server.database.query("select id, version from scopes order by id");
    const before = await versions();
    const { html } = await fc.follow(mail, "Responder");
    expect(html).toMatch(/Quinta FC.*Arena Lapa/s);
    expect(html).not.toMatch(/P0[13]|31,11|@example/);
    const preview = await fc.follow(mail, "Responder", { "user-agent": "WhatsApp/2.24" });
    expect(preview.html).not.toMatch(/Quinta FC|Arena/);
    await fc.follow(mail, "e-mails");
    expect(await versions()).toEqual(before);
  });

  it("has the Pix of a keeper who asks to be paid, while its person is an admin", async () => {
    const fc = await tuesday();
    const { k1, invite, tap, seenBy } = await withKeepers(fc);
    const id = await invite(k1);
    await tap(k1, "acceptInvite", id);
    await fc.at("15/05 12:00");
    await fc.after();
    await tap(k1, "chaseKeeperPayment", id);
    const [path] = /\/p\/a\/\w+/.exec((await fc.after())[0].text);
    const page = await new Browser(fc.server.url).open(path);
    expect(page.text).toMatch(/000201.*pix\.k1@example\.com/);
    const paid = page.formOf("Já paguei");
    const setRole = (role) => fc.p(1).do("setRole", { membershipId: fc.p(2).id, role });
    await setRole("player");
    expect((await page.open(path)).text).not.toContain("pix.k1");
    expect((await page.open(path, paid)).status).toBe(404);
    await setRole("coadmin");
    expect((await page.open(path, { ...paid, cents: "1" })).text).toContain("O valor mudou");
    await page.open(path, paid);
    expect((await page.open(path, paid)).text).toContain("Você avisou que pagou");
    expect((await seenBy(k1, id)).invite.claimedCents).toBe(Number(paid.cents));
  });

  it("answers only for its own game, before the start, while they are in the group", async () => {
    const fc = await tuesday();
    const page = await fc.follow(await fc.nudged(), "Responder");
    const [path, form] = [page.path, page.formOf("Não vou")];
    expect((await page.open(path, { ...form, game: fc.weekly(2) })).status).toBe(404);
    await fc.at("13/05 20:01");
    expect((await page.open(path, form)).status).toBe(409);
    await fc.p(2).do("leaveGroup");
    expect((await page.open(path)).text).not.toContain("Arena Lapa");
    expect((await page.open(path, form)).status).toBe(404);
  });

  it("asks before giving up a place that someone waits for", async () => {
    const fc = await tuesday({ players: 4, group: { capacity: 2 } });
    const page = await fc.follow(await fc.nudged(), "Responder");
    await page.press("Vou");
    for (const n of [3, 4]) await fc.confirm(fc.p(n));
    expect((await page.press("Não vou")).text).toContain("Liberar sua vaga?");
  });

  it("ends after two weeks, though it can still unsubscribe, and with the account", async () => {
    const fc = await tuesday();
    const mail = await fc.nudged();
    fc.server.clock.advance(14 * DAY + HOUR);
    expect((await fc.follow(mail, "Responder")).status).toBe(404);
    expect((await fc.follow(mail, "e-mails")).status).toBe(200);
    await closeAccount(fc.server.database, fc.p(2).userId, fc.server.clock());
    expect((await fc.follow(mail, "e-mails")).status).toBe(404);
  });
});
