import { askedCharges, idOfSecret, secretOf, type AskedCharge } from "@pelada/core";

/** The charges on show, as the page's address and form carry them, so that a reload keeps them. */
export const writeAsked = (asked: readonly AskedCharge[]) =>
  asked
    .map(({ chargeId, cents, payments }) => [secretOf(chargeId), cents, payments].join("-"))
    .join("_");

export function readAsked(text: unknown): AskedCharge[] | undefined {
  if (typeof text !== "string") return undefined;
  const lines = text.split("_").map((line) => {
    const [id, cents, payments] = line.split("-");
    return { chargeId: idOfSecret(id), cents: Number(cents), payments: Number(payments) };
  });
  return askedCharges.safeParse(lines).data;
}
