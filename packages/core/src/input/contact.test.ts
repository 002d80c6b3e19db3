import { expect, test } from "vitest";
import { parseContact, parseSignInCode } from "./contact";

test.each([
  " Beto@Example.COM\n",
  "beto @ example. com",
  "mailto:beto@example.com",
  "Beto Exemplo <beto@example.com>",
  "\u200ebeto@example.com.",
])("reads the address in %j", (typed) => {
  expect(parseContact(typed)).toEqual({ channel: "email", address: "beto@example.com" });
});

test("reads a phone", () => {
  expect(parseContact("(11) 98765-4321")).toEqual({ channel: "sms", address: "+5511987654321" });
});

test.each([
  "",
  "beto@example",
  "be to@example.com",
  "beto@example.com, gil@example.com",
  "beto@example.com\r\nBcc: gil@example.com",
  "98765-4321",
])("refuses %j", (typed) => expect(parseContact(typed)).toBeNull());

test.each([
  ["012345", "012345"],
  ["123 456", "123456"],
  ["12-34-56", "123456"],
  ["Seu código do Pelada é 123456. Ele vale por 10 minutos.", "123456"],
  ["123-456 is your code.\n@pelada.example.com #123456", "123456"],
  ["12345", null],
  ["1234567", null],
  ["123456 ou 654321", null],
])("reads the sign-in code in %j as %s", (typed, code) => {
  expect(parseSignInCode(typed)).toBe(code);
});
