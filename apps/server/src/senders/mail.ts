import { isIPv4 } from "node:net";
import { createTransport } from "nodemailer";
import type { Settings } from "../settings";
import { isLoopback } from "./loopback";
import { Unconfirmed, type Send } from "./message";

/** Left to itself, a host whose name has no dot greets as [127.0.0.1], which relays turn away. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  if (hostname.startsWith("[")) return hostname.replace("[", "[IPv6:");
  return isIPv4(hostname) ? `[${hostname}]` : hostname;
}

/** Whoever sits in between can strip the offer of STARTTLS, so its absence proves nothing. */
export function mayBePlain(smtpUrl: string): boolean {
  const url = new URL(smtpUrl);
  return isLoopback(url) && !url.username && !url.password;
}

const unsubscribeHeaders = (url: string) => ({
  // Folded onto a line of its own, as a long one would be, some mail services miss the address.
  "List-Unsubscribe": { prepared: true, value: `<${url}>` },
  "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});

export function bySmtp(
  url: string,
  { mailFrom, publicUrl }: Pick<Settings, "mailFrom" | "publicUrl">,
  deadlineMs: number,
): Send {
  const options = {
    url,
    name: publicUrl && greetingName(publicUrl),
    requireTLS: !mayBePlain(url),
    // A server that was given up on is not waited for again, to say goodbye.
    socketCloseTimeout: 0,
  };
  return async ({ address, subject, text, unsubscribe }) => {
    let underWay = false;
    const transport = createTransport(options);
    // The message is read only once the server has greeted and taken the password.
    transport.use("stream", ({ message }, next) => {
      message.processFunc((stream) => {
        underWay = true;
        return stream;
      });
      next();
    });
    const signal = AbortSignal.timeout(deadlineMs);
    const headers = unsubscribe ? unsubscribeHeaders(unsubscribe) : {};
    const mail = { from: mailFrom, to: { name: "", address }, subject, text, headers, signal };
    await transport.sendMail(mail).catch((error: unknown) => {
      const { responseCode } = error as { responseCode?: number };
      throw underWay && !responseCode ? new Unconfirmed(error) : error;
    });
  };
}
