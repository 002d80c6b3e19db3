/** The page's content security policy lets it talk to no other host, so nothing is sent. */
export const startCrashReports = (): void => undefined;

export function reportCrash(error: unknown): void {
  console.error(error);
}
