export function reportCrash(error: unknown): void {
  console.error(error);
}
