// The app's Metro settings, for `check:phone`, which bundles for both platforms.
const { mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(require("../../metro.config"), {
  transformerPath: require.resolve("./shared-transformer"),
});
