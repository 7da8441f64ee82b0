const { withAppBuildGradle } = require("expo/config-plugins");

/**
 * Gradle bundles again only when a JS or TS file has changed. It would keep the simulator after a build with
 * LAMP_SIMULATOR=1, and miss edits to the Markdown texts.
 */
const ALWAYS_BUNDLE = `
tasks.withType(com.facebook.react.tasks.BundleHermesCTask).configureEach {
    outputs.upToDateWhen { false }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(ALWAYS_BUNDLE)) mod.modResults.contents += ALWAYS_BUNDLE;
    return mod;
  });
