import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import { isCanonicalPixKey } from "./pix-key";
import { plainText, withoutAccents } from "./text";

export interface PixCodeInput {
  /** In canonical form, as `parsePixKey` gives it. */
  key: string;
  name: string;
  city: string;
  cents: number;
  description: string;
}

/** What is left of a text in a Pix code. Banks' apps reject codes with other characters. */
export function pixText(text: string): string {
  return withoutAccents(plainText(text))
    .replace(/[^A-Za-z\d ./-]/g, "")
    .replace(/ +/g, " ")
    .trim();
}

/** The static BR Code behind both the QR and "Pix copia e cola". */
export function buildPixCode({ key, name, city, cents, description }: PixCodeInput): string {
  const merchantName = pixText(name);
  const merchantCity = pixText(city);
  if (!isCanonicalPixKey(key)) throw new Error("A Pix code needs a valid key in canonical form");
  if (!merchantName) throw new Error("A Pix code needs a payee name with letters or digits");
  if (!merchantCity) throw new Error("A Pix code needs a city with letters or digits");
  const code = generatePixPayload({
    key,
    merchantName,
    merchantCity,
    amount: cents / 100,
    description: pixText(description),
  });
  if (!code) throw new Error("A Pix code needs whole cents, from R$ 0,01 to R$ 9.999.999.999,99");
  return code;
}

/** A code must have a name and a city, though banks show the key's registered owner instead. */
export function pixCodeOf({ name, city, ...pix }: PixCodeInput): string {
  return buildPixCode({ ...pix, name: pixText(name) || "Pelada", city: pixText(city) || "Brasil" });
}
