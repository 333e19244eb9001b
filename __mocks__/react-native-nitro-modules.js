// Gives the Nitro libraries' own JavaScript the fake native objects.
const { createElement } = require("react");
const { View } = require("react-native");
const { fakeCamera } = require("@/testing/phone/fake-camera");
const { nativeFake } = require("@/testing/phone/native-fakes");

function PreviewView() {
  fakeCamera.previewRenders++;
  return createElement(View, { testID: "camera" });
}

exports.NitroModules = { createHybridObject: nativeFake };
exports.getHostComponent = () => PreviewView;
exports.callback = (f) => ({ f });
