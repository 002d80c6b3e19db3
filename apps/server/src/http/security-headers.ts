import helmet from "helmet";
import type { Settings } from "../settings";

const SELF = "'self'";
const NONE = "'none'";

/** Helmet itself, since Fastify's plugin for it builds the policy again for every request. */
export function securityHeaders({ publicUrl }: Settings) {
  return helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which breaks http://localhost in Safari.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // expo-sqlite is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, "data:", "blob:"],
        // Before version 15.4, Safari does not count a site's own sockets as 'self'.
        connectSrc: publicUrl ? [SELF, publicUrl.replace(/^http/, "ws")] : [SELF],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: publicUrl?.startsWith("https:") ? { includeSubDomains: false } : false,
    // The address of a page can hold an invite code.
    referrerPolicy: { policy: "same-origin" },
    xFrameOptions: { action: "deny" },
  });
}
