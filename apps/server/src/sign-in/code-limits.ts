import { perDay, SIGN_IN_LIMITS, type Contact } from "@pelada/core";
import type { Allowance } from "../database/allowances";
import { digest } from "../digest";
import type { Standing } from "./known-devices";

export interface Asker {
  /** The network address. */
  address: string;
  deviceKey?: string;
}

function allowance(name: keyof typeof SIGN_IN_LIMITS, who: string): Allowance {
  return { key: `${name}:${digest(who)}`, limit: SIGN_IN_LIMITS[name] };
}

/**
 * Anyone can use up a contact's `shared` limits. What the owner's own devices do counts against a
 * `reserve` as well, and goes on for as long as either has room.
 */
export function limitsOf(contact: string, { address }: Asker, standing: Standing) {
  const reserve = (name: keyof typeof SIGN_IN_LIMITS) =>
    standing === "known" ? [allowance(name, contact)] : [];
  return {
    codes: {
      ofContact: [
        allowance("codesPerContactHourly", contact),
        allowance("codesPerContactDaily", contact),
      ],
      ofAddress: [
        allowance("codesPerAddressHourly", address),
        allowance("codesPerAddressDaily", address),
      ],
      reserve: reserve("codesOnKnownDevices"),
    },
    tries: {
      /** Its lock guards the contact's code too. */
      ofContact: allowance("wrongTriesPerContact", contact),
      ofAddress: allowance("wrongTriesPerAddress", address),
      reserve: reserve("wrongTriesOnKnownDevices"),
    },
  };
}

/**
 * A channel's codes for the day. Made-up numbers cost nothing to type, so they stop first, and the
 * last codes are kept for those whom nobody can pose as.
 */
export function ceilingsOf(channel: Contact["channel"], dailyLimit: number, standing: Standing) {
  const ceiling = (name: string, share: number, who: string): Allowance => ({
    key: `codes:${channel}:${name}`,
    limit: perDay(Math.ceil(dailyLimit * share)),
    reached: `DAILY_CODE_LIMIT now stops codes by ${channel} to ${who}.`,
  });
  const all = ceiling("all", 1, "everyone");
  const unknown = ceiling("unknownDevices", 0.9, "devices that the account has not used");
  return {
    newcomers: ceiling("newcomers", 0.75, "contacts with no account"),
    own: standing === "known" ? [all] : [all, unknown],
  };
}
