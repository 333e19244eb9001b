// Follows ImagePickerManager.mm and Utils.java, quirks included.
const { Platform } = require("react-native");
const { disk } = require("@/testing/phone/fake-disk");
const { fakePicker } = require("@/testing/phone/fake-picker");

let count = 0;

function temporaryCopy(bytes) {
  const folder = Platform.OS === "ios" ? "/tmp" : "/caches";
  const prefix = Platform.OS === "ios" ? "" : "rn_image_picker_lib_temp_";
  const path = `${folder}/${prefix}${++count}.jpg`;
  disk.makeFolder(folder);
  disk.put(path, Buffer.from(bytes));
  return path;
}

exports.launchImageLibrary = async (options) => {
  const { choice } = fakePicker;
  if (choice === "cancel") return { didCancel: true };
  if (choice === "fail") return { errorCode: "others" };

  const converts = options.assetRepresentationMode !== "current";
  let bytes = (converts && choice.asJpeg) || choice.bytes;
  // Encoding again keeps the orientation and drops every other tag.
  if (options.maxWidth || options.quality < 1) {
    bytes = await require("sharp")(bytes).autoOrient().toBuffer();
  }
  // Android copies the original once more while it looks up `originalPath`.
  if (Platform.OS === "android" && !choice.path) temporaryCopy(choice.bytes);
  if (choice.path) disk.put(choice.path, Buffer.from(bytes));
  const path = choice.path ?? temporaryCopy(bytes);
  // The size is upright, and zero when the header cannot be read.
  const size = await require("sharp")(bytes)
    .metadata()
    .then(
      ({ autoOrient }) => autoOrient,
      () => ({ width: 0, height: 0 }),
    );
  return {
    assets: [{ uri: `file://${path}`, fileSize: bytes.length, ...size }],
  };
};
