import { once } from "node:events";
import { createServer } from "node:http";
import { createServer as createSocketServer } from "node:net";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { readSettings } from "../settings";
import { mayBePlain } from "./mail";
import { createSenders, Unconfirmed } from "./senders";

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
      logger: false,
      disableReverseLookup: true,
      authOptional: true,
      ...handlers,
    }).server,
  );
}

const PLAIN = { disabledCommands: ["STARTTLS"], allowInsecureAuth: true };
/** The mail server's certificate is one that it made for itself. */
const TRUSTING = "?tls.rejectUnauthorized=false";

/** A mail server that keeps all that it is told. */
async function listener(options) {
  const heard = [];
  const host = await mailServer({
    ...options,
    onAuth({ password }, _session, done) {
      heard.push(password);
      done(null, { user: "quadra" });
    },
    onMailFrom(_from, { hostNameAppearsAs }, done) {
      heard.push(hostNameAppearsAs);
      done();
    },
  });
  return { host, heard };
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
      async onData(stream, { user, envelope, secure }, done) {
        received.push({
          user,
          secure,
          to: envelope.rcptTo.map((to) => to.address),
          raw: await text(stream),
        });
        done();
      },
    });
    const env = {
      SMTP_URL: `smtp://quadra:p%40ss@${host}${TRUSTING}`,
      MAIL_FROM: "Pelada <oi@example.com>",
    };
    await sendersFor(env).send(mail);
    expect(received).toMatchObject([{ user: "quadra/p@ss", secure: true, to: ["ze@example.com"] }]);
    expect(received[0].raw).toMatch(/From: Pelada <oi@example.com>.*Subject: Pelada.*123456 is/s);
    expect(log).not.toHaveBeenCalled();
  });

  test.each(["", "?requireTLS=false", "?ignoreTLS=true", "?opportunisticTLS=true"])(
    "a server with no STARTTLS gets neither the password nor the code, at smtp://…%s",
    async (query) => {
      vi.spyOn(console, "warn").mockImplementation(() => undefined);
      const { host, heard } = await listener(PLAIN);
      const sending = sendersFor({ SMTP_URL: `smtp://quadra:segredo@${host}${query}` }).send(mail);
      await expect(sending).rejects.toMatchObject({ code: "ETLS" });
      expect(heard).toEqual([]);
    },
  );

  test("nor does one whose certificate nobody vouches for", async () => {
    const { host, heard } = await listener({});
    const sending = sendersFor({ SMTP_URL: `smtp://quadra:segredo@${host}` }).send(mail);
    await expect(sending).rejects.toThrow(/certificate/);
    expect(heard).toEqual([]);
  });

  test.each([
    ["localhost:25", true],
    ["127.0.0.2", true],
    ["[::1]:25", true],
    ["quadra:segredo@localhost", false],
    ["mail.example.com", false],
    ["127.0.0.1.example.com", false],
    ["10.0.0.5", false],
  ])("whether smtp://%s may be plain is %s", (host, plain) => {
    expect(mayBePlain(`smtp://${host}`)).toBe(plain);
  });

  test.each([
    ["https://pelada.example.com:8443", "pelada.example.com"],
    ["http://203.0.113.7", "[203.0.113.7]"],
    ["http://[2001:db8::1]", "[ipv6:2001:db8::1]"],
  ])("a server at %s greets as %s", async (PUBLIC_URL, name) => {
    const { host, heard } = await listener(PLAIN);
    const env = { PUBLIC_URL, SMTP_URL: `smtp://${host}`, MAIL_FROM: "oi@example.com" };
    await sendersFor(env).send(mail);
    expect(heard).toEqual([name]);
  });

  test("a refusal is a failure", async () => {
    const host = await mailServer({
      ...PLAIN,
      onRcptTo: (_to, _session, done) => done(new Error("No such user")),
    });
    await expect(sendersFor({ SMTP_URL: `smtp://${host}` }).send(mail)).rejects.toThrow(
      /No such user/,
    );
  });

  test("a silent server is given up on", async () => {
    const host = await listening(createSocketServer());
    await expect(sendersFor({ SMTP_URL: `smtp://${host}` }, 100).send(mail)).rejects.toMatchObject({
      code: "EABORT",
    });
  });

  test("one that falls silent after it has the message may have sent it", async () => {
    const host = await mailServer({ ...PLAIN, onData: (stream) => stream.resume() });
    await expect(sendersFor({ SMTP_URL: `smtp://${host}` }, 2000).send(mail)).rejects.toThrow(
      Unconfirmed,
    );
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
      Unconfirmed,
    );
  });

  test.each([
    ["hangs up", ({ socket }) => socket.destroy()],
    ["is behind a proxy that gives up", (_, response) => response.writeHead(504).end()],
  ])("a gateway that %s may have sent it", async (_name, answer) => {
    const host = await listening(createServer(answer));
    await expect(sendersFor({ SMS_WEBHOOK_URL: `http://${host}` }).send(sms)).rejects.toThrow(
      Unconfirmed,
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
