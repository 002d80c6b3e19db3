import { expect, it } from "vitest";
import { parseHeight } from "./height";

it.each([
  ["1,85", 185],
  ["1.85 m", 185],
  ["1m85", 185],
  ["1,8", 180],
  [" 185 CM", 185],
  ["2m", 200],
  ["18", null],
  ["alto", null],
])("reads a height of %j as %j", (text, centimetres) => {
  expect(parseHeight(text)).toBe(centimetres);
});
