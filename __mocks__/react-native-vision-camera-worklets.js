// Counts worklet runtimes, each of which costs a phone tens of megabytes.
const { nativeResources } = require("@/testing/phone/fake-camera");
const { nativeObject } = require("@/testing/phone/worklet-runtime");

exports.createWorkletRuntimeForThread = () => {
  nativeResources.workletRuntimes++;
  return nativeObject({});
};
