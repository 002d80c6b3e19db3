/**
 * Logs what failed and where. An error's message is left out, because those of the database and
 * the mail server quote contacts and names; its kind, code and stack say enough to find the cause.
 */
export function logFailure(what: string, error: unknown): void {
  const lines = [`${what} failed.`];
  for (let link = error; link instanceof Error; link = link.cause) {
    const { code, constraint, responseCode } = link as Error & Record<string, unknown>;
    lines.push([link.constructor.name, code, constraint, responseCode].filter(Boolean).join(" "));
    const frames = link.stack?.replace(link.message, "").split("\n") ?? [];
    lines.push(...frames.filter((line) => line.startsWith("    at ")));
  }
  console.error(lines.join("\n"));
}
