import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";

// Each is excluded on its own: excluding "root" does not cover the others.
const DOMAINS = ["root", "file", "database", "sharedpref"]
  .flatMap((domain) => [domain, `device_${domain}`])
  .concat("external");
const NOTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
const RULES = { "data-extraction-rules": { "cloud-backup": NOTHING, "device-transfer": NOTHING } };

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({ path: `${resources}/xml/${RULES_NAME}.xml`, xml: RULES });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withoutBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

export default withoutBackup;
