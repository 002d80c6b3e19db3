/** A reason not to start that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

/** What the system or a driver said. A failure on several addresses at once has only a code. */
export function reasonOf(cause: unknown): string {
  const { message, code = "no reason given" } = cause as NodeJS.ErrnoException;
  return message || code;
}
