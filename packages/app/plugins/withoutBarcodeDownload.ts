import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const ML_KIT_MODELS = "com.google.mlkit.vision.DEPENDENCIES";

/** expo-camera's manifest asks Google Play for a barcode scanner even when scanning is off. */
const withoutBarcodeDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, ML_KIT_MODELS);
    const removal = { "android:name": ML_KIT_MODELS, "tools:node": "remove" };
    (application["meta-data"] ??= []).push({ $: removal });
    return mod;
  });

export default withoutBarcodeDownload;
