import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { parseEmail } from "./contact";
import { formatPhone, parsePhone } from "./phone";
import { plainText } from "./text";

export interface PixKey {
  type: "cpf" | "cnpj" | "phone" | "email" | "evp";
  canonical: string;
}

const MAX_EMAIL_LENGTH = 77;
const LABEL =
  /^(?:(?:chave(?: pix)?|pix) ?: ?|(?:chave )?pix )?(?:(cpf|cnpj|cel(?:ular)?|tel(?:efone)?|e-?mail)(?: ?: ?| ))?/i;
const RANDOM_KEY = /^([\da-f]{8})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{4})-?([\da-f]{12})$/;
const CPF_SHAPE = /^\d{3}[ .-]*\d{3}[ .-]*\d{3}[ ./-]*\d{2}$/;

/**
 * Every key that the text could be: none, one, or a CPF and a phone. Only eleven bare digits can be
 * both. Digits punctuated as a CPF are never read as a phone, or a typo would pay a stranger.
 */
export function pixKeyReadings(text: string): PixKey[] {
  const plain = plainText(text);
  const label = LABEL.exec(plain)?.[1]?.toLowerCase() ?? "";
  const readings = unlabelledReadings(plain.replace(LABEL, ""));
  if (label === "cpf") return readings.filter(({ type }) => type === "cpf");
  if (/^[ct]el/.test(label)) return readings.filter(({ type }) => type === "phone");
  return readings;
}

function unlabelledReadings(typed: string): PixKey[] {
  const email = parseEmail(typed);
  if (email) return email.length <= MAX_EMAIL_LENGTH ? [{ type: "email", canonical: email }] : [];

  const random = RANDOM_KEY.exec(typed.toLowerCase().replaceAll(" ", ""));
  if (random) return [{ type: "evp", canonical: random.slice(1).join("-") }];

  const bare = typed.replace(/[ ./-]/g, "").toUpperCase();
  if (isValidCnpj(typed, { version: 2 })) return [{ type: "cnpj", canonical: bare }];

  const readings: PixKey[] = [];
  const cpfShaped = CPF_SHAPE.test(typed);
  if (cpfShaped && isValidCpf(bare)) readings.push({ type: "cpf", canonical: bare });
  // A mistyped CNPJ can look like a number dialled through a carrier: 0, two digits, then eleven.
  const mistypedDocument = (cpfShaped && typed !== bare) || /^\d{14}$/.test(typed);
  const phone = mistypedDocument ? null : parsePhone(typed);
  if (phone) readings.push({ type: "phone", canonical: phone });
  return readings;
}

/** When this is "ambiguous", offer `pixKeyReadings` and let the person choose. */
export function parsePixKey(text: string): PixKey | "ambiguous" | null {
  const [key, other] = pixKeyReadings(text);
  return other ? "ambiguous" : (key ?? null);
}

/** A stored key is never ambiguous: a phone keeps its +55, so eleven digits are a CPF. */
export function isCanonicalPixKey(text: string): boolean {
  return pixKeyReadings(text).some(({ canonical }) => canonical === text);
}

/** A stored key as people write it. Typed back in, it reads as the same key and no other. */
export function formatPixKey(canonical: string): string {
  return formatPhone(canonical)
    .replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, "$1.$2.$3-$4")
    .replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, "$1.$2.$3/$4-$5");
}
