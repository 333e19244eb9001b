// A plain switch, as in the library.
const { fakeCamera } = require("@/testing/phone/fake-camera");

exports.activateKeepAwake = () => void (fakeCamera.screenAwake = true);
exports.deactivateKeepAwake = () => void (fakeCamera.screenAwake = false);
