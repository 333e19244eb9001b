// react-native-image-picker and image-editor.
import sharp from "sharp";
import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from "react-native-image-picker";
import type { Size } from "@/core/geometry/point";
import { disk, pathOf } from "./fake-disk";
import { phone } from "./fake-phone";

export type PickerChoice =
  | "cancel"
  | "fail"
  | {
      readonly bytes: Uint8Array;
      /** The JPEG that the system makes of a HEIC photo, when asked to. */
      readonly asJpeg?: Uint8Array;
      /** On Android, a file manager may offer the original by its path. */
      readonly path?: string;
    };

/** What the user does when the photo picker opens. */
export const fakePicker = { choice: "cancel" as PickerChoice };

phone.onReset(() => {
  fakePicker.choice = "cancel";
});

let copies = 0;

function temporaryCopy(bytes: Uint8Array): string {
  const folder = phone.os === "ios" ? "/tmp" : "/caches";
  const prefix = phone.os === "ios" ? "" : "rn_image_picker_lib_temp_";
  const path = `${folder}/${prefix}${++copies}.jpg`;
  disk.makeFolder(folder);
  disk.put(path, Buffer.from(bytes));
  return path;
}

/** Follows ImagePickerManager.mm and Utils.java, quirks included. */
async function pick(
  options: ImageLibraryOptions,
): Promise<ImagePickerResponse> {
  const { choice } = fakePicker;
  if (choice === "cancel") return { didCancel: true };
  if (choice === "fail") return { errorCode: "others" };

  const converts = options.assetRepresentationMode !== "current";
  let bytes = (converts && choice.asJpeg) || choice.bytes;
  // Encoding again keeps the orientation and drops every other tag.
  if (options.maxWidth || options.quality !== 1) {
    bytes = await sharp(bytes).autoOrient().toBuffer();
  }
  // Android copies the original once more while it looks up `originalPath`.
  if (phone.os === "android" && !choice.path) temporaryCopy(choice.bytes);
  if (choice.path) disk.put(choice.path, Buffer.from(bytes));
  const path = choice.path ?? temporaryCopy(bytes);
  // The size is upright, and zero when the header cannot be read.
  const size = await sharp(bytes)
    .metadata()
    .then(
      ({ autoOrient }) => autoOrient,
      () => ({ width: 0, height: 0 }),
    );
  return {
    assets: [{ uri: `file://${path}`, fileSize: bytes.length, ...size }],
  };
}

export const ImagePicker = {
  launchImageLibrary: (
    options: ImageLibraryOptions,
    answer: (response: ImagePickerResponse) => void,
  ) => pick(options).then(answer),
};

export const RNCImageEditor = {
  /**
   * Follows ImageEditorModuleImpl.kt for a crop of the whole photo. Sizes are
   * upright, but the pixels stay as stored, and the EXIF tags are copied.
   */
  async cropImage(uri: string, { displaySize }: { displaySize: Size }) {
    const { width, height } = displaySize;
    const source = sharp(disk.read(pathOf(uri)), { failOn: "none" });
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
  },
};
