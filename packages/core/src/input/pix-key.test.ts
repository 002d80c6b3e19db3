import { expect, test } from "vitest";
import { formatPixKey, isCanonicalPixKey, parsePixKey, pixKeyReadings } from "./pix-key";
import cases from "./typed-input.json";

test.each(cases.pixKeys)("reads $typed", ({ typed, expect: key }) => {
  expect(parsePixKey(typed)).toEqual(key);
});

test("offers both readings of digits that are a CPF and a phone", () => {
  expect(pixKeyReadings("11987654374")).toEqual([
    { type: "cpf", canonical: "11987654374" },
    { type: "phone", canonical: "+5511987654374" },
  ]);
});

test.each([
  ["Chave Pix: pix@example.com", "pix@example.com"],
  ["pix@example.com", "pix@example.com"],
  ["CPF: 11987654374", "11987654374"],
  ["pix celular 11987654374", "+5511987654374"],
  ["11 98765-4374", "+5511987654374"],
  ["12abc34501de35", "12ABC34501DE35"],
])("reads %s as %s", (typed, canonical) => {
  expect(parsePixKey(typed)).toMatchObject({ canonical });
});

test.each(["119.876.543-21", "119876543-21", "CPF 11987654321", "02111987654321"])(
  "never takes the mistyped document %s for a phone",
  (typed) => expect(parsePixKey(typed)).toBeNull(),
);

test.each(cases.pixKeys.flatMap(({ typed }) => pixKeyReadings(typed)))(
  "$canonical is canonical, and reads back as itself once formatted",
  (key) => {
    expect(isCanonicalPixKey(key.canonical)).toBe(true);
    expect(parsePixKey(formatPixKey(key.canonical))).toEqual(key);
  },
);

test.each(["11987654321", "246.813.579-28", "Beto@example.com", ""])(
  "%s is not canonical",
  (text) => expect(isCanonicalPixKey(text)).toBe(false),
);
