import { withoutPersonalData } from "./crash-reports";

test("a report holds the kind of error and its stack, and nothing about a person", () => {
  const stacktrace = { frames: [{ function: "save", lineno: 7 }] };
  const sent = withoutPersonalData({
    user: { email: "ana@example.com" },
    breadcrumbs: [{ message: "ana@example.com" }],
    contexts: { device: { name: "iPhone da Ana" } },
    exception: { values: [{ type: "TypeError", value: "Ana is not a function", stacktrace }] },
  });
  expect(sent).toEqual({ exception: { values: [{ type: "TypeError", stacktrace }] } });
});
