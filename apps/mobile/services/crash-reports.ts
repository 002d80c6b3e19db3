import type { ErrorEvent } from "@sentry/react-native";

/** Only the kind of error and where in the code it arose: its message could quote a person. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, sdk, debug_meta },
    exception: { values },
  };
}

async function startSentry(dsn: string) {
  const Sentry = await import("@sentry/react-native");
  Sentry.init({
    dsn,
    // The native SDK would send events that `beforeSend` never sees, and keep unsent ones on disk.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  return Sentry;
}

let sentry: Promise<Awaited<ReturnType<typeof startSentry>> | null> | undefined;

/** Without a DSN, Sentry's code is never run. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) sentry ??= startSentry(dsn).catch(() => null);
}

export function reportCrash(error: unknown): void {
  console.error(error);
  void sentry?.then((started) => started?.captureException(error));
}
