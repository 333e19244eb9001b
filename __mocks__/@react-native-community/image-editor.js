// Follows ImageEditorModuleImpl.kt for a crop of the whole photo. Sizes are
// upright, but the pixels stay as stored, and the EXIF tags are copied.
const { disk } = require("@/testing/phone/fake-disk");

async function cropImage(uri, { displaySize: { width, height } }) {
  const source = require("sharp")(disk.files.get(uri.replace("file://", "")), {
    failOn: "none",
  });
  const { orientation } = await source.metadata();
  const isSideways = orientation === 6 || orientation === 8;
  const bytes = await source
    .resize(isSideways ? { width: height, height: width } : { width, height })
    .keepExif()
    .jpeg()
    .toBuffer();
  const path = "/caches/ReactNative_cropped_image_1.jpg";
  disk.put(path, bytes);
  return { path, uri: `file://${path}`, width, height };
}

module.exports = { __esModule: true, default: { cropImage } };
