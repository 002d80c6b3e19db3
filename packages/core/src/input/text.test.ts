import fc from "fast-check";
import { expect, test } from "vitest";
import * as input from ".";
import { cleanMultilineText, cleanText, foldText } from "./text";

test.each([
  ["  Zé \t da\nSilva ", "Zé da Silva"],
  ["Jose\u0301", "José"],
  ["\u202aBe\u200bto\u202c\ufeff", "Beto"],
  ["Be\u0000to\u0007\ud83d", "Beto"],
  ["Be\u200dto\u200d", "Beto"],
  ["\u3164\u2800", ""],
])("cleans %j", (typed, clean) => expect(cleanText(typed)).toBe(clean));

test.each(["👨‍👩‍👧", "🏃🏽‍♂️", "❤️‍🔥", "🇧🇷", "🏴󠁧󠁢󠁥󠁮󠁧󠁿", "3º 1️⃣"])("keeps %s whole", (emoji) => {
  expect(cleanText(emoji)).toBe(emoji);
});

test("cuts down a pile of accents", () => {
  expect(cleanText(`x${"\u0316".repeat(1000)}`)).toHaveLength(9);
});

test("keeps the lines of a longer text", () => {
  expect(cleanMultilineText(" Bora \r\n\r\n \r\n\r\n às  20h\u2028levem água\n")).toBe(
    "Bora\n\nàs 20h\nlevem água",
  );
});

test("folds case, accents and look-alikes", () => {
  expect(foldText(" OLHO D’ÁGUA – Conceição ")).toBe("olho d'agua - conceicao");
});

const awkward = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."09ae h:,./-+@°'\n\0\u0301\u200d\u200b\ufe0f⚽🏴", "\ud83d", "\udc00"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  ),
});

test("clean text can be stored, and cleaning it again changes nothing", () => {
  fc.assert(
    fc.property(awkward, fc.constantFrom(cleanText, cleanMultilineText), (text, clean) => {
      expect(clean(text).isWellFormed()).toBe(true);
      expect(clean(text)).not.toContain("\0");
      expect(clean(clean(text))).toBe(clean(text));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test("no parser throws, whatever is typed", () => {
  const parsers = Object.entries(input).filter(([name]) => name.startsWith("parse"));
  expect(parsers.length).toBeGreaterThan(0);
  fc.assert(
    fc.property(awkward, (text) => {
      for (const [, parse] of parsers) expect(parse(text, "2027-01-06")).not.toBeUndefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
