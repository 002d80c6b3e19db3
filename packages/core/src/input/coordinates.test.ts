import { expect, test } from "vitest";
import { parseCoordinates } from "./coordinates";

test.each([
  "-8.0625, -34.875",
  "-8.0625,-34.875",
  "(−8.0625 −34.875)",
  "-8,0625, -34,875",
  "-8,0625,-34,875",
  "-8,0625; -34,875",
  "Lat: -8.0625 Long: -34.875",
  `8°03'45.0"S 34°52'30.0"W`,
  "8º 3’ 45” S, 34º 52’ 30” O",
  "8°3′45″S 34°52′30″W",
  "8,0625° S, 34,875° O",
  "8°3.75'S 34°52.5'W",
  "https://www.google.com/maps/@-8.0625,-34.875,17z",
  "https://www.google.com/maps/place/Quadra/@-8.1,-34.9,17z/data=!3m1!4b1!8m2!3d-8.0625!4d-34.875",
  "https://www.google.com/maps/search/?api=1&query=-8.0625%2C-34.875",
  "Quadra: https://maps.google.com/?q=-8.0625,+-34.875",
  "https://maps.apple.com/?ll=-8.0625,-34.875&q=Quadra",
  "geo:-8.0625,-34.875",
])("reads %s", (typed) => {
  expect(parseCoordinates(typed)).toEqual({ lat: -8.0625, lng: -34.875 });
});

test("north and east are positive", () => {
  expect(parseCoordinates("2°30'N 10°15'L")).toEqual({ lat: 2.5, lng: 10.25 });
});

test.each([
  "",
  "-8,0625",
  "-8.0625",
  "91.0, 10.0",
  "10.0, -181.0",
  `8°63'S 34°52'W`,
  "Rua da Aurora, 120",
  "https://maps.app.goo.gl/AbCdEf123",
])("refuses %j", (typed) => expect(parseCoordinates(typed)).toBeNull());
