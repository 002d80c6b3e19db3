import { describe, expect, test } from "vitest";
import { parseDuration, parseTime } from "./time";

describe.each([
  [
    "20:00",
    ["20", "20h", "20 hs", "20 horas", "às 20h", "8 pm", "8P.M.", "8 da noite", "20:00:00"],
  ],
  ["20:30", ["20h30", "20:30h", "2030", "20.30", "20 30", "20h30min", "8 e meia da noite"]],
  ["08:00", ["8", "8:00", "800", "0800", "8 am", "8h da manhã"]],
  ["12:00", ["12 pm", "meio-dia", "12 da tarde"]],
  ["12:30", ["meio-dia e meia"]],
  ["00:00", ["0h", "12 am", "meia-noite", "12 da noite", "24h", "24:00"]],
  [null, ["", "25h", "24:30", "20:60", "20:3", "20 am", "2 da noite", "20h às 22h", "noite"]],
])("the time %s", (time, typings) => {
  test.each(typings)("from %j", (typed) => expect(parseTime(typed)).toBe(time));
});

describe.each([
  [90, ["90", "90 min", "90'", "1h30", "1:30", "01:30h", "1h 30min", "1,5 h", "uma hora e meia"]],
  [120, ["2h", "2 horas", "2:00", "duas horas", "2 hours"]],
  [30, ["30 minutos", "0:30", "meia hora"]],
  [null, ["", "0", "0h", "-30", "1:5", "1h60", "1,5", "1.30h", "muito"]],
])("%s minutes", (minutes, typings) => {
  test.each(typings)("from %j", (typed) => expect(parseDuration(typed)).toBe(minutes));
});
