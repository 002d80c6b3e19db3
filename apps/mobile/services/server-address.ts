/** Set when the app is built. The default reaches a server on a simulator's own machine. */
export const serverAddress = (process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000").replace(
  /\/+$/,
  "",
);
