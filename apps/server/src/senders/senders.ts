import type { Contact } from "@pelada/core";
import type { Settings } from "../settings";
import { bySmtp } from "./mail";
import { channelOf, type Message, type Send } from "./message";
import { byWebhook } from "./sms";

export { channelOf, Unconfirmed, type Message } from "./message";

export interface Senders {
  /** The channels that `send` can reach. */
  channels: readonly Contact["channel"][];
  /** Rejects with `Unconfirmed` if the message may have left, and with any other error if not. */
  send(message: Message): Promise<void>;
}

/** For a whole message: a limit on silence alone never ends a server that trickles its answer. */
const DEADLINE_MS = 10_000;

const toTerminal: Send = ({ address, text }) => {
  console.log(`Message to ${address}: ${text}`);
  return Promise.resolve();
};

/** A configured sender is always used. The terminal stands in only on a server that is not public. */
export function createSenders(settings: Settings, deadlineMs = DEADLINE_MS): Senders {
  const { smsWebhookUrl, smtpUrl, publicUrl } = settings;
  const standIn = publicUrl ? undefined : toTerminal;
  const senders = {
    sms: smsWebhookUrl ? byWebhook(smsWebhookUrl, deadlineMs) : standIn,
    email: smtpUrl ? bySmtp(smtpUrl, settings, deadlineMs) : standIn,
  };
  return {
    channels: (["sms", "email"] as const).filter((channel) => senders[channel]),
    async send(message) {
      const channel = channelOf(message.address);
      const send = senders[channel];
      if (!send) throw new Error(`No ${channel} sender is configured.`);
      await send(message);
    },
  };
}
