const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";

function withRulesReference(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });
}

async function copyRulesFile(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.cp(path.join(__dirname, `${RULES_NAME}.xml`), path.join(directory, `${RULES_NAME}.xml`));
  return config;
}

/** From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withDangerousMod(withRulesReference(config), ["android", copyRulesFile]);
};
