/** A browser's key is a cookie, which the server sets. */
export const deviceKeyHeader = () => Promise.resolve<Record<string, string>>({});
