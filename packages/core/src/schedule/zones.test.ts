import { IANAZone } from "luxon";
import { expect, it } from "vitest";
import { DAY, MINUTE } from "../engine/time";
import { localTime } from "./local-time";
import { zoneNamed } from "./zones";

it.each([
  ["America/Sao_Paulo", "2018-11-04T03:00Z"],
  ["Europe/Lisbon", "2027-10-31T01:00Z"],
  ["America/New_York", "2027-03-14T07:00Z"],
])("gives Luxon's offsets in %s on the days around a change of the clocks", (name, change) => {
  const at = Date.parse(change);
  const instants = [at - 1];
  for (let each = at - 2 * DAY; each < at + 2 * DAY; each += 30 * MINUTE) instants.push(each);
  const offsetsIn = (zone) => instants.map((instant) => zone.offset(instant));
  expect(new Set(offsetsIn(zoneNamed(name))).size).toBe(2);
  expect(offsetsIn(zoneNamed(name))).toEqual(offsetsIn(IANAZone.create(name)));
});

it("reads the device's own zone, which in these tests is Tokyo's", () => {
  expect(localTime(Date.parse("2027-05-13T23:00Z"), "system")).toBe("08:00");
});
