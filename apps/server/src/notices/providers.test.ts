import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";
import { MINUTE } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createSenders } from "../senders/senders";
import { readSettings } from "../settings";
import { startTestServer } from "../testing/test-server";
import { createDeliveries } from "./sending";

async function listening(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

test("a cancellation reaches a mail server and an SMS gateway, without its reason", async () => {
  const [mails, posts] = [[], []];
  const relay = new SMTPServer({
    ...{ logger: false, disableReverseLookup: true, authOptional: true },
    disabledCommands: ["STARTTLS"],
    onData: (stream, _session, done) =>
      void text(stream).then((mail) => done(void mails.push(mail))),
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
  const to = "+5511987654321";
  await server.database.query("update accounts set contact = $1 where id = $2", [
    to,
    fc.p(3).userId,
  ]);
  await fc.at("11/05 09:00");
  await fc.p(1).do("cancelGame", { reason: "Chuva" });

  const { sendDue, settled } = createDeliveries({
    ...settings,
    database: server.database,
    clock: () => server.clock() + MINUTE,
    senders: createSenders(settings),
    origin: () => "https://pelada.example",
  });
  await sendDue().then(settled);
  const sms = /^Pelada: O jogo de qui 13\/05 20:00 foi cancelado\. https:\S+\/notices\/\w{8}$/;
  expect(posts).toEqual([{ to, text: expect.stringMatching(sms) }]);
  expect(mails).toEqual([
    expect.stringContaining("Subject: Pelada: O jogo de qui 13/05 20:00 foi cancelado"),
  ]);
  expect(mails[0]).toContain("https://pelada.example/notices/");
  expect(mails[0]).not.toContain("Chuva");
});
