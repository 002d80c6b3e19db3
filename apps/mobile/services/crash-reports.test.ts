import { init } from "@sentry/react-native";
import { startCrashReports } from "./crash-reports";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

const settle = () => new Promise(setImmediate);

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

test("Sentry starts only with a DSN, and is sent nothing about a person", async () => {
  startCrashReports();
  await settle();
  expect(init).not.toHaveBeenCalled();

  process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.example/1";
  startCrashReports();
  await settle();
  const [{ beforeSend }] = jest.mocked(init).mock.lastCall;
  const stacktrace = { frames: [{ function: "save", lineno: 7 }] };
  const sent = beforeSend({
    user: { email: "ana@example.com" },
    breadcrumbs: [{ message: "ana@example.com" }],
    contexts: { device: { name: "iPhone da Ana" } },
    exception: { values: [{ type: "TypeError", value: "Ana is not a function", stacktrace }] },
  });
  expect(sent).toEqual({ exception: { values: [{ type: "TypeError", stacktrace }] } });
});
