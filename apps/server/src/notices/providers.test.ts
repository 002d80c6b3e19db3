import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";
import { MINUTE } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createSenders } from "../senders/senders";
import { readSettings } from "../settings";
import { Browser } from "../testing/browser";
import { startTestServer } from "../testing/test-server";
import { createDeliveries } from "./sending";

const PHONE = "+5511987654321";

async function listening(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

/** P03 signs in by phone, and the others by e-mail. */
async function withProviders() {
  const [mails, posts] = [[], []];
  const relay = new SMTPServer({
    ...{ logger: false, disableReverseLookup: true, authOptional: true },
    disabledCommands: ["STARTTLS"],
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(void mails.push(mail.replaceAll("=\r\n", "")))),
  });
  const gateway = createServer(
    (request, response) => void json(request).then((body) => response.end(void posts.push(body))),
  );
  const settings = readSettings({
    SMTP_URL: `smtp://${await listening(relay.server)}`,
    SMS_WEBHOOK_URL: `http://${await listening(gateway)}`,
  });
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const fc = await foundQuinta(server.backend, { players: 3 });
  await server.database.query("update accounts set contact = $1 where id = $2", [
    PHONE,
    fc.p(3).userId,
  ]);
  await fc.at("11/05 09:00");
  async function after(ms) {
    const { sendDue, settled } = createDeliveries({
      ...{ ...settings, ...server, senders: createSenders(settings) },
      clock: () => server.clock() + ms,
      origin: () => server.url,
    });
    await sendDue().then(settled);
  }
  const follow = (message, label = "") => {
    const [, path] = new RegExp(`${label}http://[^/]+(/p/\\S+)`).exec(message);
    return new Browser(server.url).open(path);
  };
  const mailsTo = ({ contact }) => mails.filter((mail) => mail.includes(`To: ${contact}`));
  return { ...fc, server, mails, mailsTo, posts, after, follow };
}

test("a cancellation reaches a mail server and an SMS gateway, and only its link says more", async () => {
  const fc = await withProviders();
  await fc.p(1).do("cancelGame", { reason: "Chuva" });
  await fc.after(MINUTE);
  const sms = /^Pelada: O jogo de qui 13\/05 20:00 foi cancelado\. http:\S+\/p\/a\/\w{16}$/;
  expect(fc.posts).toEqual([{ to: PHONE, text: expect.stringMatching(sms) }]);
  expect(fc.mails).toEqual([
    expect.stringContaining("Subject: Pelada: O jogo de qui 13/05 20:00 foi cancelado"),
  ]);
  expect(fc.mails[0]).not.toMatch(/Chuva|Quinta FC/);
  expect((await fc.follow(fc.posts[0].text)).text).toMatch(/Quinta FC.*foi cancelado/);
});

test("a nudge goes by e-mail alone, and its link answers with no sign-in", async () => {
  const fc = await withProviders();
  await fc.p(1).do("nudgeSilent");
  await fc.after(15 * MINUTE);
  expect(fc.posts).toEqual([]);
  const [mail, another] = fc.mailsTo(fc.p(2));
  expect([mail, another]).toEqual([expect.stringContaining("A turma quer saber"), undefined]);
  const page = await fc.follow(mail, "Responder: ");
  expect((await page.press("Vou")).status).toBe(200);
  const { rows } = await fc.p(1).phone();
  expect(rows.where("attendances", { status: "confirmed" })).toMatchObject([
    { membershipId: fc.p(2).id },
  ]);
});

test.each([
  ["a form", () => new URLSearchParams({ "List-Unsubscribe": "One-Click" })],
  [
    "multipart",
    () => ((data) => (data.set("List-Unsubscribe", "One-Click"), data))(new FormData()),
  ],
])("a mail service's one click, as %s, stops reminders and no urgent notice", async (_, body) => {
  const fc = await withProviders();
  await fc.p(1).do("nudgeSilent");
  await fc.after(15 * MINUTE);
  const [mail] = fc.mailsTo(fc.p(2));
  expect(mail).toContain("\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n");
  const [, address] = /^List-Unsubscribe: <(\S+)>$/m.exec(mail);
  expect(await (await fetch(address)).text()).toContain("Não quero mais receber");
  expect((await fetch(address, { method: "POST", body: body(), redirect: "error" })).ok).toBe(true);
  const [settings] = (await fc.p(2).phone()).rows.where("noticeSettings", {});
  expect(settings).toMatchObject({ mailOff: true, urgentByContact: true });
});
