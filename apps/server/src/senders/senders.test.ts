import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createSocketServer } from "node:net";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { readSettings } from "../settings";
import { createSenders } from "./senders";

const mail = { address: "ze@example.com", subject: "Pelada", text: "123456 is your code" };
const sms = { ...mail, address: "+5511987654321" };
const sendersFor = (env, timeoutMs?) => createSenders(readSettings(env), timeoutMs);

async function listening(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

function mailServer(handlers) {
  return listening(
    new SMTPServer({
      disabledCommands: ["STARTTLS"],
      disableReverseLookup: true,
      authOptional: true,
      ...handlers,
    }).server,
  );
}

function watchTerminal() {
  const log = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  return log;
}

describe("by SMTP", () => {
  test("a message is delivered, signed in as the address says, and not printed", async () => {
    const log = watchTerminal();
    const received = [];
    const host = await mailServer({
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: `${username}/${password}` }),
      async onData(stream, { user, envelope }, done) {
        received.push({
          user,
          to: envelope.rcptTo.map((to) => to.address),
          raw: await text(stream),
        });
        done();
      },
    });
    const env = { SMTP_URL: `smtp://quadra:p%40ss@${host}`, MAIL_FROM: "Pelada <oi@example.com>" };
    await sendersFor(env).send(mail);
    expect(received).toMatchObject([{ user: "quadra/p@ss", to: ["ze@example.com"] }]);
    expect(received[0].raw).toMatch(/From: Pelada <oi@example.com>.*Subject: Pelada.*123456 is/s);
    expect(log).not.toHaveBeenCalled();
  });

  test("a refusal is a failure", async () => {
    const host = await mailServer({
      onRcptTo: (_to, _session, done) => done(new Error("No such user")),
    });
    await expect(sendersFor({ SMTP_URL: `smtp://${host}` }).send(mail)).rejects.toThrow(
      /No such user/,
    );
  });

  test("a silent server is given up on", async () => {
    const host = await listening(createSocketServer());
    const started = sendersFor({ SMTP_URL: `smtp://${host}` }, 100).send(mail);
    const stillWaiting = new Promise((resolve) => setTimeout(resolve, 15_000).unref());
    await expect(Promise.race([started, stillWaiting])).rejects.toMatchObject({
      code: "ETIMEDOUT",
    });
  });
});

describe("by the SMS webhook", () => {
  test("it gets the number and the text, and the address's credentials", async () => {
    const received = [];
    const host = await listening(
      createServer(async (request, response) => {
        const { method, url, headers } = request;
        received.push([method, url, headers.authorization, await json(request)]);
        response.end();
      }),
    );
    await sendersFor({ SMS_WEBHOOK_URL: `http://quadra:p%40ss@${host}/sms?key=1` }).send(sms);
    expect(received).toEqual([
      ["POST", "/sms?key=1", `Basic ${btoa("quadra:p@ss")}`, { to: sms.address, text: sms.text }],
    ]);
  });

  test.each([302, 401, 500])("a %i is a failure", async (status) => {
    const host = await listening(
      createServer((_, response) => response.writeHead(status, { location: "/" }).end()),
    );
    await expect(sendersFor({ SMS_WEBHOOK_URL: `http://${host}` }).send(sms)).rejects.toMatchObject(
      { responseCode: status },
    );
  });

  test("a silent gateway is given up on", async () => {
    const host = await listening(createServer());
    await expect(sendersFor({ SMS_WEBHOOK_URL: `http://${host}` }, 100).send(sms)).rejects.toThrow(
      /timeout/,
    );
  });
});

describe("the terminal", () => {
  test("stands in on a local server", async () => {
    const log = watchTerminal();
    const senders = sendersFor({});
    await senders.send(sms);
    expect(senders.channels).toEqual(["sms", "email"]);
    expect(log).toHaveBeenCalledWith("Message to +5511987654321: 123456 is your code");
  });

  test("is never used on a public one", async () => {
    const log = watchTerminal();
    const senders = sendersFor({
      PUBLIC_URL: "https://example.com",
      SMTP_URL: "smtp://mail.invalid",
    });
    expect(senders.channels).toEqual(["email"]);
    await expect(senders.send(sms)).rejects.toThrow("No sms sender");
    expect(log).not.toHaveBeenCalled();
  });
});
