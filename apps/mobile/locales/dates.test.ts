import { getLocales } from "expo-localization";
import { duration, fullDate, longDate, monthTitle, shortDate, timeLeft } from "./dates";
import { currentLanguage, setLanguage } from "./index";

const spell = (date) => [shortDate, longDate, fullDate, monthTitle].map((format) => format(date));

test("dates are spelled in the chosen language", () => {
  expect(spell("2027-05-13")).toEqual([
    "qui., 13/05",
    "Quinta-feira, 13/05",
    "13 de maio de 2027",
    "Maio de 2027",
  ]);
  setLanguage("en");
  expect(spell("2028-01-02")).toEqual([
    "Sun, Jan 2",
    "Sunday, Jan 2",
    "January 2, 2028",
    "January 2028",
  ]);
});

test("durations read as players write them", () => {
  expect([45, 60, 65, 90].map(duration)).toEqual(["45 min", "1h", "1h05", "1h30"]);
});

test("time left rounds up and is never negative", () => {
  const minutes = [-5, 0.1, 59.5, 130, 24 * 60, 76 * 60];
  expect(minutes.map((count) => timeLeft(count * 60_000))).toEqual([
    "0 min",
    "1 min",
    "1 h",
    "2 h 10 min",
    "1 d",
    "3 d 4 h",
  ]);
});

test.each([
  [["es", "en"], "en"],
  [["pt", "en"], "pt"],
  [["ja"], "pt"],
])("a device that speaks %j gets %s", (codes, language) => {
  getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  setLanguage(null);
  expect(currentLanguage()).toBe(language);
});
