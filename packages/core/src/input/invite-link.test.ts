import { expect, test } from "vitest";
import { parseInviteLink } from "./invite-link";

const GAME = "0f1e2d3c-4b5a-4697-8877-a1b2c3d4e5f6";

test.each([
  "ABCD2345",
  " abcd-2345\n",
  "*ABCD 2345*",
  "pelada://j/ABCD2345",
  "pelada.example.com/j/abcd2345/",
  "http://localhost:3000/j/ABCD2345?utm_source=whatsapp",
  "[06/01 19:02] Beto: ⚽ Entra no grupo!\n\u200ehttps://pelada.example.com/j/ABCD2345.\nBora",
])("finds the code in %j", (typed) => {
  expect(parseInviteLink(typed)).toEqual({ code: "ABCD2345", gameId: null });
});

test("finds the game too", () => {
  expect(
    parseInviteLink(`Confirma: https://example.com/j/ABCD2345/${GAME.toUpperCase()}!`),
  ).toEqual({ code: "ABCD2345", gameId: GAME });
});

test.each([
  "",
  "ABCD234",
  "ABCD2340",
  "https://example.com/j/ABCD23456",
  "https://chat.whatsapp.com/ABCD2345",
])("refuses %j", (typed) => expect(parseInviteLink(typed)).toBeNull());
