import fc from "fast-check";
import { parsePix } from "pix-utils";
import { expect, test } from "vitest";
import { buildPixCode, pixText } from "./pix-code";
import { pixKeyReadings } from "./pix-key";
import cases from "./typed-input.json";

test.each(cases.pixCodes.filter((c) => c.expect))("$note", ({ input, expect: code }) => {
  expect(buildPixCode(input)).toBe(code);
});

test.each(cases.pixCodes.filter((c) => !c.expect))("$note", ({ input }) => {
  expect(() => buildPixCode(input)).toThrow("A Pix code needs");
});

test.each([{ cents: 12.5 }, { cents: -100 }, { cents: 1e12 }, { key: "119.876.543-21" }])(
  "refuses %o",
  (wrong) => {
    expect(() => buildPixCode({ ...cases.pixCodes[0].input, ...wrong })).toThrow(
      "A Pix code needs",
    );
  },
);

test("an independent parser reads random codes back", () => {
  const keys = cases.pixKeys.flatMap(({ typed }) => pixKeyReadings(typed));
  const text = fc.string({
    unit: fc.constantFrom(..."abZ09 ãÇé&*'–/.⚽\n"),
    maxLength: 90,
    size: "max",
  });
  const input = fc.record({
    key: fc.constantFrom(...keys.map(({ canonical }) => canonical)),
    name: text.filter(pixText),
    city: text.filter(pixText),
    cents: fc.oneof(fc.integer({ min: 1, max: 1e6 }), fc.integer({ min: 1, max: 999_999_999_999 })),
    description: text,
  });
  fc.assert(
    fc.property(input, (payment) => {
      expect(parsePix(buildPixCode(payment))).toMatchObject({
        pixKey: payment.key,
        transactionAmount: payment.cents / 100,
        merchantName: pixText(payment.name).slice(0, 25).trim(),
        merchantCity: pixText(payment.city).slice(0, 15).trim(),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
