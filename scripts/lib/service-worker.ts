import { join } from "node:path";

/** Addresses that the server answers itself, even when opened in a tab. */
const SERVER_ROUTES = [
  /^\/(?:auth|calendar|health|me|p|sync|socket\.io|\.well-known)(?:[/?]|$)/,
  /^[^?]*\.\w+(?:\?|$)/,
];

/** Writes sw.js, which keeps the whole app on the device so that it opens with no signal. */
export async function writeServiceWorker(dist: string): Promise<void> {
  // Workbox takes a second or two to load, which a start with nothing to build should not pay.
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    globDirectory: dist,
    swDest: join(dist, "sw.js"),
    globPatterns: ["**/*"],
    // This replaces the default, which would skip the font and the wasm under assets/node_modules.
    globIgnores: ["metadata.json"],
    // Files named by their content can come from the browser's cache instead of a second download.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}(?:@\dx)?\.\w+$/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: SERVER_ROUTES,
    // The first visit works offline at once. An update waits for the app's SKIP_WAITING message,
    // because taking over would delete the chunks that an open tab has yet to load.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
