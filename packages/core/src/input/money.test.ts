import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMoney, moneyText, parseMoney } from "./money";
import cases from "./typed-input.json";

test.each(cases.money)("reads $typed as $expect", ({ typed, expect: cents }) => {
  expect(parseMoney(typed)).toBe(cents);
});

test.each([
  ["R$\u00a01.234,56", 123456],
  ["1 234,56", 123456],
  ["12, 50", 1250],
  ["12.5", 1250],
  ["1 real", 100],
  ["15$", 1500],
  ["−5", null],
  ["12 50", null],
  ["1.2345", null],
  ["10 a 15", null],
  ["10000000000", null],
])("reads %s as %s", (typed, cents) => {
  expect(parseMoney(typed)).toBe(cents);
});

test("writes amounts the Brazilian way", () => {
  expect([123456, 5, 0, -500, 100000000].map(formatMoney)).toEqual([
    "R$ 1.234,56",
    "R$ 0,05",
    "R$ 0,00",
    "-R$ 5,00",
    "R$ 1.000.000,00",
  ]);
  expect(moneyText(1250)).toBe("12,50");
});

test("reads back whatever it writes", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), (cents) => {
      expect(parseMoney(formatMoney(cents))).toBe(cents);
      expect(parseMoney(moneyText(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});
