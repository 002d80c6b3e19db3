import type { App } from "../http/app";
import type { Settings } from "../settings";

const hidden = { schema: { hide: true } };

/** The files by which iOS and Android learn that an invite or a notice may open the installed app. */
export function addAppLinkRoutes(app: App, settings: Settings): void {
  const { appleAppId, androidPackage, androidFingerprints } = settings;
  if (appleAppId) {
    app.get("/.well-known/apple-app-site-association", hidden, () => ({
      applinks: {
        details: [{ appIDs: [appleAppId], components: [{ "/": "/j/*" }, { "/": "/notices/*" }] }],
      },
    }));
  }
  if (androidPackage) {
    app.get("/.well-known/assetlinks.json", hidden, () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ]);
  }
}
