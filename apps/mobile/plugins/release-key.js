const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the settings as it builds, so no password is written into the project.
const RELEASE_KEY = `
// The template signs releases with a debug key that anyone has.
def releaseKey = ["ANDROID_KEYSTORE", "ANDROID_KEYSTORE_PASSWORD", "ANDROID_KEY_ALIAS"]
android {
    signingConfigs {
        release {
            if (System.getenv("ANDROID_KEYSTORE")) storeFile file(System.getenv("ANDROID_KEYSTORE"))
            storePassword System.getenv("ANDROID_KEYSTORE_PASSWORD")
            keyAlias System.getenv("ANDROID_KEY_ALIAS")
            keyPassword System.getenv("ANDROID_KEYSTORE_PASSWORD")
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
gradle.taskGraph.whenReady { graph ->
    def missing = releaseKey.findAll { !System.getenv(it) }
    if (missing && ["packageRelease", "signReleaseBundle"].any { graph.hasTask("\${project.path}:\${it}") }) {
        throw new GradleException("A release needs a key of its own. Set \${missing.join(', ')}: see docs/phones.md.")
    }
}
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(RELEASE_KEY))
      gradle.modResults.contents += RELEASE_KEY;
    return gradle;
  });
