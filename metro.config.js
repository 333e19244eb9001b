const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");
const { writeExportPage } = require("./scripts/export-page");

const defaults = getDefaultConfig(__dirname);

// Built here, so that Gradle's and Xcode's bundling steps get it too.
const exportPage = writeExportPage();

module.exports = mergeConfig(defaults, {
  resolver: {
    assetExts: [...defaults.resolver.assetExts, "tflite"],
    resolveRequest: (context, name, platform) =>
      name === "export-page"
        ? { type: "sourceFile", filePath: exportPage }
        : context.resolveRequest(context, name, platform),
  },
});
