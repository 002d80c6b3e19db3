import { z } from "zod";
import { parsePhone } from "./phone";
import { plainText } from "./text";

export interface Contact {
  channel: "sms" | "email";
  address: string;
}

const emailAddress = z.email().max(254);

/** The address in lower case, also out of "Name <address>" or a mailto: link. */
export function parseEmail(text: string): string | null {
  const address = plainText(text)
    .toLowerCase()
    .replace(/^[^<>@]*<([^<>]+)>$/, "$1")
    .replace(/^mailto:/, "")
    // Phone keyboards add a space after a suggestion or a full stop.
    .replace(/ ?([@.]) ?/g, "$1")
    .replace(/[.,;]$/, "");
  return emailAddress.safeParse(address).success ? address : null;
}

/** Where a sign-in code can go. One person's contact always gives the same address. */
export function parseContact(text: string): Contact | null {
  const email = parseEmail(text);
  if (email) return { channel: "email", address: email };
  const phone = parsePhone(text);
  return phone ? { channel: "sms", address: phone } : null;
}

const SIX_DIGITS = /(?:^|\D)(\d{3})[ .-]?(\d{3})(?!\d)/g;

/** The six digits, typed in any grouping or inside a pasted message that holds no other code. */
export function parseSignInCode(text: string): string | null {
  const plain = plainText(text);
  if (/^[\d .-]*$/.test(plain)) {
    const digits = plain.replace(/\D/g, "");
    return digits.length === 6 ? digits : null;
  }
  const [code, other] = new Set([...plain.matchAll(SIX_DIGITS)].map((m) => m.slice(1).join("")));
  return code && !other ? code : null;
}
