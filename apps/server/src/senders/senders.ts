import { createTransport } from "nodemailer";
import type { Contact } from "@pelada/core";
import type { Settings } from "../settings";

/** `address` is a canonical contact. An SMS has no subject. */
export interface Message {
  address: string;
  subject: string;
  text: string;
}

export interface Senders {
  /** The channels that `send` can reach. */
  channels: readonly Contact["channel"][];
  /** Rejects if the message was refused, or not accepted in time. */
  send(message: Message): Promise<void>;
}

type Send = Senders["send"];

const SEND_TIMEOUT_MS = 10_000;

function bySmtp(url: string, from: string, timeoutMs: number): Send {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return async ({ address, subject, text }) => {
    await transport.sendMail({ from, to: { name: "", address }, subject, text });
  };
}

function byWebhook(address: string, timeoutMs: number): Send {
  const url = new URL(address);
  const headers = new Headers({ "content-type": "application/json" });
  if (url.username || url.password) {
    // fetch refuses an address that holds credentials.
    const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set("authorization", `Basic ${credentials.toString("base64")}`);
    url.username = url.password = "";
  }
  return async ({ address: to, text }) => {
    const response = await fetch(url, {
      method: "POST",
      headers,
      body: JSON.stringify({ to, text }),
      redirect: "manual",
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error("The SMS gateway refused."), { responseCode: response.status });
    }
  };
}

const toTerminal: Send = ({ address, text }) => {
  console.log(`Message to ${address}: ${text}`);
  return Promise.resolve();
};

/** A configured sender is always used. The terminal stands in only on a server that is not public. */
export function createSenders(settings: Settings, timeoutMs = SEND_TIMEOUT_MS): Senders {
  const { smsWebhookUrl, smtpUrl, mailFrom, publicUrl } = settings;
  const standIn = publicUrl ? undefined : toTerminal;
  const senders = {
    sms: smsWebhookUrl ? byWebhook(smsWebhookUrl, timeoutMs) : standIn,
    email: smtpUrl ? bySmtp(smtpUrl, mailFrom, timeoutMs) : standIn,
  };
  return {
    channels: (["sms", "email"] as const).filter((channel) => senders[channel]),
    async send(message) {
      const channel = message.address.includes("@") ? "email" : "sms";
      const send = senders[channel];
      if (!send) throw new Error(`No ${channel} sender is configured.`);
      await send(message);
    },
  };
}
