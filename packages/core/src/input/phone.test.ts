import { expect, test } from "vitest";
import { formatPhone, parsePhone } from "./phone";
import cases from "./typed-input.json";

test.each(cases.phones)("reads $typed as $expect", ({ typed, expect: phone }) => {
  expect(parsePhone(typed)).toBe(phone);
});

test.each(["tel:+5511987654321", "https://wa.me/5511987654321", "+55 (011) 98765-4321"])(
  "reads %s",
  (typed) => expect(parsePhone(typed)).toBe("+5511987654321"),
);

test.each(["+11987654321", "+55 99876-5432", "119876543210", "11 98765-4321 ramal 2"])(
  "refuses %s",
  (typed) => expect(parsePhone(typed)).toBeNull(),
);

test("writes a number as people do", () => {
  expect(formatPhone("+5511987654321")).toBe("(11) 98765-4321");
});
